import { getRandomValues, randomUUID } from 'expo-crypto';

export interface Random {
  createId(): string;
  /** A number in [0, 1). */
  getFraction(): number;
}

export function createDeviceRandom(): Random {
  return {
    createId: randomUUID,
    getFraction: () =>
      new DataView(getRandomValues(new Uint8Array(4)).buffer).getUint32(0) / 2 ** 32,
  };
}
