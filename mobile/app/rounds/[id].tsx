export { RoundReviewScreen as default } from '@/features/round-review';
