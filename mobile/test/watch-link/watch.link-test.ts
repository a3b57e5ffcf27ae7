/** The real Kotlin core, the real phone code without React, and the real server. */
import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import axios from 'axios';

import { loadCoursePackage, loadGrid } from '@/features/downloads';
import { buyPass } from '@/features/passes/purchases';
import { finishRound, flushRoundWrites, getActiveRound, type Round } from '@/features/rounds';
import { updateSettings } from '@/features/settings';
import { WatchBridge } from '@/features/watch/bridge';
import { getConnection, type Credentials, type Schemas } from '@/lib/api';
import { createApiClient } from '@/lib/api/client';
import { measureDistanceM } from '@/lib/golf/distance';
import { createElevationLookup } from '@/lib/golf/elevation';
import { measureGreenReadings } from '@/lib/golf/green-distances';
import { selectGreen, selectPin } from '@/lib/golf/pins';
import { convertReading } from '@/lib/golf/reading';

import {
  getPositionAlong,
  getSpotPosition,
  getWalkingPath,
  type DevCourse,
  type DevHole,
} from '../../../dev/mobile/courses';
import { addCleanup } from '../cleanup';
import { FakeBilling } from '../fake-billing';
import { createFakeServices } from '../fake-services';
import { KotlinWatch } from './kotlin-watch';

const API_URL = String(process.env.LINK_TEST_API_URL);
const DAY_MS = 24 * 60 * 60 * 1000;
const DATA_ITEM_LIMIT_BYTES = 100_000;

jest.setTimeout(120_000);

let course: DevCourse;
let hole: DevHole;

beforeAll(async () => {
  course = (await axios.get(`${API_URL}/dev/courses`)).data[0];
  hole = course.holes[0]!;
});

function waitUntil(assertion: () => unknown) {
  return waitFor(assertion, { timeout: 45_000 });
}

async function signIn(email: string): Promise<Credentials> {
  return (await axios.post(`${API_URL}/dev/sessions`, { email })).data;
}

async function issueReceipt(productId: string, accountId: string): Promise<string> {
  return (await axios.post(`${API_URL}/dev/store/receipts`, { productId, accountId })).data.receipt;
}

async function launchDevices({ hasDayPass = true } = {}) {
  const services = { ...createFakeServices(API_URL), billing: new FakeBilling(issueReceipt) };
  services.fileStore.download = async (url, path) =>
    services.fileStore.writeText(
      path,
      url.endsWith('.json') ? JSON.stringify((await axios.get(url)).data) : '',
    );
  const { api, session, queryClient } = getConnection(services);
  queryClient.setQueryDefaults([], { gcTime: Infinity });
  const credentials = await signIn(`golfer-${randomUUID()}@example.com`);
  await session.start(credentials);
  updateSettings({ unit: 'metres' });
  if (hasDayPass) await buyPass(services, credentials.user.id, 'watch_pass_day');

  services.watchTransport.setStatus('connected');
  const stopBridge = new WatchBridge(services).start();
  const watch = new KotlinWatch(services.watchTransport, getSpotPosition(hole.geometry, 'tee'));
  addCleanup(async () => {
    await watch.dispose();
    stopBridge();
    await session.end();
    queryClient.clear();
    expect(services.crashReporter.recordError).not.toHaveBeenCalled();
  });
  await watch.launch();
  return { api, services, watch };
}

async function startOnWatch(watch: KotlinWatch): Promise<Round> {
  await waitUntil(() =>
    expect(watch.screen).toMatchObject({ name: 'Ready', courseName: course.name }),
  );
  watch.pressStart(0, 0, 0);
  await waitUntil(() => expect(watch.screen).toMatchObject({ distances: { isPin: true } }));
  return getActiveRound()!;
}

async function publishPin({ lat, lng }: Schemas['Position']): Promise<void> {
  const staff = await signIn('staff@example.com');
  const api = createApiClient(API_URL, { getState: () => staff, expire: async () => {} });
  const placements = [{ layoutId: hole.layoutId, holeNumber: hole.number, lat, lng }];
  await api.post('/courses/{course_id}/pins', {
    path: { course_id: course.id },
    body: { placements },
  });
}

test('acceptance 7: Start on the watch makes the day pass expire 24 hours after the round’s start', async () => {
  const { api, watch } = await launchDevices();

  const { id } = await startOnWatch(watch);

  await waitUntil(async () => expect((await api.get('/passes')).unusedDayPassCount).toBe(0));
  const { startedAt } = await api.get('/rounds/{round_id}', { path: { round_id: id } });
  const { latestPass } = await api.get('/passes');
  expect(Date.parse(latestPass!.expiresAt) - Date.parse(startedAt)).toBe(DAY_MS);
});

test('acceptance 8: a disconnected watch offers no Start and says to connect the phone', async () => {
  const { services, watch } = await launchDevices();
  await waitUntil(() => expect(watch.screen.name).toBe('Ready'));

  watch.setConnected(false);
  watch.pressStart(0, 0, 0);

  await waitUntil(() => expect(watch.screen.name).toBe('Blocked'));
  expect(watch.message).toEqual({
    title: 'Connect your phone',
    body: 'Open Pinward on your phone to start a round.',
  });
  watch.setConnected(true);
  await waitUntil(() => expect(watch.screen.name).toBe('Ready'));
  const topics = (await services.watchTransport.readMessages()).map(({ topic }) => topic);
  expect(topics).not.toContain('startRequest');
});

test('without a pass, the watch asks for one', async () => {
  const { watch } = await launchDevices({ hasDayPass: false });

  await waitUntil(() => expect(watch.message?.title).toBe('Get a watch pass'));
});

test('off the course, the watch says so', async () => {
  const { watch } = await launchDevices();

  watch.position = getSpotPosition(hole.geometry, 'offCourse');

  await waitUntil(() => expect(watch.message?.body).toBe('Move onto the course to start.'));
});

test('the watch’s figures equal the phone’s, in yards and on the terrain grid', async () => {
  const { api, services, watch } = await launchDevices();
  await startOnWatch(watch);
  watch.position = getSpotPosition(hole.geometry, 'fairway');
  updateSettings({ unit: 'yards' });

  const { holeMaps } = await loadCoursePackage(services, course.id);
  const map = holeMaps.find((item) => item.layoutId === hole.layoutId && item.holeNumber === 1)!;
  const { pins } = await api.get('/courses/{course_id}/pins', { path: { course_id: course.id } });
  const pin = selectPin(pins, map, Date.now())!;
  const green = selectGreen(map.geometry, pin, null);
  const grid = await loadGrid(services, map.assets.terrainGridUrl!);
  const lookup = createElevationLookup(map.geometry.tees, green, grid);
  const { front, target, back } = measureGreenReadings(watch.position, pin, green, lookup);

  await waitUntil(() =>
    expect(watch.screen.distances).toMatchObject({
      front: convertReading(front!, 'yards').raw,
      target: convertReading(target, 'yards').raw,
      back: convertReading(back!, 'yards').raw,
      adjustedTarget: convertReading(target, 'yards').adjusted,
    }),
  );
});

test('a new pin changes the watch’s distance', async () => {
  const { watch } = await launchDevices();
  await startOnWatch(watch);
  const { front, centre, back } = hole.geometry.greens[0]!;

  for (const edge of [front, back]) {
    const pin = { lat: (edge.lat + centre.lat) / 2, lng: (edge.lng + centre.lng) / 2 };
    await publishPin(pin);

    const expectedM = Math.round(measureDistanceM(watch.position, pin));
    await waitUntil(() => expect(watch.screen.distances?.target).toBe(expectedM));
  }
});

test('with the phone offline, the watch shows when the pin was last updated', async () => {
  const { watch } = await launchDevices();
  await startOnWatch(watch);
  await waitUntil(() => expect(watch.screen.lastPinUpdate).toBeNull());
  addCleanup(() => onlineManager.setOnline(true));

  onlineManager.setOnline(false);

  await waitUntil(() => expect(watch.screen.lastPinUpdate).toHaveProperty('time'));
});

test('five shots marked while disconnected survive a restart and arrive exactly once', async () => {
  const { api, services, watch } = await launchDevices();
  const { id } = await startOnWatch(watch);
  const positions = [0, 60, 120, 180, 240].map((m) =>
    getPositionAlong(getWalkingPath(hole.geometry), m),
  );
  watch.setConnected(false);
  positions.forEach((position) => watch.markShotAt(position));
  const queuedScreen = { warnings: ['NOT_CONNECTED'], queuedShotCount: 5 };
  await waitUntil(() => expect(watch.screen).toMatchObject(queuedScreen));
  await watch.kill();
  await watch.launch();
  await waitUntil(() => expect(watch.screen).toMatchObject(queuedScreen));

  // The link drops again before the phone's receipt, so the queue is delivered twice.
  watch.setConnected(true);
  watch.setConnected(false);
  await waitUntil(() => expect(getActiveRound()?.shots).toHaveLength(5));
  expect(services.watchTransport.watchInbox.getState().shotReceipt).toBeUndefined();
  watch.setConnected(true);
  await waitUntil(() => expect(watch.screen).toMatchObject({ warnings: [], queuedShotCount: 0 }));

  await flushRoundWrites();
  const { shots } = await api.get('/rounds/{round_id}', { path: { round_id: id } });
  expect(shots).toMatchObject(
    positions.map((position) => ({ ...position, hole: 1, source: 'watch' })),
  );
});

test('finishing the round on the phone ends it on the watch', async () => {
  const { watch } = await launchDevices();

  await finishRound((await startOnWatch(watch)).id);

  await waitUntil(() => expect(watch.screen).toMatchObject({ name: 'Ready', isJoin: false }));
});

test('every message of an 18-hole round fits one Data Layer item', async () => {
  const { services, watch } = await launchDevices();
  await startOnWatch(watch);
  const { watchInbox } = services.watchTransport;

  await waitUntil(() => expect(Object.keys(watchInbox.getState())).toContain('terrain-18'));

  const sizes = Object.values(watchInbox.getState()).map((payload) => gzipSync(payload).length);
  expect(Math.max(...sizes)).toBeLessThan(DATA_ITEM_LIMIT_BYTES);
});
