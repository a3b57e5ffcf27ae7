import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { deviceNetworkMonitor } from './network-monitor';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const OFFLINE = { isConnected: false, isInternetReachable: false };

/** `changedState` arrives before the answer to the request for `initialState`. */
async function listReports(initialState: NetworkState, changedState?: NetworkState) {
  const reports: boolean[] = [];
  jest.mocked(getNetworkStateAsync).mockResolvedValue(initialState);
  deviceNetworkMonitor.subscribe((isOnline) => reports.push(isOnline));
  if (changedState) jest.mocked(addNetworkStateListener).mock.lastCall?.[0](changedState);
  await new Promise(setImmediate);
  return reports;
}

test.each([
  [OFFLINE, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false, isInternetReachable: true }, true],
])('the state %j is reported as online: %s', async (state, expected) => {
  expect(await listReports(state)).toEqual([expected]);
});

test('a late initial state does not replace a change', async () => {
  expect(await listReports(OFFLINE, { isConnected: true })).toEqual([true]);
});
