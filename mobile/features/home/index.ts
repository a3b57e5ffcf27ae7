export { HomeScreen } from './HomeScreen';
export { WeatherCourseScreen } from './WeatherCourseScreen';
