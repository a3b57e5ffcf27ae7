import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/** Options of zustand's `persist` for preferences of the device. */
export function createPersistOptions<State>(name: string, version: number): PersistOptions<State> {
  return {
    name: `device/${name}`,
    version,
    storage: createJSONStorage(() => ({
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // With full storage a preference lasts until the app closes; nothing awaits this write.
      setItem: (key, text) => AsyncStorage.setItem(key, text).catch(() => undefined),
    })),
  };
}
