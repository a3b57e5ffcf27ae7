import { getTimeOfDay } from './greeting';

test.each([
  [3, 'evening'],
  [4, 'morning'],
  [11, 'morning'],
  [12, 'afternoon'],
  [18, 'evening'],
])('hour %i is in the %s', (hour, expectedTimeOfDay) => {
  expect(getTimeOfDay(hour)).toBe(expectedTimeOfDay);
});
