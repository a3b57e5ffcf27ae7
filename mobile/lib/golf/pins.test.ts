import { createGreen, createPosition } from '@/test/factories/geometry';

import vectors from '../../../test-vectors/pins.json';
import { measureGreenSize, measurePinSheetPosition } from './pin-sheet';
import { findNextPinChangeMs, selectGreen, selectPin } from './pins';

describe('selectPin', () => {
  it.each(vectors.cases)('returns $expectedPinId for $name', ({ now, expectedPinId, ...hole }) => {
    expect(selectPin(vectors.pins, hole, Date.parse(now))?.id ?? null).toBe(expectedPinId);
  });
});

describe('findNextPinChangeMs', () => {
  it('returns the earliest time that is still ahead', () => {
    expect(findNextPinChangeMs(vectors.pins, Date.parse('2026-05-02T06:00:00Z'))).toBe(
      Date.parse('2026-05-02T08:00:00Z'),
    );
  });

  it('returns null when no pin is scheduled', () => {
    expect(findNextPinChangeMs(vectors.pins, Date.parse('2026-05-03T00:00:00Z'))).toBeNull();
  });
});

describe('selectGreen', () => {
  const geometry = { greens: [createGreen(-20, 300, 'left'), createGreen(20, 300, 'right')] };

  it('prefers the green of the pin to the chosen green', () => {
    expect(selectGreen(geometry, { ...vectors.pins[0]!, greenKey: 'right' }, 'left').key).toBe(
      'right',
    );
  });

  it('returns the chosen green without a pin', () => {
    expect(selectGreen(geometry, null, 'right').key).toBe('right');
  });

  it('returns the first green when the chosen one belongs to another hole', () => {
    expect(selectGreen(geometry, null, 'other').key).toBe('left');
  });
});

describe('measurePinSheetPosition', () => {
  it.each([
    [4, 'right', 6],
    [-7, 'left', 3],
  ])('gives a pin at x = %d as %s by %d m', (x, side, fromSideM) => {
    expect(measurePinSheetPosition(createGreen(), createPosition(x, 309))).toEqual({
      fromFrontM: expect.closeTo(24, 1),
      side,
      fromSideM: expect.closeTo(fromSideM, 1),
    });
  });

  it('measures depth from the frontmost point, not from the edge in line with the pin', () => {
    const outline = [createPosition(-10, 280), createPosition(10, 300), createPosition(0, 320)];
    const position = measurePinSheetPosition({ ...createGreen(), outline }, createPosition(5, 300));
    expect(position?.fromFrontM).toBeCloseTo(20, 1);
  });

  it('returns null for a pin beside the green', () => {
    expect(measurePinSheetPosition(createGreen(), createPosition(15, 300))).toBeNull();
  });
});

describe('measureGreenSize', () => {
  it('measures along and across the approach', () => {
    expect(measureGreenSize(createGreen())).toEqual({
      depthM: expect.closeTo(30, 1),
      widthM: expect.closeTo(20, 1),
    });
  });
});
