import { Banner } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { useLocationPermission, useLocationTracker } from './hooks';

interface LocationPromptProps {
  /** What the screen needs location for. Approximate location is enough for `nearby`. */
  purpose: 'distances' | 'nearby';
}

/** Asks for location access, and renders nothing once the screen has what it needs. */
export function LocationPrompt({ purpose }: LocationPromptProps) {
  const { t } = useTranslation(['location', 'common']);
  const tracker = useLocationTracker();
  const permission = useLocationPermission();
  if (!permission || permission.status === 'granted') return null;
  const { status, canAskAgain } = permission;
  if (status === 'approximate' && purpose === 'nearby') return null;

  return (
    <Banner
      tone={status === 'undetermined' ? 'accent' : 'warning'}
      icon="location"
      title={t(`titles.${status}`)}
      message={t(`messages.${status === 'approximate' ? status : purpose}`)}
      action={
        status === 'undetermined' || (status === 'approximate' && canAskAgain)
          ? { label: t('allow'), onPress: () => void tracker.requestPermission() }
          : { label: t('common:openSettings'), onPress: () => void tracker.openSettings() }
      }
    />
  );
}
