import { discardClearedFiles } from '@/lib/storage';

import { deviceAuthBrowser } from './auth-browser';
import { createDeviceBilling } from './billing';
import { createDeviceCrashReporter } from './crash-reporter';
import { deviceFileStore } from './file-store';
import { deviceKeepAwake } from './keep-awake';
import { deviceLocationProvider } from './location-provider';
import { deviceNetworkMonitor } from './network-monitor';
import { deviceShareSheet } from './share-sheet';
import { deviceTokenStore } from './token-store';
import type { Services } from './types';
import { createDeviceWatchTransport } from './watch-transport';

export function createDeviceServices(): Services {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    authBrowser: deviceAuthBrowser,
    billing: createDeviceBilling(),
    crashReporter: createDeviceCrashReporter(),
    fileStore: discardClearedFiles(deviceFileStore),
    keepAwake: deviceKeepAwake,
    locationProvider: deviceLocationProvider,
    networkMonitor: deviceNetworkMonitor,
    shareSheet: deviceShareSheet,
    tokenStore: deviceTokenStore,
    watchTransport: createDeviceWatchTransport(),
  };
}
