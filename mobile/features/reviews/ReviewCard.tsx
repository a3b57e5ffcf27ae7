import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, IconButton, Row, Text } from '@/components/ui';
import { useFormat, useTranslation } from '@/lib/i18n';
import { spacing } from '@/lib/theme';

import type { Review } from './queries';
import { ReportSheet } from './ReportSheet';
import { ReviewSheet } from './ReviewSheet';
import { Stars } from './Stars';

export const REVIEW_CARD_HEIGHT = 112;

interface ReviewCardProps {
  review: Review;
  /** Replaces the author's name. */
  title?: string;
  /** Limits the text, for a preview. */
  lineCount?: number;
}

export function ReviewCard({ review, title, lineCount }: ReviewCardProps) {
  const { t } = useTranslation('reviews');
  const { formatDate } = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const authorName = review.authorName ?? t('unnamedAuthor');
  return (
    <Card emphasised={review.isMine && !title} style={styles.card}>
      <Row>
        <Column fill gap="xs">
          <Text variant="subheading" numberOfLines={2}>
            {title ?? (review.isMine ? t('yourReview') : authorName)}
          </Text>
          <Row wrap gap="sm">
            <Stars rating={review.rating} />
            <Text variant="small" color="textSecondary">
              {formatDate(review.updatedAt, 'fullDate')}
            </Text>
          </Row>
        </Column>
        <IconButton
          variant="plain"
          icon={review.isMine ? 'create-outline' : 'ellipsis-horizontal'}
          color={review.isMine ? 'accent' : 'textTertiary'}
          label={
            review.isMine
              ? t('editOf', { courseName: review.courseName })
              : t('report.action', { authorName })
          }
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {review.text !== '' && (
        <Text numberOfLines={lineCount} style={styles.text}>
          {review.text}
        </Text>
      )}
      <ReviewSheet
        course={{ id: review.courseId, name: review.courseName }}
        visible={isSheetOpen && review.isMine}
        onClose={closeSheet}
      />
      {isSheetOpen && !review.isMine && <ReportSheet reviewId={review.id} onClose={closeSheet} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, paddingRight: spacing.xs },
  text: { paddingTop: spacing.xs, paddingRight: spacing.md },
});
