import { useEffect } from 'react';
import { create } from 'zustand';

import { ApiError, type Connection } from '@/lib/api';

export const useSignOutWarnings = create<string[]>(() => []);

/** Adds user text to the sign-out confirmation, for as long as the caller is mounted. */
export function useSignOutWarning(warning: string | null): void {
  useEffect(() => {
    if (!warning) return;
    const { setState } = useSignOutWarnings;
    setState((warnings) => [...warnings, warning], true);
    return () => setState((warnings) => warnings.filter((other) => other !== warning), true);
  }, [warning]);
}

export async function signOut({ api, session }: Connection): Promise<void> {
  // The phone signs out at once. If the server is unreachable, the unused session expires there.
  const revocation = api.post('/auth/sign-out').catch((error: unknown) => {
    if (!(error instanceof ApiError)) throw error;
  });
  await Promise.all([session.end(), revocation]);
}
