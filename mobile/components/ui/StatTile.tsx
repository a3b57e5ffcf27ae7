import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE, spacing } from '@/lib/theme';

import { Card } from './Card';
import { Column } from './Stack';
import { Text } from './Text';

interface StatTileProps {
  value: string | number;
  label: string;
  caption?: string;
  onPress?: () => void;
}

/** A figure over its label. The tiles of a row share its width equally. */
export function StatTile({ value, label, caption, onPress }: StatTileProps) {
  const description = [label, String(value), caption].filter(Boolean).join(', ');
  const textProps = { align: 'center', maxFontSizeMultiplier: COMPACT_FONT_SCALE } as const;
  // A word that is wider than the tile would break in the middle.
  const fitProps = !label.includes(' ') && { numberOfLines: 1, adjustsFontSizeToFit: true };
  return (
    <Card style={styles.tile} label={description} onPress={onPress}>
      <Column accessible={!onPress} role="group" aria-label={description} gap="xxs">
        <Text
          variant="numeral"
          color="accent"
          numberOfLines={1}
          adjustsFontSizeToFit
          {...textProps}
        >
          {value}
        </Text>
        <Text
          variant="label"
          color="textSecondary"
          style={styles.label}
          {...textProps}
          {...fitProps}
        >
          {label}
        </Text>
        {caption ? (
          <Text variant="small" color="textSecondary" {...textProps}>
            {caption}
          </Text>
        ) : null}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  label: { letterSpacing: 0 },
});
