import { showToast } from '@/components/ui';
import type { Position } from '@/lib/golf/types';

import {
  getPositionAlong,
  getSpotPosition,
  getWalkingPath,
  measurePathM,
  type DevHole,
} from '../courses';
import { updateSimulator } from '../simulator';

const STEP_INTERVAL_MS = 500;
const STEP_LENGTH_M = 8;
/** The 20 s stop that counts as putting, after the 5 s over which positions are averaged. */
const PUTTING_DURATION_MS = 27_000;

let nextStepTimer: ReturnType<typeof setTimeout> | undefined;

/** Ends any walk in progress. */
export function moveTo(position: Position): void {
  clearTimeout(nextStepTimer);
  updateSimulator({ position });
}

function walkAlong(path: Position[], onArrive?: () => void, distanceM = 0): void {
  moveTo(getPositionAlong(path, distanceM));
  if (distanceM >= measurePathM(path)) return onArrive?.();
  nextStepTimer = setTimeout(
    () => walkAlong(path, onArrive, distanceM + STEP_LENGTH_M),
    STEP_INTERVAL_MS,
  );
}

/** Walks to the green, stops to putt and continues to the next tee, as hole advance requires. */
export function walkHole(hole: DevHole, nextHole: DevHole | undefined): void {
  walkAlong(getWalkingPath(hole.geometry), () => {
    if (!nextHole) return;
    showToast({ message: `Putting for ${PUTTING_DURATION_MS / 1000} s, then on to the next tee.` });
    const path = [
      getSpotPosition(hole.geometry, 'green'),
      getSpotPosition(nextHole.geometry, 'tee'),
    ];
    nextStepTimer = setTimeout(() => walkAlong(path), PUTTING_DURATION_MS);
  });
}
