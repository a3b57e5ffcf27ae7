import { act, renderHook } from '@testing-library/react-native';

import { i18n, useFormat } from '.';

const NOW_MS = Date.parse('2027-01-10T15:00:00Z');

function getFormatters() {
  return renderHook(useFormat).result.current;
}

afterEach(() => act(() => i18n.changeLanguage('en')));

test.each([
  ['Asia/Seoul', '11 Jan', '00:00'],
  ['Asia/Bangkok', '10 Jan', '22:00'],
  ['Pacific/Guam', '11 Jan', '01:00'],
])('15:00 UTC in %s is %s %s', (timeZone, expectedDate, expectedTime) => {
  const { formatDate, formatTime } = getFormatters();

  expect(formatDate(NOW_MS, 'date', timeZone)).toBe(expectedDate);
  expect(formatTime(NOW_MS, timeZone)).toBe(expectedTime);
});

test('a Korean date uses Korean order and words', async () => {
  await i18n.changeLanguage('ko');

  expect(getFormatters().formatDate(NOW_MS, 'weekdayDate', 'Asia/Seoul')).toBe('1월 11일 월요일');
});

test.each([
  [-600_000, 'just now'],
  [59_000, 'just now'],
  [300_000, '5 minutes ago'],
  [7_200_000, '2 hours ago'],
])('an age of %i ms reads "%s"', (ageMs, expectedText) => {
  expect(getFormatters().formatAge(NOW_MS - ageMs, NOW_MS)).toBe(expectedText);
});
