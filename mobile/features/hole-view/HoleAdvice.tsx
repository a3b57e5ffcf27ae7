import { memo } from 'react';

import { AdviceChip } from '@/features/advice';
import { measureDistanceToGreenM } from '@/lib/golf/green-distances';
import { measureBearingDeg } from '@/lib/golf/projection';
import { measureReading } from '@/lib/golf/reading';
import { isOnTee } from '@/lib/golf/shots';
import type { ElevatedPosition } from '@/lib/golf/types';

import { useHole } from './hole-context';
import { useDeferredOrigin } from './use-origin';

interface HoleAdviceProps {
  variant: 'panel' | 'card';
}

/** Absent in competition mode, on the green, and while distances are from the tee. */
export function HoleAdvice({ variant }: HoleAdviceProps) {
  return <MemoizedAdvice variant={variant} origin={useDeferredOrigin()} />;
}

const MemoizedAdvice = memo(Advice);

function Advice({ variant, origin }: HoleAdviceProps & { origin: ElevatedPosition | null }) {
  const { course, holeMap, green, target, tee, getElevation, isCompetition } = useHole();
  if (isCompetition || !origin || origin === tee) return null;
  if (measureDistanceToGreenM(origin, green) === 0) return null;
  return (
    <AdviceChip
      variant={variant}
      courseId={course.id}
      reading={measureReading(origin, target, getElevation)}
      bearingDeg={measureBearingDeg(origin, target)}
      isOnTee={isOnTee(origin, holeMap.geometry)}
    />
  );
}
