export { CourseReviewsScreen } from './CourseReviewsScreen';
export { MyReviewsScreen } from './MyReviewsScreen';
export { useMyReview } from './queries';
export { ReviewSheet } from './ReviewSheet';
export { ReviewsSection } from './ReviewsSection';
