import { waitFor } from '@testing-library/react-native';
import { addHours, addMinutes } from 'date-fns';

import { downloadCourse } from '@/features/downloads';
import { deleteRound, getActiveRound, startRound } from '@/features/rounds';
import { COURSE_PACKAGE, createWatchApp } from '@/test/watch-app';

const { course } = COURSE_PACKAGE;
const POSITION = { lat: course.lat, lng: course.lng };
const NO_PASSES = { latestPass: null, unusedDayPassCount: 0 };

function startOnPhone(layoutIds = ['layout-out']) {
  return startRound({ course, layoutIds, tee: 'White', position: POSITION });
}

test('the offer lists only the layouts that have maps', async () => {
  const app = await createWatchApp();

  await app.send('courseRequest', { id: 'request', sentAtMs: Date.now(), position: POSITION });

  expect(app.read('offer')?.course?.layouts).toEqual([
    { id: 'layout-out', name: 'Out', tees: ['Blue', 'White'] },
  ]);
});

test('offline, a downloaded course is offered', async () => {
  const app = await createWatchApp();
  await downloadCourse(app.services, course.id);
  app.setOnline(false);

  await app.send('courseRequest', { id: 'request', sentAtMs: Date.now(), position: POSITION });

  expect(app.read('offer')).toMatchObject({ course: { id: course.id }, isOffline: true });
});

test('a round started offline uses the day pass at once and tells the server later', async () => {
  const app = await createWatchApp();
  await downloadCourse(app.services, course.id);
  app.setOnline(false);

  await app.requestStart();

  expect(app.read('round')?.holes).toHaveLength(18);
  expect(app.passStore.state.getState().status?.unusedDayPassCount).toBe(0);
  app.setOnline(true);
  await app.bridge.runSyncTask();
  await app.waitForUnusedCount(0);
});

test('a round that is played and deleted offline still uses the day pass', async () => {
  const app = await createWatchApp();
  await downloadCourse(app.services, course.id);
  app.setOnline(false);
  await app.requestStart();
  const { id, startedAt } = getActiveRound()!;
  await deleteRound(id);

  app.setOnline(true);
  await app.bridge.runSyncTask();

  await app.waitForUnusedCount(0);
  expect(app.serverState.passes.latestPass?.activatedAt).toBe(startedAt);
});

test('without a pass, no round is started', async () => {
  const app = await createWatchApp({ passes: NO_PASSES });

  await app.requestStart();

  expect(app.read('startResult')?.failure).toBe('noPass');
  expect(getActiveRound()).toBeNull();
});

test('off the course, no round is started', async () => {
  const app = await createWatchApp();

  await app.requestStart({ position: { ...POSITION, lat: POSITION.lat + 1 } });

  expect(app.read('startResult')?.failure).toBe('offCourse');
  expect(getActiveRound()).toBeNull();
});

test('a Start that arrives late starts no round', async () => {
  const app = await createWatchApp();

  await app.requestStart({ sentAtMs: Date.now() - 41_000 });

  expect(getActiveRound()).toBeNull();
});

test('a second Start joins the first round', async () => {
  const app = await createWatchApp();
  await app.requestStart();
  const roundId = getActiveRound()?.id;

  await app.requestStart({ id: 'second' });

  expect(app.read('startResult')).toEqual({ requestId: 'second', failure: null });
  expect(app.read('round')?.id).toBe(roundId);
});

test('a round started on the phone with the watch connected uses the day pass', async () => {
  const app = await createWatchApp();

  const roundId = await startOnPhone();

  await waitFor(() => expect(app.read('round')?.id).toBe(roundId));
  await app.waitForUnusedCount(0);
});

test('a round started with the watch disconnected uses no pass', async () => {
  const app = await createWatchApp({ watchStatus: 'disconnected' });

  await startOnPhone();
  await app.bridge.runSyncTask();

  expect(app.passStore.state.getState().status?.unusedDayPassCount).toBe(1);
});

test('a round on layouts without maps uses no pass', async () => {
  const app = await createWatchApp();

  await startOnPhone(['layout-in']);
  await app.bridge.runSyncTask();

  expect(app.passStore.state.getState().status?.unusedDayPassCount).toBe(1);
});

test('a watch that connects later gets the round only after Join', async () => {
  const app = await createWatchApp({ watchStatus: 'disconnected' });
  const roundId = await startOnPhone();
  await app.bridge.runSyncTask();
  jest.useFakeTimers({ now: addMinutes(Date.now(), 30), advanceTimers: true });
  app.transport.setStatus('connected');
  await app.bridge.runSyncTask();
  expect(app.read('round')).toBeNull();

  await app.requestStart({ choice: null });

  expect(app.read('round')?.id).toBe(roundId);
});

async function createAppWithForgottenRound() {
  const app = await createWatchApp({ watchStatus: 'disconnected' });
  await startOnPhone();
  await app.bridge.runSyncTask();
  jest.useFakeTimers({ now: addHours(Date.now(), 13), advanceTimers: true });
  app.transport.setStatus('connected');
  await app.bridge.runSyncTask();
  return app;
}

test('a round that started 13 hours ago is not offered for Join', async () => {
  const app = await createAppWithForgottenRound();

  expect(app.read('status')?.activeRound).toBeNull();
});

test('Start after a forgotten round counts the day pass from the new round', async () => {
  const app = await createAppWithForgottenRound();
  const pressedAtMs = Date.now();

  await app.requestStart();

  const { activatedAt } = app.passStore.state.getState().status!.latestPass!;
  expect(Date.parse(activatedAt)).toBeGreaterThanOrEqual(pressedAtMs);
});

test('a pass that expires during the round keeps it on the watch', async () => {
  const expiresAt = addMinutes(Date.now(), 5).toISOString();
  const latestPass = { type: 'day', activatedAt: '2020-01-01T00:00:00Z', expiresAt } as const;
  const app = await createWatchApp({ passes: { latestPass, unusedDayPassCount: 0 } });
  await app.requestStart();
  jest.useFakeTimers({ now: addMinutes(Date.now(), 30), advanceTimers: true });

  await app.bridge.runSyncTask();

  expect(app.read('round')).not.toBeNull();
});

test('a refund takes the round off the watch', async () => {
  const app = await createWatchApp();
  await app.requestStart();
  app.serverState.passes = NO_PASSES;

  await app.passStore.refresh();

  await waitFor(() => expect(app.read('round')).toBeNull());
});

test('signing out takes the round off the watch', async () => {
  const app = await createWatchApp();
  await app.requestStart();

  await app.session.end();

  await waitFor(() => expect(app.read('status')?.isSignedIn).toBe(false));
  expect(app.read('round')).toBeNull();
});
