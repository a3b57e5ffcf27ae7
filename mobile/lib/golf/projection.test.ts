import fc from 'fast-check';

import { measureDistanceM } from './distance';
import { createProjection, measureBearingDeg } from './projection';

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
