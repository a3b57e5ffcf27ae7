import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { SignOutDialog } from '@/features/auth';
import { EMPTY_SCORE } from '@/lib/golf/scoring';
import { createProjection } from '@/lib/golf/projection';
import { createUser } from '@/test';
import { createRoundApp, listUnsentWrites, startTestRound, waitUntilSent } from '@/test/round-app';

import {
  addShot,
  deleteRound,
  deleteShot,
  finishRound,
  flushRoundWrites,
  getActiveRound,
  getCurrentHole,
  getRound,
  registerBackgroundSync,
  RoundSync,
  setCurrentHole,
  setNine,
  SyncStatus,
  updateScore,
  updateShot,
} from '.';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async () => {},
}));

async function startSyncedRound() {
  const app = await createRoundApp();
  const roundId = await startTestRound();
  await waitUntilSent();
  const saveStrokes = (hole: number, strokes: number) =>
    updateScore(roundId, app.user.id, hole, { strokes });
  return { ...app, roundId, saveStrokes };
}

function markShot(roundId: string, northM: number, minute: number) {
  const position = createProjection({ lat: 37.2, lng: 127.2 }).unproject({ x: 0, y: northM });
  const recordedAt = new Date(Date.UTC(2027, 4, 1, 0, minute)).toISOString();
  return addShot(roundId, { ...position, hole: 1, source: 'phone', recordedAt });
}

function listShotDistances(roundId: string) {
  return getRound(roundId)?.shots.map(({ distanceM }) => distanceM && Math.round(distanceM));
}

test('a whole round played offline reaches the server after a restart', async () => {
  const app = await createRoundApp();
  app.setOnline(false);
  const roundId = await startTestRound({ guestNames: ['Jun'] });
  await updateScore(roundId, app.user.id, 1, { strokes: 5 });
  await markShot(roundId, 0, 0);
  await finishRound(roundId);

  app.setOnline(true);
  await app.signIn();
  await waitUntilSent();

  expect(app.rounds.getRound(roundId)).toMatchObject({
    state: 'finished',
    players: [{}, { name: 'Jun' }],
    scores: [{ strokes: 5 }],
    shots: [{ source: 'phone' }],
  });
});

test('a synced round is readable offline after a restart', async () => {
  const app = await startSyncedRound();
  await app.saveStrokes(1, 5);
  await waitUntilSent();
  app.setOnline(false);

  await app.signIn();

  expect(getActiveRound()?.scores).toMatchObject([{ strokes: 5 }]);
});

test('two taps in quick succession both reach the score', async () => {
  const { roundId, user, saveStrokes } = await startSyncedRound();

  await Promise.all([saveStrokes(1, 5), updateScore(roundId, user.id, 1, { putts: 2 })]);

  expect(getRound(roundId)?.scores).toMatchObject([{ strokes: 5, putts: 2 }]);
});

test('the acknowledgement of a score and a shot keeps the round’s identity', async () => {
  const { roundId, saveStrokes } = await startSyncedRound();
  await Promise.all([saveStrokes(1, 5), markShot(roundId, 0, 0)]);
  const unsentRound = getRound(roundId);

  await waitUntilSent();

  expect(getRound(roundId)).toBe(unsentRound);
});

test('entering a score does not move the current hole', async () => {
  const { saveStrokes } = await startSyncedRound();

  await saveStrokes(1, 5);

  expect(getCurrentHole(getActiveRound()!)).toBe(1);
});

test('the current hole returns to the first nine when an added nine is refused', async () => {
  const app = await createRoundApp();
  const roundId = await startTestRound({ layoutIds: [null] });
  app.server.fail('put', '/rounds/{round_id}/nines/{index}', 422, 'invalid_request');
  await setNine(roundId, 1, null);
  setCurrentHole(roundId, 10);

  await flushRoundWrites();

  expect(getCurrentHole(getActiveRound()!)).toBe(1);
});

test('a score refused with a 401 is sent after the next sign-in', async () => {
  const app = await startSyncedRound();
  app.server.fail('put', '/rounds/{round_id}/scores', 401, 'unauthenticated');
  await app.saveStrokes(1, 5);
  await waitFor(() => expect(app.session.getState().status).toBe('expired'));
  app.server.route('put', '/rounds/{round_id}/scores', ({ body }) =>
    app.rounds.saveScores(app.roundId, body),
  );

  await app.signIn();
  await waitUntilSent();

  expect(app.rounds.getRound(app.roundId).scores).toMatchObject([{ strokes: 5 }]);
});

test('a second account sees neither the rounds nor the queue of the first', async () => {
  const app = await startSyncedRound();
  app.setOnline(false);
  await app.saveStrokes(1, 5);

  await app.signIn(createUser({ id: 'other' }));

  expect([getRound(app.roundId), listUnsentWrites()]).toEqual([null, []]);
});

test('a round whose start is refused stays on the phone with its scores', async () => {
  const app = await createRoundApp();
  app.server.fail('post', '/rounds', 422, 'outside_course');
  const roundId = await startTestRound();

  await updateScore(roundId, app.user.id, 1, { strokes: 5 });
  await flushRoundWrites();

  expect(getActiveRound()?.scores).toMatchObject([{ strokes: 5 }]);
  expect(listUnsentWrites()).toEqual([
    ['start', 'outside_course'],
    ['score', null],
  ]);
});

test('deleting a round offline replaces its waiting writes', async () => {
  const app = await startSyncedRound();
  app.setOnline(false);
  await app.saveStrokes(1, 5);

  await deleteRound(app.roundId);

  expect([getActiveRound(), listUnsentWrites()]).toEqual([null, [['delete', null]]]);
});

test('a score from another device arrives through the socket', async () => {
  const { server, rounds, roundId, user } = await startSyncedRound();
  await waitFor(() => expect(server.socket.hasSubscriber(`user:${user.id}`)).toBe(true));
  const now = new Date().toISOString();

  rounds.saveScores(roundId, {
    scores: [{ ...EMPTY_SCORE, playerId: user.id, hole: 2, strokes: 3 }],
    stamp: { deviceId: 'tablet', sequence: 0, editedAt: now, sentAt: now },
  });

  await waitFor(() => expect(getRound(roundId)?.scores).toMatchObject([{ hole: 2, strokes: 3 }]));
});

test('a round finished elsewhere while offline stops being active', async () => {
  const app = await startSyncedRound();
  Object.assign(app.rounds.getRound(app.roundId), { state: 'finished', revision: 9 });

  await app.signIn();

  await waitFor(() => expect(getRound(app.roundId)?.state).toBe('finished'));
});

test('shot distances follow the marking time, not the order of arrival', async () => {
  const { roundId } = await startSyncedRound();

  await markShot(roundId, 290, 6);
  await markShot(roundId, 0, 0);
  await markShot(roundId, 200, 3);

  expect(listShotDistances(roundId)).toEqual([200, 90, null]);
});

test.each([
  ['deleted', deleteShot, [290, null]],
  [
    'reassigned',
    (roundId: string, shotId: string) => updateShot(roundId, shotId, { hole: 2 }),
    [290, null, null],
  ],
])('a %s shot no longer ends the previous one', async (_, changeShot, expected) => {
  const { roundId } = await startSyncedRound();
  await markShot(roundId, 0, 0);
  const shotId = await markShot(roundId, 200, 3);
  await markShot(roundId, 290, 6);

  await changeShot(roundId, shotId);
  await waitUntilSent();

  expect(listShotDistances(roundId)).toEqual(expected);
});

test('a corrupt stored round is fetched again', async () => {
  const app = await startSyncedRound();
  await AsyncStorage.setItem(`users/${app.user.id}/rounds/${app.roundId}/v1`, '{"nines":');

  await app.signIn();

  await waitFor(() => expect(getActiveRound()?.id).toBe(app.roundId));
});

test('the background task sends the queue', async () => {
  const app = await startSyncedRound();
  app.server.isReachable = false;
  await app.saveStrokes(1, 5);
  await flushRoundWrites();
  app.server.isReachable = true;
  registerBackgroundSync(app.services);
  const runTask = jest.mocked(defineTask).mock.calls[0]?.[1] as () => Promise<unknown>;

  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(app.rounds.getRound(app.roundId).scores).toHaveLength(1);
});

test('waiting changes are counted on screen and in the sign-out question', async () => {
  const app = await startSyncedRound();
  app.setOnline(false);
  await app.saveStrokes(1, 5);
  await app.saveStrokes(2, 4);

  app.render(
    <>
      <RoundSync />
      <SyncStatus />
      <SignOutDialog visible onCancel={jest.fn()} />
    </>,
  );

  expect(await screen.findByText(/^2 changes haven’t been sent/)).toBeVisible();
  expect(screen.getByText('2 changes waiting', { includeHiddenElements: true })).toBeTruthy();
});

test('an empty response keeps the round and its score queued', async () => {
  const { server, roundId, saveStrokes } = await startSyncedRound();
  server.route('put', '/rounds/{round_id}/scores', () => undefined as never);

  await saveStrokes(1, 5);
  await flushRoundWrites();

  expect(listUnsentWrites()).toEqual([['score', null]]);
  expect(getRound(roundId)?.scores).toMatchObject([{ strokes: 5 }]);
});
