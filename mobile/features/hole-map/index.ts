export { projectToScreen } from './camera';
export { FlagMarker } from './FlagMarker';
export { HoleMap } from './HoleMap';
export {
  listCandidatesAlong,
  listCandidatesBeside,
  listCandidatesNear,
  listCandidatesOnArc,
} from './label-candidates';
export { useMap } from './map-context';
export { MapLabels, type MapLabel } from './MapLabels';
export { MapMarker } from './MapMarker';
export { MapPanel } from './MapOverlays';
export { MapCircle, MapLine, MapShapes } from './MapShapes';
export { classifySwipe, type SwipeStep } from './swipe';
