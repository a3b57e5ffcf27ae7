import { contours } from 'd3-contour';

import type { Schemas } from '@/lib/api';
import { sampleElevationGrid } from '@/lib/golf/elevation';
import { measureApproachBearingDeg } from '@/lib/golf/pin-sheet';
import { containsOrigin, measureBounds, type Point } from '@/lib/golf/plane';
import { createProjection, type Projection } from '@/lib/golf/projection';
import type { Green, Position } from '@/lib/golf/types';
import { slopeColors } from '@/lib/theme';

export type SlopeGrid = Schemas['SlopeGrid'];

/** Metres from the green's centre: x to the right, y along the approach, z up. */
export interface Vertex extends Point {
  z: number;
}

export interface SlopeMap {
  /** One entry per colour of `slopeColors`: the rings around every slope at least that steep. */
  bands: Vertex[][][];
  contourLines: Vertex[][];
  contourIntervalM: number;
  /** Each arrow runs downhill, from its first vertex to its second. */
  arrows: [Vertex, Vertex][];
}

/** The slope at which the last colour starts. */
export const MAX_SLOPE_PERCENT = 6;
const CONTOUR_INTERVALS_M = [0.05, 0.1, 0.2, 0.5];
const MAX_CONTOUR_COUNT = 16;
const ARROWS_ALONG_LONG_SIDE = 12;
/** Below this slope the direction is mostly noise. */
const MIN_ARROW_SLOPE_PERCENT = 0.4;

function createGreenProjection(green: Green): Projection {
  return createProjection(green.centre, measureApproachBearingDeg(green));
}

/** Returns a function that gives a position's vertex. Without a grid the green is level. */
export function createVertexLookup(
  green: Green,
  grid: SlopeGrid | null,
): (position: Position) => Vertex {
  const { project } = createGreenProjection(green);
  const elevations = grid?.elevationsM.filter((elevation) => elevation !== null) ?? [];
  const meanM = elevations.reduce((sum, elevation) => sum + elevation, 0) / elevations.length;
  return (position) => {
    const elevationM = grid && sampleElevationGrid(grid, position);
    return { ...project(position), z: elevationM === null ? 0 : elevationM - meanM };
  };
}

export function sampleSlopePercent(grid: SlopeGrid, position: Position): number | null {
  return sampleElevationGrid({ ...grid, elevationsM: grid.slopePercents }, position);
}

/** Returns the value of the cell that holds `position`: bearings cannot be interpolated. */
function getDownhillBearingDeg(grid: SlopeGrid, position: Position): number | null {
  const { frame, columnCount, rowCount } = grid;
  const { x, y } = createProjection(frame.centre, frame.bearingDeg).project(position);
  const column = Math.floor((x / frame.widthM + 0.5) * columnCount);
  const row = Math.floor((0.5 - y / frame.heightM) * rowCount);
  return grid.downhillBearingsDeg[row * columnCount + column] ?? null;
}

function traceRings(grid: SlopeGrid, values: (number | null)[], threshold: number): Position[][] {
  const { frame, columnCount, rowCount } = grid;
  const { unproject } = createProjection(frame.centre, frame.bearingDeg);
  const { coordinates } = contours()
    .size([columnCount, rowCount])
    .contour(
      values.map((value) => value ?? NaN),
      threshold,
    );
  return coordinates.flat().map((ring) =>
    ring.map(([column = 0, row = 0]) =>
      unproject({
        x: (column / columnCount - 0.5) * frame.widthM,
        y: (0.5 - row / rowCount) * frame.heightM,
      }),
    ),
  );
}

function listContourLevels(grid: SlopeGrid, outline: Position[]) {
  const elevations = outline
    .map((position) => sampleElevationGrid(grid, position))
    .filter((elevation) => elevation !== null);
  const reliefM = Math.max(...elevations) - Math.min(...elevations);
  const intervalM = CONTOUR_INTERVALS_M.find((step) => reliefM / step <= MAX_CONTOUR_COUNT) ?? 1;
  const levelIndexes = new Set(
    grid.elevationsM.flatMap((value) => (value === null ? [] : Math.floor(value / intervalM))),
  );
  return { intervalM, levelsM: [...levelIndexes].map((index) => index * intervalM) };
}

function listArrows(green: Green, outline: Position[], grid: SlopeGrid): Position[][] {
  const { project, unproject } = createGreenProjection(green);
  const { minX, maxX, minY, maxY } = measureBounds(outline.map(project));
  const spacingM = Math.max(maxX - minX, maxY - minY) / ARROWS_ALONG_LONG_SIDE;
  const arrows: Position[][] = [];
  for (let y = minY + spacingM / 2; y < maxY; y += spacingM) {
    for (let x = minX + spacingM / 2; x < maxX; x += spacingM) {
      const centre = unproject({ x, y });
      const slopePercent = sampleSlopePercent(grid, centre) ?? 0;
      const bearingDeg = getDownhillBearingDeg(grid, centre);
      if (bearingDeg === null || slopePercent < MIN_ARROW_SLOPE_PERCENT) continue;
      // Length repeats the colour's information, for those who cannot tell the colours apart.
      const halfLengthM = spacingM * (0.17 + 0.25 * Math.min(1, slopePercent / MAX_SLOPE_PERCENT));
      const downhill = createProjection(centre, bearingDeg);
      arrows.push([-halfLengthM, halfLengthM].map((y) => downhill.unproject({ x: 0, y })));
    }
  }
  const isOnGreen = (end: Position) => containsOrigin(outline.map(createProjection(end).project));
  return arrows.filter((ends) => ends.every(isOnGreen));
}

export function buildSlopeMap(green: Green, outline: Position[], grid: SlopeGrid): SlopeMap {
  const getVertex = createVertexLookup(green, grid);
  const convertToVertices = (rings: Position[][]) => rings.map((ring) => ring.map(getVertex));
  const percentPerBand = MAX_SLOPE_PERCENT / (slopeColors.length - 1);
  const { intervalM, levelsM } = listContourLevels(grid, outline);
  return {
    bands: slopeColors.map((_, index) =>
      convertToVertices(traceRings(grid, grid.slopePercents, index * percentPerBand)),
    ),
    contourLines: convertToVertices(
      levelsM.flatMap((level) => traceRings(grid, grid.elevationsM, level)),
    ),
    contourIntervalM: intervalM,
    arrows: convertToVertices(listArrows(green, outline, grid)) as [Vertex, Vertex][],
  };
}
