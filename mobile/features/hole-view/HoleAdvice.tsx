import { AdviceChip } from '@/features/advice';
import { measureDistanceToGreenM } from '@/lib/golf/green-distances';
import { measureBearingDeg } from '@/lib/golf/projection';
import { measureReading } from '@/lib/golf/reading';
import { isOnTee } from '@/lib/golf/shots';

import { useHole } from './hole-context';
import { useOrigin } from './use-origin';

/** Absent in competition mode, on the green, and while distances are from the tee. */
export function HoleAdvice({ variant }: { variant: 'panel' | 'card' }) {
  const { course, holeMap, green, target, tee, getElevation, isCompetition } = useHole();
  const origin = useOrigin();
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
