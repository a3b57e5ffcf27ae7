export { canCoverRound, findValidPass } from './coverage';
export { usePasses } from './hooks';
export { getPassStore, type PassStore } from './pass-store';
export { PassesRow } from './PassesRow';
export { PassesScreen } from './PassesScreen';
export { PurchaseRecovery } from './PurchaseRecovery';
export { WatchIllustration } from './WatchIllustration';
