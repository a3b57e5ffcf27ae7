import { useState } from 'react';

import { Dialog, TextField } from '@/components/ui';
import { MAX_GUEST_NAME_LENGTH } from '@/features/rounds';
import { useTranslation } from '@/lib/i18n';

interface GuestNameDialogProps {
  /** Given when renaming a guest. */
  initialName?: string;
  error?: string;
  onSubmit: (name: string) => void;
  onCancel: () => void;
}

export function GuestNameDialog({ initialName, onSubmit, ...props }: GuestNameDialogProps) {
  const { t } = useTranslation(['scoring', 'common']);
  const [name, setName] = useState(initialName ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);

  function submitName(): void {
    setIsSubmitted(true);
    if (name.trim()) onSubmit(name.trim());
  }

  return (
    <Dialog
      visible
      title={t(initialName ? 'players.rename' : 'players.add')}
      message={t('players.addMessage')}
      confirmLabel={t(initialName ? 'common:save' : 'players.addConfirm')}
      onConfirm={submitName}
      {...props}
    >
      <TextField
        autoFocus
        label={t('players.name')}
        value={name}
        maxLength={MAX_GUEST_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        error={isSubmitted && !name.trim() ? t('players.nameRequired') : undefined}
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
    </Dialog>
  );
}
