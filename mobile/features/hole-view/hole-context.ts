import { createContext, use } from 'react';

import type { CoursePins, HoleTarget } from '@/features/pins';
import type { Schemas } from '@/lib/api';
import type { ElevationLookup } from '@/lib/golf/elevation';
import type { TeeBox } from '@/lib/golf/types';

/** What is known about the displayed hole. It excludes the position, which changes every second. */
export interface Hole extends HoleTarget {
  course: Schemas['CourseDetail'];
  holeMap: Schemas['HoleMap'];
  coursePins: CoursePins;
  tee: TeeBox;
  /** False in the yardage book, where every distance is from the tee. */
  usesGps: boolean;
  isCompetition: boolean;
  /** Null in competition mode, which removes every adjusted distance. */
  getElevation: ElevationLookup | null;
}

export const HoleContext = createContext<Hole | null>(null);

export function useHole(): Hole {
  const hole = use(HoleContext);
  if (!hole) throw new Error('useHole() requires a HoleProvider ancestor');
  return hole;
}
