import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE, imageryColors, radii, spacing } from '@/lib/theme';

import { useCourseDownload } from './hooks';

/** A label for imagery that shows until the course is on the phone. */
export function DownloadProgress({ courseId }: { courseId: string }) {
  const { t } = useTranslation('downloads');
  const { status, progress } = useCourseDownload(courseId);
  if (status === 'complete' || status === 'none') return null;

  const text =
    status === 'downloading' ? t('progress', { percent: Math.round(progress * 100) }) : t('paused');
  return (
    <Row accessible role="status" aria-label={text} gap="xs" style={styles.label}>
      <Icon name="cloud-download-outline" size="iconSmall" color="accent" />
      <Text variant="smallStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: imageryColors.overlay,
    borderRadius: radii.sm,
  },
});
