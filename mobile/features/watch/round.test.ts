import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { deleteShot, finishRound, getActiveRound } from '@/features/rounds';
import { createPin } from '@/test/factories/pin';
import { createWatchApp } from '@/test/watch-app';

async function startWatchRound() {
  const app = await createWatchApp();
  await app.requestStart();
  const roundId = getActiveRound()!.id;
  const shot = { id: 'shot-1', roundId, hole: 1, lat: 37.4, lng: 127.1, recordedAtMs: Date.now() };
  const sendHeartbeat = () => app.send('heartbeat', { roundId, sentAtMs: Date.now() });
  return { ...app, roundId, shot, sendHeartbeat };
}

test('offline, a shot is stored and acknowledged', async () => {
  const { shot, ...app } = await startWatchRound();
  app.setOnline(false);

  await app.send('shots', { shots: [shot] });

  expect(getActiveRound()?.shots).toMatchObject([{ id: shot.id, source: 'watch' }]);
  expect(app.read('shotReceipt')).toEqual({ shotIds: [shot.id] });
});

test('a shot that could not be stored is not acknowledged', async () => {
  const { shot, ...app } = await startWatchRound();
  const setItem = jest.mocked(AsyncStorage.setItem);
  const storeItem = setItem.getMockImplementation();
  setItem.mockRejectedValue(new Error('disk full'));

  await app.send('shots', { shots: [shot] });

  setItem.mockImplementation(storeItem);
  expect(app.read('shotReceipt')).toBeNull();
});

test('a shot deleted on the phone does not return with the watch’s queue', async () => {
  const { shot, ...app } = await startWatchRound();
  await app.send('shots', { shots: [shot] });
  await deleteShot(app.roundId, shot.id);

  await app.send('shots', { shots: [shot, { ...shot, id: 'shot-2' }] });

  expect(getActiveRound()?.shots.map(({ id }) => id)).toEqual(['shot-2']);
});

test('a shot of another account’s round stays on the watch', async () => {
  const { shot, ...app } = await startWatchRound();

  await app.send('shots', { shots: [{ ...shot, roundId: 'other-round' }] });

  expect(app.read('shotReceipt')).toEqual({ shotIds: [] });
});

test('a malformed message does not stop the others', async () => {
  const { shot, ...app } = await startWatchRound();
  app.transport.publishFromWatch('heartbeat', '{"version":');

  await app.send('shots', { shots: [shot] });

  expect(getActiveRound()?.shots).toHaveLength(1);
});

test('without a socket event, a heartbeat fetches the new pin for the watch', async () => {
  const app = await startWatchRound();
  await waitFor(() => expect(app.read('pins')?.pins).toEqual([]));
  app.serverState.pins = [createPin()];

  await app.sendHeartbeat();

  await waitFor(() => expect(app.read('pins')?.pins).toEqual([createPin()]));
});

test('when the phone goes offline, the watch is told when the pins were last current', async () => {
  const app = await startWatchRound();
  await waitFor(() => expect(app.read('pins')?.staleSinceMs).toBeNull());

  app.setOnline(false);

  await waitFor(() => expect(app.read('pins')?.staleSinceMs).toEqual(expect.any(Number)));
});

test('the relay is requested at the start, before any heartbeat', async () => {
  const app = await startWatchRound();

  expect(app.transport.relayStartCount).toBeGreaterThan(0);
});

test('the relay is not requested after Stop on the watch', async () => {
  const app = await startWatchRound();
  await app.send('heartbeat', { roundId: null, sentAtMs: Date.now() });
  app.transport.relayStartCount = 0;

  await app.bridge.runSyncTask();

  expect(app.transport.relayStartCount).toBe(0);
});

test('the relay task runs until the round is finished', async () => {
  const app = await startWatchRound();
  await app.sendHeartbeat();
  jest.useFakeTimers({ advanceTimers: true });
  const onFinish = jest.fn();
  void app.bridge.runRelayTask().then(onFinish);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(onFinish).not.toHaveBeenCalled();

  await finishRound(app.roundId);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(onFinish).toHaveBeenCalled();
});
