export { GuestNameDialog } from './GuestNameDialog';
export { GuestRow } from './GuestRow';
export { DeleteRoundDialog, FinishRoundDialog } from './RoundDialogs';
export { ScorecardGrid } from './ScorecardGrid';
export { ScorecardScreen } from './ScorecardScreen';
export { ScoreEntrySheet } from './ScoreEntrySheet';
export { ScoreSymbol } from './ScoreSymbol';
