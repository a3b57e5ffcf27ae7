import * as Location from 'expo-location';

import { deviceLocationProvider } from './location-provider';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(),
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

describe('the dialog that turns location on', () => {
  it('is not shown while location is on', async () => {
    expect(await isDialogAllowed({ isLocationOn: true })).toBe(false);
  });

  it('is shown for the first subscription, and not for its restart', async () => {
    expect(await isDialogAllowed({ isLocationOn: false })).toBe(true);
    expect(await isDialogAllowed({ isLocationOn: false })).toBe(false);
  });
});
