import vectors from '../../../test-vectors/elevation.json';
import { createElevationLookup } from './elevation';

describe('createElevationLookup', () => {
  it.each(vectors.cases)('returns $expectedM $name', ({ hole, position, expectedM }) => {
    const { tees, green, terrainGrid } = vectors.holes[hole as keyof typeof vectors.holes];
    expect(createElevationLookup(tees, green, terrainGrid)(position)).toEqual(
      expectedM === null ? null : expect.closeTo(expectedM, 2),
    );
  });
});
