import { View } from 'react-native';

import { Card, Column, Icon, Row, Text, type IconName } from '@/components/ui';
import { createStyles, radii, sizes, spacing } from '@/lib/theme';

interface FeatureListProps {
  items: { icon: IconName; title: string; message: string }[];
  tone?: 'accent' | 'danger';
}

/** A card of explained points, each with an icon. */
export function FeatureList({ items, tone = 'accent' }: FeatureListProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {items.map(({ icon, title, message }) => (
        <Row key={title} gap="md" align="flex-start">
          <View style={[styles.icon, styles[tone]]}>
            <Icon name={icon} color={tone} />
          </View>
          <Column fill gap="xxs">
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {message}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.gutter },
  icon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  accent: { backgroundColor: colors.accentFill },
  danger: { backgroundColor: colors.dangerFill },
}));
