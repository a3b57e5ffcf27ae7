export { EnterCodeScreen } from './EnterCodeScreen';
export { InvitationScreen } from './InvitationScreen';
export { InviteBeforeStartButton, InviteToRoundButton } from './InviteButtons';
export { JoinRoundRow } from './JoinRoundRow';
export { takeReservedCode } from './reserved-code';
