import { Card, Column, Divider, Row, SectionTitle, Text } from '@/components/ui';
import type { CourseDetail } from '@/features/courses';
import { useFormat, useTranslation } from '@/lib/i18n';
import { COMPACT_FONT_SCALE } from '@/lib/theme';
import { useNow } from '@/lib/use-now';

const CLOCK_INTERVAL_MS = 10_000;

export function TripSection({ course: { timeZone, tripNotes } }: { course: CourseDetail }) {
  const { t } = useTranslation('courseDetail');
  const { formatDate, formatTime } = useFormat();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  return (
    <Column>
      <SectionTitle title={t('trip.title')} />
      <Card>
        <Column gap="md">
          <Row accessible gap="md">
            <Column fill>
              <Text variant="bodyStrong">{t('trip.localTime')}</Text>
              <Text variant="caption" color="textSecondary">
                {formatDate(nowMs, 'weekdayDate', timeZone)}
              </Text>
            </Column>
            <Text variant="numeral" color="accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {formatTime(nowMs, timeZone)}
            </Text>
          </Row>
          {tripNotes ? (
            <>
              <Divider />
              <Text>{tripNotes}</Text>
            </>
          ) : null}
        </Column>
      </Card>
    </Column>
  );
}
