import type { AuthBrowser } from './auth-browser';
import type { Billing } from './billing';
import type { CrashReporter } from './crash-reporter';
import type { FileStore } from './file-store';
import type { KeepAwake } from './keep-awake';
import type { LocationProvider } from './location-provider';
import type { NetworkMonitor } from './network-monitor';
import type { ShareSheet } from './share-sheet';
import type { TokenStore } from './token-store';
import type { WatchTransport } from './watch-transport';

/** Everything that the app needs from its environment. The entry point supplies it. */
export interface Services {
  /** Origin of the Pinward server, without a trailing slash. */
  apiUrl: string;
  authBrowser: AuthBrowser;
  billing: Billing;
  crashReporter: CrashReporter;
  fileStore: FileStore;
  keepAwake: KeepAwake;
  locationProvider: LocationProvider;
  networkMonitor: NetworkMonitor;
  shareSheet: ShareSheet;
  tokenStore: TokenStore;
  watchTransport: WatchTransport;
}
