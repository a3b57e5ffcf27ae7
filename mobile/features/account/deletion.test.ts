import { act, waitFor } from '@testing-library/react-native';

import { getUserDirectory } from '@/lib/storage';
import { createTestApp, createUser, TEST_TOKEN } from '@/test';

import { useDeletedAccountCleanup } from './deletion';

/** Each test needs its own `userId`, because an erased user's writes are discarded afterwards. */
async function expireSession(userId: string, fetchStatus: () => Promise<{ isDeleted: boolean }>) {
  const app = await createTestApp({ user: createUser({ id: userId }) });
  const path = `${getUserDirectory(userId)}/scores.json`;
  await app.services.fileStore.writeText(path, 'scores');
  app.server.route('post', '/auth/account-status', fetchStatus);
  const postSpy = jest.spyOn(app.api, 'post');
  app.renderHook(useDeletedAccountCleanup);
  await act(() => app.session.expire(TEST_TOKEN));
  return {
    session: app.session,
    readUserFile: () => app.services.fileStore.readText(path),
    waitForResponse: () => act(() => Promise.allSettled([postSpy.mock.results[0]!.value])),
  };
}

test('a session that ended with its account erases the user’s data', async () => {
  const { readUserFile } = await expireSession('deleted', async () => ({ isDeleted: true }));

  await waitFor(async () => expect(await readUserFile()).toBeNull());
});

test('a session that only expired keeps the user’s data', async () => {
  const phone = await expireSession('expired', async () => ({ isDeleted: false }));

  await phone.waitForResponse();

  expect(await phone.readUserFile()).toBe('scores');
});

test('a late response does not sign out the next user', async () => {
  let sendResponse = () => {};
  const response = new Promise<{ isDeleted: boolean }>((resolve) => {
    sendResponse = () => resolve({ isDeleted: true });
  });
  const { session, readUserFile } = await expireSession('previous', () => response);
  await act(() => session.start({ token: 'next-token', user: createUser({ id: 'next' }) }));

  sendResponse();

  await waitFor(async () => expect(await readUserFile()).toBeNull());
  expect(session.getState().status).toBe('signedIn');
});
