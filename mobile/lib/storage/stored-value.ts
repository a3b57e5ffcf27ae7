import AsyncStorage from '@react-native-async-storage/async-storage';

import { getUserDirectory, isClearedPath } from './user-data';

export interface StoredValue<Value> {
  /** Resolves to null if the value is missing or corrupt. Rejects if storage is unavailable. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

export interface StoredValueOptions<Value> {
  name: string;
  /** Part of the key, so a value in another format is neither misread nor overwritten. */
  version: number;
  /** The owner of the value. Omit it for a value that belongs to the device. */
  userId?: string;
  /** A value that fails this check is corrupt. It is never called with null. */
  isValid: (value: unknown) => value is Value;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** A JSON value in AsyncStorage. Android cannot read one over 2 MB; use `FileStore` for those. */
export function createStoredValue<Value>(options: StoredValueOptions<Value>): StoredValue<Value> {
  const { name, version, userId, isValid } = options;
  const key = `${userId ? getUserDirectory(userId) : 'device'}/${name}/v${version}`;
  return {
    async read() {
      const text = await AsyncStorage.getItem(key);
      const value = text === null ? null : parseJson(text);
      return value !== null && isValid(value) ? value : null;
    },
    async write(value) {
      if (!isClearedPath(key)) await AsyncStorage.setItem(key, JSON.stringify(value));
    },
    remove: () => AsyncStorage.removeItem(key),
  };
}
