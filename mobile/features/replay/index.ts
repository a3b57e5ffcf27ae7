export { RoundReplay } from './RoundReplay';
