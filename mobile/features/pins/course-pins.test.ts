import { focusManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { selectPin } from '@/lib/golf/pins';
import type { Pin } from '@/lib/golf/types';
import { addCleanup, createTestApp, type TestApp } from '@/test';
import { createPin } from '@/test/factories/pin';

import {
  readCoursePins,
  REFETCH_INTERVAL_MS,
  refreshCoursePins,
  watchCoursePins,
} from './course-pins';
import { createPinQuery } from './pin-query';

const TOPIC = 'course:course-1';
const HOUR_MS = 3_600_000;

function createPinAt(id: string, effectiveFromMs: number): Pin {
  return createPin({ id, effectiveFrom: new Date(effectiveFromMs).toISOString() });
}

function servePins(app: TestApp, pins: Pin[], clockOffsetMs = 0): void {
  app.server.route('get', '/courses/{course_id}/pins', () => ({
    pins,
    serverTime: new Date(Date.now() + clockOffsetMs).toISOString(),
  }));
}

async function startWatching(pins: Pin[], clockOffsetMs = 0) {
  const app = await createTestApp();
  servePins(app, pins, clockOffsetMs);
  // Mounting the providers starts the connection.
  app.renderHook(() => null);
  const result = { current: readCoursePins(app, 'course-1') };
  const stop = watchCoursePins(app.services, 'course-1', (next) => (result.current = next));
  addCleanup(stop);
  // The subscription starts a refetch, which a request of the test would otherwise join.
  await new Promise((resolve) => {
    const onSubscribed = () => setTimeout(resolve);
    addCleanup(app.socket.subscribe(TOPIC, { onEvent: jest.fn(), onSubscribed }));
  });
  await waitFor(() =>
    expect([result.current.status, app.queryClient.isFetching()]).toEqual(['live', 0]),
  );
  const waitForPin = (expectedId: string) =>
    waitFor(
      () => {
        const { pins: currentPins, serverTimeMs } = result.current;
        expect(selectPin(currentPins, createPin(), serverTimeMs)?.id).toBe(expectedId);
      },
      { timeout: 10_000 },
    );
  return { app, result, waitForPin };
}

describe('watchCoursePins', () => {
  it('replaces the pin on pin.updated', async () => {
    const pins = [createPin()];
    const { app, waitForPin } = await startWatching(pins);
    const pin = createPinAt('new', Date.now());
    pins.push(pin);
    app.server.socket.publish({ type: 'pin.updated', topic: TOPIC, ...pin });
    await waitForPin('new');
  });

  it('drops a scheduled pin on pin.cancelled', async () => {
    const pins = [createPin(), createPinAt('scheduled', Date.now() + HOUR_MS)];
    const { app, result } = await startWatching(pins);
    const { id, courseId } = pins.pop()!;
    app.server.socket.publish({ type: 'pin.cancelled', topic: TOPIC, id, courseId });
    await waitFor(() => expect(result.current.pins).toHaveLength(1));
  });

  it('applies a scheduled pin while offline', async () => {
    const scheduledPin = createPinAt('scheduled', Date.now() + 2000);
    const { app, waitForPin } = await startWatching([createPin(), scheduledPin]);
    app.setOnline(false);
    await waitForPin('scheduled');
  });

  it('follows the clock of the server when the device clock is an hour behind', async () => {
    const pins = [createPin(), createPinAt('current', Date.now() + HOUR_MS / 2)];
    const { waitForPin } = await startWatching(pins, HOUR_MS);
    await waitForPin('current');
  });

  it('reports the time at which the connection was lost as the last update', async () => {
    const { app, result } = await startWatching([createPin()]);
    const disconnectedAtMs = Date.now();
    app.setOnline(false);
    await waitFor(() => expect(result.current.status).toBe('offline'));
    expect(result.current.updatedAtMs).toBeGreaterThanOrEqual(disconnectedAtMs);
  });

  it('does not count the time in the background as time in which pins were current', async () => {
    const { app, result } = await startWatching([createPin()]);
    addCleanup(async () => focusManager.setFocused(undefined));
    focusManager.setFocused(false);
    const unlockedAtMs = Date.now() + HOUR_MS;
    const clock = jest.spyOn(Date, 'now').mockReturnValue(unlockedAtMs);
    app.setOnline(false);
    clock.mockRestore();
    expect(result.current.updatedAtMs).toBeLessThan(unlockedAtMs);
  });

  it('fetches a pin that was published while offline', async () => {
    const pins = [createPin()];
    const { app, waitForPin } = await startWatching(pins);
    app.setOnline(false);
    pins.push(createPinAt('missed', Date.now()));
    app.setOnline(true);
    await waitForPin('missed');
  });

  it('fetches a missed pin when another arrives after a failed refetch', async () => {
    const { app, result, waitForPin } = await startWatching([createPin()]);
    app.server.fail('get', '/courses/{course_id}/pins', 503, 'unavailable');
    await refreshCoursePins(app.services, 'course-1');
    expect(result.current.status).toBe('offline');
    const otherHolePin = createPin({ id: 'other', holeNumber: 9 });
    servePins(app, [createPinAt('missed', Date.now()), otherHolePin]);
    app.server.socket.publish({ type: 'pin.updated', topic: TOPIC, ...otherHolePin });
    await waitForPin('missed');
  });

  it('repeats a first request that predates the subscription', async () => {
    const app = await createTestApp();
    let resolveFirstRequest = () => {};
    app.server.route('get', '/courses/{course_id}/pins', async () => {
      await new Promise<void>((resolve) => (resolveFirstRequest = resolve));
      return { pins: [], serverTime: new Date().toISOString() };
    });
    void app.queryClient.prefetchQuery(createPinQuery(app.api, 'course-1'));
    await waitFor(() => expect(app.server.requests).toHaveLength(1));
    servePins(app, [createPinAt('missed', Date.now())]);
    addCleanup(watchCoursePins(app.services, 'course-1', jest.fn()));
    addCleanup(
      app.socket.subscribe(TOPIC, { onEvent: jest.fn(), onSubscribed: resolveFirstRequest }),
    );
    await waitFor(() => expect(readCoursePins(app, 'course-1').pins).toHaveLength(1));
  });

  it('fetches a pin whose event the server lost', async () => {
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['setTimeout', 'clearTimeout'] });
    const pins = [createPin()];
    const { waitForPin } = await startWatching(pins);
    pins.push(createPinAt('missed', Date.now()));
    jest.advanceTimersByTime(REFETCH_INTERVAL_MS);
    jest.useRealTimers();
    await waitForPin('missed');
  });
});
