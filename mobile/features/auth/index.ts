export { AuthGuard } from './AuthGuard';
export { redirectSystemPath } from './kakao';
export { useSignOutWarning } from './sign-out';
export { SignOutDialog } from './SignOutDialog';
