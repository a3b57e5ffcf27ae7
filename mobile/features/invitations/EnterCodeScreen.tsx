import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Header, Screen, ScreenScroll, TextField } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { fontFamilies, sizes, spacing, typography } from '@/lib/theme';

import { parseInviteCode } from './invite-code';

export function EnterCodeScreen() {
  const { t } = useTranslation('invitations');
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const code = parseInviteCode(text);

  function submitCode(): void {
    setIsSubmitted(true);
    if (code) router.replace(`/invite/${code}`);
  }

  return (
    <Screen
      header={<Header title={t('enterCode.title')} subtitle={t('enterCode.subtitle')} />}
      footer={<Button label={t('enterCode.submit')} onPress={submitCode} />}
    >
      <ScreenScroll contentContainerStyle={styles.content}>
        <TextField
          autoFocus
          label={t('enterCode.label')}
          placeholder={t('enterCode.placeholder')}
          hint={t('enterCode.hint')}
          error={isSubmitted && !code ? t('enterCode.invalid') : undefined}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitCode}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          keyboardType="ascii-capable"
          returnKeyType="go"
          style={styles.input}
        />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
  input: {
    minHeight: sizes.emblem,
    fontFamily: fontFamilies.semibold,
    fontSize: typography.title.fontSize,
    textAlign: 'center',
  },
});
