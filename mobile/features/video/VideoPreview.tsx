import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useTranslation } from '@/lib/i18n';

export function VideoPreview({ uri }: { uri: string }) {
  const { t } = useTranslation('video');
  const isMotionReduced = useReducedMotion();
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.loop = true;
    // The video is silent; a muted player does not interrupt the golfer's music.
    newPlayer.muted = true;
  });
  useEffect(() => {
    if (!isMotionReduced) player.play();
  }, [isMotionReduced, player]);
  // Android's default surface ignores the frame's rounded corners.
  return (
    <VideoView
      aria-label={t('preview')}
      player={player}
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
