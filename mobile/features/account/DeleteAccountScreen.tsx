import { useState } from 'react';

import { Button, Dialog, Header, Screen, ScreenScroll, Text } from '@/components/ui';
import { getErrorMessage } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';

import { useDeleteAccount } from './deletion';
import { ExportRow } from './ExportRow';
import { FeatureList } from './FeatureList';

const DELETED_DATA = [
  { key: 'rounds', icon: 'golf-outline' },
  { key: 'passes', icon: 'watch-outline' },
  { key: 'reviews', icon: 'star-outline' },
  { key: 'other', icon: 'person-outline' },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation('account');
  const { mutate, reset, isPending, error } = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);

  function openDialog(): void {
    reset();
    setIsConfirming(true);
  }

  function closeDialog(): void {
    // A request that was sent cannot be cancelled.
    if (!isPending) setIsConfirming(false);
  }

  return (
    <Screen
      header={<Header title={t('deletion.title')} />}
      footer={<Button variant="danger" label={t('deletion.submit')} onPress={openDialog} />}
    >
      <ScreenScroll>
        <Text color="textSecondary">{t('deletion.introduction')}</Text>
        <FeatureList
          tone="danger"
          items={DELETED_DATA.map(({ key, icon }) => ({
            icon,
            title: t(`deletion.${key}.title`),
            message: t(`deletion.${key}.message`),
          }))}
        />
        <ExportRow />
      </ScreenScroll>
      <Dialog
        visible={isConfirming}
        destructive
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage')}
        confirmLabel={t('deletion.confirm')}
        loading={isPending}
        error={error ? getErrorMessage(error) : undefined}
        onConfirm={() => mutate()}
        onCancel={closeDialog}
      />
    </Screen>
  );
}
