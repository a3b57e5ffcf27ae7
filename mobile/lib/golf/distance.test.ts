import fc from 'fast-check';

import vectors from '../../../test-vectors/distance.json';
import { listArcs } from './arcs';
import { measureDistanceM } from './distance';
import { createProjection, measureBearingDeg } from './projection';
import { convertReading, measureReading } from './reading';
import { convertMetres, type DistanceUnit } from './units';

describe('measureDistanceM', () => {
  it.each(vectors.distances)('returns $expectedM m for $name', ({ start, end, expectedM }) => {
    expect(Math.abs(measureDistanceM(start, end) - expectedM)).toBeLessThan(vectors.toleranceM);
  });
});

describe('convertReading', () => {
  it.each(vectors.readings)('$name', ({ unit, expected, ...reading }) => {
    expect(convertReading(reading, unit as DistanceUnit)).toEqual(expected);
  });
});

describe('measureReading', () => {
  const start = { lat: 37.4, lng: 127.1 };
  const end = { lat: 37.401, lng: 127.1, elevM: 110 };

  it('uses a stored elevation before the lookup', () => {
    expect(measureReading(start, end, () => 100).elevationChangeM).toBe(10);
  });

  it('has no elevation change when one elevation is unknown', () => {
    expect(measureReading(start, end, () => null).elevationChangeM).toBeNull();
  });

  it('ignores stored elevations without a lookup', () => {
    expect(measureReading({ ...start, elevM: 100 }, end, null).elevationChangeM).toBeNull();
  });
});

describe('convertMetres', () => {
  it('returns positive zero for a small negative value', () => {
    expect(convertMetres(-0.2, 'metres')).toBe(0);
  });
});

describe('listArcs', () => {
  it.each(['metres', 'yards'] as const)('steps by 50 %s', (unit) => {
    const radii = listArcs(unit).map(({ radiusM }) => convertMetres(radiusM, unit));
    expect(radii).toEqual([50, 100, 150, 200, 250, 300]);
  });
});

describe('createProjection', () => {
  const createNumber = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  const origins = fc.record({ lat: createNumber(-60, 60), lng: createNumber(-179, 179) });
  const points = fc.record({ x: createNumber(-400, 400), y: createNumber(-400, 400) });

  it('preserves distances from the origin within 0.1 m at any bearing', () => {
    fc.assert(
      fc.property(origins, createNumber(0, 360), points, (origin, bearingDeg, point) => {
        const position = createProjection(origin, bearingDeg).unproject(point);
        return Math.abs(measureDistanceM(origin, position) - Math.hypot(point.x, point.y)) < 0.1;
      }),
    );
  });

  it('puts south on the right when the y axis points east', () => {
    const origin = { lat: -33.9, lng: 151.2 };
    const position = createProjection(origin, 90).unproject({ x: 100, y: 0 });
    expect(measureBearingDeg(origin, position)).toBeCloseTo(180);
  });
});
