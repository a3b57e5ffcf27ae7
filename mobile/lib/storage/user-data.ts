import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FileStore } from '@/lib/services';

/** The prefix of a user's `FileStore` paths and AsyncStorage keys. */
export function getUserDirectory(userId: string): string {
  return `users/${userId}`;
}

export async function clearUserData(userId: string, fileStore: FileStore): Promise<void> {
  const directory = getUserDirectory(userId);
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(`${directory}/`)));
  await fileStore.delete(directory);
}
