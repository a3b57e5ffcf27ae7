import type { Schemas } from '@/lib/api';

import { createHoleGeometry, createPosition, HOLE_BEARING_DEG } from './geometry';

export function createHoleMap(
  holeNumber: number,
  overrides: Partial<Schemas['HoleMap']> = {},
): Schemas['HoleMap'] {
  const createImage = (name: string, y: number, sizeM: number): Schemas['HoleImage'] => ({
    url: `/assets/${name}-${holeNumber}.webp`,
    kind: 'map',
    frame: {
      centre: createPosition(0, y),
      bearingDeg: HOLE_BEARING_DEG,
      widthM: sizeM,
      heightM: sizeM,
    },
  });
  return {
    layoutId: 'layout-out',
    holeNumber,
    geometry: createHoleGeometry(),
    assets: {
      fairwayImage: createImage('fairway', 150, 400),
      greenImage: createImage('green', 300, 100),
      terrainGridUrl: null,
      slopeGrids: [],
    },
    ...overrides,
  };
}
