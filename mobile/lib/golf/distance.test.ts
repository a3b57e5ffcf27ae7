import vectors from '../../../test-vectors/distance.json';
import { listArcs } from './arcs';
import { measureDistanceM } from './distance';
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
