export { useApproximatePosition, useLocation, useLocationTracker } from './hooks';
export { LocationPrompt } from './LocationPrompt';
export {
  isLocationBlocked,
  selectAccuracyM,
  selectIsLocationBlocked,
  selectLocationStatus,
  selectUsableFix,
  selectUsablePosition,
  type LocationState,
} from './location-state';
