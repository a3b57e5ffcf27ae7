import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useApi, useIsOnline } from '@/lib/api';
import { durations, imageryColors } from '@/lib/theme';

import { Landscape } from './Landscape';

interface CoverImageProps {
  url: string | null;
  /** Varies the illustration, usually by the subject's id. */
  seed?: string;
  style: StyleProp<ViewStyle>;
}

/** A decorative server image that fills its frame, or an illustration when there is none. */
export function CoverImage({ url, seed = '', style }: CoverImageProps) {
  const api = useApi();
  // An image that failed is requested again when the connection changes.
  const attemptKey = `${useIsOnline()}/${url}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {url && attemptKey !== failedAttemptKey ? (
        <Image
          source={api.resolveUrl(url)}
          recyclingKey={url}
          transition={durations.fast}
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Landscape seed={seed} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: imageryColors.turf },
});
