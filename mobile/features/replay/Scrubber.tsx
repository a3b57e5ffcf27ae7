import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampNumber } from '@/lib/golf/plane';
import { useTranslation } from '@/lib/i18n';
import { createStyles, radii, sizes, spacing } from '@/lib/theme';

import type { Timeline } from './timeline';
import type { Playback } from './use-playback';

const THUMB_SIZE = spacing.lg;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A tick marks each landing. A screen reader moves it one shot at a time. */
export function Scrubber({ timeline, playback }: { timeline: Timeline; playback: Playback }) {
  const styles = useStyles();
  const { t } = useTranslation('replay');
  const [trackWidth, setTrackWidth] = useState(0);
  const { durationMs, flights } = timeline;
  const { timeMs, step, pause, goToStep } = playback;

  const seekTo = ({ x }: { x: number }) => {
    'worklet';
    timeMs.set(clampNumber((x - THUMB_SIZE / 2) / trackWidth, 0, 1) * durationMs);
  };
  const pauseAndSeekTo = (event: { x: number }) => {
    'worklet';
    seekTo(event);
    scheduleOnRN(pause);
  };
  const gesture = Gesture.Race(
    Gesture.Pan().activeOffsetX([-spacing.xs, spacing.xs]).onStart(pauseAndSeekTo).onUpdate(seekTo),
    Gesture.Tap().onStart(pauseAndSeekTo),
  );
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: Math.min(timeMs.get() / durationMs, 1) }],
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.min(timeMs.get() / durationMs, 1) * trackWidth }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={t('position')}
        aria-valuemin={0}
        aria-valuemax={flights.length + 1}
        aria-valuenow={step}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          goToStep(step + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        collapsable={false}
        style={styles.scrubber}
      >
        <View
          style={styles.track}
          onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
        >
          <Animated.View style={[styles.fill, fillStyle]} />
          {flights.map(({ endMs }) => (
            <View key={endMs} style={[styles.tick, { left: (endMs / durationMs) * trackWidth }]} />
          ))}
        </View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrubber: { flex: 1, height: sizes.control, justifyContent: 'center' },
  track: {
    height: spacing.xs,
    marginHorizontal: THUMB_SIZE / 2,
    overflow: 'hidden',
    backgroundColor: colors.border,
    borderRadius: radii.full,
  },
  fill: { flex: 1, backgroundColor: colors.accent, transformOrigin: 'left' },
  tick: {
    position: 'absolute',
    width: spacing.xxs,
    height: '100%',
    backgroundColor: colors.background,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    backgroundColor: colors.accent,
    borderRadius: radii.full,
  },
}));
