import { useWindowDimensions, type TextStyle } from 'react-native';

import { distancePanelSizes } from '@/lib/theme';

export function createNumeralStyle(fontSize: number): TextStyle {
  return { fontSize, lineHeight: Math.round(fontSize * distancePanelSizes.lineHeightRatio) };
}

/** The size of the one large number on a screen without a map. */
export function useHeroNumeralStyle(): TextStyle {
  const { width, height } = useWindowDimensions();
  const { heroWidthRatio, heroHeightRatio } = distancePanelSizes;
  return createNumeralStyle(Math.round(Math.min(width * heroWidthRatio, height * heroHeightRatio)));
}
