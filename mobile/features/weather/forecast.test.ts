import { createWeather, createWeatherDay, createWeatherSlot } from '@/test/factories/weather';

import {
  findSlotAt,
  formatTemperature,
  getCompassPoint,
  listRemainingDays,
  listRemainingSlots,
} from './forecast';

// 23:00 on the 10th, then 00:00, 05:00 and 06:00 on the 11th, in Seoul.
const TIMES = [14, 15, 20, 21].map((hour) => `2027-01-10T${hour}:00:00Z`);

const weather = createWeather({
  days: ['2027-01-10', '2027-01-11'].map(createWeatherDay),
  slots: TIMES.map((time) => createWeatherSlot(time)),
});

test.each([
  ['2027-01-10T13:59:59Z', undefined],
  ['2027-01-10T14:59:59Z', TIMES[0]],
  ['2027-01-10T15:00:00Z', TIMES[1]],
  ['2027-01-10T17:00:00Z', undefined],
])('at %s the current slot is %s', (now, expectedTime) => {
  expect(findSlotAt(weather, Date.parse(now))?.time).toBe(expectedTime);
});

test('a day that has ended at the course is left out', () => {
  const days = listRemainingDays(weather, Date.parse('2027-01-10T15:30:00Z'));

  expect(days.map(({ date }) => date)).toEqual(['2027-01-11']);
});

test('the slots of a day start at 05:00 in the time zone of the course', () => {
  const slots = listRemainingSlots(weather, '2027-01-11', Date.parse('2027-01-10T00:00:00Z'));

  expect(slots.map(({ time }) => time)).toEqual(TIMES.slice(2));
});

test('the slots of today start with the current hour', () => {
  const slots = listRemainingSlots(weather, '2027-01-11', Date.parse('2027-01-10T21:20:00Z'));

  expect(slots.map(({ time }) => time)).toEqual(TIMES.slice(3));
});

test.each([
  [22, 'n'],
  [23, 'ne'],
  [270, 'w'],
  [350, 'n'],
  [360, 'n'],
])('a wind from %i° is "%s"', (directionDeg, expectedPoint) => {
  expect(getCompassPoint(directionDeg)).toBe(expectedPoint);
});

test('a temperature just below zero has no minus sign', () => {
  expect(formatTemperature(-0.3)).toBe('0°');
});
