import { COMPACT_FONT_SCALE, createStyles, radii, sizes, spacing } from '@/lib/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceButtonProps {
  /** A number is set in the numeral face. */
  label: string | number;
  caption?: string;
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
  accessibilityLabel?: string;
}

/** One option of a data-entry row. The options of a row share its width equally. */
export function ChoiceButton({
  label,
  caption,
  selected,
  accessibilityLabel = caption ? `${label}, ${caption}` : String(label),
  ...props
}: ChoiceButtonProps) {
  const styles = useStyles();
  const numeralVariant = caption ? 'numeral' : 'numeralSmall';
  return (
    <Touchable
      role="radio"
      label={accessibilityLabel}
      aria-checked={selected}
      style={[styles.button, selected && styles.selected]}
      {...props}
    >
      <Text
        variant={typeof label === 'number' ? numeralVariant : 'captionStrong'}
        color={selected ? 'onAccent' : 'text'}
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
      {caption ? (
        <Text
          variant="smallStrong"
          color={selected ? 'onAccent' : 'textSecondary'}
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          // One word cannot wrap, so it shrinks.
          {...(!caption.includes(' ') && { numberOfLines: 1, adjustsFontSizeToFit: true })}
          style={styles.caption}
        >
          {caption}
        </Text>
      ) : null}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flex: 1,
    minHeight: sizes.control,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xxs,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: sizes.border,
    borderRadius: radii.md,
  },
  caption: { maxWidth: '100%' },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
