import { router } from 'expo-router';

import { summarizePlayer, useActiveRound, useCurrentHole, type Round } from '@/features/rounds';
import { formatToPar } from '@/lib/golf/scoring';
import { MISSING_VALUE, useTranslation } from '@/lib/i18n';

import { CalloutFigure, CourseCallout } from './CourseCallout';

export function ActiveRoundCard() {
  const round = useActiveRound();
  return round && <RoundCallout round={round} />;
}

function RoundCallout({ round }: { round: Round }) {
  const { t } = useTranslation('home');
  const hole = useCurrentHole(round);
  const { toPar, scoredHoleCount } = summarizePlayer(round, round.playerId);
  return (
    <CourseCallout
      course={{ id: round.courseId, name: round.courseName }}
      status={t('round.inProgress')}
      actionLabel={t('round.resume')}
      accessibilityLabel={t('round.resumeLabel', { courseName: round.courseName, hole })}
      onPress={() => router.push('/round')}
    >
      <CalloutFigure value={hole} label={t('round.hole')} />
      {scoredHoleCount > 0 ? (
        <CalloutFigure value={formatToPar(toPar)} label={t('round.through', { scoredHoleCount })} />
      ) : (
        <CalloutFigure value={MISSING_VALUE} label={t('round.score')} />
      )}
    </CourseCallout>
  );
}
