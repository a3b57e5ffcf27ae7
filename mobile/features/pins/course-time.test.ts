import { renderHook } from '@testing-library/react-native';

import { useCourseTimeFormat } from './course-time';

test.each([
  ['today at the course', '2027-04-30T15:05:00Z', '00:05'],
  ['yesterday at the course', '2027-04-30T14:55:00Z', '30 Apr'],
])('an instant %s is formatted', (_, instant, expected) => {
  jest.useFakeTimers({ now: new Date('2027-04-30T23:00:00Z') });

  const { result } = renderHook(() => useCourseTimeFormat('Asia/Seoul'));

  expect(result.current(instant)).toBe(expected);
});
