import { Text, Touchable } from '@/components/ui';
import { useClubNames } from '@/features/clubs';
import { selectUsablePosition, useLocation } from '@/features/location';
import type { Shot } from '@/features/rounds';
import { useDistanceFormat } from '@/features/settings';
import { MAX_CLUB_DISTANCE_M } from '@/lib/golf/clubs';
import { measureDistanceM } from '@/lib/golf/distance';
import { joinDetails, useTranslation } from '@/lib/i18n';
import { createStyles, radii, sizes, spacing } from '@/lib/theme';

const TEXT_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true, allowFontScaling: false };

/** The distance from `shot`, which grows as the golfer walks, up to the longest possible shot. */
export function LastShotButton({ shot, onPress }: { shot: Shot; onPress: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation('shots');
  const { formatDistance } = useDistanceFormat();
  const { getShortClubName } = useClubNames();
  const distance = useLocation((state) => {
    const position = selectUsablePosition(state);
    const distanceM = position ? measureDistanceM(shot, position) : Infinity;
    return formatDistance(distanceM <= MAX_CLUB_DISTANCE_M ? distanceM : null);
  });
  const number = shot.seq;
  return (
    <Touchable label={t('lastShot', { number, distance })} onPress={onPress} style={styles.button}>
      <Text testID="last-shot-distance" variant="numeralSmall" {...TEXT_PROPS}>
        {distance}
      </Text>
      <Text variant="smallStrong" color="textSecondary" {...TEXT_PROPS}>
        {shot.club
          ? joinDetails(String(number), getShortClubName(shot.club))
          : t('shot', { number })}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.md,
    borderWidth: sizes.border,
  },
}));
