import { createStore, type StoreApi } from 'zustand';

import type { TokenStore } from '@/lib/services';
import { createStoredValue } from '@/lib/storage';

import type { Credentials, User } from './types';

export interface SessionState {
  /** `expired`: signed out by the server rather than by the user. */
  status: 'restoring' | 'signedIn' | 'signedOut' | 'expired';
  token: string | null;
  /** Outlives the session, so that sign-in can offer the same address again. */
  user: User | null;
}

export interface Session extends StoreApi<SessionState> {
  /** Loads the stored session without a network request. Does nothing while signed in. */
  restore(): Promise<void>;
  start(credentials: Credentials): Promise<void>;
  updateUser(user: User): Promise<void>;
  /** Ends the session if `token` is still its token. The user's stored data stays. */
  expire(token: string): Promise<void>;
  end(): Promise<void>;
}

const storedUser = createStoredValue<User>({
  name: 'session-user',
  version: 1,
  isValid: (value): value is User => typeof (value as Partial<User>).id === 'string',
});

/** The id of the signed-in user, or null. */
export function selectUserId(state: SessionState): string | null {
  return state.status === 'signedIn' && state.user ? state.user.id : null;
}

export function createSession(tokenStore: TokenStore): Session {
  const store = createStore<SessionState>(() => ({ status: 'restoring', token: null, user: null }));

  async function restore(): Promise<void> {
    const stateBefore = store.getState();
    if (stateBefore.status === 'signedIn') return;
    // A failed read deletes nothing, so a later call can still restore the session.
    const [token, user] = await Promise.all([tokenStore.read(), storedUser.read()]).catch(
      () => [null, null] as const,
    );
    if (store.getState() !== stateBefore) return;
    // The iOS keychain survives a reinstall and AsyncStorage does not, so both must be present.
    if (token && user) store.setState({ status: 'signedIn', token, user });
    else if (stateBefore.status === 'restoring') store.setState({ status: 'signedOut' });
  }

  async function endSession(status: 'signedOut' | 'expired'): Promise<void> {
    store.setState({ status, token: null });
    await Promise.all([storedUser.remove(), tokenStore.clear()]);
  }

  return {
    ...store,
    restore,
    async start({ token, user }) {
      store.setState({ status: 'signedIn', token, user });
      await Promise.all([tokenStore.write(token), storedUser.write(user)]);
    },
    async updateUser(user) {
      if (selectUserId(store.getState()) !== user.id) return;
      store.setState({ user });
      await storedUser.write(user);
    },
    async expire(token) {
      if (store.getState().token === token) await endSession('expired');
    },
    end: () => endSession('signedOut'),
  };
}
