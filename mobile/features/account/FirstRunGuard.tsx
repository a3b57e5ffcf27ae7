import { useState, type ReactNode } from 'react';

import { useCurrentUser } from '@/lib/api';
import { useServices } from '@/lib/services';

import { LocationStep } from './LocationStep';
import { ProfileStep } from './ProfileStep';
import { useLocaleSync } from './queries';

/** Sets up a new account, which has no name yet, before it renders `children`. */
export function FirstRunGuard({ children }: { children: ReactNode }) {
  const { locationProvider } = useServices();
  const { displayName } = useCurrentUser();
  const [step, setStep] = useState<'profile' | 'location' | null>(displayName ? null : 'profile');
  useLocaleSync();

  async function finishProfileStep(): Promise<void> {
    const { status } = await locationProvider.getPermission();
    setStep(status === 'undetermined' ? 'location' : null);
  }

  if (step === 'profile') return <ProfileStep onDone={() => void finishProfileStep()} />;
  if (step === 'location') return <LocationStep onDone={() => setStep(null)} />;
  return children;
}
