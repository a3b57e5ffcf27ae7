import { Button, Sheet, TextField } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { useNameForm } from './use-name-form';

export function NameSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['account', 'common']);
  const form = useNameForm(onClose);
  return (
    <Sheet
      visible
      title={t('name.edit')}
      hasUnsavedChanges={form.isChanged}
      onClose={onClose}
      footer={<Button label={t('common:save')} loading={form.isSaving} onPress={form.submit} />}
    >
      <TextField {...form.fieldProps} autoFocus onSubmitEditing={form.submit} />
    </Sheet>
  );
}
