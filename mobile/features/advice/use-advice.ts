import { useBag } from '@/features/clubs';
import { useSettings } from '@/features/settings';
import { findSlotAt, useCourseWeather } from '@/features/weather';
import type { Schemas } from '@/lib/api';
import { suggestClub, type Club } from '@/lib/golf/clubs';
import {
  calculatePlaysLike,
  convertPlaysLike,
  measureHeadwindMs,
  type Conditions,
  type PlaysLikeBreakdown,
} from '@/lib/golf/plays-like';
import type { Reading } from '@/lib/golf/reading';
import { measureRelativeWindDeg } from '@/lib/golf/wind';
import { useNow } from '@/lib/use-now';

export interface PlannedShot {
  courseId: string;
  reading: Reading;
  bearingDeg: number;
  isOnTee: boolean;
}

export interface Advice {
  breakdown: PlaysLikeBreakdown;
  elevationChangeM: number | null;
  /** Null without a forecast for this hour. */
  conditions: Conditions | null;
  weather: Schemas['CourseWeather'] | undefined;
  clubs: Club[];
  suggestedClub: Club | null;
}

export function useAdvice({ courseId, reading, bearingDeg, isOnTee }: PlannedShot): Advice {
  const unit = useSettings((settings) => settings.unit);
  const weather = useCourseWeather(courseId).data;
  const clubs = useBag().data?.clubs ?? [];
  const nowMs = useNow();
  const slot = weather && findSlotAt(weather, nowMs);
  const conditions = slot
    ? {
        headwindMs: measureHeadwindMs(
          slot.windMs,
          measureRelativeWindDeg(slot.windDirDeg, bearingDeg),
        ),
        tempC: slot.tempC,
      }
    : null;
  const playsLike = calculatePlaysLike(reading, conditions);
  return {
    breakdown: convertPlaysLike(playsLike, unit),
    elevationChangeM: reading.elevationChangeM,
    conditions,
    weather,
    clubs,
    suggestedClub: suggestClub(clubs, playsLike.totalM, isOnTee),
  };
}
