import { Platform } from 'react-native';

import type { Services } from '@/lib/services';
import { deviceAuthBrowser } from '@/lib/services/auth-browser';
import { deviceFileStore } from '@/lib/services/file-store';
import { deviceKeepAwake } from '@/lib/services/keep-awake';
import { deviceShareSheet } from '@/lib/services/share-sheet';
import { deviceTokenStore } from '@/lib/services/token-store';
import { discardClearedFiles } from '@/lib/storage';

import { deviceLog } from '../simulator';
import {
  browserAuthBrowser,
  browserKeepAwake,
  browserShareSheet,
  browserTokenStore,
} from './browser';
import { browserFileStore } from './browser-file-store';
import { simulatedLocationProvider } from './location';
import { simulateNetwork } from './network';
import { createDevBilling } from './store';
import { simulatedWatch } from './watch';

export function createDevServices(): Services {
  const apiUrl = globalThis.pinwardLaunchOptions?.apiUrl ?? process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set; start the app with `npm run dev`');
  const isBrowser = Platform.OS === 'web';
  return {
    apiUrl,
    authBrowser: isBrowser ? browserAuthBrowser : deviceAuthBrowser,
    billing: createDevBilling(apiUrl),
    crashReporter: {
      recordError(error) {
        deviceLog.recordedErrors.push(String(error));
        console.warn('Crash report:', error);
      },
    },
    fileStore: discardClearedFiles(isBrowser ? browserFileStore : deviceFileStore),
    keepAwake: isBrowser ? browserKeepAwake : deviceKeepAwake,
    locationProvider: simulatedLocationProvider,
    networkMonitor: simulateNetwork(),
    shareSheet: isBrowser ? browserShareSheet : deviceShareSheet,
    tokenStore: isBrowser ? browserTokenStore : deviceTokenStore,
    watchTransport: simulatedWatch,
  };
}
