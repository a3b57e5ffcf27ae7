import { Badge, Banner, Row } from '@/components/ui';
import type { CourseDetail } from '@/features/courses';
import { useTranslation } from '@/lib/i18n';

/** Says which data the course has, and so what a round there offers. */
export function CourseFeatures({ course }: { course: CourseDetail }) {
  const { t } = useTranslation(['courseDetail', 'courses']);
  if (!course.hasGpsMaps) {
    return <Banner icon="create-outline" title={t('courses:scoreOnly')} message={t('scoreOnly')} />;
  }
  return (
    <Row wrap gap="sm">
      <Badge tone="success" icon="navigate" label={t('courses:gpsMaps')} />
      {course.latestPinAt !== null && <Badge icon="flag" label={t('features.livePins')} />}
      {course.hasGreenSlopes && (
        <Badge tone="neutral" icon="layers" label={t('features.greenSlopes')} />
      )}
      {course.hasElevation && (
        <Badge tone="neutral" icon="trending-up" label={t('features.elevation')} />
      )}
      {course.hasSatelliteImages && (
        <Badge tone="neutral" icon="earth" label={t('features.satellite')} />
      )}
    </Row>
  );
}
