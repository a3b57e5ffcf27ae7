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

/** Returns the hole's length from `teeName`, or from its back tee if it has no such tee. */
export function findTeeLength(
  coursePackage: CoursePackage | undefined,
  hole: LayoutHole,
  teeName: string | null,
): Schemas['TeeLength'] | undefined {
  const teeLengths = coursePackage?.course.layouts
    .find(({ id }) => id === hole.layoutId)
    ?.holes.find(({ number }) => number === hole.layoutHoleNumber)?.teeLengths;
  return teeLengths?.find(({ tee }) => tee === teeName) ?? teeLengths?.[0];
}
