import { createGreen, createPosition } from '@/test/factories/geometry';

import { buildTimeline, findArcPoint, findShortGameIndex, measureProgress } from './timeline';

const PIN = createPosition(0, 305);
const MARKS = [0, 200, 299].map((y) => ({ ...createPosition(0, y), club: null }));
const [START, END] = [
  { x: 0, y: 100 },
  { x: 200, y: 100 },
];

test('each mark flies to the next, and the last to the pin', () => {
  const { flights } = buildTimeline(MARKS, PIN, [createGreen()]);

  expect(flights.map(({ distanceM }) => Math.round(distanceM))).toEqual([200, 99, 6]);
});

test('only a shot from the green is a putt', () => {
  const { flights } = buildTimeline(MARKS, PIN, [createGreen()]);

  expect(flights.map(({ isPutt }) => isPutt)).toEqual([false, false, true]);
});

test('the short game starts after the last long shot', () => {
  expect(findShortGameIndex(buildTimeline(MARKS, PIN, []).flights)).toBe(2);
});

test('without a target, the last mark has no flight', () => {
  expect(buildTimeline(MARKS, undefined, []).flights).toHaveLength(2);
});

test('the score follows the last landing', () => {
  const { flights, scoreMs } = buildTimeline(MARKS, PIN, []);

  expect(scoreMs).toBeGreaterThan(Math.max(...flights.map(({ endMs }) => endMs)));
});

test('the ball rests before and after its flight', () => {
  expect([0, 5000].map((timeMs) => measureProgress(1000, 2000, timeMs))).toEqual([0, 1]);
});

test('a flight lands exactly on its end', () => {
  expect(findArcPoint(START, END, false, 1)).toEqual(END);
});

test('a flight rises above the ground', () => {
  expect(findArcPoint(START, END, false, 0.5).y).toBeLessThan(START.y);
});

test('a putt stays on the ground', () => {
  expect(findArcPoint(START, END, true, 0.5)).toEqual({ x: 100, y: 100 });
});
