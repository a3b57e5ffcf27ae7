import { Fragment, memo, useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Column, Divider, IconButton, Row, Text } from '@/components/ui';
import { listScoredPlayers, summarizePlayer, usePlayerName, type Round } from '@/features/rounds';
import { formatToPar } from '@/lib/golf/scoring';
import { MISSING_VALUE, useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE, spacing } from '@/lib/theme';

import { NineGrid } from './NineGrid';
import { ScoreSheet, type ScoreSelection } from './ScoreSheet';

const TOTAL_TEXT_PROPS = { maxFontSizeMultiplier: COMPACT_FONT_SCALE };

function Totals({ round }: { round: Round }) {
  const { t } = useTranslation('scoring');
  const getPlayerName = usePlayerName();
  return (
    <Column role="group" aria-label={t('grid.total')} gap="sm">
      <Text aria-hidden variant="label" color="accent">
        {t('grid.total')}
      </Text>
      {listScoredPlayers(round).map((player) => {
        const { strokes, toPar, scoredHoleCount: holeCount } = summarizePlayer(round, player.id);
        const isPartial = holeCount > 0 && holeCount < round.holes.length;
        return (
          <Row key={player.id} accessible gap="md">
            <Text variant="bodyStrong" numberOfLines={1} style={styles.name} {...TOTAL_TEXT_PROPS}>
              {getPlayerName(round, player)}
            </Text>
            <Text variant="small" color="textSecondary" {...TOTAL_TEXT_PROPS}>
              {isPartial && t('scorecard.thru', { holeCount })}
            </Text>
            <Text variant="numeralSmall" align="right" style={styles.figure} {...TOTAL_TEXT_PROPS}>
              {holeCount > 0 && formatToPar(toPar)}
            </Text>
            <Text
              variant="numeral"
              color="accent"
              align="right"
              style={styles.figure}
              {...TOTAL_TEXT_PROPS}
            >
              {strokes || MISSING_VALUE}
            </Text>
          </Row>
        );
      })}
    </Column>
  );
}

interface ScorecardGridProps {
  round: Round;
  /** Highlighted during play. */
  currentHole?: number;
  /** Starts as a read-only overview, with a button that makes it editable. */
  hasOverview?: boolean;
}

/** Every card that the user can see. A tap on a cell edits it, also after the round. */
export function ScorecardGrid({ round, ...props }: ScorecardGridProps) {
  // The score sheet shows a change first. The cells beneath it follow at a lower priority.
  return <MemoizedGrid round={useDeferredValue(round)} {...props} />;
}

const MemoizedGrid = memo(Grid);

function Grid({ round, currentHole, hasOverview }: ScorecardGridProps) {
  const { t } = useTranslation(['scoring', 'common']);
  const [selection, setSelection] = useState<ScoreSelection | null>(null);
  const [isEditing, setIsEditing] = useState(!hasOverview);
  const isGroup = listScoredPlayers(round).length > 1;
  // The editable cards of a group are longer than the screen.
  const hasTotalsFirst = isEditing && isGroup;
  // An overview is shown below a headline that has the user's total.
  const hasTotalsLast = !hasTotalsFirst && (isGroup || !hasOverview);
  const closeSheet = () => setSelection(null);

  function renderSheetFooter({ playerId, hole }: ScoreSelection) {
    return (
      <Row gap="sm">
        <IconButton
          icon="chevron-back"
          label={t('entry.previousHole')}
          disabled={hole === 1}
          onPress={() => setSelection({ playerId, hole: hole - 1 })}
        />
        <Button fill label={t('common:done')} onPress={closeSheet} />
        <IconButton
          icon="chevron-forward"
          label={t('entry.nextHole')}
          disabled={hole === round.holes.length}
          onPress={() => setSelection({ playerId, hole: hole + 1 })}
        />
      </Row>
    );
  }

  return (
    <Card style={styles.card}>
      {hasTotalsFirst && <Totals round={round} />}
      {round.nines.map((_, index) => (
        <Fragment key={index}>
          {(hasTotalsFirst || index > 0) && <Divider />}
          <NineGrid
            round={round}
            nineIndex={index}
            currentHole={currentHole}
            onSelect={isEditing ? setSelection : undefined}
          />
        </Fragment>
      ))}
      {hasTotalsLast && (
        <>
          <Divider />
          <Totals round={round} />
        </>
      )}
      {hasOverview && (
        <Button
          compact
          variant="neutral"
          label={t(isEditing ? 'grid.stopEditing' : 'grid.edit')}
          onPress={() => setIsEditing(!isEditing)}
        />
      )}
      {selection && (
        <ScoreSheet
          round={round}
          selection={selection}
          onSelectPlayer={(playerId) => setSelection({ ...selection, playerId })}
          onClose={closeSheet}
          footer={renderSheetFooter(selection)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md, paddingHorizontal: spacing.sm },
  name: { flex: 1 },
  figure: { minWidth: spacing.xxl },
});
