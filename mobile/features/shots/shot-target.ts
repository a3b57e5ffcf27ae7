import type { Schemas } from '@/lib/api';
import { measureDistanceM } from '@/lib/golf/distance';
import { selectGreen, selectPin } from '@/lib/golf/pins';
import type { Mark } from '@/lib/golf/shots';
import type { Pin, Position } from '@/lib/golf/types';

export interface ShotTarget {
  position: Position;
  /** False for the centre of a green. */
  isPin: boolean;
}

/** Returns the pin in effect at `lastMark`, else the centre of the green nearest to it. */
export function findShotTarget(
  holeMap: Pick<Schemas['HoleMap'], 'layoutId' | 'holeNumber' | 'geometry'>,
  lastMark: Mark | undefined,
  pins: readonly Pin[],
): ShotTarget {
  if (!lastMark)
    return { position: selectGreen(holeMap.geometry, null, null).centre, isPin: false };
  const pin = selectPin(pins, holeMap, Date.parse(lastMark.recordedAt));
  if (pin) return { position: pin, isPin: true };
  const position = holeMap.geometry.greens
    .map(({ centre }) => centre)
    .reduce((nearest, centre) =>
      measureDistanceM(centre, lastMark) < measureDistanceM(nearest, lastMark) ? centre : nearest,
    );
  return { position, isPin: false };
}
