import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE, createStyles, durations, radii, sizes, spacing } from '@/lib/theme';

import { Dialog } from './Dialog';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Column, Row } from './Stack';
import { Text } from './Text';

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

interface SheetProps {
  visible: boolean;
  title: string;
  /** Text, or a component that renders a `SheetSubtitle`. */
  subtitle?: ReactNode;
  onClose: () => void;
  children: ReactNode;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Keeps the sheet from resizing when its content changes. */
  fullHeight?: boolean;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Asks before a gesture, the close button or Android's back button closes the sheet. */
  hasUnsavedChanges?: boolean;
}

/** A bottom sheet. To show a `Dialog` over it, render the dialog as one of its children. */
export function Sheet({ visible, ...props }: SheetProps) {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ hasUnsavedChanges, onClose, ...props }: Omit<SheetProps, 'visible'>) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const requestClose = hasUnsavedChanges ? () => setIsConfirming(true) : onClose;
  return (
    <Overlay label={props.title} onClose={requestClose}>
      <SheetPanel {...props} onClose={requestClose} />
      <Dialog
        destructive
        visible={isConfirming}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        onConfirm={onClose}
        onCancel={() => setIsConfirming(false)}
      />
    </Overlay>
  );
}

export function SheetSubtitle({ text }: { text: string }) {
  if (!text) return null;
  return (
    <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {text}
    </Text>
  );
}

function useSlideGesture(onClose: () => void) {
  const offset = useSharedValue(useWindowDimensions().height);
  useEffect(() => offset.set(withTiming(0, { duration: durations.normal })), [offset]);

  const gesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      // `onClose` can keep the sheet open to ask about unsaved input, so the panel always returns.
      offset.set(withTiming(0, { duration: durations.normal }));
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
    });
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { gesture, slideStyle };
}

function SheetPanel(props: Omit<SheetProps, 'visible' | 'hasUnsavedChanges'>) {
  const { title, subtitle, onClose, children, header, footer, fullHeight } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { gesture, slideStyle } = useSlideGesture(onClose);
  const paddingBottom = Math.max(insets.bottom, spacing.lg);
  return (
    <View pointerEvents="box-none" style={[styles.frame, { paddingTop: insets.top + spacing.md }]}>
      <Animated.View
        style={[styles.panel, fullHeight && styles.fullHeight, { paddingBottom }, slideStyle]}
      >
        <GestureDetector gesture={gesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <Row style={styles.header}>
              <Column fill>
                <Text
                  role="heading"
                  variant="sheetTitle"
                  color="accent"
                  numberOfLines={2}
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                >
                  {title}
                </Text>
                {typeof subtitle === 'string' ? <SheetSubtitle text={subtitle} /> : subtitle}
              </Column>
              <IconButton icon="close" variant="plain" label={t('close')} onPress={onClose} />
            </Row>
          </View>
        </GestureDetector>
        {header ? <View style={styles.fixedContent}>{header}</View> : null}
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderColor: colors.accentBorder,
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  fullHeight: { flexBasis: '92%' },
  fixedContent: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  handle: {
    width: sizes.touchTarget,
    height: spacing.xs,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    backgroundColor: colors.border,
    borderRadius: radii.full,
  },
  header: { paddingLeft: spacing.gutter, paddingRight: spacing.sm, paddingBottom: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
}));
