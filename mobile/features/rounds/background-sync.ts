import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { Services } from '@/lib/services';

import { flushRoundWrites } from './store/actions';
import { loadRounds, roundStore } from './store/round-store';

const TASK_NAME = 'round-sync';
const MIN_INTERVAL_MINUTES = 15;

/** Call this while the entry point loads: the system can run the task without any screen. */
export function registerBackgroundSync(services: Services): void {
  defineTask(TASK_NAME, async () => {
    if (await loadRounds(services)) await flushRoundWrites();
    const hasWaitingWrite = roundStore.getState().entries.some((entry) => !entry.refusalCode);
    return hasWaitingWrite ? BackgroundTaskResult.Failed : BackgroundTaskResult.Success;
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }).catch(
    services.crashReporter.recordError,
  );
}
