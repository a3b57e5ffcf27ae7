import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Row, Text } from '@/components/ui';
import { useDistanceFormat } from '@/features/settings';
import { findTeeLengthM, listTees, sumPar, sumTeeLength, type Layout } from '@/lib/golf/layouts';
import { convertMetres } from '@/lib/golf/units';
import { MISSING_VALUE, useFormat, useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE, createStyles, radii, sizes } from '@/lib/theme';

const ROW_HEIGHT = 36;
// Four tees fit a screen 320 points wide. More tees scroll.
const NARROW_COLUMN_WIDTH = 34;
const TEE_COLUMN_WIDTH = 44;

const ROW_TEXT = {
  heading: { variant: 'smallStrong', color: 'textSecondary' },
  hole: { variant: 'caption', color: 'text' },
  total: { variant: 'smallStrong', color: 'accent' },
  rating: { variant: 'small', color: 'textSecondary' },
} as const;

interface TableRowProps {
  kind: keyof typeof ROW_TEXT;
  /** The hole, par and handicap cells, or one label that spans them. */
  cells: (string | number)[];
  teeCells: string[];
  /** The screen reader reads a row as one element, without the column headings. */
  label?: string;
}

function TableRow({ kind, cells, teeCells, label }: TableRowProps) {
  const styles = useStyles();
  const fontScale = Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE);
  const span = kind === 'rating' ? 3 : 1;
  const leadingStyle = { flexGrow: span, width: span * NARROW_COLUMN_WIDTH * fontScale };
  const teeStyle = { flexGrow: 1, width: TEE_COLUMN_WIDTH * fontScale };
  return (
    <Row accessible role="row" aria-label={label} style={[styles.row, styles[kind]]}>
      {[...cells, ...teeCells].map((cell, index) => (
        <Text
          key={index}
          role={kind === 'heading' ? 'columnheader' : 'cell'}
          {...ROW_TEXT[kind]}
          {...(kind === 'hole' && index === 0 && { variant: 'numeralTiny', color: 'accent' })}
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={index < cells.length ? leadingStyle : teeStyle}
        >
          {cell}
        </Text>
      ))}
    </Row>
  );
}

/** One row per hole and one column per tee. */
export function LayoutScorecard({ layout }: { layout: Layout }) {
  const styles = useStyles();
  const { t } = useTranslation('courseDetail');
  const { formatNumber } = useFormat();
  const { unit } = useDistanceFormat();
  const headings = [t('scorecard.hole'), t('scorecard.par'), t('scorecard.handicap')];
  const tees = listTees(layout);
  const ratings = tees.map((tee) => layout.teeRatings.find((rating) => rating.tee === tee));

  const formatValue = (value: number | null) =>
    value === null ? MISSING_VALUE : formatNumber(value);
  const formatMetres = (lengthM: number | null) =>
    formatValue(lengthM === null ? null : convertMetres(lengthM, unit));

  function renderHole(hole: Layout['holes'][number]) {
    const cells = [hole.number, hole.par, hole.strokeIndex ?? MISSING_VALUE];
    const teeCells = tees.map((tee) => formatMetres(findTeeLengthM(hole, tee)));
    const values = [...cells, ...teeCells];
    const label = [...headings, ...tees]
      .map((name, index) => `${name} ${values[index]}`)
      .join(', ');
    return (
      <TableRow key={hole.number} kind="hole" cells={cells} teeCells={teeCells} label={label} />
    );
  }

  return (
    <ScrollView horizontal contentContainerStyle={styles.table}>
      <View role="table" aria-label={layout.name} style={styles.table}>
        <TableRow kind="heading" cells={headings} teeCells={tees} />
        {layout.holes.map(renderHole)}
        <TableRow
          kind="total"
          cells={[t('scorecard.total'), sumPar(layout), '']}
          teeCells={tees.map((tee) => formatValue(sumTeeLength(layout, tee, unit)))}
        />
        {layout.teeRatings.length > 0 && (
          <>
            <TableRow
              kind="rating"
              cells={[t('scorecard.courseRating')]}
              teeCells={ratings.map((rating) =>
                rating ? formatNumber(rating.courseRating, 1) : MISSING_VALUE,
              )}
            />
            <TableRow
              kind="rating"
              cells={[t('scorecard.slopeRating')]}
              teeCells={ratings.map((rating) => formatValue(rating?.slopeRating ?? null))}
            />
          </>
        )}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  table: { flexGrow: 1 },
  row: { minHeight: ROW_HEIGHT },
  heading: {},
  hole: { borderTopColor: colors.border, borderTopWidth: sizes.border },
  total: { backgroundColor: colors.accentFill, borderRadius: radii.sm },
  rating: {},
}));
