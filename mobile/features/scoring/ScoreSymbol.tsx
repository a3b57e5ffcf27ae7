import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import {
  COMPACT_FONT_SCALE,
  radii,
  sizes,
  spacing,
  useTheme,
  type ForegroundColor,
} from '@/lib/theme';

import { useScoreDisplay } from './use-score-display';

const MAX_OUTLINE_COUNT = 2;

function getScoreColor(toPar: number): ForegroundColor {
  if (toPar < 0) return toPar === -1 ? 'scoreBirdie' : 'scoreEagle';
  if (toPar > 0) return toPar === 1 ? 'scoreBogey' : 'scoreDoubleBogey';
  return 'scorePar';
}

interface ScoreSymbolProps {
  strokes: number;
  par: number;
  /** For a row of nine, which has no room for larger text. */
  compact?: boolean;
}

/** A score in a circle under par and a square over par, doubled from two strokes either way. */
export function ScoreSymbol({ strokes, par, compact }: ScoreSymbolProps) {
  const { colors } = useTheme();
  const { convertStrokes } = useScoreDisplay();
  const toPar = strokes - par;
  const color = getScoreColor(toPar);
  const outlineCount = Math.min(Math.abs(toPar), MAX_OUTLINE_COUNT);
  const outline = { borderColor: colors[color], borderRadius: toPar < 0 ? radii.full : 0 };
  return (
    <View style={[styles.symbol, compact && styles.compact]}>
      {outlineCount > 0 && <View style={[styles.outline, outline]} />}
      {outlineCount > 1 && <View style={[styles.outline, styles.innerOutline, outline]} />}
      <Text
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={compact ? 1 : COMPACT_FONT_SCALE}
      >
        {convertStrokes(strokes, par)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: {
    width: '92%',
    maxWidth: spacing.xxl,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  compact: { maxWidth: sizes.iconLarge },
  outline: { position: 'absolute', inset: 0, borderWidth: sizes.border },
  innerOutline: { inset: spacing.xxs },
});
