import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { getActiveRound, useAreRoundsLoaded } from '@/features/rounds';
import { useServices } from '@/lib/services';
import { createStoredValue, isString } from '@/lib/storage';

const openRoundId = createStoredValue({ name: 'open-round', version: 1, isValid: isString });

/** Records that Hole View is open. The record remains only if the app is killed meanwhile. */
export function useOpenRoundRecord(roundId: string): void {
  const { recordError } = useServices().crashReporter;
  useEffect(() => {
    openRoundId.write(roundId).catch(recordError);
    return () => void openRoundId.remove().catch(recordError);
  }, [recordError, roundId]);
}

/** Reopens Hole View after such a kill, unless a link chose another screen. */
export function RoundRestoration(): null {
  const { recordError } = useServices().crashReporter;
  const isLoaded = useAreRoundsLoaded();
  const pathname = usePathname();
  const restoreRound = useEffectEvent((roundId: string | null) => {
    if (pathname === '/' && roundId === getActiveRound()?.id) router.push('/round');
  });
  useEffect(() => {
    if (isLoaded) openRoundId.read().then((roundId) => restoreRound(roundId), recordError);
  }, [isLoaded, recordError]);
  return null;
}
