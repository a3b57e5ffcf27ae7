import { useEffect, useState } from 'react';

import { IconButton, TextField } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

const DEBOUNCE_MS = 250;
const MAX_SEARCH_LENGTH = 100;

/** Returns `text`, trimmed, once typing has paused. */
export function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText.trim();
}

interface SearchFieldProps {
  value: string;
  onChange: (text: string) => void;
  onSubmit?: () => void;
}

export function SearchField({ value, onChange, onSubmit }: SearchFieldProps) {
  const { t } = useTranslation('courses');
  return (
    <TextField
      hideLabel
      role="searchbox"
      label={t('search.label')}
      placeholder={t('search.placeholder')}
      icon="search"
      value={value}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            variant="plain"
            color="textSecondary"
            label={t('search.clear')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
