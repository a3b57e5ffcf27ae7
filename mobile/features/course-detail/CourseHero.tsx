import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CoverImage, Row, Text } from '@/components/ui';
import { CourseRating, useCourseSubtitle, type CourseDetail } from '@/features/courses';
import { imageryColors, radii, sizes, spacing, ThemeProvider } from '@/lib/theme';

export const HERO_HEIGHT = 280;

const { transparent, scrim, black } = imageryColors;

export function CourseHero({ course }: { course: CourseDetail }) {
  const insets = useSafeAreaInsets();
  const subtitle = useCourseSubtitle(course);
  const [alternateName] = course.alternateNames;
  return (
    <ThemeProvider mode="dark">
      <View style={[styles.hero, { minHeight: HERO_HEIGHT + insets.top }]}>
        <CoverImage url={course.coverUrl} seed={course.id} style={StyleSheet.absoluteFill} />
        <LinearGradient colors={[transparent, scrim]} style={styles.fade} />
        <LinearGradient colors={[scrim, black]} style={styles.caption}>
          <Text role="heading" variant="title">
            {course.name}
          </Text>
          {alternateName ? (
            <Text variant="captionStrong" numberOfLines={1}>
              {alternateName}
            </Text>
          ) : null}
          <Row wrap style={styles.details}>
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
            <CourseRating course={course} />
          </Row>
        </LinearGradient>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'flex-end',
    marginHorizontal: -spacing.gutter,
    paddingTop: HERO_HEIGHT / 3,
    overflow: 'hidden',
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
  fade: { height: sizes.row },
  caption: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  details: { columnGap: spacing.sm },
});
