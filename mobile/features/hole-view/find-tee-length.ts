import type { CoursePackage } from '@/features/downloads';
import type { LayoutHole } from '@/features/hole-map';
import type { Schemas } from '@/lib/api';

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
