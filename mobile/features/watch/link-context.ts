import { getPassStore, type PassStore } from '@/features/passes';
import type { Services } from '@/lib/services';
import { createStoredValue, isStringArray, type StoredValue } from '@/lib/storage';

import type { Publish } from './publisher';

/** What the steps of the link share while one user is signed in. */
export interface LinkContext {
  services: Services;
  publish: Publish;
  passStore: PassStore;
  /** The user's recent rounds with the watch, newest first. */
  watchRoundIds: StoredValue<string[]>;
  /** The shots in the watch's queue that this phone has already stored. */
  storedShotIds: StoredValue<string[]>;
}

export function createLinkContext(
  services: Services,
  userId: string,
  publish: Publish,
): LinkContext {
  return {
    services,
    publish,
    passStore: getPassStore(services, userId),
    watchRoundIds: createStoredValue({
      name: 'watch-rounds',
      version: 1,
      userId,
      isValid: isStringArray,
    }),
    storedShotIds: createStoredValue({
      name: 'watch-shots',
      version: 1,
      userId,
      isValid: isStringArray,
    }),
  };
}
