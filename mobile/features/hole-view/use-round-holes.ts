import { useCallback } from 'react';

import { hideToast, showToast } from '@/components/ui';
import { useTerrainGrid, type CoursePackage } from '@/features/downloads';
import { findHoleMap, type SwipeStep } from '@/features/hole-map';
import type { CoursePins } from '@/features/pins';
import { getScore, setCurrentHole, useCurrentHole, type Round } from '@/features/rounds';
import { useSettings } from '@/features/settings';
import type { Schemas } from '@/lib/api';
import type { AdvanceCourse } from '@/lib/golf/hole-advance';
import { selectGreen, selectPin } from '@/lib/golf/pins';
import { useTranslation } from '@/lib/i18n';

import { useAutoAdvance } from './use-auto-advance';

interface RoundHolesOptions {
  round: Round;
  coursePackage: CoursePackage | undefined;
  coursePins: CoursePins;
  onEnterScore: (holeNumber: number) => void;
}

/** Without a pin, either green of a two-green hole can be the one in play. */
function buildAdvanceCourse(
  holeMap: Schemas['HoleMap'],
  nextHoleMap: Schemas['HoleMap'],
  { pins, serverTimeMs }: CoursePins,
): AdvanceCourse {
  const pin = selectPin(pins, holeMap, serverTimeMs);
  const greens = pin ? [selectGreen(holeMap.geometry, pin, null)] : holeMap.geometry.greens;
  return { greens, nextTees: nextHoleMap.geometry.tees };
}

/** The result keeps its identity, so that the map does not render again for each score. */
function useHoleStep(roundId: string, previousNumber?: number, nextNumber?: number) {
  return useCallback(
    (step: SwipeStep) => {
      const number = step === 1 ? nextNumber : previousNumber;
      if (!number) return;
      // A toast about the previous hole would cover the new hole's number.
      hideToast();
      setCurrentHole(roundId, number);
    },
    [nextNumber, previousNumber, roundId],
  );
}

/** The round's current hole, and moving through the play order by hand and automatically. */
export function useRoundHoles({
  round,
  coursePackage,
  coursePins,
  onEnterScore,
}: RoundHolesOptions) {
  const { t } = useTranslation('holeView');
  const isAutoAdvanceOn = useSettings((settings) => settings.autoAdvance);
  const holeNumber = useCurrentHole(round);
  const findHole = (step: SwipeStep | 0) => {
    const number = round.playOrder[round.playOrder.indexOf(holeNumber) + step];
    return round.holes.find((hole) => hole.number === number);
  };
  const hole = findHole(0);
  if (!hole)
    throw new RangeError(`hole ${holeNumber} is not in the play order of round ${round.id}`);
  const nextHole = findHole(1);
  const holeMap = findHoleMap(coursePackage, hole);
  const nextHoleMap = findHoleMap(coursePackage, nextHole);
  // Read ahead, so that a hole change does not render everything again when the grid arrives.
  useTerrainGrid(nextHoleMap?.assets.terrainGridUrl ?? null);

  const stepHole = useHoleStep(round.id, findHole(-1)?.number, nextHole?.number);

  function advanceHole(): void {
    if (!nextHole) return;
    setCurrentHole(round.id, nextHole.number);
    const isScored = getScore(round, round.playerId, holeNumber).strokes !== null;
    const label = t('advance.score', { number: holeNumber });
    showToast({
      message: t('advance.notice', { number: nextHole.number }),
      onUndo: () => setCurrentHole(round.id, holeNumber),
      action: isScored ? undefined : { label, onPress: () => onEnterScore(holeNumber) },
    });
  }

  const canAdvance = isAutoAdvanceOn && holeMap && nextHoleMap;
  const course = canAdvance ? buildAdvanceCourse(holeMap, nextHoleMap, coursePins) : null;
  useAutoAdvance({ holeNumber, course, onAdvance: advanceHole });

  return { hole, holeMap, hasPrevious: !!findHole(-1), hasNext: !!nextHole, stepHole };
}
