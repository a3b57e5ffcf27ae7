import { useId } from 'react';
import Svg, { Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { imageryColors, skyColors } from '@/lib/theme';

const { black, turf, turfLight, target, sand } = imageryColors;

/** A drawn green. `seed` selects the sky and the side, so that the rows of a list differ. */
export function Landscape({ seed }: { seed: string }) {
  const skyId = useId();
  const variant = [...seed].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const sky = skyColors[variant % skyColors.length];
  const isMirrored = Math.floor(variant / skyColors.length) % 2 === 1;
  return (
    <Svg width="100%" height="100%" viewBox="0 0 160 100" preserveAspectRatio="xMidYMid slice">
      <Defs>
        <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={sky?.zenith} />
          <Stop offset={1} stopColor={sky?.horizon} />
        </LinearGradient>
      </Defs>
      <Rect width={160} height={56} fill={`url(#${skyId})`} />
      <G transform={isMirrored ? 'translate(160 0) scale(-1 1)' : undefined}>
        <Path fill={black} opacity={0.25} d="M0 36Q18 24 40 33T82 35 124 27 160 33V60H0Z" />
        <Path fill={turf} opacity={0.7} d="M0 44Q24 32 50 41T104 41 160 36V60H0Z" />
        <Path fill={turf} d="M0 52Q36 42 78 49T160 46V100H0Z" />
        <Path fill={turfLight} opacity={0.55} d="M0 74Q40 50 88 53T160 66V100H0Z" />
        <Ellipse cx={86} cy={63} rx={30} ry={7} fill={turfLight} />
        <Path fill={sand} opacity={0.7} d="M38 71Q42 66 51 68T63 72 52 75 38 71Z" />
        <Ellipse cx={82} cy={63} rx={2.6} ry={0.9} fill={black} />
        <Path stroke={sand} strokeWidth={1.2} strokeLinecap="round" d="M82 63V30" />
        <Path fill={target} d="M83.2 30 97 36 83.2 42Z" />
      </G>
    </Svg>
  );
}
