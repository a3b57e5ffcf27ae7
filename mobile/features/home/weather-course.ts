import { useCurrentUser } from '@/lib/api';
import { isString, useStoredValue } from '@/lib/storage';

export interface WeatherCourse {
  id: string;
  name: string;
}

function isWeatherCourse(value: unknown): value is WeatherCourse {
  const { id, name } = value as Partial<WeatherCourse>;
  return isString(id) && isString(name);
}

/** The course that the user chose for the forecast on Home. */
export function useWeatherCourse() {
  const userId = useCurrentUser().id;
  return useStoredValue({ name: 'weather-course', version: 1, userId, isValid: isWeatherCourse });
}
