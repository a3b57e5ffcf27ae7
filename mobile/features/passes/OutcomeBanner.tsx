import { Banner } from '@/components/ui';
import { getErrorMessage } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';

import type { RestoreOutcome } from './purchases';

const TONES = {
  added: 'success',
  restored: 'success',
  nothingToRestore: 'info',
  cancelled: 'info',
  pending: 'warning',
  deliveryDelayed: 'warning',
  refused: 'danger',
  storeUnavailable: 'danger',
  rejected: 'danger',
} as const satisfies Record<RestoreOutcome['kind'], string>;

export function OutcomeBanner({ outcome }: { outcome: RestoreOutcome }) {
  const { t } = useTranslation('passes');
  const message =
    outcome.kind === 'rejected'
      ? getErrorMessage(outcome.error)
      : t(`outcomes.${outcome.kind}.message`);
  return (
    <Banner
      tone={TONES[outcome.kind]}
      title={t(`outcomes.${outcome.kind}.title`)}
      message={message}
    />
  );
}
