import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { Button, showToast } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useServices } from '@/lib/services';

/** Opens the share sheet when it appears, and again on each press. */
export function ShareVideoButton({ uri }: { uri: string }) {
  const { t } = useTranslation('video');
  const { shareSheet } = useServices();
  const { mutate: shareVideo, isPending } = useMutation({
    mutationFn: () => shareSheet.shareFile({ uri, mimeType: 'video/mp4', title: t('share') }),
    onError: () => showToast({ message: t('shareFailed'), tone: 'danger' }),
  });
  useEffect(() => shareVideo(), [shareVideo]);
  return (
    <Button
      icon="share-outline"
      label={t('share')}
      disabled={isPending}
      onPress={() => shareVideo()}
    />
  );
}
