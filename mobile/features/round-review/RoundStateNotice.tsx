import { router } from 'expo-router';
import { useState } from 'react';

import { Banner } from '@/components/ui';
import { canFinishRound, type Round } from '@/features/rounds';
import { FinishRoundDialog } from '@/features/scoring';
import { useTranslation } from '@/lib/i18n';

/** Explains a round that is not finished, and offers the next step. */
export function RoundStateNotice({ round }: { round: Round }) {
  const { t } = useTranslation('roundReview');
  const [isFinishing, setIsFinishing] = useState(false);
  const closeDialog = () => setIsFinishing(false);

  if (round.state === 'finished') return null;
  if (round.state === 'active') {
    const action = { label: t('active.resume'), onPress: () => router.push('/round') };
    return <Banner tone="accent" message={t('active.message')} action={action} />;
  }
  const canFinish = canFinishRound(round);
  const finishAction = { label: t('abandoned.finish'), onPress: () => setIsFinishing(true) };
  return (
    <>
      <Banner
        tone="warning"
        title={t('abandoned.title')}
        message={t(canFinish ? 'abandoned.ownerMessage' : 'abandoned.inviteeMessage')}
        action={canFinish ? finishAction : undefined}
      />
      {isFinishing && (
        <FinishRoundDialog round={round} onDone={closeDialog} onCancel={closeDialog} />
      )}
    </>
  );
}
