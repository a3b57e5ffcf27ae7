import type { Schemas } from '@/lib/api';
import { getLocalTime } from '@/lib/i18n';

export type CourseWeather = Schemas['CourseWeather'];
export type WeatherDay = Schemas['WeatherDay'];
export type WeatherSlot = Schemas['WeatherSlot'];

const HOUR_MS = 3_600_000;
const FIRST_TEE_TIME_HOUR = 5;
const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

/** Returns the slot whose hour contains `nowMs`, or null when the forecast does not cover it. */
export function findSlotAt({ slots }: CourseWeather, nowMs: number): WeatherSlot | null {
  return (
    slots.find((slot) => {
      const elapsedMs = nowMs - Date.parse(slot.time);
      return elapsedMs >= 0 && elapsedMs < HOUR_MS;
    }) ?? null
  );
}

/** A cached forecast can begin with days that have since passed at the course. */
export function listRemainingDays({ days, timeZone }: CourseWeather, nowMs: number): WeatherDay[] {
  const today = getLocalTime(nowMs, timeZone).day;
  return days.filter((day) => day.date >= today);
}

/** Returns the slots of the course-local `date` in which a golfer can still play. */
export function listRemainingSlots(
  { slots, timeZone }: CourseWeather,
  date: string,
  nowMs: number,
): WeatherSlot[] {
  return slots.filter(({ time }) => {
    const { day, hour } = getLocalTime(time, timeZone);
    return day === date && hour >= FIRST_TEE_TIME_HOUR && Date.parse(time) + HOUR_MS > nowMs;
  });
}

export function getCompassPoint(directionDeg: number): (typeof COMPASS_POINTS)[number] {
  const index = Math.round((directionDeg / 360) * COMPASS_POINTS.length) % COMPASS_POINTS.length;
  return COMPASS_POINTS[index] ?? 'n';
}

export function formatTemperature(tempC: number): string {
  return `${Math.round(tempC)}°`;
}
