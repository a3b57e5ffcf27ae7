import { useEffect, useState } from 'react';

import { Banner, Button, Sheet } from '@/components/ui';
import {
  LocationPrompt,
  selectAccuracyM,
  selectIsLocationBlocked,
  selectUsableFix,
  useLocation,
} from '@/features/location';
import { useDistanceFormat } from '@/features/settings';
import { findMarkProblem } from '@/lib/golf/shots';
import type { HoleGeometry, Position } from '@/lib/golf/types';
import { useTranslation } from '@/lib/i18n';
import { useNow } from '@/lib/use-now';

const AGE_CHECK_INTERVAL_MS = 1000;
/** After this the golfer may have played and walked on, so a fix needs a confirmation. */
const AUTOMATIC_MARK_TIMEOUT_MS = 30_000;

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
  const isBlocked = useLocation(selectIsLocationBlocked);
  const [openedAtMs] = useState(Date.now);
  // The fix's own time covers the first render after a suspension, in which the clock is behind.
  const nowMs = Math.max(useNow(AGE_CHECK_INTERVAL_MS), fix?.timestampMs ?? 0);
  const problem = findMarkProblem(fix, geometry, nowMs);
  const hasTimedOut = nowMs - openedAtMs > AUTOMATIC_MARK_TIMEOUT_MS;
  const notice = hasTimedOut && problem !== 'farFromHole' ? 'timeout' : problem;

  useEffect(() => {
    if (fix && !notice) onMark(fix);
  }, [fix, notice, onMark]);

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
      {!isBlocked && notice && (
        <Banner
          tone="warning"
          icon="locate-outline"
          title={t(`problems.${notice}.title`, { accuracy, hole })}
          message={t(`problems.${notice}.message`)}
        />
      )}
    </Sheet>
  );
}
