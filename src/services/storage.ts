import AsyncStorage from '@react-native-async-storage/async-storage';

export type KeyValueStorage = Pick<
  typeof AsyncStorage,
  'getAllKeys' | 'multiGet' | 'setItem' | 'removeItem'
>;

export function createDeviceStorage(): KeyValueStorage {
  return AsyncStorage;
}
