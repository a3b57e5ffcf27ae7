import * as Location from 'expo-location';

import { deviceLocationProvider } from './location-provider';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

/** Subscribes, and resolves to whether Android may show its dialog that turns location on. */
async function isDialogAllowed({ isLocationOn }: { isLocationOn: boolean }) {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(isLocationOn);
  deviceLocationProvider.watchPosition(jest.fn(), jest.fn());
  await jest.advanceTimersByTimeAsync(0);
  return jest.mocked(Location.watchPositionAsync).mock.lastCall?.[0].mayShowUserSettingsDialog;
}

beforeEach(() => jest.useFakeTimers());

test('Android offers precise location once, and then leaves it to the settings', async () => {
  const response: Location.LocationPermissionResponse = {
    granted: true,
    status: Location.PermissionStatus.GRANTED,
    canAskAgain: true,
    expires: 'never',
    android: { accuracy: 'coarse' },
  };
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(response);
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(response);
  const { getPermission, requestPermission } = deviceLocationProvider;
  expect(await getPermission()).toEqual({ status: 'approximate', canAskAgain: true });

  await requestPermission();

  expect(await getPermission()).toEqual({ status: 'approximate', canAskAgain: false });
});

describe('the dialog that turns location on', () => {
  it('is not shown while location is on', async () => {
    expect(await isDialogAllowed({ isLocationOn: true })).toBe(false);
  });

  it('is shown for the first subscription, and not for its restart', async () => {
    expect(await isDialogAllowed({ isLocationOn: false })).toBe(true);
    expect(await isDialogAllowed({ isLocationOn: false })).toBe(false);
  });
});
