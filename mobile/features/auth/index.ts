export { AuthGuard } from './AuthGuard';
export { useSignOutTask } from './sign-out';
export { SignOutDialog } from './SignOutDialog';
