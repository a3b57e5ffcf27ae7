export { DOMESTIC_COUNTRY } from './countries';
export { CoursePickerScreen } from './CoursePickerScreen';
export { CourseRating } from './CourseRating';
export { COURSE_ROW_HEIGHT, CourseRow } from './CourseRow';
export { CourseSearchScreen } from './CourseSearchScreen';
export { FavouritesScreen } from './FavouritesScreen';
export { isAtCourse } from './proximity';
export {
  COURSES_QUERY_KEY,
  useCourse,
  useFavourite,
  useNearbyCourses,
  type CourseDetail,
} from './queries';
export { useCourseDetails } from './use-course-details';
