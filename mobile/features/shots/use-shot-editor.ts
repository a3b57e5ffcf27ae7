import { useState } from 'react';

import { showToast } from '@/components/ui';
import { addShot, deleteShot, updateShot, type Round } from '@/features/rounds';
import { MAX_STROKES } from '@/lib/golf/scoring';
import type { HoleGeometry, Position } from '@/lib/golf/types';
import { useTranslation } from '@/lib/i18n';

import { insertShot, insertTeeShot, listHoleShots } from './hole-shots';
import { useShotAction } from './use-shot-action';

export type ShotEditor = ReturnType<typeof useShotEditor>;

/** The edits of one hole's shots. Each applies to the selected shot, by default the last. */
export function useShotEditor(round: Round, hole: number) {
  const { t } = useTranslation('shots');
  const runAction = useShotAction();
  const [selectedId, selectShot] = useState<string | null>(null);
  const shots = listHoleShots(round, hole);
  const selectedShot = shots.find(({ id }) => id === selectedId) ?? shots.at(-1);

  function runWithUndo(
    message: string,
    edit: () => Promise<unknown>,
    undo: () => Promise<unknown>,
  ): void {
    runAction(async () => {
      await edit();
      showToast({ message, onUndo: () => runAction(undo) });
    });
  }

  function insertAndSelect(insert: () => Promise<string>): void {
    if (shots.length < MAX_STROKES) runAction(() => insert().then(selectShot));
    else showToast({ message: t('limit', { maxCount: MAX_STROKES }), tone: 'danger' });
  }

  function addShotAt(position: Position): void {
    insertAndSelect(() => insertShot(round, hole, selectedShot?.seq ?? 0, position));
  }

  function addTeeShot(geometry: HoleGeometry): void {
    insertAndSelect(() => insertTeeShot(round, hole, geometry));
  }

  /** Adds the tee shot, or else a shot halfway from the selected one to where that one ended. */
  function addNextShot(geometry: HoleGeometry, target: Position): void {
    if (!selectedShot) return addTeeShot(geometry);
    const end = shots[selectedShot.seq] ?? target;
    addShotAt({ lat: (selectedShot.lat + end.lat) / 2, lng: (selectedShot.lng + end.lng) / 2 });
  }

  function moveShot({ lat, lng }: Position, onSettled?: () => void): void {
    if (!selectedShot) return;
    const { id, seq } = selectedShot;
    runWithUndo(
      t('editor.moved', { number: seq }),
      () => updateShot(round.id, id, { lat, lng }).finally(onSettled),
      () => updateShot(round.id, id, { lat: selectedShot.lat, lng: selectedShot.lng }),
    );
  }

  function reassignShot(newHole: number): void {
    if (!selectedShot || newHole === hole) return;
    runWithUndo(
      t('editor.reassigned', { hole: newHole }),
      () => updateShot(round.id, selectedShot.id, { hole: newHole }),
      () => updateShot(round.id, selectedShot.id, { hole }),
    );
  }

  function removeShot(): void {
    if (!selectedShot) return;
    runWithUndo(
      t('editor.deleted', { number: selectedShot.seq }),
      () => deleteShot(round.id, selectedShot.id),
      () => addShot(round.id, selectedShot),
    );
  }

  return {
    shots,
    selectedShot,
    selectShot,
    addShotAt,
    addTeeShot,
    addNextShot,
    moveShot,
    reassignShot,
    removeShot,
  };
}
