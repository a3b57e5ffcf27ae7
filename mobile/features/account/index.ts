export { AttributionsScreen } from './AttributionsScreen';
export { DeleteAccountScreen } from './DeleteAccountScreen';
export { useDeletedAccountCleanup } from './deletion';
export { FirstRunGuard } from './FirstRunGuard';
export { MyPageScreen } from './MyPageScreen';
export { PrivacyNoticeButton } from './PrivacyNotice';
export { PrivacyScreen } from './PrivacyScreen';
export { SettingsScreen } from './SettingsScreen';
