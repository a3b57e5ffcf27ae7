import { memo } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  selectHangulFont,
  typography,
  useTheme,
  type ForegroundColor,
  type TextVariant,
} from '@/lib/theme';

export const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: 'left' | 'center' | 'right';
}

/** Memoized, because most of a screen's text stays the same when a distance or a score changes. */
export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const hangulFont = selectHangulFont(typography[variant].fontFamily, String(props.children));
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      style={[typography[variant], hangulFont, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
});
