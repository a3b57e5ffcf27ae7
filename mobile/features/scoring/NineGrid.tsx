import { View } from 'react-native';

import { Column, Row, Text, Touchable } from '@/components/ui';
import {
  getCard,
  listScoredPlayers,
  usePlayerName,
  type Player,
  type Round,
  type RoundHole,
} from '@/features/rounds';
import { classifyScore, sliceNine } from '@/lib/golf/scoring';
import { summarizeCard, type CardHole } from '@/lib/golf/statistics';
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

/** Nine cells in a row are too narrow to tap, so an editable nine takes two rows. */
const EDITABLE_HOLES_PER_ROW = 5;
const LABEL_WIDTH = 28;

interface NineGridProps {
  round: Round;
  nineIndex: number;
  currentHole?: number;
  /** Without it the nine is one read-only row. */
  onSelect?: (selection: ScoreSelection) => void;
}

interface BlockProps extends NineGridProps {
  holes: RoundHole[];
  /** The heading of the subtotal column, in the block that has it. */
  subtotalLabel?: string;
}

interface HeadingRowProps {
  label: string;
  values: number[];
  subtotal?: string | number;
  highlightedValue?: number;
}

function HeadingRow({ label, values, subtotal, highlightedValue }: HeadingRowProps) {
  const styles = useStyles();
  return (
    <Row style={styles.headingRow}>
      <Text {...CELL_TEXT} style={styles.labelCell}>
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
      {subtotal ? (
        <Text {...CELL_TEXT} align="center" style={styles.subtotalCell}>
          {subtotal}
        </Text>
      ) : null}
    </Row>
  );
}

interface ScoreCellProps {
  name: string;
  hole: CardHole & RoundHole;
  isCurrent: boolean;
  onPress?: () => void;
}

function ScoreCell({ name, hole: { number: hole, par, strokes }, ...props }: ScoreCellProps) {
  const styles = useStyles();
  const { t } = useTranslation('scoring');
  const result = strokes !== null && t(`results.${classifyScore(strokes, par)}`);
  const label = result
    ? t('grid.scoredCell', { name, hole, strokes, result })
    : t('grid.unscoredCell', { name, hole });
  const content =
    strokes === null ? (
      <Text {...CELL_TEXT} color="textTertiary">
        ·
      </Text>
    ) : (
      <ScoreSymbol strokes={strokes} par={par} compact={!props.onPress} />
    );
  return props.onPress ? (
    <Touchable
      label={label}
      onPress={props.onPress}
      style={[styles.scoreCell, styles.editableCell, props.isCurrent && styles.currentCell]}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.scoreCell}>
      {content}
    </View>
  );
}

function PlayerRow(props: BlockProps & { player: Player }) {
  const { round, nineIndex, holes, subtotalLabel, currentHole, onSelect, player } = props;
  const styles = useStyles();
  const { t } = useTranslation('scoring');
  const name = usePlayerName()(round, player);
  const card = sliceNine(getCard(round, player.id), nineIndex);
  const subtotal = String(summarizeCard(card).strokes || MISSING_VALUE);
  const isOnlyCard = listScoredPlayers(round).length === 1;
  return (
    <Column>
      {!isOnlyCard && (
        <Text
          variant="smallStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.name}
        >
          {name}
        </Text>
      )}
      <Row>
        <Text {...CELL_TEXT} variant="smallStrong" color="text" style={styles.labelCell}>
          {isOnlyCard ? name : ''}
        </Text>
        {card
          .filter((hole) => holes.some(({ number }) => number === hole.number))
          .map((hole) => (
            <ScoreCell
              key={hole.number}
              name={name}
              hole={hole}
              isCurrent={hole.number === currentHole}
              onPress={onSelect && (() => onSelect({ playerId: player.id, hole: hole.number }))}
            />
          ))}
        {subtotalLabel ? (
          <Text
            {...CELL_TEXT}
            aria-label={t('grid.subtotal', { name, nine: subtotalLabel, strokes: subtotal })}
            variant="numeralSmall"
            color="accent"
            align="center"
            style={styles.subtotalCell}
          >
            {subtotal}
          </Text>
        ) : null}
      </Row>
    </Column>
  );
}

function HoleBlock(props: BlockProps) {
  const { round, nineIndex, holes, subtotalLabel, currentHole } = props;
  const styles = useStyles();
  const { t } = useTranslation('scoring');
  const ninePar = sliceNine(round.holes, nineIndex).reduce((sum, hole) => sum + hole.par, 0);
  return (
    <Column style={styles.block}>
      <HeadingRow
        label={t('grid.hole')}
        values={holes.map((hole) => hole.number)}
        subtotal={subtotalLabel}
        highlightedValue={currentHole}
      />
      <HeadingRow
        label={t('grid.par')}
        values={holes.map((hole) => hole.par)}
        subtotal={subtotalLabel && ninePar}
      />
      {listScoredPlayers(round).map((player) => (
        <PlayerRow key={player.id} {...props} player={player} />
      ))}
    </Column>
  );
}

export function NineGrid(props: NineGridProps) {
  const { round, nineIndex, onSelect } = props;
  const { t } = useTranslation('scoring');
  const holes = sliceNine(round.holes, nineIndex);
  const layoutName = round.nines[nineIndex]?.name;
  return (
    <Column gap="sm">
      {layoutName ? (
        <Text variant="label" color="accent" numberOfLines={1}>
          {layoutName}
        </Text>
      ) : null}
      {onSelect && <HoleBlock {...props} holes={holes.slice(0, EDITABLE_HOLES_PER_ROW)} />}
      <HoleBlock
        {...props}
        holes={onSelect ? holes.slice(EDITABLE_HOLES_PER_ROW) : holes}
        subtotalLabel={t(nineIndex === 0 ? 'grid.out' : 'grid.in')}
      />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // On a 320-point screen this extends into the card's padding.
  block: { minWidth: LABEL_WIDTH + EDITABLE_HOLES_PER_ROW * sizes.control },
  headingRow: { minHeight: spacing.gutter },
  name: { marginTop: spacing.xs },
  labelCell: { width: LABEL_WIDTH },
  headingCell: { flex: 1 },
  subtotalCell: { flex: 1, minWidth: spacing.xxl },
  scoreCell: { flex: 1, height: spacing.xxl, alignItems: 'center', justifyContent: 'center' },
  editableCell: {
    height: sizes.control,
    backgroundColor: colors.raised,
    borderColor: colors.card,
    borderRadius: radii.sm,
    borderWidth: sizes.borderStrong,
  },
  currentCell: { backgroundColor: colors.accentFill, borderColor: colors.accent },
}));
