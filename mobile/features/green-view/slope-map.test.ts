import { createProjection } from '@/lib/golf/projection';
import { createGreen, createPosition, HOLE_BEARING_DEG } from '@/test/factories/geometry';

import { buildSlopeMap, createVertexLookup, sampleSlopePercent, type SlopeGrid } from './slope-map';

const CELL_COUNT = 50;
const green = createGreen();
const outline = green.outline ?? [];

/** A north-up grid of 1 m cells over a plane that falls toward the golfer's right. */
function createPlaneGrid(slopePercent: number): SlopeGrid {
  const downhillBearingDeg = HOLE_BEARING_DEG + 90;
  const gridProjection = createProjection(green.centre);
  const downhillProjection = createProjection(green.centre, downhillBearingDeg);
  const elevationsM = Array.from({ length: CELL_COUNT ** 2 }, (_, index) => {
    const cell = gridProjection.unproject({
      x: (index % CELL_COUNT) + 0.5 - CELL_COUNT / 2,
      y: CELL_COUNT / 2 - Math.floor(index / CELL_COUNT) - 0.5,
    });
    return 110 - (downhillProjection.project(cell).y * slopePercent) / 100;
  });
  return {
    frame: { centre: green.centre, bearingDeg: 0, widthM: CELL_COUNT, heightM: CELL_COUNT },
    columnCount: CELL_COUNT,
    rowCount: CELL_COUNT,
    elevationsM,
    slopePercents: elevationsM.map(() => slopePercent),
    downhillBearingsDeg: elevationsM.map(() => downhillBearingDeg),
  };
}

test('a 2% plane reads 2.0% at the pin', () => {
  expect(sampleSlopePercent(createPlaneGrid(2), createPosition(3, 305))).toBeCloseTo(2, 2);
});

test('every arrow on a rotated green points to the right, where the plane is lower', () => {
  const { arrows } = buildSlopeMap(green, outline, createPlaneGrid(2));

  const directions = arrows.map(([tail, tip]) => ({
    angleDeg: Math.abs(Math.round((Math.atan2(tip.y - tail.y, tip.x - tail.x) * 180) / Math.PI)),
    isDownhill: tip.z < tail.z,
  }));

  expect(directions.length).toBeGreaterThan(50);
  expect(directions).toEqual(directions.map(() => ({ angleDeg: 0, isDownhill: true })));
});

test('a level green has no arrows', () => {
  expect(buildSlopeMap(green, outline, createPlaneGrid(0)).arrows).toEqual([]);
});

test('a 2.1% plane fills the colour bands up to 2% and no steeper one', () => {
  const { bands } = buildSlopeMap(green, outline, createPlaneGrid(2.1));

  const bandsPerPercent = (bands.length - 1) / 6;

  expect(bands.findLastIndex((rings) => rings.length > 0)).toBe(2 * bandsPerPercent);
});

test('a steeper green gets a wider contour interval', () => {
  const intervals = [2, 6].map(
    (percent) => buildSlopeMap(green, outline, createPlaneGrid(percent)).contourIntervalM,
  );

  expect(intervals).toEqual([0.05, 0.1]);
});

test('the front of the green is drawn below its centre, whatever the bearing', () => {
  const front = createVertexLookup(green, null)(green.front);

  expect(front).toEqual({ x: expect.closeTo(0, 1), y: expect.closeTo(-15, 1), z: 0 });
});
