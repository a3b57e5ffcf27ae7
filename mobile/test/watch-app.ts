import { randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';

import { getPassStore } from '@/features/passes';
import { applyCoverage, type PassStatus } from '@/features/passes/coverage';
import { WatchBridge } from '@/features/watch/bridge';
import {
  decodeMessage,
  encodeMessage,
  type PhoneMessages,
  type WatchMessages,
} from '@/features/watch/protocol';
import type { Pin } from '@/lib/golf/types';
import type { WatchStatus } from '@/lib/services';

import { addCleanup } from './cleanup';
import { createCoursePackage } from './factories/course-package';
import { createRoundApp } from './round-app';

export const COURSE_PACKAGE = createCoursePackage();

interface WatchAppOptions {
  passes?: PassStatus;
  watchStatus?: WatchStatus;
}

/** A signed-in phone without screens, whose watch is played by the test. */
export async function createWatchApp({
  passes = { latestPass: null, unusedDayPassCount: 1 },
  watchStatus = 'connected',
}: WatchAppOptions = {}) {
  const app = await createRoundApp();
  const { server, services } = app;
  const { course } = COURSE_PACKAGE;
  const serverState = { passes, pins: [] as Pin[] };
  server.route('get', '/passes', () => serverState.passes);
  server.route('put', '/passes/rounds/{round_id}', ({ body }) => {
    serverState.passes = applyCoverage(serverState.passes, body!.startedAt);
    return serverState.passes;
  });
  server.route('get', '/courses', () => ({
    items: [{ ...course, distanceM: 0 }],
    nextCursor: null,
  }));
  server.route('get', '/courses/{course_id}/package', () => COURSE_PACKAGE);
  server.route('get', '/courses/{course_id}/pins', () => ({
    pins: serverState.pins,
    serverTime: new Date().toISOString(),
  }));

  const passStore = getPassStore(services, app.user.id);
  await passStore.refresh();
  const transport = services.watchTransport;
  transport.setStatus(watchStatus);
  const bridge = new WatchBridge(services);
  addCleanup(bridge.start());

  function read<Topic extends keyof PhoneMessages>(topic: Topic) {
    return decodeMessage<PhoneMessages[Topic]>(transport.watchInbox.getState()[topic]);
  }

  /** Resolves when the task that the message starts on a phone has finished. */
  function send<Topic extends keyof WatchMessages>(topic: Topic, body: WatchMessages[Topic]) {
    transport.publishFromWatch(topic, encodeMessage(body));
    return bridge.runSyncTask();
  }

  function requestStart(overrides: Partial<WatchMessages['startRequest']> = {}) {
    return send('startRequest', {
      id: randomUUID(),
      sentAtMs: Date.now(),
      position: { lat: course.lat, lng: course.lng },
      choice: { courseId: course.id, layoutIds: ['layout-out', 'layout-in'], tee: 'White' },
      ...overrides,
    });
  }

  function waitForUnusedCount(expectedCount: number) {
    return waitFor(() => expect(serverState.passes.unusedDayPassCount).toBe(expectedCount));
  }

  return {
    ...app,
    bridge,
    passStore,
    serverState,
    transport,
    read,
    send,
    requestStart,
    waitForUnusedCount,
  };
}
