import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState } from 'react';

import { Button } from '@/components/ui';
import { selectUsableFix, useLocationTracker } from '@/features/location';
import type { Round } from '@/features/rounds';
import { findMarkProblem } from '@/lib/golf/shots';
import type { HoleGeometry, Position } from '@/lib/golf/types';
import { useTranslation } from '@/lib/i18n';

import { listHoleShots, openShotEditor } from './hole-shots';
import { LastShotButton } from './LastShotButton';
import { MarkProblemSheet } from './MarkProblemSheet';
import { ShotClubPicker } from './ShotClubPicker';
import { useMarkShot } from './use-mark-shot';

interface ShotControlsProps {
  round: Round;
  hole: number;
  /** Null on a hole without a map. */
  geometry: HoleGeometry | null;
}

/** Two buttons for a row: one marks a shot, and one shows the last shot and opens the editor. */
export function ShotControls({ round, hole, geometry }: ShotControlsProps) {
  const { t } = useTranslation('shots');
  const tracker = useLocationTracker();
  // A pending mark belongs to its hole, so an automatic advance cancels it.
  const [pendingHole, setPendingHole] = useState<number | null>(null);
  if (pendingHole !== null && pendingHole !== hole) setPendingHole(null);
  const [clubShotId, setClubShotId] = useState<string | null>(null);
  const markShot = useMarkShot({ roundId: round.id, hole, geometry, onChooseClub: setClubShotId });
  const lastShot = listHoleShots(round, hole).at(-1);
  const clubShot = round.shots.find(({ id }) => id === clubShotId);

  // A course without maps needs GPS only for a golfer who marks shots.
  const isTracking = round.shots.length > 0;
  useEffect(() => (isTracking ? tracker.retain() : undefined), [isTracking, tracker]);

  function markShotAt(position: Position): void {
    setPendingHole(null);
    markShot(position);
  }

  function requestMark(): void {
    const fix = selectUsableFix(tracker.store.getState());
    if (fix && !findMarkProblem(fix, geometry, Date.now())) return markShotAt(fix);
    void notificationAsync(NotificationFeedbackType.Warning);
    setPendingHole(hole);
  }

  function openEditor(): void {
    setPendingHole(null);
    openShotEditor(round.id, hole);
  }

  return (
    <>
      <Button
        fill
        stacked
        variant="secondary"
        icon="locate"
        label={t('mark.action')}
        onPress={requestMark}
      />
      {lastShot ? (
        <LastShotButton shot={lastShot} onPress={openEditor} />
      ) : (
        <Button
          fill
          stacked
          variant="neutral"
          icon="analytics-outline"
          label={t('title')}
          onPress={openEditor}
        />
      )}
      {pendingHole === hole && (
        <MarkProblemSheet
          hole={hole}
          geometry={geometry}
          onMark={markShotAt}
          onOpenEditor={openEditor}
          onClose={() => setPendingHole(null)}
        />
      )}
      {clubShot && (
        <ShotClubPicker roundId={round.id} shot={clubShot} onClose={() => setClubShotId(null)} />
      )}
    </>
  );
}
