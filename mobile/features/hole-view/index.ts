export { RoundScreen } from './RoundScreen';
export { YardageScreen } from './YardageScreen';
