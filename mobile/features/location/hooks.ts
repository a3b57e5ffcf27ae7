import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { Position } from '@/lib/golf/types';
import { useServices, type LocationPermission } from '@/lib/services';

import type { LocationState } from './location-state';
import { getLocationTracker, type LocationTracker } from './location-tracker';

const APPROXIMATE_POSITION_TIMEOUT_MS = 30_000;

export function useLocationTracker(): LocationTracker {
  return getLocationTracker(useServices());
}

/** Keeps GPS on while mounted and enabled. It re-renders only when the selected value changes. */
export function useLocation<Value>(
  selector: (state: LocationState) => Value,
  isEnabled = true,
): Value {
  const tracker = useLocationTracker();
  useEffect(() => (isEnabled ? tracker.retain() : undefined), [isEnabled, tracker]);
  return useStore(tracker.store, selector);
}

/** Does not start GPS. It is read again when the user returns from the system settings. */
export function useLocationPermission(): LocationPermission | null {
  const tracker = useLocationTracker();
  useEffect(() => {
    void tracker.refreshPermission();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void tracker.refreshPermission();
    });
    return () => subscription.remove();
  }, [tracker]);
  return useStore(tracker.store, (state) => state.permission);
}

/** Passes on the next position of any quality, then releases GPS. */
function readPositionOnce(
  tracker: LocationTracker,
  onPosition: (position: Position) => void,
): () => void {
  let release: (() => void) | null = tracker.retain();
  const timer = setTimeout(stopReading, APPROXIMATE_POSITION_TIMEOUT_MS);
  const unsubscribe = tracker.store.subscribe(handleState);

  function stopReading(): void {
    clearTimeout(timer);
    unsubscribe();
    release?.();
    release = null;
  }

  function handleState({ position }: LocationState): void {
    if (!position) return;
    stopReading();
    onPosition(position);
  }

  handleState(tracker.store.getState());
  return stopReading;
}

/** For lists sorted by distance: one position each time the screen gains focus. */
export function useApproximatePosition(): Position | null {
  const tracker = useLocationTracker();
  const status = useLocationPermission()?.status;
  const isAllowed = status === 'granted' || status === 'approximate';
  const [position, setPosition] = useState<Position | null>(null);
  useFocusEffect(
    useCallback(
      () => (isAllowed ? readPositionOnce(tracker, setPosition) : undefined),
      [isAllowed, tracker],
    ),
  );
  return isAllowed ? position : null;
}
