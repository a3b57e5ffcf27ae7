import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column, IconButton, Row, TextField } from '@/components/ui';
import { useCurrentUser } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { isString, useStoredValue } from '@/lib/storage';
import { sizes } from '@/lib/theme';

const MAX_MESSAGE_LENGTH = 2000;

/** The draft is stored, so leaving the screen loses nothing. */
export function Composer({ onSend }: { onSend: (text: string) => void }) {
  const { t } = useTranslation('support');
  const userId = useCurrentUser().id;
  const [draft, setDraft] = useStoredValue<string>({
    name: 'support-draft',
    version: 1,
    userId,
    isValid: isString,
  });
  // The stored value updates asynchronously, which would break Hangul composition.
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? draft ?? '';

  function changeText(value: string): void {
    setTypedText(value);
    setDraft(value);
  }

  function submit(): void {
    onSend(text.trim());
    changeText('');
  }

  return (
    <Row gap="sm" align="flex-end">
      <Column fill>
        <TextField
          hideLabel
          multiline
          label={t('composer.label')}
          placeholder={t('composer.placeholder')}
          maxLength={MAX_MESSAGE_LENGTH}
          value={text}
          onChangeText={changeText}
          style={styles.input}
        />
      </Column>
      <IconButton
        icon="send"
        color="accent"
        label={t('composer.send')}
        disabled={!text.trim()}
        onPress={submit}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.control, maxHeight: sizes.textArea },
});
