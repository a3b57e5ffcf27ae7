export { ActiveRoundBoundary } from './ActiveRoundBoundary';
export { registerBackgroundSync } from './background-sync';
export {
  useActiveRound,
  useActiveRoundCourse,
  useAreRoundsLoaded,
  useCurrentHole,
  useIsCompetitionCourse,
  useRound,
  useRoundsState,
  useUnsentChangeCount,
} from './hooks';
export { closeRoundScreens, openEndedRound } from './round-navigation';
export { RoundSync } from './RoundSync';
export {
  addShot,
  deleteRound,
  deleteShot,
  finishRound,
  flushRoundWrites,
  joinRound,
  leaveRound,
  removeGuest,
  saveGuest,
  setCurrentHole,
  setNine,
  setPar,
  startRound,
  updateScore,
  updateShot,
} from './store/actions';
export { createInviteCode, MAX_GUEST_NAME_LENGTH, MAX_PLAYERS } from './store/planning';
export {
  getActiveRound,
  getCurrentHole,
  getRound,
  loadRounds,
  subscribeToRounds,
} from './store/round-store';
export {
  canFinishRound,
  getCard,
  getScore,
  listScoredPlayers,
  summarizePlayer,
} from './store/round-view';
export type { Player, Round, RoundHole, Shot } from './store/types';
export { SyncStatus } from './SyncStatus';
export { UnsentChangesScreen } from './UnsentChangesScreen';
export { usePlayerName } from './use-player-name';
export { useRoundAction } from './use-round-action';
export { useRoundDetails } from './use-round-details';
