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

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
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
}
