import { AdviceChip } from '@/features/advice';
import { measureDistanceToGreenM } from '@/lib/golf/green-distances';
import { measureBearingDeg } from '@/lib/golf/projection';
import { measureReading } from '@/lib/golf/reading';
import { isOnTee } from '@/lib/golf/shots';

import { useHole } from './hole-context';
import { useOrigin } from './use-origin';

/** Absent in competition mode, on the green, and in the yardage book, which is not today's shot. */
export function HoleAdvice({ variant }: { variant: 'panel' | 'card' }) {
  const { course, holeMap, green, target, getElevation, isCompetition, usesGps } = useHole();
  const origin = useOrigin();
  if (isCompetition || !usesGps || !origin || measureDistanceToGreenM(origin, green) === 0)
    return null;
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
