import { StyleSheet } from 'react-native';

import { BrandMark, Column, CoverImage, ProgressBar, Text } from '@/components/ui';
import { useCourse } from '@/features/courses';
import { useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE, imageryColors, spacing } from '@/lib/theme';

interface ExportProgressProps {
  courseId: string;
  step: 'queued' | 'rendering' | 'downloading';
  progress: number;
}

export function ExportProgress({ courseId, step, progress }: ExportProgressProps) {
  const { t } = useTranslation('video');
  const course = useCourse(courseId);
  return (
    <>
      <CoverImage url={course.data?.coverUrl ?? null} style={StyleSheet.absoluteFill} />
      <Column fill gap="md" justify="center" style={styles.content}>
        <Column align="center" gap="xs">
          <BrandMark />
          <Text variant="numeralLarge" color="accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t('percent', { percent: Math.floor(progress * 100) })}
          </Text>
        </Column>
        <ProgressBar label={t('progress')} progress={progress} />
        <Text
          aria-live="polite"
          variant="captionStrong"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {t(step)}
        </Text>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.xl, backgroundColor: imageryColors.scrim },
});
