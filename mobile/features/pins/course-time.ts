import { getLocalTime, useFormat, type Instant } from '@/lib/i18n';

export function isBeforeToday(instant: Instant, timeZone: string): boolean {
  return getLocalTime(instant, timeZone).day < getLocalTime(Date.now(), timeZone).day;
}

/** Returns a formatter that gives the time of an instant today, and the date of an earlier one. */
export function useCourseTimeFormat(timeZone: string): (instant: Instant) => string {
  const { formatDate, formatTime } = useFormat();
  return (instant) =>
    isBeforeToday(instant, timeZone)
      ? formatDate(instant, 'date', timeZone)
      : formatTime(instant, timeZone);
}
