export type DistanceUnit = 'metres' | 'yards';

const UNITS_PER_METRE: Record<DistanceUnit, number> = { metres: 1, yards: 1.0936 };

/** Converts to the display unit and rounds to a whole unit. Add adjustments before calling. */
export function convertMetres(distanceM: number, unit: DistanceUnit): number {
  // Adding zero turns the -0 of a small negative value into 0.
  return Math.round(distanceM * UNITS_PER_METRE[unit]) + 0;
}

export function convertToMetres(distance: number, unit: DistanceUnit): number {
  return distance / UNITS_PER_METRE[unit];
}

/** "+6", "−6" or "±0" */
export function formatSigned(value: number): string {
  if (value === 0) return '±0';
  return value > 0 ? `+${value}` : `−${-value}`;
}
