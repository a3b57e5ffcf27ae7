import { useEffect, useEffectEvent, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { listStepTimes, type Timeline } from './timeline';

export interface Playback {
  timeMs: SharedValue<number>;
  /** How many of the timeline's step times have passed. Only this re-renders during playback. */
  step: number;
  isPlaying: boolean;
  play: () => void;
  pause: () => void;
  goToStep: (step: number) => void;
}

/** Without `autoPlay` it rests at the end, which shows the whole hole. */
export function usePlayback(timeline: Timeline, autoPlay: boolean, onEnd: () => void): Playback {
  const { durationMs, scoreMs } = timeline;
  const stepTimes = listStepTimes(timeline);
  const timeMs = useSharedValue(autoPlay ? 0 : durationMs);
  const [step, setStep] = useState(autoPlay ? 0 : stepTimes.length);
  const [isPlaying, setIsPlaying] = useState(autoPlay);

  useAnimatedReaction(
    () => stepTimes.filter((stepMs) => stepMs <= timeMs.get()).length,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setStep, current);
    },
  );

  const reportEnd = useEffectEvent(onEnd);
  useEffect(() => {
    if (!isPlaying) return;
    const finishPlayback = () => {
      setIsPlaying(false);
      reportEnd();
    };
    const duration = Math.max(0, durationMs - timeMs.get());
    // The clock always runs; with reduced motion, what it drives changes in steps.
    const config = { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    timeMs.set(
      withTiming(durationMs, config, (isFinished) => {
        if (isFinished) scheduleOnRN(finishPlayback);
      }),
    );
    return () => cancelAnimation(timeMs);
  }, [durationMs, isPlaying, timeMs]);

  return {
    timeMs,
    step,
    isPlaying,
    play: () => {
      if (timeMs.get() >= scoreMs) timeMs.set(0);
      setIsPlaying(true);
    },
    pause: () => setIsPlaying(false),
    goToStep: (newStep) => {
      setIsPlaying(false);
      timeMs.set(newStep >= stepTimes.length ? durationMs : (stepTimes[newStep - 1] ?? 0));
    },
  };
}
