import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FileStore } from '@/lib/services';

/** Work that began before an account was deleted can still try to write here. */
const clearedDirectories: string[] = [];

/** The prefix of a user's `FileStore` paths and AsyncStorage keys. */
export function getUserDirectory(userId: string): string {
  return `users/${userId}`;
}

export function isClearedPath(path: string): boolean {
  return clearedDirectories.some((directory) => path.startsWith(`${directory}/`));
}

/** Removes the values and files of a deleted account, and discards later writes for it. */
export async function clearUserData(userId: string, fileStore: FileStore): Promise<void> {
  const directory = getUserDirectory(userId);
  clearedDirectories.push(directory);
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter(isClearedPath));
  await fileStore.delete(directory);
}

/** Wraps `fileStore` so that a download still running at `clearUserData` leaves no file. */
export function discardClearedFiles(fileStore: FileStore): FileStore {
  async function finishWrite(path: string, write: Promise<void>): Promise<void> {
    await write;
    if (isClearedPath(path)) await fileStore.delete(path);
  }

  return {
    ...fileStore,
    download: (url, path, options) => finishWrite(path, fileStore.download(url, path, options)),
    writeText: (path, text) => finishWrite(path, fileStore.writeText(path, text)),
  };
}
