import { StyleSheet, View, type ViewProps } from 'react-native';

import { imageryColors, radii, sizes, spacing, useTheme } from '@/lib/theme';

/** The panel on which text is shown over imagery. Off the map, it follows the light theme. */
export function MapPanel({ style, ...props }: ViewProps) {
  const { mode, colors } = useTheme();
  const backgroundColor = mode === 'dark' ? imageryColors.overlay : colors.card;
  const borderColor = colors.accentBorder;
  return <View style={[styles.panel, { backgroundColor, borderColor }, style]} {...props} />;
}

const styles = StyleSheet.create({
  panel: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: sizes.border,
  },
});
