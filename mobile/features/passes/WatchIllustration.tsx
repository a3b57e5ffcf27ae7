import { View } from 'react-native';

import { Text } from '@/components/ui';
import { createStyles, radii, sizes, spacing, ThemeProvider } from '@/lib/theme';

const FIGURES = { back: 207, pin: 195, front: 176 };

/** A drawing of the watch's distance screen, which is dark in both themes. */
export function WatchIllustration() {
  return (
    <ThemeProvider mode="dark">
      <Watch />
    </ThemeProvider>
  );
}

function Watch() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.watch}>
      <View style={styles.strap} />
      <View style={styles.face}>
        <Text variant="numeralTiny" allowFontScaling={false}>
          {FIGURES.back}
        </Text>
        <Text variant="numeralLarge" color="accent" allowFontScaling={false}>
          {FIGURES.pin}
        </Text>
        <Text variant="numeralTiny" allowFontScaling={false}>
          {FIGURES.front}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  watch: { alignItems: 'center', paddingVertical: spacing.md },
  strap: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: sizes.watchFace / 2,
    borderRadius: radii.md,
    backgroundColor: colors.border,
  },
  face: {
    width: sizes.watchFace,
    height: sizes.watchFace,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: spacing.xs,
    borderColor: colors.textTertiary,
    backgroundColor: colors.background,
  },
}));
