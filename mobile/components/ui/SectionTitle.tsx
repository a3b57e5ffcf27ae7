import { View } from 'react-native';

import { COMPACT_FONT_SCALE, createStyles, sizes, spacing } from '@/lib/theme';

import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DIAMOND_SIZE = 6;

interface SectionTitleProps {
  title: string;
  action?: { label: string; onPress: () => void; accessibilityLabel?: string };
}

/** A section heading. Its height includes the space above and below it. */
export function SectionTitle({ title, action }: SectionTitleProps) {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.row}>
      <View style={styles.diamond} />
      <Text
        role="heading"
        variant="label"
        color="textSecondary"
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {action && (
        <Touchable
          label={action.accessibilityLabel ?? action.label}
          onPress={action.onPress}
          style={styles.action}
        >
          <Text variant="captionStrong" color="accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { minHeight: sizes.touchTarget },
  diamond: {
    width: DIAMOND_SIZE,
    height: DIAMOND_SIZE,
    marginHorizontal: spacing.xxs,
    backgroundColor: colors.accent,
    transform: [{ rotate: '45deg' }],
  },
  title: { flex: 1 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
