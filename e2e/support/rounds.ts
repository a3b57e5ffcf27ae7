import { randomInt, randomUUID } from 'node:crypto';

import type { Schemas } from '@/lib/api/types';

import { getSpotPosition, type DevCourse } from '../../dev/mobile/courses';
import { getHole, type Account } from './server';

const HOLES_PER_NINE = 9;

type RoundOptions = Partial<Schemas['RoundStart']>;

/** Starts a round of two score-only nines on the server. */
export async function startRoundAt(
  { api }: Account,
  courseId: string,
  position: Schemas['Position'],
  options: RoundOptions = {},
): Promise<string> {
  const id = randomUUID();
  const now = new Date().toISOString();
  const nine = { layoutId: null, pars: Array<number>(HOLES_PER_NINE).fill(4) };
  await api.post('/rounds', {
    body: {
      id,
      courseId,
      position,
      nines: [nine, nine],
      tee: null,
      startHole: 1,
      isCompetition: false,
      inviteCode: String(randomInt(1e9, 1e10)),
      stamp: { deviceId: randomUUID(), sequence: 1, editedAt: now, sentAt: now },
      ...options,
    },
  });
  return id;
}

/** Starts a round on the server, from the back tee of the first two layouts of `course`. */
export function startRound(
  account: Account,
  course: DevCourse,
  options: RoundOptions = {},
): Promise<string> {
  const layoutIds = [...new Set(course.holes.map(({ layoutId }) => layoutId))].slice(0, 2);
  const nines = layoutIds.map((layoutId) => ({
    layoutId,
    pars: course.holes.filter((hole) => hole.layoutId === layoutId).map(({ par }) => par),
  }));
  const { geometry } = getHole(course, 1);
  const tee = geometry.tees[0]?.name ?? null;
  return startRoundAt(account, course.id, getSpotPosition(geometry, 'tee'), {
    nines,
    tee,
    ...options,
  });
}
