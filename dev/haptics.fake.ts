import type { HapticKind, Haptics } from '../src/services/haptics';

export interface FakeHaptics extends Haptics {
  played: HapticKind[];
}

export function createFakeHaptics(): FakeHaptics {
  const played: HapticKind[] = [];
  return { played, play: (kind) => void played.push(kind) };
}
