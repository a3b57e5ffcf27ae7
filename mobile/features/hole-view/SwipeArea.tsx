import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { classifySwipe, type SwipeStep } from '@/features/hole-map';
import { spacing } from '@/lib/theme';

interface SwipeAreaProps {
  onSwipe: (step: SwipeStep) => void;
  children: ReactNode;
}

/** Content that replaces the map. It scrolls vertically, and a horizontal swipe changes the hole. */
export function SwipeArea({ onSwipe, children }: SwipeAreaProps) {
  const gesture = Gesture.Pan()
    .activeOffsetX([-spacing.lg, spacing.lg])
    .failOffsetY([-spacing.lg, spacing.lg])
    .onEnd((event, isSuccess) => {
      const step = isSuccess ? classifySwipe(event) : null;
      if (step) scheduleOnRN(onSwipe, step);
    });
  return (
    <ScrollView contentContainerStyle={styles.scrollContent}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.content}>
          {children}
        </View>
      </GestureDetector>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
});
