export { RoundReviewScreen } from './RoundReviewScreen';
export { ScoreDistribution } from './ScoreDistribution';
export { RateTile } from './SummaryTiles';
export { useRoundDetails } from './use-round-details';
