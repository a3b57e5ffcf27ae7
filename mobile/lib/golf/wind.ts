const WIND_SECTORS = ['ahead', 'right', 'behind', 'left'] as const;

export type WindSector = (typeof WIND_SECTORS)[number];

/** Returns where the wind comes from, clockwise from the line of play, in [0, 360). */
export function measureRelativeWindDeg(windFromDeg: number, lineBearingDeg: number): number {
  return (((windFromDeg - lineBearingDeg) % 360) + 360) % 360;
}

export function classifyWind(relativeDeg: number): WindSector {
  return WIND_SECTORS[Math.round(relativeDeg / 90) % WIND_SECTORS.length] ?? 'ahead';
}
