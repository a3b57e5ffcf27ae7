import * as Location from 'expo-location';
import { Linking } from 'react-native';

import type { Fix } from '@/lib/golf/fix';

export interface LocationPermission {
  /** `approximate`: granted without precise location, which is too coarse for distances. */
  status: 'undetermined' | 'granted' | 'approximate' | 'denied';
  /** False when the system no longer prompts, so only its settings can change `status`. */
  canAskAgain: boolean;
}

export interface LocationProvider {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /**
   * Reports fixes about once a second until the returned function is called. `onError` is
   * called when location services are off or the subscription fails.
   */
  watchPosition(onFix: (fix: Fix) => void, onError: (error: Error) => void): () => void;
  openSettings(): Promise<void>;
}

const SETTINGS_DIALOG_INTERVAL_MS = 5 * 60_000;

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  // Without this, Android stops reporting while the golfer stands still and the fix goes stale.
  distanceInterval: 0,
  timeInterval: 1000,
};

let hasRequestedPermission = false;

function convertPermission(response: Location.LocationPermissionResponse): LocationPermission {
  const { canAskAgain, ios, android } = response;
  if (!response.granted) {
    const isDenied = response.status === Location.PermissionStatus.DENIED;
    return { status: isDenied ? 'denied' : 'undetermined', canAskAgain };
  }
  // iOS never prompts again for precise location.
  if (ios?.accuracy === 'reduced') return { status: 'approximate', canAskAgain: false };
  // Android stops prompting after two refusals, which `response.canAskAgain` does not report: it
  // describes the coarse permission.
  if (android?.accuracy === 'coarse') {
    return { status: 'approximate', canAskAgain: !hasRequestedPermission };
  }
  return { status: 'granted', canAskAgain };
}

let lastSettingsDialogAtMs = -Infinity;

/**
 * Android's dialog that turns location on. Declining it fails the subscription, which is then
 * restarted, so without an interval the dialog would reopen at once.
 */
async function shouldShowSettingsDialog(): Promise<boolean> {
  if (await Location.hasServicesEnabledAsync()) return false;
  if (Date.now() - lastSettingsDialogAtMs < SETTINGS_DIALOG_INTERVAL_MS) return false;
  lastSettingsDialogAtMs = Date.now();
  return true;
}

async function startWatching(
  onFix: (fix: Fix) => void,
  onError: (error: Error) => void,
): Promise<Location.LocationSubscription> {
  return Location.watchPositionAsync(
    { ...WATCH_OPTIONS, mayShowUserSettingsDialog: await shouldShowSettingsDialog() },
    ({ coords, timestamp }) =>
      onFix({
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy,
        timestampMs: timestamp,
      }),
    (reason) => onError(new Error(reason)),
  );
}

export const deviceLocationProvider: LocationProvider = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(convertPermission),

  requestPermission() {
    hasRequestedPermission = true;
    return Location.requestForegroundPermissionsAsync().then(convertPermission);
  },

  watchPosition(onFix, onError) {
    const subscription = startWatching(onFix, onError).catch(onError);
    return () => void subscription.then((started) => started?.remove());
  },

  openSettings: () => Linking.openSettings(),
};
