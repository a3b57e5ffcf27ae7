import { convertToRadians } from './distance';
import { clampNumber } from './plane';
import type { Reading } from './reading';
import { convertMetres, type DistanceUnit } from './units';

/** The calm carry assumed for the 6-iron of `WIND_EFFECTS`. Other shots scale in proportion. */
const REFERENCE_CARRY_YD = 153;

/** The published change of a 6-iron's carry in a moderate and a strong wind. */
const WIND_EFFECTS = {
  moderate: { speedMs: 4.5, headwindYd: -12, tailwindYd: 8 },
  strong: { speedMs: 8.9, headwindYd: -39, tailwindYd: 23 },
};

/** The figures are not extrapolated beyond this speed, at which golfers change their ball flight. */
const MAX_WIND_MS = 11;

export const REFERENCE_TEMP_C = 21;
const CARRY_CHANGE_PER_DEG_C = 0.00135;

export interface Conditions {
  /** Negative for a tailwind. */
  headwindMs: number;
  tempC: number;
}

/** Each distance includes the adjustments before it. */
export interface PlaysLike {
  distanceM: number;
  withSlopeM: number;
  withWindM: number;
  totalM: number;
}

/** Whole display units. `distance` and the three changes add up to `total`. */
export interface PlaysLikeBreakdown {
  distance: number;
  slope: number;
  wind: number;
  temperature: number;
  total: number;
}

/** `relativeDeg` is where the wind comes from, clockwise from the line of play. */
export function measureHeadwindMs(windMs: number, relativeDeg: number): number {
  return windMs * Math.cos(convertToRadians(relativeDeg));
}

function calculateWindCarryRatio(headwindMs: number): number {
  const { moderate, strong } = WIND_EFFECTS;
  const effect = headwindMs > 0 ? 'headwindYd' : 'tailwindYd';
  const speedMs = clampNumber(Math.abs(headwindMs), 0, MAX_WIND_MS);
  const moderateShare = Math.min(speedMs / moderate.speedMs, 1);
  const strongShare = Math.max(speedMs - moderate.speedMs, 0) / (strong.speedMs - moderate.speedMs);
  const changeYd =
    moderateShare * moderate[effect] + strongShare * (strong[effect] - moderate[effect]);
  return 1 + changeYd / REFERENCE_CARRY_YD;
}

/** Returns the carry, on level ground in calm air at 21 °C, of the shot that covers `reading`. */
export function calculatePlaysLike(reading: Reading, conditions: Conditions | null): PlaysLike {
  const { distanceM, elevationChangeM } = reading;
  const { headwindMs, tempC } = conditions ?? { headwindMs: 0, tempC: REFERENCE_TEMP_C };
  const withSlopeM = Math.max(0, distanceM + (elevationChangeM ?? 0));
  const withWindM = withSlopeM / calculateWindCarryRatio(headwindMs);
  const totalM = withWindM / (1 + CARRY_CHANGE_PER_DEG_C * (tempC - REFERENCE_TEMP_C));
  return { distanceM, withSlopeM, withWindM, totalM };
}

/** Rounds the running totals rather than the changes, so that the rows add up. */
export function convertPlaysLike(playsLike: PlaysLike, unit: DistanceUnit): PlaysLikeBreakdown {
  const distance = convertMetres(playsLike.distanceM, unit);
  const withSlope = convertMetres(playsLike.withSlopeM, unit);
  const withWind = convertMetres(playsLike.withWindM, unit);
  const total = convertMetres(playsLike.totalM, unit);
  return {
    distance,
    slope: withSlope - distance,
    wind: withWind - withSlope,
    temperature: total - withWind,
    total,
  };
}
