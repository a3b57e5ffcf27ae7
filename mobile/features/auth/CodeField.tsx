import { StyleSheet, TextInput, View } from 'react-native';

import { Column, ErrorText, Row, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE, createStyles, radii, sizes, useTheme } from '@/lib/theme';

export const CODE_LENGTH = 6;

interface CodeFieldProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

/** Pasted text can hold spaces or words, and is appended to whatever was typed before. */
function extractCode(text: string, previousCode: string): string {
  const addedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const addedDigits = addedText.replace(/\D/g, '');
  const digits = addedDigits.length >= CODE_LENGTH ? addedDigits : text.replace(/\D/g, '');
  return digits.slice(0, CODE_LENGTH);
}

/** One cell per digit, under a single invisible input that supports autofill and paste. */
export function CodeField({ code, error, onChange }: CodeFieldProps) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const { mode } = useTheme();
  return (
    <Column gap="sm">
      <View>
        <Row aria-hidden gap="sm">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[styles.cell, !!error && styles.invalid, index === code.length && styles.next]}
            >
              <Text variant="numeral" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {code[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={t('code.label')}
          value={code}
          onChangeText={(text) => onChange(extractCode(text, code))}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={mode}
          caretHidden
          selectionColor="transparent"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error ? <ErrorText message={error} /> : null}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: {
    flex: 1,
    height: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: sizes.border,
    borderColor: colors.textTertiary,
    backgroundColor: colors.background,
  },
  next: { borderWidth: sizes.borderStrong, borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // iOS delivers no touch to a view whose opacity is below 0.01.
  input: { color: 'transparent', opacity: 0.02 },
}));
