import { router } from 'expo-router';

import { EmptyState, Header, PagedList, Screen } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { useMyReviews } from './queries';
import { REVIEW_CARD_HEIGHT, ReviewCard } from './ReviewCard';

export function MyReviewsScreen() {
  const { t } = useTranslation(['reviews', 'courses']);
  const query = useMyReviews();
  return (
    <Screen header={<Header title={t('mine.title')} />}>
      <PagedList
        query={query}
        skeletonHeight={REVIEW_CARD_HEIGHT}
        renderItem={(review) => <ReviewCard review={review} title={review.courseName} />}
        empty={
          <EmptyState
            icon="star-outline"
            title={t('emptyTitle')}
            message={t('mine.emptyMessage')}
            action={{ label: t('courses:findCourse'), onPress: () => router.dismissTo('/courses') }}
          />
        }
      />
    </Screen>
  );
}
