import type { ReactNode } from 'react';

import { useSessionStatus } from '@/lib/api';

import { SignInScreen } from './SignInScreen';

/**
 * Renders `children` only while a user is signed in. Sign-in is not a route, so every route is
 * guarded and a link that opened the app is still pending when the navigator mounts.
 */
export function AuthGuard({ children }: { children: ReactNode }) {
  const status = useSessionStatus();
  if (status === 'restoring') return null;
  return status === 'signedIn' ? children : <SignInScreen key={status} />;
}
