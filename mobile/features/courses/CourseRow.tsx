import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card, Column, CoverImage, Icon, Row, Text } from '@/components/ui';
import { useDistanceFormat } from '@/features/settings';
import { measureDistanceM } from '@/lib/golf/distance';
import type { Position } from '@/lib/golf/types';
import { useFormat, useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE, radii, sizes, spacing } from '@/lib/theme';

import { CourseRating } from './CourseRating';
import { isAtCourse } from './proximity';
import type { CourseSummary } from './queries';
import { useCourseSubtitle } from './use-course-subtitle';

export const COURSE_ROW_HEIGHT = sizes.thumbnail + 2 * spacing.md + spacing.sm;

export function openCourse(course: CourseSummary): void {
  router.push(`/course/${course.id}`);
}

interface CourseRowProps {
  course: CourseSummary;
  /** The golfer's position, when known. */
  position: Position | null;
  onPress?: (course: CourseSummary) => void;
}

/** Memoized, because a search screen renders its list again at each keystroke. */
export const CourseRow = memo(function CourseRow({
  course,
  position,
  onPress = openCourse,
}: CourseRowProps) {
  const { t } = useTranslation('courses');
  const { formatNumber } = useFormat();
  const { formatTravelDistance } = useDistanceFormat();
  const subtitle = useCourseSubtitle(course);
  // Beside the distance, a name in large text would break in the middle of a word.
  const isLargeText = useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
  const coverage = t(course.hasGpsMaps ? 'gpsMaps' : 'scoreOnly');
  const distance =
    position &&
    (isAtCourse(position, course)
      ? t('here')
      : formatTravelDistance(measureDistanceM(position, course)));
  const rating =
    course.ratingAvg !== null &&
    t('rating', { rating: formatNumber(course.ratingAvg, 1), count: course.reviewCount });

  return (
    <Card
      label={[course.name, subtitle, rating, coverage, distance].filter(Boolean).join(', ')}
      onPress={() => onPress(course)}
      style={styles.card}
    >
      <CoverImage url={course.thumbnailUrl} seed={course.id} style={styles.thumbnail} />
      <Column fill gap="xxs">
        <Row wrap={isLargeText} align="flex-start" style={styles.heading}>
          <Text variant="subheading" numberOfLines={2} style={styles.name}>
            {course.name}
          </Text>
          {distance && (
            <Text
              variant="numeralSmall"
              color="accent"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.distance}
            >
              {distance}
            </Text>
          )}
        </Row>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </Text>
        <Row wrap style={styles.tags}>
          <CourseRating course={course} />
          <Row gap="xs">
            <Icon
              name={course.hasGpsMaps ? 'navigate' : 'create-outline'}
              size="iconSmall"
              color={course.hasGpsMaps ? 'success' : 'textTertiary'}
            />
            <Text variant="caption" color={course.hasGpsMaps ? 'success' : 'textTertiary'}>
              {coverage}
            </Text>
          </Row>
        </Row>
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  thumbnail: { width: sizes.thumbnail + spacing.xs, aspectRatio: 1, borderRadius: radii.sm },
  heading: { columnGap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1 },
  distance: { flexShrink: 0 },
  tags: { columnGap: spacing.md },
});
