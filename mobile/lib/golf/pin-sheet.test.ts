import { createGreen, createPosition } from '@/test/factories/geometry';

import { measureGreenSize, measurePinSheetPosition } from './pin-sheet';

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
