import { useState } from 'react';

import { Button, Dialog, Row } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

interface FailedMessageActionsProps {
  onRetry: () => void;
  onDiscard: () => void;
}

export function FailedMessageActions({ onRetry, onDiscard }: FailedMessageActionsProps) {
  const { t } = useTranslation(['support', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Row gap="sm">
      <Button
        compact
        variant="neutral"
        label={t('common:delete')}
        onPress={() => setIsConfirming(true)}
      />
      <Button compact variant="secondary" label={t('common:retry')} onPress={onRetry} />
      <Dialog
        destructive
        visible={isConfirming}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        onConfirm={onDiscard}
        onCancel={() => setIsConfirming(false)}
      />
    </Row>
  );
}
