export { ScorecardScreen as default } from '@/features/scoring';
