import { Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE } from '@/lib/theme';

import type { CoursePins } from './course-pins';
import { useCourseTimeFormat } from './course-time';

interface PinUpdateNoticeProps {
  coursePins: CoursePins;
  timeZone: string;
  align?: 'center';
}

/** Shows when the pins were last known to be current. Renders nothing unless they are offline. */
export function PinUpdateNotice({ coursePins, timeZone, align }: PinUpdateNoticeProps) {
  const { t } = useTranslation('holeView');
  const formatCourseTime = useCourseTimeFormat(timeZone);
  const { status, updatedAtMs } = coursePins;
  if (status !== 'offline') return null;
  return (
    <Text variant="small" color="warning" align={align} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {updatedAtMs === null
        ? t('status.pinUnavailable')
        : t('status.pinLastUpdated', { time: formatCourseTime(updatedAtMs) })}
    </Text>
  );
}
