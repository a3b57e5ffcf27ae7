import type { Schemas } from '@/lib/api';

export function createWeatherSlot(
  time: string,
  overrides: Partial<Schemas['WeatherSlot']> = {},
): Schemas['WeatherSlot'] {
  return {
    time,
    tempC: 18,
    windMs: 4,
    windDirDeg: 315,
    rainPct: 10,
    condition: 'clear',
    ...overrides,
  };
}

export function createWeatherDay(date: string): Schemas['WeatherDay'] {
  return { date, maxTempC: 19, minTempC: 9, maxWindMs: 5, rainPct: 10, condition: 'clear' };
}

export function createWeather(
  overrides: Partial<Schemas['CourseWeather']> = {},
): Schemas['CourseWeather'] {
  return {
    timeZone: 'Asia/Seoul',
    updatedAt: new Date().toISOString(),
    days: [],
    slots: [],
    attribution: { name: 'Open-Meteo', url: 'https://weather.example.com' },
    ...overrides,
  };
}
