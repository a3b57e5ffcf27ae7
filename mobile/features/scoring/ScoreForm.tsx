import { selectionAsync } from 'expo-haptics';
import { memo, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Button, Column, Icon, Row, Text } from '@/components/ui';
import {
  getScore,
  setPar,
  updateScore,
  useRoundAction,
  type Round,
  type RoundHole,
} from '@/features/rounds';
import {
  EMPTY_SCORE,
  getMaxPenalties,
  hasFairway,
  isGreenInRegulation,
  type ScoreEntry,
} from '@/lib/golf/scoring';
import { useTranslation } from '@/lib/i18n';
import { sizes } from '@/lib/theme';

import { FairwayField, ParField, PenaltiesField, PuttsField, StrokesField } from './ScoreFields';
import { useLatestRound } from './use-latest-round';

interface ScoreFormProps {
  round: Round;
  hole: RoundHole;
  playerId: string;
}

interface ScoreControlsProps extends ScoreFormProps {
  onSave: (action: () => Promise<void>) => void;
}

function GreenResult({ isHit }: { isHit: boolean }) {
  const { t } = useTranslation('scoring');
  const color = isHit ? 'success' : 'textSecondary';
  return (
    <Row gap="sm">
      <Icon name={isHit ? 'checkmark-circle' : 'close-circle-outline'} color={color} />
      <Text variant="captionStrong" color={color} style={styles.greenLabel}>
        {t(isHit ? 'entry.greenHit' : 'entry.greenMissed')}
      </Text>
    </Row>
  );
}

/** Each tap is saved at once. A button shows as selected only after its value is stored. */
export function ScoreForm(props: ScoreFormProps) {
  const save = useRoundAction(() => void selectionAsync());
  return (
    <Column gap="md">
      {save.errorMessage ? <Banner tone="danger" message={save.errorMessage} /> : null}
      <MemoizedScoreControls {...props} onSave={save.run} />
    </Column>
  );
}

/** Each change of the save's status renders `ScoreForm`, but changes none of the controls. */
const MemoizedScoreControls = memo(ScoreControls);

function ScoreControls({ round, hole, playerId, onSave }: ScoreControlsProps) {
  const { t } = useTranslation(['scoring', 'common']);
  const [clearedScore, setClearedScore] = useState<ScoreEntry | null>(null);
  const score = getScore(useLatestRound(round), playerId, hole.number);
  const isGreenHit = isGreenInRegulation(score, hole.par);
  const isEmpty =
    score.strokes === null && score.putts === null && score.fairwayHit === 'na' && !score.penalties;

  const changeScore = useCallback(
    (change: Partial<ScoreEntry>) =>
      onSave(() => updateScore(round.id, playerId, hole.number, change)),
    [hole.number, onSave, playerId, round.id],
  );

  function clearScore(): void {
    setClearedScore(score);
    changeScore(EMPTY_SCORE);
  }

  return (
    <>
      {round.isOwner && hole.layoutId === null && (
        <ParField
          par={hole.par}
          onChange={(par) => onSave(() => setPar(round.id, hole.number, par))}
        />
      )}
      <StrokesField score={score} par={hole.par} onChange={changeScore} />
      <PuttsField score={score} onChange={changeScore} />
      {hasFairway(hole.par) && (
        <FairwayField
          fairwayHit={score.fairwayHit}
          missDirection={score.missDirection}
          onChange={changeScore}
        />
      )}
      <PenaltiesField
        penalties={score.penalties}
        canIncrease={score.penalties < getMaxPenalties(score)}
        onChange={changeScore}
      />
      <Row style={styles.resultRow}>
        <Column fill>{isGreenHit !== null && <GreenResult isHit={isGreenHit} />}</Column>
        {!isEmpty && (
          <Button compact variant="text" label={t('entry.clear')} onPress={clearScore} />
        )}
        {isEmpty && clearedScore && (
          <Button
            compact
            variant="text"
            label={t('common:undo')}
            onPress={() => changeScore(clearedScore)}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // Reserved while empty, so that the buttons do not move after the first tap.
  resultRow: { minHeight: sizes.control },
  greenLabel: { flexShrink: 1 },
});
