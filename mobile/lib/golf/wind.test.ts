import { classifyWind, measureRelativeWindDeg } from './wind';

describe('classifyWind', () => {
  it.each([
    [90, 90, 'ahead'],
    [350, 10, 'ahead'],
    [270, 90, 'behind'],
    [0, 90, 'left'],
    [0, 270, 'right'],
  ])('gives a wind from %d° on a line of %d° as %s', (windFromDeg, lineBearingDeg, expected) => {
    expect(classifyWind(measureRelativeWindDeg(windFromDeg, lineBearingDeg))).toBe(expected);
  });
});
