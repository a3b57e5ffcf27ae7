export { GreenViewScreen } from './GreenViewScreen';
