import { startTransition, useDeferredValue, useEffect, useState } from 'react';

import {
  selectUsablePosition,
  useLocation,
  useLocationTracker,
  type LocationState,
} from '@/features/location';
import { measureDistanceM } from '@/lib/golf/distance';
import { measureGreenReadings, type GreenReadings } from '@/lib/golf/green-distances';
import { isNearHole } from '@/lib/golf/origin';
import type { ElevatedPosition } from '@/lib/golf/types';

import { useHole, type Hole } from './hole-context';

const REFRAME_DISTANCE_M = 15;

function selectOrigin(state: LocationState, hole: Hole): ElevatedPosition | null {
  if (!hole.usesGps) return hole.tee;
  const position = selectUsablePosition(state);
  if (!position) return null;
  return isNearHole(position, hole.holeMap.geometry) ? position : hole.tee;
}

/**
 * Returns where distances are measured from: the golfer, the `Hole.tee` object when the golfer is
 * far from the hole, or null without a usable fix. The caller re-renders as the golfer moves.
 */
export function useOrigin(): ElevatedPosition | null {
  const hole = useHole();
  return useLocation((state) => selectOrigin(state, hole), hole.usesGps);
}

/**
 * Like `useOrigin`, for a memoized child that follows the golfer after the main distances have.
 * A change to or from the tee or null is not deferred, because the old figures would be wrong.
 */
export function useDeferredOrigin(): ElevatedPosition | null {
  const { tee } = useHole();
  const origin = useOrigin();
  const deferredOrigin = useDeferredValue(origin);
  const isGolfer = (position: ElevatedPosition | null) => position !== null && position !== tee;
  return isGolfer(origin) && isGolfer(deferredOrigin) ? deferredOrigin : origin;
}

export function useIsMeasuredFromTee(): boolean {
  const hole = useHole();
  return useLocation((state) => selectOrigin(state, hole) === hole.tee, hole.usesGps);
}

export interface OriginReadings extends GreenReadings {
  /** True during a round while the golfer is too far from the hole to be measured from. */
  isFromTee: boolean;
}

export function useGreenReadings(): OriginReadings | null {
  const { target, green, tee, usesGps, getElevation } = useHole();
  const origin = useOrigin();
  const isFromTee = usesGps && origin === tee;
  return origin && { ...measureGreenReadings(origin, target, green, getElevation), isFromTee };
}

/** Follows the origin in steps, so that GPS noise does not move the camera. */
export function useFramedOrigin(): ElevatedPosition {
  const hole = useHole();
  const { store } = useLocationTracker();
  const [framedOrigin, setFramedOrigin] = useState(
    () => selectOrigin(store.getState(), hole) ?? hole.tee,
  );
  useEffect(
    () =>
      store.subscribe((state) => {
        const origin = selectOrigin(state, hole);
        if (origin && measureDistanceM(origin, framedOrigin) >= REFRAME_DISTANCE_M) {
          // Reframing renders the whole map, which must not delay the new distance.
          startTransition(() => setFramedOrigin(origin));
        }
      }),
    [framedOrigin, hole, store],
  );
  return hole.usesGps ? framedOrigin : hole.tee;
}
