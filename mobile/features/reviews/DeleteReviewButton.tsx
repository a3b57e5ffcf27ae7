import { useState } from 'react';

import { Button, Dialog } from '@/components/ui';
import { getErrorMessage } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';

import { useDeleteReview } from './queries';

interface DeleteReviewButtonProps {
  course: { id: string; name: string };
  onDeleted: () => void;
}

export function DeleteReviewButton({ course, onDeleted }: DeleteReviewButtonProps) {
  const { t } = useTranslation(['reviews', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteReview(course.id, onDeleted);

  function openDialog(): void {
    deletion.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Button limitsFontScale variant="neutral" label={t('common:delete')} onPress={openDialog} />
      <Dialog
        destructive
        visible={isConfirming}
        title={t('delete.title')}
        message={t('delete.message', { courseName: course.name })}
        confirmLabel={t('delete.confirm')}
        loading={deletion.isPending}
        error={deletion.error ? getErrorMessage(deletion.error) : undefined}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
