import { createHoleGeometry, createPosition, createRectangle } from '@/test/factories/geometry';

import { measureHazards } from './hazards';
import type { Position } from './types';

function measureOutline(outline: Position[], originY = 0, overrides = {}) {
  const hazards = [{ ...outline[0]!, type: 'water' as const, outline }];
  const geometry = createHoleGeometry({ hazards, ...overrides });
  return measureHazards(createPosition(0, originY), createPosition(0, 300), geometry).map(
    ({ reachM, carryM }) => [Math.round(reachM), Math.round(carryM ?? NaN)],
  );
}

describe('measureHazards', () => {
  it('measures a hazard that crosses the hole along the line of play', () => {
    expect(measureOutline(createRectangle(-200, 100, 200, 120))).toEqual([[100, 120]]);
  });

  it('measures a lateral hazard to its nearest and farthest edge', () => {
    expect(measureOutline(createRectangle(20, 150, 30, 170))).toEqual([[151, 173]]);
  });

  it('ignores the part of a lake that is more than 50 m from the line of play', () => {
    expect(measureOutline(createRectangle(31, 100, 401, 120))).toEqual([[105, 130]]);
  });

  it('omits a hazard behind the golfer', () => {
    expect(measureOutline(createRectangle(20, 150, 30, 170), 180)).toEqual([]);
  });

  it('omits the hazard that the golfer stands in', () => {
    expect(measureOutline(createRectangle(-10, 150, 10, 190), 160)).toEqual([]);
  });

  it('includes a hazard beside a dogleg that is far from the direct line', () => {
    const lineOfPlay = [createPosition(0, 0), createPosition(80, 200), createPosition(0, 300)];
    expect(measureOutline(createRectangle(100, 190, 110, 210), 0, { lineOfPlay })).toHaveLength(1);
  });

  it.each([
    [-30, -20, 'left'],
    [20, 30, 'right'],
    [-10, 10, 'across'],
  ])('gives a hazard from x = %d to %d as %s', (minX, maxX, side) => {
    const outline = createRectangle(minX, 150, maxX, 170);
    const geometry = createHoleGeometry({ hazards: [{ ...outline[0]!, type: 'bunker', outline }] });
    expect(measureHazards(createPosition(0, 0), createPosition(0, 300), geometry)).toMatchObject([
      { side },
    ]);
  });

  it('measures all of a bunker that is partly within 50 m of the line of play', () => {
    const outline = createRectangle(49, 100, 60, 120);
    const geometry = createHoleGeometry({ hazards: [{ ...outline[0]!, type: 'bunker', outline }] });
    const [reading] = measureHazards(createPosition(0, 0), createPosition(0, 300), geometry);
    expect(reading?.carryM).toBeCloseTo(Math.hypot(60, 120), 0);
  });

  it('measures all of a bunker whose corner the line of play crosses', () => {
    const outline = [createPosition(1, 200), createPosition(-15, 190), createPosition(-15, 220)];
    const geometry = createHoleGeometry({ hazards: [{ ...outline[0]!, type: 'bunker', outline }] });
    const [reading] = measureHazards(createPosition(0, 0), createPosition(0, 300), geometry);
    expect(reading?.carryM).toBeCloseTo(Math.hypot(15, 220), 0);
  });

  it('measures the reach to a hazard just in front of the golfer', () => {
    expect(measureOutline(createRectangle(-50, 105, 50, 160), 100)).toEqual([[5, 61]]);
  });

  it('gives a point hazard a reach and no carry', () => {
    const hazards = [{ ...createPosition(0, 200), type: 'bunker' as const, outline: null }];
    const geometry = createHoleGeometry({ hazards });
    expect(measureHazards(createPosition(0, 0), createPosition(0, 300), geometry)).toMatchObject([
      { reachM: expect.closeTo(200, 1), carryM: null },
    ]);
  });
});
