import { useEffect } from 'react';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { useSessionStatus } from '@/lib/api';
import { isSameHole, type HoleReference } from '@/lib/golf/pins';
import { createPersistOptions } from '@/lib/storage';

const MAX_CHOICE_COUNT = 72;

interface GreenChoice extends HoleReference {
  greenKey: string;
}

interface GreenChoices {
  choices: GreenChoice[];
}

/** The greens that the golfer chose on two-green holes without a pin, newest first. */
export const useGreenChoices = create<GreenChoices>()(
  persist((): GreenChoices => ({ choices: [] }), createPersistOptions('green-choices', 1)),
);

export function selectChosenGreenKey(
  { choices }: GreenChoices,
  hole: HoleReference,
): string | null {
  return choices.find((choice) => isSameHole(choice, hole))?.greenKey ?? null;
}

export function chooseGreen({ layoutId, holeNumber }: HoleReference, greenKey: string): void {
  useGreenChoices.setState(({ choices }) => ({
    choices: [{ layoutId, holeNumber, greenKey }, ...choices].slice(0, MAX_CHOICE_COUNT),
  }));
}

/** The choices show where a golfer has played, so they do not outlast the session. */
export function useGreenChoiceCleanup(): void {
  const isSignedOut = useSessionStatus() === 'signedOut';
  useEffect(() => {
    if (isSignedOut) useGreenChoices.setState({ choices: [] });
  }, [isSignedOut]);
}
