import { createGreen, createPosition } from '@/test/factories/geometry';

import vectors from '../../../test-vectors/green-distances.json';
import { measureDistanceToGreenM, measureGreenReadings } from './green-distances';

describe('measureGreenReadings', () => {
  it.each(vectors.cases)('measures $name', ({ green, origin, target, expected }) => {
    const greenVector = vectors.greens[green as keyof typeof vectors.greens];
    const readings = measureGreenReadings(origin, target, greenVector, null);
    expect([
      readings.front?.distanceM,
      readings.target.distanceM,
      readings.back?.distanceM,
    ]).toEqual(
      [expected.frontM, expected.targetM, expected.backM].map((distanceM) =>
        distanceM === null ? undefined : expect.closeTo(distanceM, 1),
      ),
    );
  });

  it('has no front or back for a green that is one point', () => {
    const { key, centre } = createGreen();
    const green = { key, front: centre, centre, back: centre, outline: null };
    expect(measureGreenReadings(createPosition(0, 0), centre, green, null)).toMatchObject({
      front: null,
      back: null,
    });
  });
});

describe('measureDistanceToGreenM', () => {
  it('measures to the outline', () => {
    expect(measureDistanceToGreenM(createPosition(30, 300), createGreen())).toBeCloseTo(20, 1);
  });

  it('measures to a circle when there is no outline', () => {
    const green = { ...createGreen(), outline: null };
    expect(measureDistanceToGreenM(createPosition(30, 300), green)).toBeCloseTo(15, 1);
  });
});
