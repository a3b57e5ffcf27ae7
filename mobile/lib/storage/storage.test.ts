import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeServices } from '@/test';

import { clearUserData, createStoredValue, discardClearedFiles, getUserDirectory } from '.';

const options = { name: 'scores', version: 1, userId: 'mina', isValid: Array.isArray };

test('a written value is read back', async () => {
  await createStoredValue(options).write([4, 5]);

  expect(await createStoredValue(options).read()).toEqual([4, 5]);
});

test.each([
  ['user', { userId: 'jun' }],
  ['version', { version: 2 }],
])('a value is not visible to another %s', async (_, overrides) => {
  await createStoredValue(options).write([4, 5]);

  expect(await createStoredValue({ ...options, ...overrides }).read()).toBeNull();
});

test.each(['[4,', '"text"'])('the corrupt value %s is read as null', async (text) => {
  await AsyncStorage.setItem('users/mina/scores/v1', text);

  expect(await createStoredValue(options).read()).toBeNull();
});

test('clearUserData removes the values and files of that user only', async () => {
  const { fileStore } = createFakeServices('');
  for (const userId of ['sora', 'sora2']) {
    await createStoredValue({ ...options, userId }).write([4]);
    await fileStore.writeText(`${getUserDirectory(userId)}/a.txt`, 'a');
  }

  await clearUserData('sora', fileStore);

  expect(await AsyncStorage.getAllKeys()).toEqual(['users/sora2/scores/v1']);
  expect(await fileStore.list('users')).toEqual([{ path: 'users/sora2/a.txt', sizeBytes: 1 }]);
});

test('a write that arrives after clearUserData leaves nothing', async () => {
  const fileStore = discardClearedFiles(createFakeServices('').fileStore);
  await clearUserData('hana', fileStore);

  await createStoredValue({ ...options, userId: 'hana' }).write([4]);
  await fileStore.download('url', `${getUserDirectory('hana')}/hole.webp`);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await fileStore.list('users')).toEqual([]);
});
