import { createProjection } from './projection';
import { chooseTimeAfter, chooseTimeBetween, findMarkProblem, isRepeatedMark } from './shots';
import type { HoleGeometry } from './types';

const NOW_MS = Date.parse('2027-05-01T03:00:00Z');
const TEE = { lat: 37.2, lng: 127.1 };
const getPosition = (x: number, y: number) => createProjection(TEE).unproject({ x, y });
const GEOMETRY: HoleGeometry = {
  tees: [],
  lineOfPlay: [TEE, getPosition(0, 300)],
  greens: [],
  hazards: [],
  fairways: [],
};
const GOOD_FIX = { ...TEE, accuracyM: 4, timestampMs: NOW_MS };

const formatTime = (offsetS: number) => new Date(NOW_MS + offsetS * 1000).toISOString();
const createMark = (offsetS: number) => ({ ...TEE, recordedAt: formatTime(offsetS) });

test.each([
  ['a fresh, accurate fix', null, GOOD_FIX],
  ['a missing fix', 'noFix', null],
  ['a fix that is 6 s old', 'noFix', { ...GOOD_FIX, timestampMs: NOW_MS - 6000 }],
  ['a fix accurate to 16 m', 'lowAccuracy', { ...GOOD_FIX, accuracyM: 16 }],
  ['a fix of unknown accuracy', 'lowAccuracy', { ...GOOD_FIX, accuracyM: null }],
  ['a fix 900 m from the hole', 'farFromHole', { ...GOOD_FIX, ...getPosition(900, 0) }],
])('the problem of %s is %s', (_name, expectedProblem, fix) => {
  expect(findMarkProblem(fix, GEOMETRY, NOW_MS)).toBe(expectedProblem);
});

test('a second tap within seconds at the same position is a repeat', () => {
  expect(isRepeatedMark(createMark(-1), TEE, NOW_MS)).toBe(true);
});

test('a later shot from the same position is not a repeat', () => {
  expect(isRepeatedMark(createMark(-40), TEE, NOW_MS)).toBe(false);
});

test.each([
  ['between two marks', createMark(0), createMark(100), 50],
  ['after the last mark', createMark(0), undefined, 10],
  ['before the first mark', undefined, createMark(0), -10],
  ['at the fallback time on a hole without marks', undefined, undefined, 7],
])('an added mark is ordered %s', (_name, previous, next, expectedOffsetS) => {
  expect(chooseTimeBetween(previous, next, formatTime(7))).toBe(formatTime(expectedOffsetS));
});

test('a new mark follows one from a device whose clock is ahead', () => {
  expect(chooseTimeAfter(createMark(60), NOW_MS)).toBe(formatTime(70));
});
