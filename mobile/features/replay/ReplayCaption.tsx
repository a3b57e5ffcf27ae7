import { StyleSheet, View } from 'react-native';

import { Row, Text } from '@/components/ui';
import { MapPanel } from '@/features/hole-map';
import { getScore, type Round, type RoundHole } from '@/features/rounds';
import { ScoreSymbol } from '@/features/scoring';
import { classifyScore } from '@/lib/golf/scoring';
import { joinDetails, useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE, sizes, spacing } from '@/lib/theme';

interface ReplayCaptionProps {
  round: Round;
  hole: RoundHole;
  showsScore: boolean;
}

/** The hole's par, joined at the end by the entered score, which shots never change. */
export function ReplayCaption({ round, hole, showsScore }: ReplayCaptionProps) {
  const { t } = useTranslation(['replay', 'scoring', 'holeView']);
  const { strokes, putts } = getScore(round, round.playerId, hole.number);
  const isScoreVisible = showsScore && strokes !== null;
  // The result "Par" already gives the hole's par.
  const isPar = isScoreVisible && strokes === hole.par;
  const details = joinDetails(
    !isPar && t('holeView:par', { par: hole.par }),
    isScoreVisible && putts !== null && t('putts', { count: putts }),
  );
  return (
    <MapPanel testID="replay-caption" style={styles.panel}>
      <Row gap="sm">
        {isScoreVisible && (
          <>
            <View style={styles.symbol}>
              <ScoreSymbol strokes={strokes} par={hole.par} />
            </View>
            <Text variant="subheading" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {t(`scoring:results.${classifyScore(strokes, hole.par)}`)}
            </Text>
          </>
        )}
        <Text
          variant="smallStrong"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {details}
        </Text>
      </Row>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    minHeight: sizes.iconLarge + spacing.sm,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
  },
  symbol: { width: sizes.iconLarge },
});
