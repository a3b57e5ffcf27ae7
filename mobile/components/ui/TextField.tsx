import { useState, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStyles, radii, sizes, spacing, typography, useTheme } from '@/lib/theme';

import { ErrorText } from './ErrorText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { MAX_FONT_SCALE, Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` as the accessible name only, as for a search field. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
}

export function TextField(props: TextFieldProps) {
  const { label, hideLabel, error, hint, icon, trailing, style, ...inputProps } = props;
  const styles = useStyles();
  const { colors, mode } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="sm">
      {!hideLabel && (
        <Text aria-hidden variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      <Row style={[styles.frame, isFocused && styles.focused, !!error && styles.invalid]}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textTertiary}
          selectionColor={colors.accent}
          keyboardAppearance={mode}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
        {trailing}
      </Row>
      {error ? <ErrorText message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    paddingLeft: spacing.md,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: sizes.border,
    borderRadius: radii.md,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The frame's border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: sizes.textArea, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
