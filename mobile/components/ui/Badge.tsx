import { StyleSheet } from 'react-native';

import { radii, spacing, useTheme, type Tone } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone | 'neutral';
  icon?: IconName;
}

export function Badge({ label, tone = 'accent', icon }: BadgeProps) {
  const { colors } = useTheme();
  const color = tone === 'neutral' ? 'textSecondary' : tone;
  const backgroundColor = tone === 'neutral' ? colors.raised : colors[`${tone}Fill`];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size="iconSmall" color={color} />}
      <Text variant="smallStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radii.sm },
  label: { flexShrink: 1 },
});
