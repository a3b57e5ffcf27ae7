import { createHoleGeometry, createPosition } from '@/test/factories/geometry';

import { isNearHole, selectTee } from './origin';

describe('isNearHole', () => {
  it.each([
    [149, true],
    [151, false],
  ])('at %d m from the line of play is %s', (x, expected) => {
    expect(isNearHole(createPosition(x, 100), createHoleGeometry())).toBe(expected);
  });
});

describe('selectTee', () => {
  it.each([
    ['White', 'White'],
    ['Gold', 'Blue'],
  ])('for the name %s returns the %s tee', (name, expectedName) => {
    expect(selectTee(createHoleGeometry(), name).name).toBe(expectedName);
  });
});
