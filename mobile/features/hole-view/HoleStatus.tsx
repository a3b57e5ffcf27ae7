import { StyleSheet, View } from 'react-native';

import { Column, Row, Text } from '@/components/ui';
import { selectAccuracyM, selectLocationStatus, useLocation } from '@/features/location';
import { isBeforeToday, PinUpdateNotice, useCourseTimeFormat } from '@/features/pins';
import { useDistanceFormat } from '@/features/settings';
import { joinDetails, useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE, radii, sizes, useTheme, type Tone } from '@/lib/theme';

import { useHole } from './hole-context';
import { useIsCompact } from './use-is-compact';
import { useIsMeasuredFromTee } from './use-origin';

function useSourceStatus(): { text: string; tone: Tone } {
  const { t } = useTranslation('holeView');
  const { usesGps, tee } = useHole();
  const { formatDistance } = useDistanceFormat();
  const status = useLocation(selectLocationStatus, usesGps);
  const accuracyM = useLocation(selectAccuracyM, usesGps);
  if (useIsMeasuredFromTee()) {
    return { text: t('status.fromTee', { tee: tee.name }), tone: usesGps ? 'warning' : 'info' };
  }
  const accuracy = accuracyM === null ? '' : `±${formatDistance(accuracyM)}`;
  const tone = status === 'low-accuracy' || status === 'none' ? 'warning' : 'danger';
  return {
    text: t(`status.${status}`, { accuracy }).trim(),
    tone: status === 'good' ? 'success' : tone,
  };
}

/** Says where the distances are measured from, and how current the pin is. */
export function HoleStatus() {
  const { t } = useTranslation('holeView');
  const { colors } = useTheme();
  const { course, pin, coursePins } = useHole();
  const formatCourseTime = useCourseTimeFormat(course.timeZone);
  const { text, tone } = useSourceStatus();
  // The date of an old pin is always shown. The time of today's pin is shown where there is room.
  const hasRoom = !useIsCompact() && coursePins.status !== 'offline';
  const isPinTimeShown = pin && (hasRoom || isBeforeToday(pin.effectiveFrom, course.timeZone));
  const isProblem = tone === 'warning' || tone === 'danger';

  return (
    <Column accessible testID="hole-status">
      <Row gap="sm">
        <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
        <Text
          variant="smallStrong"
          color={isProblem ? tone : 'text'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.text}
        >
          {joinDetails(
            text,
            isPinTimeShown && t('status.pinSet', { time: formatCourseTime(pin.effectiveFrom) }),
          )}
        </Text>
      </Row>
      <PinUpdateNotice coursePins={coursePins} timeZone={course.timeZone} />
    </Column>
  );
}

const styles = StyleSheet.create({
  dot: { width: sizes.dot, height: sizes.dot, borderRadius: radii.full },
  text: { flexShrink: 1 },
});
