import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { createStyles, radii, sizes, spacing, ThemeProvider } from '@/lib/theme';

const ASPECT_RATIO = 9 / 16;

/** The largest rectangle with the video's shape that fits between the header and the footer. */
export function VideoFrame({ children }: { children?: ReactNode }) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const fitWidth = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setWidth(Math.min(layout.width, layout.height * ASPECT_RATIO));
  return (
    <View style={styles.area} onLayout={fitWidth}>
      <View style={[styles.frame, { width, height: width / ASPECT_RATIO }]}>
        <ThemeProvider mode="dark">{children}</ThemeProvider>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.lg,
  },
  frame: {
    position: 'absolute',
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: sizes.border,
    borderRadius: radii.lg,
  },
}));
