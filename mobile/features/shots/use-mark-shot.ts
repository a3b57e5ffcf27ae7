import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useRef } from 'react';

import { showToast } from '@/components/ui';
import { addShot, deleteShot, getRound } from '@/features/rounds';
import { MAX_STROKES } from '@/lib/golf/scoring';
import { chooseTimeAfter, isRepeatedMark } from '@/lib/golf/shots';
import type { HoleGeometry, Position } from '@/lib/golf/types';
import { useTranslation } from '@/lib/i18n';

import { insertTeeShot, isTeeShotMissing, listHoleShots } from './hole-shots';
import { useShotAction } from './use-shot-action';

interface MarkShotOptions {
  roundId: string;
  hole: number;
  geometry: HoleGeometry | null;
  onChooseClub: (shotId: string) => void;
}

/** Returns a function that stores a mark at a position, which the caller has checked. */
export function useMarkShot({ roundId, hole, geometry, onChooseClub }: MarkShotOptions) {
  const { t } = useTranslation('shots');
  const runAction = useShotAction();
  const isStoring = useRef(false);

  async function addTeeShot(holeGeometry: HoleGeometry): Promise<void> {
    const round = getRound(roundId);
    if (!round) return;
    const shotId = await insertTeeShot(round, hole, holeGeometry);
    announceShot(shotId, 1, false);
  }

  function announceShot(shotId: string, number: number, offersTeeShot: boolean): void {
    const action =
      offersTeeShot && geometry
        ? { label: t('addTeeShot'), onPress: () => runAction(() => addTeeShot(geometry)) }
        : { label: t('club'), onPress: () => onChooseClub(shotId) };
    showToast({
      message: t('mark.done', { number }),
      onUndo: () => runAction(() => deleteShot(roundId, shotId)),
      action,
    });
  }

  async function storeMark(position: Position): Promise<void> {
    const round = getRound(roundId);
    const shots = round ? listHoleShots(round, hole) : [];
    const nowMs = Date.now();
    if (isRepeatedMark(shots.at(-1), position, nowMs)) return;
    if (shots.length >= MAX_STROKES) {
      showToast({ message: t('limit', { maxCount: MAX_STROKES }), tone: 'danger' });
      return;
    }
    const { lat, lng } = position;
    const recordedAt = chooseTimeAfter(shots.at(-1), nowMs);
    const shotId = await addShot(roundId, { hole, lat, lng, recordedAt, source: 'phone' });
    void impactAsync(ImpactFeedbackStyle.Medium);
    const offersTeeShot = shots.length === 0 && !!geometry && isTeeShotMissing(position, geometry);
    announceShot(shotId, shots.length + 1, offersTeeShot);
  }

  return (position: Position): void => {
    if (isStoring.current) return;
    isStoring.current = true;
    runAction(() => storeMark(position).finally(() => (isStoring.current = false)));
  };
}
