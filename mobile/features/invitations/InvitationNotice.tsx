import { Banner } from '@/components/ui';
import { useActiveRound } from '@/features/rounds';
import { useTranslation } from '@/lib/i18n';

import type { Invitation } from './queries';

/** Says why the round cannot be joined, or which round joining would end. */
export function InvitationNotice({ status }: Pick<Invitation, 'status'>) {
  const { t } = useTranslation('invitations');
  const activeRound = useActiveRound();
  if (status !== 'open') {
    return (
      <Banner
        tone={status === 'joined' ? 'success' : 'warning'}
        title={t(`${status}.title`)}
        message={t(`${status}.message`)}
      />
    );
  }
  if (!activeRound) return null;
  return (
    <Banner
      tone="warning"
      title={t('otherRound.title')}
      message={t('otherRound.message', { courseName: activeRound.courseName })}
    />
  );
}
