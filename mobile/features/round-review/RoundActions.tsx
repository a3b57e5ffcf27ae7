import { router } from 'expo-router';
import { useState } from 'react';

import { Column, goBack, ListRow, SectionTitle } from '@/components/ui';
import { ReviewSheet, useMyReview } from '@/features/reviews';
import { usePlayerName, type Round } from '@/features/rounds';
import { DeleteRoundDialog } from '@/features/scoring';
import { useTranslation } from '@/lib/i18n';

/** An invitee cannot see the other cards, so the partners are only named. */
function PartnersRow({ round }: { round: Round }) {
  const { t } = useTranslation('roundReview');
  const getPlayerName = usePlayerName();
  const partners = round.players.filter(({ id }) => id !== round.playerId);
  if (partners.length === 0) return null;
  const names = partners.map((player) => getPlayerName(round, player)).join(', ');
  return <ListRow icon="people-outline" title={t('playedWith')} subtitle={names} />;
}

export function RoundActions({ round }: { round: Round }) {
  const { t } = useTranslation('roundReview');
  const myReview = useMyReview(round.courseId);
  const [overlay, setOverlay] = useState<'review' | 'delete' | null>(null);
  const closeOverlay = () => setOverlay(null);
  return (
    <Column>
      <SectionTitle title={t('round')} />
      <Column gap="sm">
        {!round.isOwner && <PartnersRow round={round} />}
        {myReview.data !== undefined && (
          <ListRow
            icon={myReview.data ? 'star' : 'star-outline'}
            title={t(myReview.data ? 'editReview' : 'writeReview')}
            subtitle={
              myReview.data ? undefined : t('reviewPrompt', { courseName: round.courseName })
            }
            onPress={() => setOverlay('review')}
          />
        )}
        <ListRow
          icon="golf-outline"
          title={t('openCourse')}
          onPress={() => router.push(`/course/${round.courseId}`)}
        />
        {round.isOwner && (
          <ListRow
            destructive
            icon="trash-outline"
            title={t('delete')}
            onPress={() => setOverlay('delete')}
          />
        )}
      </Column>
      <ReviewSheet
        course={{ id: round.courseId, name: round.courseName }}
        visible={overlay === 'review'}
        onClose={closeOverlay}
      />
      {overlay === 'delete' && (
        <DeleteRoundDialog round={round} onDone={goBack} onCancel={closeOverlay} />
      )}
    </Column>
  );
}
