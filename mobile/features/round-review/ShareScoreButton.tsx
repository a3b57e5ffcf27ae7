import { IconButton } from '@/components/ui';
import { summarizePlayer, useRoundDetails, type Round } from '@/features/rounds';
import { formatToPar } from '@/lib/golf/scoring';
import { useTranslation } from '@/lib/i18n';
import { useServices } from '@/lib/services';

export function ShareScoreButton({ round }: { round: Round }) {
  const { t } = useTranslation('roundReview');
  const { shareSheet, crashReporter } = useServices();
  const getDetails = useRoundDetails();
  const { strokes, toPar, scoredHoleCount } = summarizePlayer(round, round.playerId);
  if (scoredHoleCount === 0) return null;

  const message = t('shareMessage', {
    strokes,
    toPar: formatToPar(toPar),
    holes: t('holeCount', { count: scoredHoleCount }),
    courseName: round.courseName,
    details: getDetails(round, 'fullDate'),
  });
  return (
    <IconButton
      icon="share-outline"
      label={t('share')}
      onPress={() => void shareSheet.shareText({ message }).catch(crashReporter.recordError)}
    />
  );
}
