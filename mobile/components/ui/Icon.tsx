import Ionicons from '@expo/vector-icons/Ionicons';

import { sizes, useTheme, type ForegroundColor } from '@/lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: 'iconSmall' | 'icon' | 'iconLarge' | 'iconHero';
  color?: ForegroundColor;
}

/** A decorative glyph. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 'icon', color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={sizes[size]} color={colors[color]} />;
}
