import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Column, CoverImage, Row, Text } from '@/components/ui';
import { useCourse } from '@/features/courses';
import {
  COMPACT_FONT_SCALE,
  createStyles,
  imageryColors,
  radii,
  sizes,
  spacing,
  ThemeProvider,
} from '@/lib/theme';

const { black, scrim, shadow, glow } = imageryColors;

/** Keeps coloured text on the dark side of the card, where it has its contrast. */
const TEXT_PROPS = { maxFontSizeMultiplier: COMPACT_FONT_SCALE };

interface CourseCalloutProps {
  course: { id: string; name: string };
  status: string;
  actionLabel: string;
  accessibilityLabel: string;
  onPress: () => void;
  children: ReactNode;
}

/** The main action of Home, on the course's image. The whole card is the button. */
export function CourseCallout(props: CourseCalloutProps) {
  return (
    <ThemeProvider mode="dark">
      <CalloutCard {...props} />
    </ThemeProvider>
  );
}

function CalloutCard(props: CourseCalloutProps) {
  const { course, status, actionLabel, accessibilityLabel, onPress, children } = props;
  const styles = useStyles();
  const coverUrl = useCourse(course.id).data?.coverUrl ?? null;
  return (
    <Card emphasised label={accessibilityLabel} onPress={onPress} style={styles.card}>
      <View style={styles.background}>
        <CoverImage url={coverUrl} seed={course.id} style={styles.image} />
        <LinearGradient
          colors={[black, scrim, shadow]}
          locations={[0.3, 0.5, 0.85]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Row gap="sm">
        <View style={styles.dot} />
        <Text variant="label" color="accent" {...TEXT_PROPS}>
          {status}
        </Text>
      </Row>
      <Text variant="heading" numberOfLines={2}>
        {course.name}
      </Text>
      <Row wrap gap="md" align="flex-end" justify="space-between">
        <Row gap="xl">{children}</Row>
        <View style={styles.action}>
          <Text variant="subheading" color="onAccent" {...TEXT_PROPS}>
            {actionLabel}
          </Text>
        </View>
      </Row>
    </Card>
  );
}

export function CalloutFigure({ value, label }: { value: string | number; label: string }) {
  return (
    <Column>
      <Text variant="numeralLarge" {...TEXT_PROPS}>
        {value}
      </Text>
      <Text variant="caption" color="textSecondary" {...TEXT_PROPS}>
        {label}
      </Text>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.xs,
    overflow: 'hidden',
    boxShadow: [{ offsetX: 0, offsetY: 0, blurRadius: spacing.md, color: glow }],
  },
  background: { position: 'absolute', inset: 0, backgroundColor: black },
  image: { position: 'absolute', top: 0, right: 0, bottom: 0, width: '70%' },
  dot: {
    width: sizes.dot,
    height: sizes.dot,
    backgroundColor: colors.accent,
    borderRadius: radii.full,
  },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.accent,
    borderRadius: radii.md,
  },
}));
