import { AppState, type NativeEventSubscription } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import { measureDistanceM } from '@/lib/golf/distance';
import { classifyFix, isValidFix, MAX_FIX_AGE_MS, type Fix } from '@/lib/golf/fix';
import type { LocationPermission, LocationProvider, Services } from '@/lib/services';

import type { LocationState } from './location-state';

const WATCHDOG_TIMEOUT_MS = 25_000;
const ERROR_RESTART_DELAY_MS = 3000;
const MIN_MOVEMENT_M = 0.5;
const NO_FIX = { fix: null, position: null, quality: 'none' } as const;

type Timer = ReturnType<typeof setTimeout>;

/** After the device clock is set back, `previousFix` is in the future and supersedes nothing. */
function isSuperseded(fix: Fix, previousFix: Fix | null): boolean {
  if (!previousFix) return false;
  return fix.timestampMs < previousFix.timestampMs && previousFix.timestampMs <= Date.now();
}

/** The app's one GPS subscription. It runs while at least one caller has retained it. */
export class LocationTracker {
  readonly store: StoreApi<LocationState> = createStore<LocationState>(() => ({
    permission: null,
    ...NO_FIX,
  }));

  private referenceCount = 0;
  private stopWatching: (() => void) | null = null;
  private appStateSubscription: NativeEventSubscription | undefined;
  private restartTimer: Timer | undefined;
  private stalenessTimer: Timer | undefined;

  constructor(
    private readonly provider: LocationProvider,
    private readonly recordError: (error: Error) => void,
  ) {}

  /** Keeps GPS on until the returned function is called. */
  retain(): () => void {
    this.referenceCount += 1;
    if (this.referenceCount === 1) {
      this.appStateSubscription = AppState.addEventListener('change', (state) => {
        // iOS can end a subscription without an error while the app is inactive.
        if (state === 'active') this.restart();
        // Fixes and timers stop in the background, and the last frame is shown on unlocking.
        if (state === 'background') this.expireFix();
      });
      this.restart();
    }
    return () => this.release();
  }

  refreshPermission(): Promise<void> {
    return this.applyPermission(this.provider.getPermission());
  }

  requestPermission(): Promise<void> {
    return this.applyPermission(this.provider.requestPermission());
  }

  openSettings(): Promise<void> {
    return this.provider.openSettings().catch(this.recordError);
  }

  /** Replaces the subscription, if one is needed. */
  restart(): void {
    this.stopSubscription();
    this.expireOldFix();
    this.scheduleRestart(WATCHDOG_TIMEOUT_MS);
    void this.refreshPermission();
  }

  private release(): void {
    this.referenceCount -= 1;
    if (this.referenceCount > 0) return;
    this.appStateSubscription?.remove();
    this.stopSubscription();
    clearTimeout(this.restartTimer);
    clearTimeout(this.stalenessTimer);
    this.store.setState(NO_FIX);
  }

  private applyPermission(response: Promise<LocationPermission>): Promise<void> {
    return response.then((permission) => {
      this.store.setState({ permission });
      if (permission.status === 'granted' || permission.status === 'approximate') {
        this.startSubscription();
      } else {
        this.stopSubscription();
        this.store.setState(NO_FIX);
      }
    }, this.recordError);
  }

  private startSubscription(): void {
    if (this.referenceCount === 0 || this.stopWatching) return;
    let isActive = true;
    let unsubscribe: (() => void) | undefined;
    // Assigned first, because a provider may report a fix, and a caller release, synchronously.
    this.stopWatching = () => {
      isActive = false;
      unsubscribe?.();
    };
    unsubscribe = this.provider.watchPosition(
      (fix) => isActive && this.handleFix(fix),
      () => isActive && this.scheduleRestart(ERROR_RESTART_DELAY_MS),
    );
    if (!isActive) unsubscribe();
  }

  private stopSubscription(): void {
    this.stopWatching?.();
    this.stopWatching = null;
  }

  private scheduleRestart(delayMs: number): void {
    clearTimeout(this.restartTimer);
    if (this.referenceCount > 0) this.restartTimer = setTimeout(() => this.restart(), delayMs);
  }

  private handleFix(reading: Fix): void {
    // A timestamp ahead of the device clock would never become stale.
    const fix: Fix = { ...reading, timestampMs: Math.min(reading.timestampMs, Date.now()) };
    const previous = this.store.getState();
    if (!isValidFix(fix) || isSuperseded(fix, previous.fix)) return;

    const quality = classifyFix(fix, Date.now());
    if (quality !== 'stale') this.scheduleRestart(WATCHDOG_TIMEOUT_MS);
    clearTimeout(this.stalenessTimer);
    const timeToStaleMs = fix.timestampMs + MAX_FIX_AGE_MS + 1 - Date.now();
    this.stalenessTimer = setTimeout(() => this.expireFix(), timeToStaleMs);

    const isStill = previous.position && measureDistanceM(previous.position, fix) < MIN_MOVEMENT_M;
    const position = isStill ? previous.position : { lat: fix.lat, lng: fix.lng };
    this.store.setState({ fix, quality, position });
  }

  private expireFix(): void {
    if (this.store.getState().fix) this.store.setState({ quality: 'stale' });
  }

  /** Timers do not run while the app is suspended. */
  private expireOldFix(): void {
    if (classifyFix(this.store.getState().fix, Date.now()) === 'stale') this.expireFix();
  }
}

const trackers = new WeakMap<Services, LocationTracker>();

export function getLocationTracker(services: Services): LocationTracker {
  const tracker =
    trackers.get(services) ??
    new LocationTracker(services.locationProvider, services.crashReporter.recordError);
  trackers.set(services, tracker);
  return tracker;
}
