import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Card, Column, CoverImage, Row, Text } from '@/components/ui';
import { useCourse } from '@/features/courses';
import { summarizePlayer, useCurrentHole, type Round } from '@/features/rounds';
import { formatToPar } from '@/lib/golf/scoring';
import { MISSING_VALUE, useTranslation } from '@/lib/i18n';
import { createStyles, imageryColors, radii, sizes, spacing, ThemeProvider } from '@/lib/theme';

const { black, scrim, transparent } = imageryColors;

export function ActiveRoundCard({ round }: { round: Round }) {
  return (
    <ThemeProvider mode="dark">
      <RoundSummary round={round} />
    </ThemeProvider>
  );
}

function RoundSummary({ round }: { round: Round }) {
  const styles = useStyles();
  const { t } = useTranslation('home');
  const coverUrl = useCourse(round.courseId).data?.coverUrl ?? null;
  const hole = useCurrentHole(round);
  const { toPar, scoredHoleCount } = summarizePlayer(round, round.playerId);
  return (
    <Card
      emphasised
      label={t('round.resumeLabel', { courseName: round.courseName, hole })}
      onPress={() => router.push('/round')}
      style={styles.card}
    >
      <View style={styles.background}>
        <CoverImage url={coverUrl} style={styles.image} />
        <LinearGradient
          colors={[black, scrim, transparent]}
          locations={[0.3, 0.55, 1]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Row gap="sm">
        <View style={styles.dot} />
        <Text variant="label" color="accent">
          {t('round.inProgress')}
        </Text>
      </Row>
      <Text variant="heading" numberOfLines={2}>
        {round.courseName}
      </Text>
      <Row wrap gap="md" justify="space-between">
        <Row gap="xl">
          <Figure value={hole} label={t('round.hole')} />
          <Figure
            value={scoredHoleCount > 0 ? formatToPar(toPar) : MISSING_VALUE}
            label={scoredHoleCount > 0 ? t('round.through', { scoredHoleCount }) : t('round.score')}
          />
        </Row>
        <View style={styles.resume}>
          <Text variant="subheading" color="onAccent">
            {t('round.resume')}
          </Text>
        </View>
      </Row>
    </Card>
  );
}

function Figure({ value, label }: { value: string | number; label: string }) {
  return (
    <Column>
      <Text variant="numeralLarge">{value}</Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.xs, overflow: 'hidden' },
  background: { position: 'absolute', inset: 0, backgroundColor: black },
  image: { position: 'absolute', top: 0, right: 0, bottom: 0, width: '70%' },
  dot: {
    width: sizes.dot,
    height: sizes.dot,
    backgroundColor: colors.accent,
    borderRadius: radii.full,
  },
  resume: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.accent,
    borderRadius: radii.md,
  },
}));
