export { AuthGuard } from './AuthGuard';
export { redirectSystemPath } from './kakao';
export { useSignOutTask } from './sign-out';
export { SignOutDialog } from './SignOutDialog';
