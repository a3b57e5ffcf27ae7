import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { INITIAL_BILLING_STATE } from '@/test/fake-billing';

import type { DeviceLog, SimulatorState } from './control';

const DEFAULT_STATE: SimulatorState = {
  ...INITIAL_BILLING_STATE,
  position: null,
  accuracyM: 4,
  signal: 'live',
  permission: 'granted',
  isOnline: true,
  watchStatus: 'notPaired',
  isDrawerHidden: false,
};

/** The simulated phone. It is stored, because a real phone does not move when the app restarts. */
export const useSimulator = create<SimulatorState>()(
  persist(() => DEFAULT_STATE, {
    name: 'dev/simulator',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function updateSimulator(changes: Partial<SimulatorState>): void {
  useSimulator.setState(changes);
}

export const deviceLog: DeviceLog = {
  sharedTexts: [],
  sharedFiles: [],
  recordedErrors: [],
  settingsOpenCount: 0,
  keepAwakeTags: [],
};
