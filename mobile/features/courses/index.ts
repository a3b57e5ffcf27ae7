export { DOMESTIC_COUNTRY } from './countries';
export { CoursePickerScreen } from './CoursePickerScreen';
export { CourseRating } from './CourseRating';
export { COURSE_ROW_HEIGHT, CourseRow } from './CourseRow';
export { CourseSearchScreen } from './CourseSearchScreen';
export { DownloadsRow } from './DownloadsRow';
export { FavouritesScreen } from './FavouritesScreen';
export { isAtCourse } from './proximity';
export {
  COURSES_QUERY_KEY,
  useCourse,
  useFavourite,
  useNearbyCourses,
  type CourseDetail,
} from './queries';
export { useCourseSubtitle } from './use-course-subtitle';
