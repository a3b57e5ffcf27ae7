export { ClubPicker } from './ClubPicker';
export { ClubsRow } from './ClubsRow';
export { ClubsScreen } from './ClubsScreen';
export { ClubsSync, useBag } from './queries';
export { useClubNames } from './use-club-names';
