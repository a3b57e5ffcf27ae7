import { goBack } from '@/components/ui';
import { CoursePickerScreen } from '@/features/courses';
import { useTranslation } from '@/lib/i18n';

import { useWeatherCourse } from './weather-course';

export function WeatherCourseScreen() {
  const { t } = useTranslation('home');
  const [, setWeatherCourse] = useWeatherCourse();
  return (
    <CoursePickerScreen
      title={t('weather.pickerTitle')}
      onSelect={({ id, name }) => {
        setWeatherCourse({ id, name });
        goBack();
      }}
    />
  );
}
