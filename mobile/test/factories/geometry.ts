import { createProjection } from '@/lib/golf/projection';
import type { Green, HoleGeometry, Position } from '@/lib/golf/types';

const TEE_POSITION = { lat: 37.4, lng: 127.1 };
export const HOLE_BEARING_DEG = 40;

/** Returns the position `x` metres right of the test hole's back tee and `y` metres along it. */
export function createPosition(x: number, y: number): Position {
  return createProjection(TEE_POSITION, HOLE_BEARING_DEG).unproject({ x, y });
}

export function createRectangle(
  minX: number,
  minY: number,
  maxX: number,
  maxY: number,
): Position[] {
  return [
    createPosition(minX, minY),
    createPosition(maxX, minY),
    createPosition(maxX, maxY),
    createPosition(minX, maxY),
  ];
}

/** Returns a green 20 m wide and 30 m deep around (`x`, `y`). */
export function createGreen(x = 0, y = 300, key = 'green'): Green {
  return {
    key,
    front: { ...createPosition(x, y - 15), elevM: 110 },
    centre: { ...createPosition(x, y), elevM: 110 },
    back: { ...createPosition(x, y + 15), elevM: 110 },
    outline: createRectangle(x - 10, y - 15, x + 10, y + 15),
  };
}

/** Returns a straight hole of 300 m that rises 10 m. */
export function createHoleGeometry(overrides: Partial<HoleGeometry> = {}): HoleGeometry {
  return {
    lineOfPlay: [createPosition(0, 0), createPosition(0, 300)],
    tees: [
      { ...createPosition(0, 0), name: 'Blue', elevM: 100 },
      { ...createPosition(0, 30), name: 'White', elevM: 100 },
    ],
    greens: [createGreen()],
    hazards: [],
    fairways: [],
    ...overrides,
  };
}
