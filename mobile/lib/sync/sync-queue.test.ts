import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError } from '@/lib/api';
import { addCleanup } from '@/test';

import { createQueueStorage, SyncQueue } from '.';
import { SEND_DELAY_MS } from './sync-queue';

const NETWORK_ERROR = new ApiError('network', '');
const REFUSAL = new ApiError('response', '', 422, 'invalid_request');

/** A write such as "a2" supersedes "a1", and "A" is the prerequisite of both. */
function createQueue(sendWrite = jest.fn(async (_write: string) => {})) {
  const storage = createQueueStorage<string>('mina');
  const reportError = jest.fn();
  const queue = new SyncQueue({
    storage,
    sendWrite,
    reportError,
    supersedes: (newer, older) => newer[0] === older[0],
    dependsOn: (write, prerequisite) => write[0]?.toUpperCase() === prerequisite,
  });
  addCleanup(() => queue.close());
  return {
    queue,
    storage,
    sendWrite,
    reportError,
    listSent: () => sendWrite.mock.calls.map(([write]) => write),
    listQueued: () => queue.entries.map(({ write }) => write),
    async send(...writes: string[]) {
      await queue.enqueue(() => writes);
      await queue.flush();
    },
  };
}

function createOfflineQueue() {
  return createQueue(jest.fn((_write: string) => Promise.reject<void>(NETWORK_ERROR)));
}

test('writes are sent in order after a restart', async () => {
  await createOfflineQueue().send('a1', 'b1');
  const { queue, listSent } = createQueue();

  await queue.flush();

  expect(listSent()).toEqual(['a1', 'b1']);
});

test('a write is stored before enqueue resolves, and so before it is sent', async () => {
  const { queue, storage, listSent } = createQueue();

  await queue.enqueue(() => ['a1']);

  expect(await storage.primary.read()).toMatchObject({ entries: [{ write: 'a1' }] });
  expect(listSent()).toEqual([]);
});

test('a newer write replaces the waiting write for the same item', async () => {
  const { send, listQueued } = createOfflineQueue();

  await send('a1', 'b1', 'a2');

  expect(listQueued()).toEqual(['b1', 'a2']);
});

test('a write added while an older one is in transit is still sent', async () => {
  const { queue, sendWrite, send, listSent } = createQueue();
  sendWrite.mockImplementationOnce(() => queue.enqueue(() => ['a2']));

  await send('a1');

  expect(listSent()).toEqual(['a1', 'a2']);
});

test.each([
  ['a timeout', new ApiError('timeout', '')],
  ['a 500', new ApiError('response', '', 500, 'internal_error')],
  ['a 429', new ApiError('response', '', 429, 'rate_limited')],
  ['a 401', new ApiError('response', '', 401, 'unauthenticated')],
  ['a proxy’s 403', new ApiError('response', '', 403)],
])('after %s the write is sent again by itself', async (_, error) => {
  jest.useFakeTimers();
  const { queue, sendWrite, listSent } = createQueue();
  sendWrite.mockRejectedValueOnce(error);

  await queue.enqueue(() => ['a1', 'b1']);
  await jest.advanceTimersByTimeAsync(SEND_DELAY_MS + 1000);

  expect(listSent()).toEqual(['a1', 'a1', 'b1']);
});

test('a refused write is kept and does not block the others', async () => {
  const { queue, sendWrite, send } = createQueue();
  sendWrite.mockRejectedValueOnce(REFUSAL);

  await send('a1', 'b1');

  expect(queue.entries).toMatchObject([{ write: 'a1', refusalCode: 'invalid_request' }]);
});

test('writes that depend on a refused write wait until it is retried', async () => {
  const { queue, sendWrite, send, listSent } = createQueue();
  sendWrite.mockRejectedValueOnce(REFUSAL);
  await send('A', 'a1', 'b1');

  await queue.retryRefused();

  expect(listSent()).toEqual(['A', 'b1', 'A', 'a1']);
});

test('discarding a refused write discards those that depend on it', async () => {
  const { queue, sendWrite, send, listQueued } = createQueue();
  sendWrite.mockRejectedValueOnce(REFUSAL);
  await send('A', 'a1');

  await queue.discardRefused(queue.entries.slice(0, 1));

  expect(listQueued()).toEqual([]);
});

test('a write that cannot be stored is rejected and leaves the queue as it was', async () => {
  const { storage, send, listQueued } = createOfflineQueue();
  await send('a1');
  jest.spyOn(storage.primary, 'write').mockRejectedValue(new Error('Disk full'));

  await expect(send('a2')).rejects.toThrow('Disk full');

  expect(listQueued()).toEqual(['a1']);
});

test('full storage does not stop stored writes from being sent', async () => {
  await createOfflineQueue().send('a1', 'b1');
  const { queue, storage, listSent, reportError } = createQueue();
  jest.spyOn(storage.primary, 'write').mockRejectedValue(new Error('Disk full'));

  await queue.flush();

  expect(listSent()).toEqual(['a1', 'b1']);
  expect(reportError).toHaveBeenCalled();
});

test('a queue that could not be read is not overwritten', async () => {
  await createOfflineQueue().send('a1');
  const { storage, send, listSent } = createQueue();
  jest.spyOn(storage.primary, 'read').mockRejectedValueOnce(new Error('Locked'));

  await expect(send('b1')).rejects.toThrow('Locked');
  await send('c1');

  expect(listSent()).toEqual(['a1', 'c1']);
});

test('a corrupt queue is recovered from its backup', async () => {
  await createOfflineQueue().send('a1');
  await AsyncStorage.setItem('users/mina/sync-queue/v1', '{"entr');
  const { queue, listSent } = createQueue();

  await queue.flush();

  expect(listSent()).toEqual(['a1']);
});

test('a closed queue sends nothing more', async () => {
  const { queue, sendWrite, send, listSent } = createQueue();
  sendWrite.mockImplementationOnce(async () => queue.close());

  await send('a1', 'b1');

  expect(listSent()).toEqual(['a1']);
});
