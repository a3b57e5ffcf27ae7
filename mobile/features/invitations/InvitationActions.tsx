import { router } from 'expo-router';

import { Banner, Button, goBack } from '@/components/ui';
import { useActiveRound } from '@/features/rounds';
import { getErrorMessage } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';

import { useAcceptInvitation, type Invitation } from './queries';

interface InvitationActionsProps {
  code: string;
  invitation: Invitation;
  onRefresh: () => void;
}

/** A link can open over a round's screens, or with no screen below it. */
function openRound(): void {
  router.dismissTo('/');
  router.push('/round');
}

export function InvitationActions({ code, invitation, onRefresh }: InvitationActionsProps) {
  const { t } = useTranslation('invitations');
  const activeRound = useActiveRound();
  const accept = useAcceptInvitation(code);
  const { status, roundId } = invitation;

  if (status === 'joined') return <Button label={t('openRound')} onPress={openRound} />;
  if (status === 'full') {
    return <Button variant="secondary" label={t('checkAgain')} onPress={onRefresh} />;
  }
  if (status === 'finished') {
    return roundId ? (
      <Button label={t('openReview')} onPress={() => router.replace(`/rounds/${roundId}`)} />
    ) : (
      <Button variant="secondary" label={t('goHome')} onPress={() => router.dismissTo('/')} />
    );
  }
  return (
    <>
      {accept.isError && <Banner tone="danger" message={getErrorMessage(accept.error)} />}
      <Button
        label={t(activeRound ? 'leaveAndJoin' : 'join')}
        loading={accept.isPending}
        onPress={() => accept.mutate(undefined, { onSuccess: openRound, onError: onRefresh })}
      />
      <Button compact variant="text" label={t('notNow')} onPress={goBack} />
    </>
  );
}
