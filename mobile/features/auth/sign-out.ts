import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';

import { ApiError, type Connection } from '@/lib/api';

interface SignOutTask {
  /** User text for the confirmation, such as a count of unsynced scores. */
  warning?: string | null;
  /** Runs while the session is still valid. A failure does not prevent the sign-out. */
  run?(): unknown;
}

const useTasks = create<SignOutTask[]>(() => []);

/** Registers what to say and do when the user signs out, for as long as the caller is mounted. */
export function useSignOutTask({ warning, run }: SignOutTask): void {
  const runLatest = useEffectEvent(() => run?.());
  useEffect(() => {
    const task = { warning, run: () => runLatest() };
    useTasks.setState((tasks) => [...tasks, task], true);
    return () => useTasks.setState((tasks) => tasks.filter((other) => other !== task), true);
  }, [warning]);
}

export function useSignOutWarnings(): string[] {
  return useTasks().flatMap((task) => task.warning || []);
}

export async function signOut({ api, session }: Connection): Promise<void> {
  await Promise.allSettled(useTasks.getState().map(async (task) => task.run?.()));
  // The phone signs out at once. If the server is unreachable, the unused session expires there.
  const revocation = api.post('/auth/sign-out').catch((error: unknown) => {
    if (!(error instanceof ApiError)) throw error;
  });
  await Promise.all([session.end(), revocation]);
}
