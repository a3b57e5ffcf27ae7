import { useEffect } from 'react';

import { Banner, Button, Sheet } from '@/components/ui';
import {
  isLocationBlocked,
  LocationPrompt,
  selectAccuracyM,
  selectLocationStatus,
  selectUsableFix,
  useLocation,
} from '@/features/location';
import { useDistanceFormat } from '@/features/settings';
import { findMarkProblem } from '@/lib/golf/shots';
import type { HoleGeometry, Position } from '@/lib/golf/types';
import { useTranslation } from '@/lib/i18n';
import { useNow } from '@/lib/use-now';

const AGE_CHECK_INTERVAL_MS = 1000;

interface MarkProblemSheetProps {
  hole: number;
  geometry: HoleGeometry | null;
  onMark: (position: Position) => void;
  onOpenEditor: () => void;
  onClose: () => void;
}

/** Explains why the shot was not marked, and marks it once the fix is good enough. */
export function MarkProblemSheet({
  hole,
  geometry,
  onMark,
  onOpenEditor,
  onClose,
}: MarkProblemSheetProps) {
  const { t } = useTranslation('shots');
  const { formatDistance } = useDistanceFormat();
  const fix = useLocation(selectUsableFix);
  const accuracy = formatDistance(useLocation(selectAccuracyM));
  const isBlocked = isLocationBlocked(useLocation(selectLocationStatus));
  const problem = findMarkProblem(fix, geometry, useNow(AGE_CHECK_INTERVAL_MS));

  useEffect(() => {
    if (fix && !problem) onMark(fix);
  }, [fix, onMark, problem]);

  const footer = (
    <>
      {fix && problem !== 'noFix' && (
        <Button label={t('mark.anyway')} onPress={() => onMark(fix)} />
      )}
      {geometry && (
        <Button
          variant="secondary"
          icon="map-outline"
          label={t('mark.place')}
          onPress={onOpenEditor}
        />
      )}
    </>
  );
  return (
    <Sheet visible title={t('mark.notYet')} onClose={onClose} footer={footer}>
      {isBlocked && <LocationPrompt purpose="distances" />}
      {!isBlocked && problem && (
        <Banner
          tone="warning"
          icon="locate-outline"
          title={t(`problems.${problem}.title`, { accuracy, hole })}
          message={t(`problems.${problem}.message`)}
        />
      )}
    </Sheet>
  );
}
