export { RoundReviewScreen } from './RoundReviewScreen';
export { ScoreDistribution } from './ScoreDistribution';
