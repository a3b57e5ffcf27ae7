import type { Position } from '@/lib/golf/types';

import { getPositionAlong, measurePathM } from '../courses';
import { updateSimulator } from '../simulator';

const STEP_INTERVAL_MS = 500;
const STEP_LENGTH_M = 5;

let walkTimer: ReturnType<typeof setInterval> | undefined;

export function moveTo(position: Position): void {
  clearInterval(walkTimer);
  updateSimulator({ position });
}

export function walkAlong(path: Position[]): void {
  moveTo(getPositionAlong(path, 0));
  let distanceM = 0;
  walkTimer = setInterval(() => {
    distanceM += STEP_LENGTH_M;
    updateSimulator({ position: getPositionAlong(path, distanceM) });
    if (distanceM >= measurePathM(path)) clearInterval(walkTimer);
  }, STEP_INTERVAL_MS);
}
