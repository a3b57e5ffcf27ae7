import { useEffect, useMemo, useState } from 'react';

import { getConnection, type Schemas } from '@/lib/api';
import { selectGreen, selectPin } from '@/lib/golf/pins';
import type { ElevatedPosition, Green, Pin } from '@/lib/golf/types';
import { useServices } from '@/lib/services';

import { selectChosenGreenKey, useGreenChoices } from './green-choices';
import { readCoursePins, watchCoursePins, type CoursePins } from './course-pins';

export interface HoleTarget {
  pin: Pin | null;
  green: Green;
  /** The pin, or the green's centre. */
  target: ElevatedPosition;
}

/** Keeps the course's pins live while mounted. */
export function useCoursePins(courseId: string): CoursePins {
  const services = useServices();
  const [coursePins, setCoursePins] = useState(() =>
    readCoursePins(getConnection(services), courseId),
  );
  useEffect(() => watchCoursePins(services, courseId, setCoursePins), [services, courseId]);
  return coursePins;
}

export function useHoleTarget(coursePins: CoursePins, holeMap: Schemas['HoleMap']): HoleTarget {
  const pin = selectPin(coursePins.pins, holeMap, coursePins.serverTimeMs);
  const chosenGreenKey = useGreenChoices((state) => selectChosenGreenKey(state, holeMap));
  const green = selectGreen(holeMap.geometry, pin, chosenGreenKey);
  return useMemo(() => ({ pin, green, target: pin ?? green.centre }), [pin, green]);
}
