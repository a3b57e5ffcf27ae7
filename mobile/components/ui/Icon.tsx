import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import { sizes, useTheme, type ForegroundColor } from '@/lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: 'iconSmall' | 'icon' | 'iconLarge' | 'iconHero';
  color?: ForegroundColor;
}

/** A decorative glyph. The control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 'icon', color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={sizes[size]} color={colors[color]} />;
});
