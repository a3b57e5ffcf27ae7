import { router, usePathname } from 'expo-router';
import { createContext, use, useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { getActiveRound, useAreRoundsLoaded } from '@/features/rounds';
import { useServices } from '@/lib/services';
import { createStoredValue, isString } from '@/lib/storage';

const openRoundId = createStoredValue({ name: 'open-round', version: 1, isValid: isString });
const IsRestoringContext = createContext(false);

/** Records that Hole View is open. The record remains only if the app is killed meanwhile. */
export function useOpenRoundRecord(roundId: string): void {
  const { recordError } = useServices().crashReporter;
  useEffect(() => {
    openRoundId.write(roundId).catch(recordError);
    return () => void openRoundId.remove().catch(recordError);
  }, [recordError, roundId]);
}

/** Reopens Hole View after such a kill, unless a link chose another screen. */
export function RoundRestoration({ children }: { children: ReactNode }) {
  const { recordError } = useServices().crashReporter;
  const isLoaded = useAreRoundsLoaded();
  const pathname = usePathname();
  const [step, setStep] = useState<'reading' | 'navigating' | 'done'>('reading');
  if (step === 'navigating' && pathname !== '/') setStep('done');

  const restoreRound = useEffectEvent((roundId: string | null) => {
    const shouldReopen = pathname === '/' && roundId === getActiveRound()?.id;
    if (shouldReopen) router.push('/round');
    setStep(shouldReopen ? 'navigating' : 'done');
  });
  useEffect(() => {
    if (!isLoaded) return;
    void openRoundId
      .read()
      .catch(recordError)
      .then((roundId) => restoreRound(roundId ?? null));
  }, [isLoaded, recordError]);

  return <IsRestoringContext value={step !== 'done'}>{children}</IsRestoringContext>;
}

/** True from launch until Hole View has reopened, or is known not to reopen. */
export function useIsRestoringRound(): boolean {
  return use(IsRestoringContext);
}
