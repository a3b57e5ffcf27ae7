import { router } from 'expo-router';
import { memo } from 'react';

import { Button, IconButton, Text } from '@/components/ui';
import { selectIsLocationBlocked, useLocation } from '@/features/location';
import { summarizePlayer, type Round } from '@/features/rounds';
import { updateSettings, useSettings } from '@/features/settings';
import { formatToPar } from '@/lib/golf/scoring';
import { useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE } from '@/lib/theme';

import { useIsCompact } from './use-is-compact';

export function openScorecard(): void {
  router.push('/round/scorecard');
}

/** The right end of the header: the score to par and the scorecard. */
export const RoundSummary = memo(function RoundSummary({ round }: { round: Round }) {
  const { t } = useTranslation('holeView');
  const isCompact = useIsCompact();
  const { toPar, scoredHoleCount } = summarizePlayer(round, round.playerId);
  return (
    <>
      {scoredHoleCount > 0 && (
        <Text
          variant={isCompact ? 'numeralSmall' : 'numeral'}
          color={toPar < 0 ? 'scoreBirdie' : 'text'}
          aria-label={t('toPar', { score: formatToPar(toPar) })}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {formatToPar(toPar)}
        </Text>
      )}
      <IconButton icon="grid-outline" label={t('scorecard')} onPress={openScorecard} />
    </>
  );
});

/** Disabled while neither the map nor the numbers can be shown. */
export const NumbersButton = memo(function NumbersButton({ hasMap }: { hasMap: boolean }) {
  const { t } = useTranslation('holeView');
  const numbersOnly = useSettings((settings) => settings.numbersOnly);
  const isBlocked = useLocation(selectIsLocationBlocked, hasMap);
  return (
    <Button
      fill
      stacked
      variant="secondary"
      icon={numbersOnly ? 'map-outline' : 'text-outline'}
      label={t(numbersOnly ? 'map' : 'numbers')}
      disabled={!hasMap || isBlocked}
      onPress={() => updateSettings({ numbersOnly: !numbersOnly })}
    />
  );
});
