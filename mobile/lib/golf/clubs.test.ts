import { estimateStandardSet, suggestClub, type Club } from './clubs';

const CLUBS: Club[] = [
  { id: '7i', distanceM: 130 },
  { id: 'driver', distanceM: 210 },
  { id: 'sw', distanceM: 70 },
  { id: '6i', distanceM: 140 },
];

test.each([
  ['the nearest club is suggested', 133, false, '7i'],
  ['halfway between two clubs, the longer is suggested', 135, false, '6i'],
  ['on the tee of a long hole, the driver is suggested', 380, true, 'driver'],
  ['off the tee, the driver is not suggested', 210, false, '6i'],
  ['for a chip, no club is suggested', 25, false, undefined],
])('%s', (_title, playsLikeM, isOnTee, expectedId) => {
  expect(suggestClub(CLUBS, playsLikeM, isOnTee)?.id).toBe(expectedId);
});

test('without clubs, none is suggested', () => {
  expect(suggestClub([], 130, false)).toBeNull();
});

test('a standard set keeps the 7-iron distance that it is estimated from', () => {
  expect(estimateStandardSet(128)).toContainEqual({ id: '7i', typedDistanceM: 128 });
});
