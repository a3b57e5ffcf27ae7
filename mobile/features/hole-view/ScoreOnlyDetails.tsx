import { ChoiceButton, Column, Row, showToast, StatTile, Text } from '@/components/ui';
import { getScore, setPar, summarizePlayer, type Round, type RoundHole } from '@/features/rounds';
import { formatToPar, MAX_PAR, MIN_PAR } from '@/lib/golf/scoring';
import { MISSING_VALUE, useTranslation } from '@/lib/i18n';

const PARS = Array.from({ length: MAX_PAR - MIN_PAR + 1 }, (_, index) => MIN_PAR + index);

/** The golfer's score and the editable par, for a hole that has no distances to show. */
export function ScoreOnlyDetails({ round, hole }: { round: Round; hole: RoundHole }) {
  const { t } = useTranslation('holeView');
  const { strokes } = getScore(round, round.playerId, hole.number);
  const summary = summarizePlayer(round, round.playerId);
  const savePar = (par: number) =>
    setPar(round.id, hole.number, par).catch(() =>
      showToast({ message: t('unmapped.parNotSaved'), tone: 'danger' }),
    );

  return (
    <>
      <Row gap="sm" align="stretch">
        <StatTile label={t('unmapped.thisHole')} value={strokes ?? MISSING_VALUE} />
        <StatTile label={t('unmapped.total')} value={summary.strokes || MISSING_VALUE} />
        <StatTile
          label={t('unmapped.toPar')}
          value={summary.scoredHoleCount === 0 ? MISSING_VALUE : formatToPar(summary.toPar)}
        />
      </Row>
      {round.isOwner && (
        <Column gap="sm">
          <Text variant="label" color="textSecondary">
            {t('unmapped.par')}
          </Text>
          <Row role="radiogroup" aria-label={t('unmapped.par')} gap="sm">
            {PARS.map((par) => (
              <ChoiceButton
                key={par}
                label={par}
                accessibilityLabel={t('par', { par })}
                selected={par === hole.par}
                onPress={() => void savePar(par)}
              />
            ))}
          </Row>
        </Column>
      )}
    </>
  );
}
