import { useState } from 'react';

import {
  Button,
  Column,
  ErrorText,
  QueryView,
  Row,
  Sheet,
  showToast,
  SkeletonList,
  Text,
  TextField,
  useAnnouncement,
} from '@/components/ui';
import { getErrorMessage } from '@/lib/api';
import { useFormat, useTranslation } from '@/lib/i18n';
import { sizes } from '@/lib/theme';

import { DeleteReviewButton } from './DeleteReviewButton';
import { useMyReview, useSaveReview, type ReviewDraft } from './queries';
import { StarInput } from './Stars';

const MAX_TEXT_LENGTH = 1000;

interface ReviewSheetProps {
  course: { id: string; name: string };
  visible: boolean;
  onClose: () => void;
}

/** Writes, edits or deletes the user's one review of `course`. */
export function ReviewSheet({ visible, ...props }: ReviewSheetProps) {
  return visible ? <ReviewEditor {...props} /> : null;
}

function ReviewEditor({ course, onClose }: Omit<ReviewSheetProps, 'visible'>) {
  const { t } = useTranslation('reviews');
  const { formatNumber } = useFormat();
  const query = useMyReview(course.id);
  const save = useSaveReview(course.id);
  const [changes, setChanges] = useState<Partial<ReviewDraft>>({});
  const [isRatingMissing, setIsRatingMissing] = useState(false);

  const saved = { rating: query.data?.rating ?? null, text: query.data?.text ?? '' };
  const { rating, text } = { ...saved, ...changes };
  // The server counts code points, and `length` would count an emoji twice.
  const textLength = [...text.trim()].length;
  const excessLength = textLength - MAX_TEXT_LENGTH;

  function finish(message: string): void {
    onClose();
    showToast({ message, tone: 'success' });
  }

  function submit(): void {
    setIsRatingMissing(rating === null);
    if (rating === null || excessLength > 0) return;
    save.mutate({ rating, text }, { onSuccess: () => finish(t('form.saved')) });
  }

  const footer = query.data !== undefined && (
    <>
      {save.error && <ErrorText message={getErrorMessage(save.error)} />}
      <Row gap="sm">
        {query.data && (
          <DeleteReviewButton course={course} onDeleted={() => finish(t('delete.done'))} />
        )}
        <Button
          fill
          limitsFontScale
          label={t(query.data ? 'form.update' : 'form.post')}
          loading={save.isPending}
          onPress={submit}
        />
      </Row>
    </>
  );

  return (
    <Sheet
      visible
      title={t(query.data ? 'edit' : 'write')}
      subtitle={course.name}
      hasUnsavedChanges={rating !== saved.rating || text !== saved.text}
      onClose={onClose}
      footer={footer}
    >
      <QueryView
        compact
        query={query}
        skeleton={<SkeletonList count={2} height={sizes.textArea} />}
      >
        {() => (
          <>
            <RatingField
              rating={rating}
              isMissing={isRatingMissing && rating === null}
              onChange={(value) => setChanges({ ...changes, rating: value })}
            />
            <TextField
              multiline
              label={t('form.text')}
              placeholder={t('form.placeholder')}
              value={text}
              onChangeText={(value) => setChanges({ ...changes, text: value })}
              hint={`${formatNumber(textLength)} / ${formatNumber(MAX_TEXT_LENGTH)}`}
              error={excessLength > 0 ? t('form.tooLong', { count: excessLength }) : undefined}
            />
          </>
        )}
      </QueryView>
    </Sheet>
  );
}

const RATING_NAMES = ['poor', 'fair', 'good', 'veryGood', 'outstanding'] as const;

interface RatingFieldProps {
  rating: number | null;
  isMissing: boolean;
  onChange: (rating: number) => void;
}

function RatingField({ rating, isMissing, onChange }: RatingFieldProps) {
  const { t } = useTranslation('reviews');
  const ratingName = rating === null ? undefined : RATING_NAMES[rating - 1];
  const prompt = t(isMissing ? 'form.ratingMissing' : 'form.ratingPrompt');
  useAnnouncement(isMissing ? prompt : null);
  return (
    <Column>
      <StarInput value={rating} onChange={onChange} />
      <Text
        role={isMissing ? 'alert' : undefined}
        variant="captionStrong"
        color={isMissing ? 'danger' : 'textSecondary'}
        align="center"
      >
        {ratingName ? t(`ratingNames.${ratingName}`) : prompt}
      </Text>
    </Column>
  );
}
