import { Column, Row, Text, Touchable } from '@/components/ui';
import {
  getCard,
  listScoredPlayers,
  usePlayerName,
  type Player,
  type Round,
} from '@/features/rounds';
import { classifyScore, HOLES_PER_NINE } from '@/lib/golf/scoring';
import { summarizeCard } from '@/lib/golf/statistics';
import { MISSING_VALUE, useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE, createStyles, radii, sizes, spacing } from '@/lib/theme';

import type { ScoreSelection } from './ScoreSheet';
import { ScoreSymbol } from './ScoreSymbol';

const CELL_TEXT = {
  variant: 'small',
  color: 'textSecondary',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
} as const;

interface NineGridProps {
  round: Round;
  nineIndex: number;
  currentHole?: number;
  onSelect: (selection: ScoreSelection) => void;
}

function sliceNine<Item>(holes: Item[], nineIndex: number): Item[] {
  return holes.slice(nineIndex * HOLES_PER_NINE, (nineIndex + 1) * HOLES_PER_NINE);
}

interface HeadingRowProps {
  label: string;
  values: number[];
  total: string | number;
  highlightedValue?: number;
}

function HeadingRow({ label, values, total, highlightedValue }: HeadingRowProps) {
  const styles = useStyles();
  return (
    <Row style={styles.headingRow}>
      <Text {...CELL_TEXT} style={styles.edgeCell}>
        {label}
      </Text>
      {values.map((value, index) => (
        <Text
          key={index}
          {...CELL_TEXT}
          {...(value === highlightedValue && { variant: 'smallStrong', color: 'accent' })}
          align="center"
          style={styles.headingCell}
        >
          {value}
        </Text>
      ))}
      <Text {...CELL_TEXT} align="right" style={styles.edgeCell}>
        {total}
      </Text>
    </Row>
  );
}

function PlayerRow(props: NineGridProps & { player: Player; nineLabel: string }) {
  const { round, nineIndex, currentHole, onSelect, player, nineLabel } = props;
  const styles = useStyles();
  const { t } = useTranslation('scoring');
  const name = usePlayerName()(round, player);
  const card = sliceNine(getCard(round, player.id), nineIndex);
  const subtotal = String(summarizeCard(card).strokes || MISSING_VALUE);
  const isOnlyCard = listScoredPlayers(round).length === 1;
  return (
    <Column>
      {!isOnlyCard && (
        <Text variant="smallStrong" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
      )}
      <Row>
        <Text {...CELL_TEXT} variant="smallStrong" color="text" style={styles.edgeCell}>
          {isOnlyCard ? name : ''}
        </Text>
        {card.map(({ number: hole, par, strokes }) => (
          <Touchable
            key={hole}
            label={
              strokes === null
                ? t('grid.unscoredCell', { name, hole })
                : t('grid.scoredCell', {
                    name,
                    hole,
                    strokes,
                    result: t(`results.${classifyScore(strokes, par)}`),
                  })
            }
            onPress={() => onSelect({ playerId: player.id, hole })}
            style={[styles.scoreCell, hole === currentHole && styles.currentCell]}
          >
            {strokes === null ? (
              <Text {...CELL_TEXT} color="textTertiary">
                ·
              </Text>
            ) : (
              <ScoreSymbol strokes={strokes} par={par} />
            )}
          </Touchable>
        ))}
        <Text
          {...CELL_TEXT}
          aria-label={t('grid.subtotal', { name, nine: nineLabel, strokes: subtotal })}
          variant="numeralSmall"
          color="accent"
          align="right"
          style={styles.edgeCell}
        >
          {subtotal}
        </Text>
      </Row>
    </Column>
  );
}

export function NineGrid(props: NineGridProps) {
  const { round, nineIndex, currentHole } = props;
  const { t } = useTranslation('scoring');
  const holes = sliceNine(round.holes, nineIndex);
  const nineLabel = t(nineIndex === 0 ? 'grid.out' : 'grid.in');
  const layoutName = round.nines[nineIndex]?.name;
  return (
    <Column>
      {layoutName ? (
        <Text variant="label" color="accent" numberOfLines={1}>
          {layoutName}
        </Text>
      ) : null}
      <HeadingRow
        label={t('grid.hole')}
        values={holes.map((hole) => hole.number)}
        total={nineLabel}
        highlightedValue={currentHole}
      />
      <HeadingRow
        label={t('grid.par')}
        values={holes.map((hole) => hole.par)}
        total={holes.reduce((sum, hole) => sum + hole.par, 0)}
      />
      {listScoredPlayers(round).map((player) => (
        <PlayerRow key={player.id} {...props} player={player} nineLabel={nineLabel} />
      ))}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  headingRow: { minHeight: spacing.xl },
  name: { marginTop: spacing.xs, marginBottom: -spacing.xs, zIndex: 1 },
  edgeCell: { width: spacing.xxl },
  headingCell: { flex: 1 },
  scoreCell: { flex: 1, height: sizes.control, alignItems: 'center', justifyContent: 'center' },
  currentCell: { backgroundColor: colors.accentFill, borderRadius: radii.sm },
}));
