import { useState } from 'react';

import { Button, ChoiceButton, Column, ErrorText, Row, Sheet, showToast } from '@/components/ui';
import { getErrorMessage } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';

import { useReportReview, type ReportReason } from './queries';

const REASON_ROWS: ReportReason[][] = [
  ['spam', 'offensive'],
  ['inaccurate', 'other'],
];

export function ReportSheet({ reviewId, onClose }: { reviewId: string; onClose: () => void }) {
  const { t } = useTranslation('reviews');
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null);
  const report = useReportReview(reviewId);

  function finish(): void {
    onClose();
    showToast({ message: t('report.done'), tone: 'success' });
  }

  return (
    <Sheet
      visible
      title={t('report.title')}
      subtitle={t('report.subtitle')}
      onClose={onClose}
      footer={
        <Button
          label={t('report.send')}
          disabled={selectedReason === null}
          loading={report.isPending}
          onPress={() => selectedReason && report.mutate(selectedReason, { onSuccess: finish })}
        />
      }
    >
      <Column role="radiogroup" aria-label={t('report.reason')} gap="sm">
        {REASON_ROWS.map((reasons) => (
          <Row key={reasons.join()} gap="sm">
            {reasons.map((reason) => (
              <ChoiceButton
                key={reason}
                label={t(`report.reasons.${reason}`)}
                selected={reason === selectedReason}
                onPress={() => setSelectedReason(reason)}
              />
            ))}
          </Row>
        ))}
      </Column>
      {report.error && <ErrorText message={getErrorMessage(report.error)} />}
    </Sheet>
  );
}
