import Svg, { Ellipse, Path } from 'react-native-svg';

import { sizes, useTheme } from '@/lib/theme';

/** The mark of `assets/brand/mark.svg`: a flagstick inside two distance arcs. */
export function BrandMark({ size = sizes.emblem }: { size?: number }) {
  const { colors } = useTheme();
  const arc = { fill: 'none', stroke: colors.accent, strokeLinecap: 'round' } as const;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path {...arc} strokeWidth={2} opacity={0.45} d="M30 60.4A42 16 0 1 0 70 60.4" />
      <Path {...arc} strokeWidth={2.5} d="M38 66A26 9.5 0 1 0 62 66" />
      <Ellipse cx={50} cy={74.5} rx={9} ry={3.4} fill={colors.accent} />
      <Path fill={colors.accent} d="M53.5 10 86 25.5 53.5 41Z" />
      <Path stroke={colors.text} strokeWidth={4} strokeLinecap="round" d="M50 10V73" />
    </Svg>
  );
}
