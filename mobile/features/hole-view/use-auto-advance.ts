import { useEffect, useEffectEvent, useRef } from 'react';

import { selectUsableFix, useLocationTracker } from '@/features/location';
import type { Fix } from '@/lib/golf/fix';
import {
  createAdvanceState,
  updateAdvanceState,
  type AdvanceCourse,
  type AdvanceState,
} from '@/lib/golf/hole-advance';

interface AutoAdvanceOptions {
  holeNumber: number;
  /** Null when the round must not advance: on its last hole, without maps, or by the setting. */
  course: AdvanceCourse | null;
  onAdvance: () => void;
}

/** Calls `onAdvance` when the golfer has walked from the green toward the next tee. */
export function useAutoAdvance({ holeNumber, course, onAdvance }: AutoAdvanceOptions): void {
  const { store } = useLocationTracker();
  const advanceState = useRef<AdvanceState | null>(null);

  const handleFix = useEffectEvent((fix: Fix) => {
    if (!course || !advanceState.current || advanceState.current.shouldAdvance) return;
    advanceState.current = updateAdvanceState(advanceState.current, fix, course);
    if (advanceState.current.shouldAdvance) onAdvance();
  });

  useEffect(() => {
    // Any other change of hole was the golfer's choice, here, on the scorecard or on the watch.
    const isManualChoice = advanceState.current?.shouldAdvance === false;
    advanceState.current = createAdvanceState(isManualChoice);
    return store.subscribe((state, previousState) => {
      const fix = selectUsableFix(state);
      if (fix && fix !== previousState.fix) handleFix(fix);
    });
  }, [holeNumber, store]);
}
