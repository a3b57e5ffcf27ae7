export { HandicapScreen } from './HandicapScreen';
export { HistoryScreen } from './HistoryScreen';
export { HistorySync } from './HistorySync';
