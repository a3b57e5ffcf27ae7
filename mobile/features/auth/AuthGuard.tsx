import type { ReactNode } from 'react';

import { useSessionStatus } from '@/lib/api';

import { SignInScreen } from './SignInScreen';

interface AuthGuardProps {
  children: ReactNode;
  /** Shown below the sign-in form. */
  signInFooter?: ReactNode;
}

/**
 * Renders `children` only while a user is signed in. Sign-in is not a route, so every route is
 * guarded and a link that opened the app is still pending when the navigator mounts.
 */
export function AuthGuard({ children, signInFooter }: AuthGuardProps) {
  const status = useSessionStatus();
  if (status === 'restoring') return null;
  return status === 'signedIn' ? children : <SignInScreen key={status} footer={signInFooter} />;
}
