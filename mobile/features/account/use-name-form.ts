import { useState } from 'react';

import { getErrorMessage, useCurrentUser } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';

import { useUpdateProfile } from './queries';

const MAX_DISPLAY_NAME_LENGTH = 40;

/** The display name form: `fieldProps` go to a `TextField`. */
export function useNameForm(onSaved: () => void) {
  const { t } = useTranslation('account');
  const savedName = useCurrentUser().displayName ?? '';
  const updateProfile = useUpdateProfile();
  const [name, setName] = useState(savedName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const displayName = name.trim();

  function submit(): void {
    setIsSubmitted(true);
    if (displayName && !updateProfile.isPending)
      updateProfile.mutate({ displayName }, { onSuccess: onSaved });
  }

  function getError(): string | undefined {
    if (isSubmitted && !displayName) return t('name.required');
    return updateProfile.error ? getErrorMessage(updateProfile.error) : undefined;
  }

  return {
    submit,
    isSaving: updateProfile.isPending,
    isChanged: displayName !== savedName,
    fieldProps: {
      label: t('name.label'),
      hint: t('name.hint'),
      error: getError(),
      value: name,
      onChangeText: setName,
      maxLength: MAX_DISPLAY_NAME_LENGTH,
      autoCapitalize: 'words',
      autoComplete: 'name',
      enterKeyHint: 'done',
    } as const,
  };
}
