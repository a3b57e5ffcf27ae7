import { useEffect, useRef } from 'react';

import { showToast } from '@/components/ui';
import { useSignOutWarning } from '@/features/auth';
import { useTranslation } from '@/lib/i18n';

import { useRefusedChangeCount, useUnsentChangeCount } from './hooks';
import { openUnsentChanges } from './SyncStatus';

/** Mounted while a user is signed in: keeps rounds syncing and reports changes that are not. */
export function RoundSync() {
  const { t } = useTranslation('rounds');
  const unsentCount = useUnsentChangeCount();
  const refusedCount = useRefusedChangeCount();
  const previousRefusedCount = useRef(0);

  useSignOutWarning(unsentCount > 0 ? t('signOutWarning', { count: unsentCount }) : null);

  useEffect(() => {
    if (refusedCount > previousRefusedCount.current) {
      showToast({
        tone: 'danger',
        message: t('refused', { count: refusedCount }),
        action: { label: t('review'), onPress: openUnsentChanges },
      });
    }
    previousRefusedCount.current = refusedCount;
  }, [refusedCount, t]);

  return null;
}
