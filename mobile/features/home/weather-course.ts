import { useCurrentUser } from '@/lib/api';
import { useStoredValue } from '@/lib/storage';

export interface WeatherCourse {
  id: string;
  name: string;
}

/** The course that the user chose for the forecast on Home. */
export function useWeatherCourse() {
  const userId = useCurrentUser().id;
  return useStoredValue<WeatherCourse>({ name: 'weather-course', version: 1, userId });
}
