import { View, type ViewProps } from 'react-native';

import { createStyles, radii, sizes, spacing } from '@/lib/theme';

import { Touchable } from './Touchable';

type PressProps = { label: string; onPress?: () => void } | { label?: never; onPress?: never };

type CardProps = Pick<ViewProps, 'children' | 'style' | 'testID'> &
  PressProps & { emphasised?: boolean };

export function Card({ emphasised, onPress, label, style, ...props }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, emphasised && styles.emphasised, style];
  return onPress && label !== undefined ? (
    <Touchable label={label} onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    padding: spacing.lg,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: sizes.border,
    borderRadius: radii.md,
  },
  emphasised: { borderColor: colors.accent },
  divider: { height: sizes.border, alignSelf: 'stretch', backgroundColor: colors.border },
}));
