export { CourseSearchScreen as default } from '@/features/courses';
