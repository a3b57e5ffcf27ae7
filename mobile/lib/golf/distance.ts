import type { Position } from './types';

export const EARTH_RADIUS_M = 6_371_008.8;

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the haversine distance. */
export function measureDistanceM(start: Position, end: Position): number {
  const latTerm = Math.sin(convertToRadians(end.lat - start.lat) / 2) ** 2;
  const lngTerm = Math.sin(convertToRadians(end.lng - start.lng) / 2) ** 2;
  const latFactor = Math.cos(convertToRadians(start.lat)) * Math.cos(convertToRadians(end.lat));
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(latTerm + latFactor * lngTerm)));
}
