export { findSlotAt, formatTemperature } from './forecast';
export { ForecastCard, ForecastSkeleton } from './ForecastCard';
export { useCourseWeather } from './queries';
export { WeatherCredit } from './WeatherCredit';
export { WindArrow } from './WindArrow';
