import { useEffect, useEffectEvent } from 'react';

import { ApiError, type Connection } from '@/lib/api';

interface SignOutTask {
  /** User text for the confirmation, such as a count of unsynced scores, or null. */
  getWarning?(): string | null;
  /** Runs while the session is still valid. A failure does not prevent the sign-out. */
  run?(): unknown;
}

const tasks = new Set<SignOutTask>();

/** Registers what to say and do when the user signs out, for as long as the caller is mounted. */
export function useSignOutTask(task: SignOutTask): void {
  const getWarning = useEffectEvent(() => task.getWarning?.() ?? null);
  const run = useEffectEvent(() => task.run?.());
  useEffect(() => {
    const registeredTask = { getWarning, run };
    tasks.add(registeredTask);
    return () => void tasks.delete(registeredTask);
  }, []);
}

export function listSignOutWarnings(): string[] {
  return [...tasks].flatMap((task) => task.getWarning?.() ?? []);
}

export async function signOut({ api, session }: Connection): Promise<void> {
  await Promise.allSettled([...tasks].map(async (task) => task.run?.()));
  // The phone signs out at once. If the server is unreachable, the unused session expires there.
  const revocation = api.post('/auth/sign-out').catch((error: unknown) => {
    if (!(error instanceof ApiError)) throw error;
  });
  await Promise.all([session.end(), revocation]);
}
