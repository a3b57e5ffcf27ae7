import { View } from 'react-native';

import { createStyles, radii, sizes } from '@/lib/theme';

/** `progress` is a fraction from 0 to 1. */
export function ProgressBar({ label, progress }: { label: string; progress: number }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { overflow: 'hidden', backgroundColor: colors.border, borderRadius: radii.full },
  bar: { height: sizes.dot, backgroundColor: colors.accent, borderRadius: radii.full },
}));
