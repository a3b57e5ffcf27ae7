export { GuestNameSheet } from './GuestNameSheet';
export { GuestRow } from './GuestRow';
export { NineGrid } from './NineGrid';
export { DeleteRoundDialog, FinishRoundDialog } from './RoundDialogs';
export { ScorecardGrid } from './ScorecardGrid';
export { ScorecardScreen } from './ScorecardScreen';
export { ScoreEntrySheet } from './ScoreEntrySheet';
export { ParField } from './ScoreFields';
export { ScoreSymbol } from './ScoreSymbol';
