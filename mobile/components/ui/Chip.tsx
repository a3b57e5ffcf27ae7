import { Children, useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE, createStyles, radii, sizes, spacing } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When given, the chip is a radio button; otherwise it is a plain button. */
  selected?: boolean;
  icon?: IconName;
  /** Takes an equal share of a row. */
  fill?: boolean;
  accessibilityLabel?: string;
}

export function Chip({ selected, icon, fill, accessibilityLabel, ...props }: ChipProps) {
  const styles = useStyles();
  const color = selected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      style={[styles.chip, selected && styles.selected, fill && styles.fill]}
      {...props}
      label={accessibilityLabel ?? props.label}
    >
      {icon && <Icon name={icon} size="iconSmall" color={color} />}
      <Text
        variant="captionStrong"
        color={color}
        align="center"
        {...(fill && { maxFontSizeMultiplier: COMPACT_FONT_SCALE })}
        style={styles.label}
      >
        {props.label}
      </Text>
    </Touchable>
  );
}

interface ChipGroupProps {
  label: string;
  /** Keeps this chip in view, for a selection that also changes without a press. */
  selectedIndex?: number;
  children: ReactNode;
}

/** A horizontally scrolling line of chips that extends through the page gutter. */
export function ChipGroup({ label, selectedIndex, children }: ChipGroupProps) {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const windowWidth = useWindowDimensions().width;
  const chipCount = Children.count(children);
  useEffect(() => {
    if (selectedIndex === undefined) return;
    const chipCentre = (contentWidth * (selectedIndex + 0.5)) / chipCount;
    scrollView.current?.scrollTo({ x: Math.max(0, chipCentre - windowWidth / 2) });
  }, [chipCount, contentWidth, selectedIndex, windowWidth]);
  return (
    <ScrollView
      ref={scrollView}
      onContentSizeChange={setContentWidth}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.group}
      contentContainerStyle={styles.groupContent}
    >
      {children}
    </ScrollView>
  );
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <Row role="radiogroup" aria-label={label} gap="sm" align="stretch">
      {options.map((option) => (
        <Chip
          key={option.value}
          fill
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: sizes.border,
    borderRadius: radii.full,
  },
  selected: { backgroundColor: colors.accentFill, borderColor: colors.accent },
  fill: { flex: 1, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
  group: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  groupContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
