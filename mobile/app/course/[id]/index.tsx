export { CourseDetailScreen as default } from '@/features/course-detail';
