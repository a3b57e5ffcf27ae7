import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeServices } from '@/test';

import { clearUserData, createStoredValue, getUserDirectory } from '.';

const options = { name: 'scores', version: 1, userId: 'mina' };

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

  expect(await createStoredValue({ ...options, isValid: Array.isArray }).read()).toBeNull();
});

test('clearUserData removes the values and files of that user only', async () => {
  const { fileStore } = createFakeServices('');
  for (const userId of ['mina', 'mina2']) {
    await createStoredValue({ ...options, userId }).write([4]);
    await fileStore.writeText(`${getUserDirectory(userId)}/a.txt`, 'a');
  }

  await clearUserData('mina', fileStore);

  expect(await AsyncStorage.getAllKeys()).toEqual(['users/mina2/scores/v1']);
  expect(await fileStore.list('users')).toEqual([{ path: 'users/mina2/a.txt', sizeBytes: 1 }]);
});
