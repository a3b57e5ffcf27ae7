import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { DistanceUnit } from '@/lib/golf/units';
import type { Language } from '@/lib/i18n';
import { createPersistOptions } from '@/lib/storage';
import type { ThemeMode } from '@/lib/theme';

/** Preferences of this device. They are kept after sign-out. */
export interface Settings {
  unit: DistanceUnit;
  theme: ThemeMode | 'system';
  language: Language | 'system';
  scoreDisplay: 'strokes' | 'toPar';
  autoAdvance: boolean;
  keepAwake: boolean;
  /** Hole View shows the distances without the map. */
  numbersOnly: boolean;
  /** The tee that the golfer last chose, which a new round starts from if its course has it. */
  lastTee?: string;
}

const DEFAULT_SETTINGS: Settings = {
  unit: 'metres',
  theme: 'dark',
  language: 'system',
  scoreDisplay: 'strokes',
  autoAdvance: true,
  keepAwake: true,
  numbersOnly: false,
};

export const useSettings = create<Settings>()(
  persist(() => DEFAULT_SETTINGS, {
    ...createPersistOptions<Settings>('settings', 1),
    skipHydration: true,
  }),
);

export function updateSettings(changes: Partial<Settings>): void {
  useSettings.setState(changes);
}

/** Resolves once the stored settings are applied. Unreadable settings leave the defaults. */
export async function loadSettings(): Promise<void> {
  await useSettings.persist.rehydrate();
}
