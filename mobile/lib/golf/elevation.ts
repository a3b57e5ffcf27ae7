import { clampNumber, listConsecutivePairs } from './plane';
import { createProjection, createProjectionAlong } from './projection';
import type { ElevatedPosition, ElevationGrid, Green, Position, TeeBox } from './types';

/** Returns the course's elevation at a position, or null where the course has no data. */
export type ElevationLookup = (position: Position) => number | null;

/** Interpolates bilinearly. Returns null outside the grid's frame and beside a null cell. */
export function sampleElevationGrid(grid: ElevationGrid, position: Position): number | null {
  const { frame, columnCount, rowCount, elevationsM } = grid;
  const { x, y } = createProjection(frame.centre, frame.bearingDeg).project(position);
  if (Math.abs(x) > frame.widthM / 2 || Math.abs(y) > frame.heightM / 2) return null;

  const column = clampNumber((x / frame.widthM + 0.5) * columnCount - 0.5, 0, columnCount - 1);
  const row = clampNumber((0.5 - y / frame.heightM) * rowCount - 0.5, 0, rowCount - 1);
  const sampleRow = (rowIndex: number): number | null =>
    interpolateValue(
      elevationsM[rowIndex * columnCount + Math.floor(column)],
      elevationsM[rowIndex * columnCount + Math.ceil(column)],
      column % 1,
    );
  return interpolateValue(sampleRow(Math.floor(row)), sampleRow(Math.ceil(row)), row % 1);
}

function interpolateValue(
  start: number | null | undefined,
  end: number | null | undefined,
  fraction: number,
): number | null {
  return typeof start === 'number' && typeof end === 'number'
    ? start + (end - start) * fraction
    : null;
}

function hasElevation<Item extends ElevatedPosition>(item: Item): item is Item & { elevM: number } {
  return typeof item.elevM === 'number';
}

/**
 * Interpolates linearly between the stored elevations of `tees` and `green`, ordered along the
 * axis from the back tee to the green's centre. The elevation is constant beyond both ends.
 */
function interpolateStoredElevations(
  tees: readonly TeeBox[],
  green: Green,
  position: Position,
): number | null {
  const teePoints = tees.filter(hasElevation);
  const greenPoints = [green.front, green.centre, green.back].filter(hasElevation);
  const [backTee] = teePoints;
  if (!backTee || greenPoints.length === 0) return null;

  const { project } = createProjectionAlong(backTee, green.centre);
  const samples = [...teePoints, ...greenPoints]
    .map((point) => ({ offsetM: project(point).y, elevM: point.elevM }))
    .sort((first, second) => first.offsetM - second.offsetM);
  const offsetM = project(position).y;
  const pair = listConsecutivePairs(samples).find(
    ([start, end]) => start.offsetM <= offsetM && offsetM < end.offsetM,
  );
  if (!pair) return samples.at(offsetM < 0 ? 0 : -1)?.elevM ?? null;
  const [start, end] = pair;
  const fraction = (offsetM - start.offsetM) / (end.offsetM - start.offsetM);
  return interpolateValue(start.elevM, end.elevM, fraction);
}

export function createElevationLookup(
  tees: readonly TeeBox[],
  green: Green,
  terrainGrid: ElevationGrid | null,
): ElevationLookup {
  return (position) =>
    (terrainGrid && sampleElevationGrid(terrainGrid, position)) ??
    interpolateStoredElevations(tees, green, position);
}
