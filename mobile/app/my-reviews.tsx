export { MyReviewsScreen as default } from '@/features/reviews';
