import { useState } from 'react';

import { Button, Dialog, Sheet, TextField } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { useNameForm } from './use-name-form';

export function NameSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['account', 'common']);
  const form = useNameForm(onClose);
  const [isDiscarding, setIsDiscarding] = useState(false);
  return (
    <Sheet
      visible
      title={t('name.edit')}
      onClose={form.isChanged ? () => setIsDiscarding(true) : onClose}
      footer={<Button label={t('common:save')} loading={form.isSaving} onPress={form.submit} />}
    >
      <TextField {...form.fieldProps} onSubmitEditing={form.submit} />
      <Dialog
        visible={isDiscarding}
        title={t('name.discardTitle')}
        message={t('name.discardMessage')}
        confirmLabel={t('name.discard')}
        destructive
        onConfirm={onClose}
        onCancel={() => setIsDiscarding(false)}
      />
    </Sheet>
  );
}
