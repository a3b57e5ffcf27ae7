export { RoundScreen } from './RoundScreen';
export { YardageScreen } from './YardageScreen';
export { RoundRestoration } from './round-restoration';
