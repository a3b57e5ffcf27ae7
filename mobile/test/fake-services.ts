import type { Fix } from '@/lib/golf/fix';
import type {
  FileStore,
  LocationPermission,
  LocationProvider,
  Services,
  TokenStore,
} from '@/lib/services';

import { FakeBilling } from './fake-billing';
import { FakeWatchTransport } from './fake-watch-transport';

function createFakeTokenStore(): TokenStore {
  let storedToken: string | null = null;
  return {
    read: async () => storedToken,
    write: async (token) => void (storedToken = token),
    clear: async () => void (storedToken = null),
  };
}

/** `download` makes no request: it stores the URL as the file's content. */
function createFakeFileStore(): FileStore {
  const files = new Map<string, string>();
  const listEntries = (path: string) =>
    [...files].filter(([filePath]) => `${filePath}/`.startsWith(`${path}/`));
  return {
    download: async (url, path) => void files.set(path, url),
    getUri: async (path) => (files.has(path) ? `file:///${path}` : null),
    readText: async (path) => files.get(path) ?? null,
    writeText: async (path, text) => void files.set(path, text),
    list: async (directory) =>
      listEntries(directory).map(([path, text]) => ({ path, sizeBytes: text.length })),
    delete: async (path) => listEntries(path).forEach(([filePath]) => files.delete(filePath)),
  };
}

class FakeLocationProvider implements LocationProvider {
  permission: LocationPermission = { status: 'granted', canAskAgain: true };
  /** The user's answer to the system prompt. */
  promptResult: LocationPermission = { status: 'granted', canAskAgain: true };
  readonly watchers = new Set<Parameters<LocationProvider['watchPosition']>>();

  getPermission = async () => this.permission;
  requestPermission = jest.fn(async () => (this.permission = this.promptResult));
  openSettings = jest.fn(async () => {});
  watchPosition = jest.fn((...watcher: Parameters<LocationProvider['watchPosition']>) => {
    this.watchers.add(watcher);
    return () => void this.watchers.delete(watcher);
  });

  emitFix(fix: Pick<Fix, 'lat' | 'lng'> & Partial<Fix>): void {
    for (const [onFix] of [...this.watchers])
      onFix({ accuracyM: 4, timestampMs: Date.now(), ...fix });
  }

  emitError(error: Error): void {
    for (const [, onError] of [...this.watchers]) onError(error);
  }
}

function createFakeNetworkMonitor() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
    setOnline(value: boolean) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

export function createFakeServices(apiUrl: string) {
  return {
    apiUrl,
    authBrowser: { open: jest.fn<Promise<string | null>, [string, string]>(async () => null) },
    billing: new FakeBilling(),
    crashReporter: { recordError: jest.fn() },
    fileStore: createFakeFileStore(),
    keepAwake: { activate: jest.fn(async () => {}), deactivate: jest.fn(async () => {}) },
    locationProvider: new FakeLocationProvider(),
    networkMonitor: createFakeNetworkMonitor(),
    shareSheet: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    tokenStore: createFakeTokenStore(),
    watchTransport: new FakeWatchTransport(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
