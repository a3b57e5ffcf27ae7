import { router } from 'expo-router';
import { useState } from 'react';

import { Button, Column, Note, QueryView, SectionTitle, SkeletonList } from '@/components/ui';
import type { CourseDetail } from '@/features/courses';
import { listPageItems } from '@/lib/api/pagination';
import { useTranslation } from '@/lib/i18n';

import { useCourseReviews, useMyReview } from './queries';
import { REVIEW_CARD_HEIGHT, ReviewCard } from './ReviewCard';
import { ReviewSheet } from './ReviewSheet';

const PREVIEW_COUNT = 2;
const PREVIEW_LINE_COUNT = 4;

/** The user's own review and the latest others, for Course Detail. */
export function ReviewsSection({ course }: { course: CourseDetail }) {
  const { t } = useTranslation('reviews');
  const [isWriting, setIsWriting] = useState(false);
  const query = useCourseReviews(course.id);
  const myReview = useMyReview(course.id).data;
  const otherReviews = listPageItems(query.data).filter((review) => !review.isMine);
  const reviews = [...(myReview ? [myReview] : []), ...otherReviews.slice(0, PREVIEW_COUNT)];

  return (
    <Column>
      <SectionTitle
        title={t('title')}
        action={{ label: t(myReview ? 'edit' : 'write'), onPress: () => setIsWriting(true) }}
      />
      <QueryView
        compact
        query={query}
        skeleton={<SkeletonList count={1} height={REVIEW_CARD_HEIGHT} />}
      >
        {() =>
          reviews.length === 0 ? (
            <Note message={t('emptyMessage')} />
          ) : (
            <Column gap="sm">
              {reviews.map((review) => (
                <ReviewCard key={review.id} review={review} lineCount={PREVIEW_LINE_COUNT} />
              ))}
              <Button
                compact
                variant="neutral"
                label={t('readAll', { count: course.reviewCount })}
                onPress={() => router.push(`/course/${course.id}/reviews`)}
              />
            </Column>
          )
        }
      </QueryView>
      <ReviewSheet course={course} visible={isWriting} onClose={() => setIsWriting(false)} />
    </Column>
  );
}
