import { showToast } from '@/components/ui';
import type { Fix } from '@/lib/golf/fix';
import type { LocationPermission, LocationProvider } from '@/lib/services';
import { deviceLocationProvider } from '@/lib/services/location-provider';

import { deviceLog, updateSimulator, useSimulator } from '../simulator';

const FIX_INTERVAL_MS = 1000;
const STALE_FIX_AGE_MS = 60_000;
const APPROXIMATE_ACCURACY_M = 2000;

function getPermission(): LocationPermission {
  const status = useSimulator.getState().permission;
  return { status, canAskAgain: status === 'undetermined' || status === 'granted' };
}

function createFix(): Fix | null {
  const { position, accuracyM, signal, permission } = useSimulator.getState();
  const isPermitted = permission === 'granted' || permission === 'approximate';
  if (!position || !isPermitted || signal === 'none' || signal === 'device') return null;
  return {
    lat: position.lat,
    lng: position.lng,
    accuracyM: permission === 'approximate' ? APPROXIMATE_ACCURACY_M : accuracyM,
    timestampMs: Date.now() - (signal === 'stale' ? STALE_FIX_AGE_MS : 0),
  };
}

export const simulatedLocationProvider: LocationProvider = {
  getPermission: async () => getPermission(),

  async requestPermission() {
    if (getPermission().status === 'undetermined') updateSimulator({ permission: 'granted' });
    return getPermission();
  },

  watchPosition(onFix, onError) {
    let stopDeviceWatch: (() => void) | undefined;

    function reportFix(): void {
      if (useSimulator.getState().signal === 'device') {
        stopDeviceWatch ??= deviceLocationProvider.watchPosition(onFix, onError);
        return;
      }
      stopDeviceWatch?.();
      stopDeviceWatch = undefined;
      const fix = createFix();
      if (fix) onFix(fix);
    }

    const firstFixTimer = setTimeout(reportFix);
    const intervalTimer = setInterval(reportFix, FIX_INTERVAL_MS);
    const unsubscribe = useSimulator.subscribe(reportFix);
    return () => {
      clearTimeout(firstFixTimer);
      clearInterval(intervalTimer);
      unsubscribe();
      stopDeviceWatch?.();
    };
  },

  async openSettings() {
    deviceLog.settingsOpenCount += 1;
    if (useSimulator.getState().isDrawerHidden) return;
    showToast({ message: 'A phone opens its settings here. Use the dev drawer instead.' });
  },
};

// On a phone the permission changes only while the app is in the background, so the app reads it
// again on returning. In a browser, this event is how AppState learns of that return.
useSimulator.subscribe((state, previousState) => {
  if (state.permission === previousState.permission) return;
  globalThis.document?.dispatchEvent(new Event('visibilitychange'));
});
