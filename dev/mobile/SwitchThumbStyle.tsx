import { Platform } from 'react-native';

import { useTheme } from '@/lib/theme';

/** react-native-web ignores `thumbColor` while a switch is on, and would draw the thumb teal. */
export function SwitchThumbStyle() {
  const { colors } = useTheme();
  if (Platform.OS !== 'web') return null;
  return (
    <style>{`div:has(+ [role='switch']:checked) { background: ${colors.accent} !important }`}</style>
  );
}
