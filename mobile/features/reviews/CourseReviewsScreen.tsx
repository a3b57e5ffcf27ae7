import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Button, Column, EmptyState, Header, PagedList, Row, Screen, Text } from '@/components/ui';
import { useCourse } from '@/features/courses';
import { useRefreshQueries } from '@/lib/api/use-refresh-queries';
import { useFormat, useTranslation } from '@/lib/i18n';

import { useCourseReviews, useMyReview } from './queries';
import { REVIEW_CARD_HEIGHT, ReviewCard } from './ReviewCard';
import { ReviewSheet } from './ReviewSheet';
import { Stars } from './Stars';

export function CourseReviewsScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation('reviews');
  const { formatNumber } = useFormat();
  const [isWriting, setIsWriting] = useState(false);
  const course = useCourse(id).data;
  const myReview = useMyReview(id).data;
  const query = useCourseReviews(id);
  const refresh = useRefreshQueries();

  const summary = course && course.ratingAvg !== null && (
    <Row gap="lg">
      <Text variant="display" color="accent" allowFontScaling={false}>
        {formatNumber(course.ratingAvg, 1)}
      </Text>
      <Column fill gap="xs" align="flex-start">
        <Stars rating={course.ratingAvg} />
        <Text variant="caption" color="textSecondary">
          {t('reviewCount', { count: course.reviewCount })}
        </Text>
      </Column>
    </Row>
  );

  return (
    <Screen
      header={<Header title={t('title')} subtitle={course?.name} />}
      footer={
        course && (
          <Button label={t(myReview ? 'edit' : 'write')} onPress={() => setIsWriting(true)} />
        )
      }
    >
      <PagedList
        query={query}
        onRefresh={refresh}
        header={summary}
        skeletonHeight={REVIEW_CARD_HEIGHT}
        renderItem={(review) => <ReviewCard review={review} />}
        empty={
          <EmptyState icon="star-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
        }
      />
      {course && (
        <ReviewSheet course={course} visible={isWriting} onClose={() => setIsWriting(false)} />
      )}
    </Screen>
  );
}
