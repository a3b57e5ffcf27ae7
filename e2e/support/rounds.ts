import { randomInt, randomUUID } from 'node:crypto';

import type { Schemas } from '@/lib/api/types';
import { EMPTY_SCORE } from '@/lib/golf/scoring';

import { getSpotPosition, type DevCourse } from '../../dev/mobile/courses';
import { getHole, type Account } from './server';

const HOLES_PER_NINE = 9;

type RoundOptions = Partial<Schemas['RoundStart']>;

export function createStamp(): Schemas['EditStamp'] {
  const now = new Date().toISOString();
  return { deviceId: randomUUID(), sequence: 1, editedAt: now, sentAt: now };
}

/** Starts a round of two score-only nines on the server. */
export async function startRoundAt(
  { api }: Account,
  courseId: string,
  position: Schemas['Position'],
  options: RoundOptions = {},
): Promise<string> {
  const id = randomUUID();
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
      stamp: createStamp(),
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

export async function addGuests({ api }: Account, roundId: string, names: string[]): Promise<void> {
  for (const name of names) {
    await api.put('/rounds/{round_id}/guests/{guest_id}', {
      path: { round_id: roundId, guest_id: randomUUID() },
      body: { name, stamp: createStamp() },
    });
  }
}

export async function finishRound({ api }: Account, roundId: string): Promise<void> {
  await api.post('/rounds/{round_id}/finish', {
    path: { round_id: roundId },
    body: { stamp: createStamp() },
  });
}

/** Scores a bogey with two putts on each of the first `holeCount` holes. */
export async function scoreBogeys(
  account: Account,
  course: DevCourse,
  roundId: string,
  holeCount: number,
): Promise<void> {
  const scores = course.holes.slice(0, holeCount).map(({ par }, index) => ({
    ...EMPTY_SCORE,
    playerId: account.user.id,
    hole: index + 1,
    strokes: par + 1,
    putts: 2,
  }));
  await account.api.put('/rounds/{round_id}/scores', {
    path: { round_id: roundId },
    body: { scores, stamp: createStamp() },
  });
}

/** Finishes a round in which the first `holeCount` holes are bogeys with two putts. */
export async function playRound(
  account: Account,
  course: DevCourse,
  holeCount = 2 * HOLES_PER_NINE,
  options: RoundOptions = {},
): Promise<string> {
  const roundId = await startRound(account, course, options);
  await scoreBogeys(account, course, roundId, holeCount);
  await finishRound(account, roundId);
  return roundId;
}
