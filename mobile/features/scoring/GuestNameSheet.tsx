import { useState } from 'react';

import { Button, Sheet, TextField } from '@/components/ui';
import { MAX_GUEST_NAME_LENGTH } from '@/features/rounds';
import { useTranslation } from '@/lib/i18n';

interface GuestNameSheetProps {
  /** Given when renaming a guest. */
  initialName?: string;
  error?: string;
  onSubmit: (name: string) => void;
  onClose: () => void;
}

export function GuestNameSheet({
  initialName = '',
  error,
  onSubmit,
  onClose,
}: GuestNameSheetProps) {
  const { t } = useTranslation(['scoring', 'common']);
  const [name, setName] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function submitName(): void {
    setIsSubmitted(true);
    if (name.trim()) onSubmit(name.trim());
  }

  return (
    <Sheet
      visible
      title={t(initialName ? 'players.rename' : 'players.add')}
      subtitle={t('players.addMessage')}
      hasUnsavedChanges={name.trim() !== initialName}
      onClose={onClose}
      footer={
        <Button
          label={t(initialName ? 'common:save' : 'players.addConfirm')}
          onPress={submitName}
        />
      }
    >
      <TextField
        autoFocus
        label={t('players.name')}
        value={name}
        maxLength={MAX_GUEST_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        error={isSubmitted && !name.trim() ? t('players.nameRequired') : error}
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}
