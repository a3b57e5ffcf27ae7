export { CourseReviewsScreen as default } from '@/features/reviews';
