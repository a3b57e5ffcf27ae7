import { router } from 'expo-router';

import { addShot, type Round, type Shot } from '@/features/rounds';
import { selectTee } from '@/lib/golf/origin';
import { chooseTimeBetween, isOnTee } from '@/lib/golf/shots';
import type { HoleGeometry, Position } from '@/lib/golf/types';

export function listHoleShots(round: Round, hole: number): Shot[] {
  return round.shots.filter((shot) => shot.hole === hole);
}

export function openShotEditor(roundId: string, hole: number): void {
  router.push(`/rounds/${roundId}/shots?hole=${hole}`);
}

/** True when the golfer began marking after the tee shot. */
export function isTeeShotMissing(firstMark: Position | undefined, geometry: HoleGeometry): boolean {
  return !!firstMark && !isOnTee(firstMark, geometry);
}

/** Estimates when `hole` was played, which selects its pin. */
function estimateHoleTime(round: Round, hole: number): string {
  if (round.state === 'active') return new Date().toISOString();
  const earlierHoles = round.playOrder.slice(0, round.playOrder.indexOf(hole));
  const previousShot = earlierHoles.flatMap((number) => listHoleShots(round, number)).at(-1);
  return chooseTimeBetween(previousShot, undefined, round.startedAt);
}

/** Adds a shot that was not marked on the spot, at `index` among the hole's shots. */
export function insertShot(
  round: Round,
  hole: number,
  index: number,
  { lat, lng }: Position,
): Promise<string> {
  const shots = listHoleShots(round, hole);
  const recordedAt = chooseTimeBetween(
    shots[index - 1],
    shots[index],
    estimateHoleTime(round, hole),
  );
  return addShot(round.id, { hole, lat, lng, recordedAt, source: 'phone' });
}

export function insertTeeShot(round: Round, hole: number, geometry: HoleGeometry): Promise<string> {
  return insertShot(round, hole, 0, selectTee(geometry, round.tee));
}
