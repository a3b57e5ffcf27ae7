export {
  useApproximatePosition,
  useLocation,
  useLocationPermission,
  useLocationTracker,
} from './hooks';
export { LocationPrompt } from './LocationPrompt';
export {
  isLocationBlocked,
  selectAccuracyM,
  selectLocationStatus,
  selectUsableFix,
  selectUsablePosition,
  type LocationState,
  type LocationStatus,
} from './location-state';
export { getLocationTracker } from './location-tracker';
