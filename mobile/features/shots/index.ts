export { listHoleShots, openShotEditor } from './hole-shots';
export { ShotControls } from './ShotControls';
export { ShotEditorScreen } from './ShotEditorScreen';
export { ShotMarker, ShotMarks } from './ShotMarks';
export { findShotTarget, type ShotTarget } from './shot-target';
export { useRoundPins } from './use-round-pins';
export { useShotLabels } from './use-shot-labels';
