import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Ellipse, Path, Rect } from 'react-native-svg';

import { useApi } from '@/lib/api';
import { durations, imageryColors } from '@/lib/theme';

interface CoverImageProps {
  url: string | null;
  style: StyleProp<ViewStyle>;
}

/** A decorative server image that fills its frame, or an illustration when there is none. */
export function CoverImage({ url, style }: CoverImageProps) {
  const api = useApi();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {url && url !== failedUrl ? (
        <Image
          source={api.resolveUrl(url)}
          recyclingKey={url}
          transition={durations.fast}
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Landscape />
      )}
    </View>
  );
}

function Landscape() {
  const { black, turf, turfLight, target, sand } = imageryColors;
  return (
    <Svg width="100%" height="100%" viewBox="0 0 160 100" preserveAspectRatio="xMidYMid slice">
      <Rect width={160} height={100} fill={black} opacity={0.6} />
      <Path fill={turf} opacity={0.6} d="M0 40Q22 22 48 34T98 32 160 26V100H0Z" />
      <Path fill={turf} d="M0 50Q36 34 78 46T160 42V100H0Z" />
      <Path fill={turfLight} opacity={0.55} d="M0 74Q40 48 88 51T160 66V100H0Z" />
      <Ellipse cx={86} cy={62} rx={30} ry={7} fill={turfLight} />
      <Ellipse cx={50} cy={71} rx={11} ry={2.6} fill={sand} opacity={0.5} />
      <Ellipse cx={82} cy={62} rx={2.6} ry={0.9} fill={black} />
      <Path stroke={sand} strokeWidth={1.2} strokeLinecap="round" d="M82 62V29" />
      <Path fill={target} d="M83.2 29 97 35 83.2 41Z" />
    </Svg>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: imageryColors.turf },
});
