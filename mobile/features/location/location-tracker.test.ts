import { AppState, type AppStateStatus } from 'react-native';

import { createFakeServices } from '@/test';
import { createPosition } from '@/test/factories/geometry';

import { selectLocationStatus, selectUsablePosition } from './location-state';
import { getLocationTracker } from './location-tracker';

const TEE = createPosition(0, 0);

async function startTracker(status: 'granted' | 'denied' | 'approximate' = 'granted') {
  const services = createFakeServices('');
  const provider = services.locationProvider;
  provider.permission = { status, canAskAgain: false };
  const tracker = getLocationTracker(services);
  const release = tracker.retain();
  await jest.advanceTimersByTimeAsync(0);
  return {
    provider,
    tracker,
    release,
    getStatus: () => selectLocationStatus(tracker.store.getState()),
    getPosition: () => selectUsablePosition(tracker.store.getState()),
  };
}

async function changeAppState(state: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the subscription', () => {
  it('is shared, and runs until the last caller releases it', async () => {
    const { provider, tracker, release } = await startTracker();
    const releaseSecond = tracker.retain();
    release();
    expect(provider.watchers.size).toBe(1);
    releaseSecond();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(provider.watchers.size).toBe(0);
  });

  it('restarts after 25 s without a fix', async () => {
    const { provider } = await startTracker();
    await jest.advanceTimersByTimeAsync(25_000);
    expect(provider.watchPosition).toHaveBeenCalledTimes(2);
    expect(provider.watchers.size).toBe(1);
  });

  it('does not restart while fixes arrive', async () => {
    const { provider } = await startTracker();
    await jest.advanceTimersByTimeAsync(20_000);
    provider.emitFix(TEE);
    await jest.advanceTimersByTimeAsync(20_000);
    expect(provider.watchPosition).toHaveBeenCalledTimes(1);
  });

  it('restarts after an error', async () => {
    const { provider } = await startTracker();
    provider.emitError(new Error('provider disabled'));
    await jest.advanceTimersByTimeAsync(3000);
    expect(provider.watchPosition).toHaveBeenCalledTimes(2);
  });

  it('restarts on returning to the foreground', async () => {
    const { provider } = await startTracker();
    await changeAppState('active');
    expect(provider.watchPosition).toHaveBeenCalledTimes(2);
  });

  it('starts when permission is granted in the system settings', async () => {
    const { provider } = await startTracker('denied');
    expect(provider.watchers.size).toBe(0);
    provider.permission = { status: 'granted', canAskAgain: true };
    await changeAppState('active');
    expect(provider.watchers.size).toBe(1);
  });
});

describe('the position', () => {
  it('is withdrawn once the fix is older than 15 s', async () => {
    const { provider, getStatus, getPosition } = await startTracker();
    provider.emitFix({ ...TEE, timestampMs: Date.now() - 5000 });
    await jest.advanceTimersByTimeAsync(10_000);
    expect(getPosition()).toEqual(TEE);
    await jest.advanceTimersByTimeAsync(1);
    expect([getStatus(), getPosition()]).toEqual(['stale', null]);
  });

  it('becomes stale when the timestamp of the fix is in the future', async () => {
    const { provider, getStatus } = await startTracker();
    provider.emitFix({ ...TEE, timestampMs: Date.now() + 3_600_000 });
    await jest.advanceTimersByTimeAsync(15_001);
    expect(getStatus()).toBe('stale');
  });

  it.each([
    ['at 0/0', { lat: 0, lng: 0 }],
    ['that is not finite', { lat: NaN, lng: 127 }],
    ['older than the current one', { ...createPosition(0, 50), timestampMs: 1 }],
  ])('ignores a fix %s', async (_, fix) => {
    const { provider, getPosition } = await startTracker();
    provider.emitFix(TEE);
    provider.emitFix(fix);
    expect(getPosition()).toEqual(TEE);
  });

  it('is unusable from locking the phone until the next fix', async () => {
    const { provider, getPosition } = await startTracker();
    provider.emitFix(TEE);
    await changeAppState('background');
    await changeAppState('active');
    expect(getPosition()).toBeNull();
  });

  it('follows new fixes after the device clock is set back', async () => {
    const { provider, getPosition } = await startTracker();
    provider.emitFix(TEE);
    jest.setSystemTime(Date.now() - 3_600_000);
    provider.emitFix(createPosition(0, 50));
    expect(getPosition()).toEqual(createPosition(0, 50));
  });

  it('keeps its identity while the golfer stands still', async () => {
    const { provider, getPosition } = await startTracker();
    provider.emitFix(TEE);
    const position = getPosition();
    provider.emitFix(createPosition(0.2, 0.2));
    expect(getPosition()).toBe(position);
  });

  it('is unusable with approximate permission', async () => {
    const { provider, getStatus, getPosition } = await startTracker('approximate');
    provider.emitFix(TEE);
    expect([getStatus(), getPosition()]).toEqual(['approximate', null]);
  });
});
