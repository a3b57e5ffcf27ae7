import { router } from 'expo-router';

import { findSlotAt, formatTemperature, useCourseWeather } from '@/features/weather';
import { useTranslation } from '@/lib/i18n';
import { useNow } from '@/lib/use-now';

import { CalloutFigure, CourseCallout } from './CourseCallout';

/** Offers a round at the course where the golfer stands, with its current weather. */
export function ArrivalCard({ course }: { course: { id: string; name: string } }) {
  const { t } = useTranslation('home');
  const weather = useCourseWeather(course.id).data;
  const nowMs = useNow();
  const slot = weather && findSlotAt(weather, nowMs);
  return (
    <CourseCallout
      course={course}
      status={t('arrival.status')}
      actionLabel={t('arrival.play')}
      accessibilityLabel={t('arrival.playLabel', { courseName: course.name })}
      onPress={() => router.push(`/course/${course.id}/start`)}
    >
      {slot && (
        <>
          <CalloutFigure value={formatTemperature(slot.tempC)} label={t('arrival.now')} />
          <CalloutFigure value={Math.round(slot.windMs)} label={t('arrival.wind')} />
        </>
      )}
    </CourseCallout>
  );
}
