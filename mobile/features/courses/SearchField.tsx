import { ActivityIndicator, StyleSheet } from 'react-native';

import { IconButton, TextField } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { spacing, useTheme } from '@/lib/theme';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  value: string;
  onChange: (text: string) => void;
  onSubmit?: () => void;
  /** True while the list still shows the results of the previous search. */
  isSearching: boolean;
}

export function SearchField({ value, onChange, onSubmit, isSearching }: SearchFieldProps) {
  const { t } = useTranslation('courses');
  const { colors } = useTheme();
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
        <>
          {isSearching && (
            <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />
          )}
          {value !== '' && (
            <IconButton
              icon="close-circle"
              variant="plain"
              color="textSecondary"
              label={t('search.clear')}
              onPress={() => onChange('')}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ spinner: { marginRight: spacing.md } });
