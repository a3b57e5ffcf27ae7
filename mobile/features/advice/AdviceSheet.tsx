import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Card, ListRow, Row, Sheet, Text } from '@/components/ui';
import { useClubNames } from '@/features/clubs';
import { useDistanceFormat } from '@/features/settings';
import { WeatherCredit } from '@/features/weather';
import { sortLongestFirst, type Club } from '@/lib/golf/clubs';
import { useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE, spacing } from '@/lib/theme';

import { Breakdown } from './Breakdown';
import type { Advice } from './use-advice';

/** The suggested club between the next longer and the next shorter one. */
function ClubOptions({ clubs, suggestedClub }: { clubs: Club[]; suggestedClub: Club }) {
  const { t } = useTranslation('advice');
  const { formatDistance } = useDistanceFormat();
  const { getClubName } = useClubNames();
  const sortedClubs = sortLongestFirst(clubs);
  const index = sortedClubs.indexOf(suggestedClub);
  const options = [
    { kind: 'longer', club: sortedClubs[index - 1] },
    { kind: 'suggested', club: suggestedClub },
    { kind: 'shorter', club: sortedClubs[index + 1] },
  ] as const;
  const textProps = { align: 'center', maxFontSizeMultiplier: COMPACT_FONT_SCALE } as const;
  return (
    <Row gap="sm" align="stretch">
      {options.map(
        ({ kind, club }) =>
          club && (
            <Card
              key={kind}
              testID={`club-${kind}`}
              emphasised={kind === 'suggested'}
              style={styles.option}
            >
              <Text
                variant="smallStrong"
                color={kind === 'suggested' ? 'accent' : 'textSecondary'}
                {...textProps}
              >
                {t(`club.${kind}`)}
              </Text>
              <Text variant="subheading" {...textProps}>
                {getClubName(club.id)}
              </Text>
              <Text
                variant="numeralSmall"
                color={kind === 'suggested' ? 'accent' : 'text'}
                {...textProps}
              >
                {formatDistance(club.distanceM)}
              </Text>
            </Card>
          ),
      )}
    </Row>
  );
}

export function AdviceSheet({ advice, onClose }: { advice: Advice; onClose: () => void }) {
  const { t } = useTranslation(['advice', 'clubs']);
  const { clubs, suggestedClub, conditions, weather } = advice;

  function openClubs(): void {
    onClose();
    router.push('/clubs');
  }

  return (
    <Sheet visible title={t('title')} onClose={onClose}>
      <Breakdown advice={advice} />
      {suggestedClub && <ClubOptions clubs={clubs} suggestedClub={suggestedClub} />}
      <ListRow
        icon="golf-outline"
        title={t('clubs:title')}
        subtitle={clubs.length === 0 ? t('club.none') : undefined}
        onPress={openClubs}
      />
      {conditions && weather && <WeatherCredit weather={weather} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, gap: spacing.xxs, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
