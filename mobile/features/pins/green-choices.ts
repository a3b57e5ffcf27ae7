import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { HoleReference } from '@/lib/golf/pins';

const MAX_CHOICE_COUNT = 72;

interface GreenChoice extends HoleReference {
  greenKey: string;
}

interface GreenChoices {
  choices: GreenChoice[];
}

/** The greens that the golfer chose on two-green holes without a pin, newest first. */
export const useGreenChoices = create<GreenChoices>()(
  persist((): GreenChoices => ({ choices: [] }), {
    name: 'device/green-choices',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function selectChosenGreenKey(
  { choices }: GreenChoices,
  hole: HoleReference,
): string | null {
  const choice = choices.find(
    ({ layoutId, holeNumber }) => layoutId === hole.layoutId && holeNumber === hole.holeNumber,
  );
  return choice?.greenKey ?? null;
}

export function chooseGreen({ layoutId, holeNumber }: HoleReference, greenKey: string): void {
  useGreenChoices.setState(({ choices }) => ({
    choices: [{ layoutId, holeNumber, greenKey }, ...choices].slice(0, MAX_CHOICE_COUNT),
  }));
}
