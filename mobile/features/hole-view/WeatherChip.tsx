import { hoursToMilliseconds } from 'date-fns';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Row, Sheet, StatTile, Text, Touchable } from '@/components/ui';
import { MapPanel } from '@/features/hole-map';
import { useCourseTimeFormat } from '@/features/pins';
import {
  findSlotAt,
  formatTemperature,
  useCourseWeather,
  WeatherCredit,
  WindArrow,
} from '@/features/weather';
import { useIsOnline, type Schemas } from '@/lib/api';
import { measureBearingDeg } from '@/lib/golf/projection';
import { classifyWind, measureRelativeWindDeg } from '@/lib/golf/wind';
import { joinDetails, MISSING_VALUE, useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE, sizes, spacing } from '@/lib/theme';
import { useNow } from '@/lib/use-now';

import { useHole } from './hole-context';
import { useFramedOrigin } from './use-origin';

/** The server refreshes the forecast of a course with an active round every hour. */
const MAX_LIVE_AGE_MS = hoursToMilliseconds(2);

interface WeatherChipProps {
  course: Schemas['CourseDetail'];
  /** The direction of play. Null on a hole without a map, which hides the wind's direction. */
  lineBearingDeg: number | null;
}

/** The forecast for this hour. A press opens its details and credit. */
export function WeatherChip({ course, lineBearingDeg }: WeatherChipProps) {
  const { t } = useTranslation(['holeView', 'common']);
  const formatCourseTime = useCourseTimeFormat(course.timeZone);
  const { data: weather, isError } = useCourseWeather(course.id);
  const isOnline = useIsOnline();
  const nowMs = useNow();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const slot = weather && findSlotAt(weather, nowMs);
  if (!slot || !weather.updatedAt) return null;

  const isLive = isOnline && !isError && nowMs - Date.parse(weather.updatedAt) <= MAX_LIVE_AGE_MS;
  const relativeDeg =
    lineBearingDeg === null ? null : measureRelativeWindDeg(slot.windDirDeg, lineBearingDeg);
  const windName = t(
    `weather.wind.${relativeDeg === null ? 'unknown' : classifyWind(relativeDeg)}`,
  );
  const speed = t('weather.speed', { speed: Math.round(slot.windMs) });
  const temperature = formatTemperature(slot.tempC);
  const rain = slot.rainPct === null ? MISSING_VALUE : `${slot.rainPct}%`;
  const ageNotice =
    !isLive && t('common:lastUpdated', { time: formatCourseTime(weather.updatedAt) });

  return (
    <>
      <Touchable
        label={joinDetails(
          t('weather.description', { windName, speed, temperature, rain }),
          ageNotice,
        )}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <MapPanel testID="weather-chip" style={styles.chip}>
          <Row gap="xs" wrap justify="flex-end">
            {relativeDeg !== null && <WindArrow fromDeg={relativeDeg} />}
            <Text variant="captionStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {joinDetails(speed, temperature)}
            </Text>
            <Row gap="xxs">
              <Icon name="water" size="iconSmall" color="info" />
              <Text variant="captionStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {rain}
              </Text>
            </Row>
          </Row>
          {ageNotice && (
            <Text
              variant="small"
              color="warning"
              align="right"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {ageNotice}
            </Text>
          )}
        </MapPanel>
      </Touchable>
      <Sheet
        visible={isSheetVisible}
        title={t('weather.title')}
        subtitle={t('weather.subtitle')}
        onClose={() => setIsSheetVisible(false)}
      >
        <Row gap="sm" align="stretch">
          <StatTile label={windName} value={speed} />
          <StatTile label={t('weather.temperature')} value={temperature} />
          <StatTile label={t('weather.rain')} value={rain} />
        </Row>
        <WeatherCredit weather={weather} />
      </Sheet>
    </>
  );
}

export function HoleWeatherChip() {
  const { course, target } = useHole();
  const lineBearingDeg = measureBearingDeg(useFramedOrigin(), target);
  return <WeatherChip course={course} lineBearingDeg={lineBearingDeg} />;
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%' },
  chip: { minHeight: sizes.control, justifyContent: 'center', paddingHorizontal: spacing.sm },
});
