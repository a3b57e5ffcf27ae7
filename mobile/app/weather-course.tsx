export { WeatherCourseScreen as default } from '@/features/home';
