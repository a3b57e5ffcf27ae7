import { Icon, Row, Text } from '@/components/ui';
import { useFormat, useTranslation } from '@/lib/i18n';

import type { CourseSummary } from './queries';

export function CourseRating({ course }: { course: CourseSummary }) {
  const { t } = useTranslation('courses');
  const { formatNumber } = useFormat();
  if (course.ratingAvg === null) return null;
  const rating = formatNumber(course.ratingAvg, 1);
  return (
    <Row
      accessible
      role="img"
      aria-label={t('rating', { rating, count: course.reviewCount })}
      gap="xs"
    >
      <Icon name="star" size="iconSmall" color="accent" />
      <Text variant="caption" color="textSecondary">
        {`${rating} (${formatNumber(course.reviewCount)})`}
      </Text>
    </Row>
  );
}
