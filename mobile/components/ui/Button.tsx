import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import {
  COMPACT_FONT_SCALE,
  createStyles,
  radii,
  sizes,
  spacing,
  useTheme,
  type ForegroundColor,
} from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'neutral' | 'text' | 'danger';

const LABEL_COLORS: Record<ButtonVariant, ForegroundColor> = {
  primary: 'onAccent',
  secondary: 'accent',
  neutral: 'text',
  text: 'accent',
  danger: 'danger',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** 48 points high with a smaller label, for several buttons in a row. */
  compact?: boolean;
  /** 48 points high with the icon above the label, for four buttons in a row. */
  stacked?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** Takes the remaining width of a row. */
  fill?: boolean;
  /** Keeps the label small enough at large text sizes for the button to stay one line high. */
  limitsFontScale?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  compact,
  stacked,
  icon,
  trailingIcon,
  loading,
  disabled,
  fill,
  limitsFontScale = stacked || (compact && fill),
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  const rowVariant = compact ? 'captionStrong' : 'subheading';
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[
        styles.base,
        styles[variant],
        compact && styles.compact,
        stacked && styles.stacked,
        fill && styles.fill,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !loading && <Icon name={icon} color={color} />}
      <Text
        variant={stacked ? 'smallStrong' : rowVariant}
        {...(limitsFontScale && { maxFontSizeMultiplier: COMPACT_FONT_SCALE })}
        {...(stacked && { numberOfLines: 1, adjustsFontSizeToFit: true })}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={color} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  base: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    borderWidth: sizes.border,
  },
  compact: { minHeight: sizes.control, gap: spacing.xs, paddingHorizontal: spacing.md },
  stacked: {
    minHeight: sizes.control,
    flexDirection: 'column',
    gap: 0,
    paddingHorizontal: spacing.xxs,
  },
  fill: { flex: 1 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent, borderColor: colors.accent },
  secondary: { backgroundColor: colors.accentFill, borderColor: colors.accent },
  neutral: { backgroundColor: colors.card, borderColor: colors.border },
  text: { borderWidth: 0 },
  danger: { backgroundColor: colors.dangerFill, borderColor: colors.danger },
}));
