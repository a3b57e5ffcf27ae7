import { router } from 'expo-router';
import { useState } from 'react';

import { Button, ListRow, openExternalUrl, Row, Sheet } from '@/components/ui';
import type { CourseDetail } from '@/features/courses';
import { useActiveRound } from '@/features/rounds';
import { useTranslation } from '@/lib/i18n';
import { createPhoneUrl, isAllowedUrl } from '@/lib/links';

export function CourseActions({ course }: { course: CourseDetail }) {
  const { t } = useTranslation('courseDetail');
  const isPlayingHere = useActiveRound()?.courseId === course.id;
  return (
    <Row gap="sm" align="stretch">
      <BookButton course={course} />
      <Button
        fill
        limitsFontScale
        label={t(isPlayingHere ? 'resumeRound' : 'startRound')}
        onPress={() => router.push(isPlayingHere ? '/round' : `/course/${course.id}/start`)}
      />
    </Row>
  );
}

function BookButton({ course: { name, bookingUrl, bookingPhone } }: { course: CourseDetail }) {
  const { t } = useTranslation('courseDetail');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const url = bookingUrl && isAllowedUrl(bookingUrl) ? bookingUrl : null;
  if (!url && !bookingPhone) return null;

  function openBookingUrl(selectedUrl: string): void {
    setIsSheetOpen(false);
    openExternalUrl(selectedUrl);
  }

  return (
    <>
      <Button
        limitsFontScale
        variant="secondary"
        icon="calendar-clear"
        label={t('booking.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        visible={isSheetOpen}
        title={t('booking.title')}
        subtitle={name}
        onClose={() => setIsSheetOpen(false)}
      >
        {url ? (
          <ListRow
            icon="globe-outline"
            title={t('booking.online')}
            subtitle={url}
            onPress={() => openBookingUrl(url)}
          />
        ) : null}
        {bookingPhone ? (
          <ListRow
            icon="call"
            title={t('booking.call')}
            subtitle={bookingPhone}
            onPress={() => openBookingUrl(createPhoneUrl(bookingPhone))}
          />
        ) : null}
      </Sheet>
    </>
  );
}
