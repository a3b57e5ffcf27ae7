export { StartRoundScreen } from './StartRoundScreen';
