export { projectToScreen } from './camera';
export { findHoleMap, type LayoutHole } from './find-hole-map';
export { FlagMarker, measureFlagRectangle } from './FlagMarker';
export { HoleMap } from './HoleMap';
export { HolePicker, listRoundHoleGroups } from './HolePicker';
export {
  isNearestToAnchor,
  listCandidatesAlong,
  listCandidatesBeside,
  listCandidatesNear,
  listCandidatesOnArc,
} from './label-candidates';
export { useMap } from './map-context';
export { MapLabels, type MapLabel } from './MapLabels';
export { MapMarker } from './MapMarker';
export { MapPanel } from './MapPanel';
export { MapCircle, MapLine, MapShapes } from './MapShapes';
export { SideViewMap } from './SideViewMap';
export { classifySwipe, type SwipeStep } from './swipe';
