export { RoundScreen } from './RoundScreen';
export { YardageScreen } from './YardageScreen';
export { RoundRestoration, useIsRestoringRound } from './RoundRestoration';
