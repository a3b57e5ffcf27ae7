import { StyleSheet } from 'react-native';

import { Banner, Column, Icon, Row, Text, type IconName } from '@/components/ui';
import type { CourseDetail } from '@/features/courses';
import { useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE, spacing } from '@/lib/theme';

/** Says which data the course has, and so what a round there offers. */
export function CourseFeatures({ course }: { course: CourseDetail }) {
  const { t } = useTranslation(['courseDetail', 'courses']);
  if (!course.hasGpsMaps) {
    return <Banner icon="create-outline" title={t('courses:scoreOnly')} message={t('scoreOnly')} />;
  }
  return (
    <Row gap="xs" align="flex-start" style={styles.row}>
      {course.hasSatelliteImages ? (
        <Feature icon="earth" label={t('features.satellite')} isAvailable />
      ) : (
        <Feature icon="navigate" label={t('courses:gpsMaps')} isAvailable />
      )}
      <Feature
        icon="flag"
        label={t('features.livePins')}
        isAvailable={course.latestPinAt !== null}
      />
      <Feature
        icon="layers"
        label={t('features.greenSlopes')}
        isAvailable={course.hasGreenSlopes}
      />
      <Feature
        icon="trending-up"
        label={t('features.elevation')}
        isAvailable={course.hasElevation}
      />
    </Row>
  );
}

interface FeatureProps {
  icon: IconName;
  label: string;
  isAvailable: boolean;
}

function Feature({ icon, label, isAvailable }: FeatureProps) {
  const { t } = useTranslation('courseDetail');
  return (
    <Column
      accessible
      role="img"
      aria-label={isAvailable ? label : t('features.unavailable', { feature: label })}
      fill
      gap="xs"
      align="center"
    >
      <Icon name={icon} color={isAvailable ? 'accent' : 'textTertiary'} />
      <Text
        variant={isAvailable ? 'smallStrong' : 'small'}
        color={isAvailable ? 'text' : 'textTertiary'}
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={!isAvailable && styles.unavailable}
      >
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.xs },
  unavailable: { textDecorationLine: 'line-through' },
});
