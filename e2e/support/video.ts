import { randomUUID } from 'node:crypto';

import { createProjectionAlong } from '@/lib/golf/projection';
import type { Position } from '@/lib/golf/types';

import type { DevCourse, DevHole } from '../../dev/mobile/courses';
import { createStamp, finishRound, startRound } from './rounds';
import type { Account } from './server';

export const EXPORT_TIMEOUT_MS = 120_000;

const MARK_INTERVAL_MS = 1000;

/** Metres right of the line from the tee to the green, and the fraction of the way along it. */
type MarkOffset = readonly [sideM: number, fraction: number];

export interface MarkedHole {
  hole: DevHole;
  offsets: readonly MarkOffset[];
}

/** Returns each mark in metres from the tee, with y toward the green, and as a position. */
export function locateMarks({ hole, offsets }: MarkedHole) {
  const { tees, greens } = hole.geometry;
  const green = greens[0]!.centre;
  const { project, unproject } = createProjectionAlong(tees[0] as Position, green);
  return offsets.map(([x, fraction]) => {
    const point = { x, y: fraction * project(green).y };
    return { ...point, position: unproject(point) };
  });
}

/** Finishes a round with shots on holes of the first nine, and one putt on each of them. */
export async function finishTrackedRound(
  account: Account,
  course: DevCourse,
  markedHoles: readonly MarkedHole[],
): Promise<string> {
  const { api, user } = account;
  const path = { round_id: await startRound(account, course) };
  const now = new Date();
  const stamp = createStamp();
  const shots = markedHoles.flatMap((marked) =>
    locateMarks(marked).map(({ position }, index) => ({
      ...position,
      id: randomUUID(),
      hole: marked.hole.number,
      recordedAt: new Date(now.getTime() + index * MARK_INTERVAL_MS).toISOString(),
      source: 'phone' as const,
      club: null,
      isDeleted: false,
    })),
  );
  const scores = markedHoles.map(({ hole, offsets }) => ({
    playerId: user.id,
    hole: hole.number,
    strokes: offsets.length + 1,
    putts: 1,
    penalties: 0,
    fairwayHit: 'na' as const,
    missDirection: null,
  }));
  await api.post('/rounds/{round_id}/shots', { path, body: { shots, stamp } });
  await api.put('/rounds/{round_id}/scores', { path, body: { scores, stamp } });
  await finishRound(account, path.round_id);
  return path.round_id;
}
