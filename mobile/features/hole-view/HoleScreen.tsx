import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Row, Text, Touchable, useTopToasts } from '@/components/ui';
import { joinDetails, useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE, createStyles, sizes, spacing } from '@/lib/theme';

import { useIsCompact } from './use-is-compact';

/** A constant, because each new object renders the whole navigator again. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

/** At a large text size, a header line shrinks back to its normal size before it is truncated. */
const HEADER_TEXT_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  minimumFontScale: 1 / COMPACT_FONT_SCALE,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
};

interface HoleScreenProps {
  holeNumber: number;
  par: number;
  subtitle: string;
  onOpenPicker: () => void;
  /** Controls at the two ends of the header. */
  leading: ReactNode;
  trailing?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of a round and of the yardage book. The title opens the hole picker. */
export function HoleScreen(props: HoleScreenProps) {
  const { holeNumber, par, subtitle, onOpenPicker, leading, trailing, footer, children } = props;
  const styles = useStyles();
  const { t } = useTranslation('holeView');
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const padding = isCompact ? spacing.sm : spacing.md;
  const title = joinDetails(t('hole', { number: holeNumber }), t('par', { par }));
  // The bottom of the map shows the golfer and the GPS status.
  useTopToasts();

  return (
    <View style={styles.screen}>
      {/* A swipe across the screen changes the hole, so only the edge goes back. */}
      <Stack.Screen options={SCREEN_OPTIONS} />
      <Row gap="sm" style={[styles.header, { padding, paddingTop: insets.top + padding }]}>
        {leading}
        <Touchable
          label={t('picker.open', { title })}
          accessibilityHint={subtitle}
          onPress={onOpenPicker}
          style={styles.title}
        >
          <Row gap="xs">
            <Text
              role="heading"
              variant={isCompact ? 'subheading' : 'heading'}
              style={styles.titleText}
              {...HEADER_TEXT_PROPS}
            >
              {title}
            </Text>
            <Icon name="caret-down" size="iconSmall" color="accent" />
          </Row>
          <Text variant="caption" color="textSecondary" {...HEADER_TEXT_PROPS}>
            {subtitle}
          </Text>
        </Touchable>
        {trailing}
      </Row>
      <View style={styles.body}>{children}</View>
      <View style={[styles.footer, { padding, paddingBottom: Math.max(insets.bottom, padding) }]}>
        {footer}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { borderBottomColor: colors.border, borderBottomWidth: sizes.border },
  title: { flex: 1, minHeight: sizes.control, justifyContent: 'center' },
  titleText: { flexShrink: 1 },
  body: { flex: 1 },
  footer: { gap: spacing.sm, borderTopColor: colors.border, borderTopWidth: sizes.border },
}));
