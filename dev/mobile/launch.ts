import { updateSettings } from '@/features/settings';
import { WatchBridge } from '@/features/watch/bridge';
import { getConnection } from '@/lib/api';
import type { Services } from '@/lib/services';
import { createStoredValue } from '@/lib/storage';

import type { InitialState } from './control';
import { fetchCourses, getSpotPosition } from './courses';
import { deviceLog, updateSimulator, useSimulator } from './simulator';

const hasLaunched = createStoredValue({
  name: 'dev-has-launched',
  version: 1,
  isValid: (value) => value === true,
});

async function applyInitialState(services: Services, state: InitialState): Promise<void> {
  updateSettings(state.settings ?? {});
  updateSimulator(state.simulator ?? {});
  if (state.credentials) await getConnection(services).session.start(state.credentials);
}

async function moveToFirstTee(apiUrl: string): Promise<void> {
  const [course] = await fetchCourses(apiUrl);
  const hole = course?.holes[0];
  if (hole) updateSimulator({ position: getSpotPosition(hole.geometry, 'tee') });
}

/** Restores the simulated phone. The app must not render before this resolves. */
export async function launchDevTools(services: Services): Promise<void> {
  await useSimulator.persist.rehydrate();
  const initialState = globalThis.pinwardLaunchOptions?.initialState;
  if (initialState && !(await hasLaunched.read())) {
    await applyInitialState(services, initialState);
    await hasLaunched.write(true);
  }
  if (!initialState && !useSimulator.getState().position) {
    moveToFirstTee(services.apiUrl).catch(console.warn);
  }
  new WatchBridge(services).start();
  globalThis.pinwardControl = { updateSimulator, updateSettings, getLog: () => deviceLog };
}
