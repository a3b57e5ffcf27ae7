import type { CoursePackage } from '@/features/downloads';
import type { Schemas } from '@/lib/api';

/** A hole of a round on a course without layouts has a null `layoutId`. */
export interface LayoutHole {
  layoutId: string | null;
  layoutHoleNumber: number;
}

export function findHoleMap(
  coursePackage: CoursePackage | undefined,
  hole: LayoutHole | undefined,
): Schemas['HoleMap'] | undefined {
  return coursePackage?.holeMaps.find(
    ({ layoutId, holeNumber }) =>
      layoutId === hole?.layoutId && holeNumber === hole.layoutHoleNumber,
  );
}
