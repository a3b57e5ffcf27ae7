import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Note, QueryView, Sheet, SkeletonList } from '@/components/ui';
import { getLocalTime, useTranslation } from '@/lib/i18n';
import { spacing } from '@/lib/theme';
import { useNow } from '@/lib/use-now';

import { DayStrip } from './DayStrip';
import { listRemainingDays, listRemainingSlots, type CourseWeather } from './forecast';
import { HourRow } from './HourRow';
import { useCourseWeather } from './queries';
import { WeatherCredit } from './WeatherCredit';

const CARD_HEIGHT = 160;

export function ForecastSkeleton() {
  return <SkeletonList count={1} height={CARD_HEIGHT} />;
}

/** The week's forecast. A day opens its hourly detail. */
export function ForecastCard({ course }: { course: { id: string; name: string } }) {
  const query = useCourseWeather(course.id);
  return (
    <QueryView compact query={query} skeleton={<ForecastSkeleton />}>
      {(weather) => <Forecast weather={weather} courseName={course.name} />}
    </QueryView>
  );
}

function Forecast({ weather, courseName }: { weather: CourseWeather; courseName: string }) {
  const { t } = useTranslation('weather');
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const nowMs = useNow();
  const days = listRemainingDays(weather, nowMs);
  const stripProps = {
    days,
    today: getLocalTime(nowMs, weather.timeZone).day,
    onSelect: setSelectedDate,
  };

  if (days.length === 0) return <Note message={t('unavailable')} />;
  return (
    <Card style={styles.card}>
      <DayStrip {...stripProps} />
      <View style={styles.credit}>
        <WeatherCredit weather={weather} />
      </View>
      {selectedDate && (
        <Sheet
          visible
          title={t('hourlyTitle')}
          subtitle={t('hourlySubtitle', { courseName })}
          onClose={() => setSelectedDate(null)}
          header={<DayStrip {...stripProps} selectedDate={selectedDate} />}
          footer={<WeatherCredit weather={weather} />}
          fullHeight
        >
          <View role="list">
            {listRemainingSlots(weather, selectedDate, nowMs).map((slot) => (
              <HourRow key={slot.time} slot={slot} timeZone={weather.timeZone} />
            ))}
          </View>
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.md },
  credit: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
});
