import { measureDistanceM } from './distance';
import type { ElevationLookup } from './elevation';
import type { ElevatedPosition } from './types';
import { convertMetres, type DistanceUnit } from './units';

export interface Reading {
  distanceM: number;
  /** The end's elevation minus the start's. Null when either is unknown. */
  elevationChangeM: number | null;
}

/** Whole display units. */
export interface DisplayReading {
  raw: number;
  adjusted: number | null;
}

/**
 * Prefers an end point's stored `elevM` to the lookup. A null `getElevation` means that
 * elevation must not be used, as in competition mode.
 */
export function measureReading(
  start: ElevatedPosition,
  end: ElevatedPosition,
  getElevation: ElevationLookup | null,
): Reading {
  const startElevM = getElevation && (start.elevM ?? getElevation(start));
  const endElevM = getElevation && (end.elevM ?? getElevation(end));
  return {
    distanceM: measureDistanceM(start, end),
    elevationChangeM: startElevM === null || endElevM === null ? null : endElevM - startElevM,
  };
}

export function convertReading(reading: Reading, unit: DistanceUnit): DisplayReading {
  const { distanceM, elevationChangeM } = reading;
  return {
    raw: convertMetres(distanceM, unit),
    adjusted:
      elevationChangeM === null
        ? null
        : convertMetres(Math.max(0, distanceM + elevationChangeM), unit),
  };
}
