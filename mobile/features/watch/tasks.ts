import { AppRegistry } from 'react-native';

import type { Services } from '@/lib/services';

import { WatchBridge } from './bridge';

/** Call this while the entry point loads: modules/watch-transport runs these without any screen. */
export function registerWatchTasks(services: Services): void {
  const bridge = new WatchBridge(services);
  // React Native never finishes a task that rejects, which would keep the service running.
  const { recordError } = services.crashReporter;
  AppRegistry.registerHeadlessTask(
    'WatchSync',
    () => () => bridge.runSyncTask().catch(recordError),
  );
  AppRegistry.registerHeadlessTask(
    'WatchRelay',
    () => () => bridge.runRelayTask().catch(recordError),
  );
  bridge.start();
}
