// Each action resolves once its write is stored on the phone, and rejects if storing fails.
import { randomUUID } from 'expo-crypto';

import type { Schemas } from '@/lib/api';
import { applyScoreChange, type ScoreEntry } from '@/lib/golf/scoring';
import type { Position } from '@/lib/golf/types';

import { createInviteCode, planNine } from './planning';
import {
  getActiveRound,
  getCurrentHole,
  getRound,
  getRoundClient,
  roundStore,
} from './round-store';
import { getScore, pickShotInput } from './round-view';
import type { Round, ShotInput } from './types';
import type { RoundWrite } from './writes';

export interface RoundOptions {
  course: Pick<Schemas['CourseDetail'], 'id' | 'name' | 'timeZone' | 'layouts'>;
  /** One or two nines. Null is a nine of a course without layouts. */
  layoutIds: (string | null)[];
  tee: string | null;
  position: Position;
  startHole?: number;
  isCompetition?: boolean;
  guestNames?: string[];
  /** For an invitation that was shared before the start. */
  inviteCode?: string;
}

type NewShot = Pick<ShotInput, 'hole' | 'lat' | 'lng' | 'source'> &
  Partial<Pick<ShotInput, 'id' | 'club' | 'recordedAt'>>;

type ShotChange = Partial<Omit<ShotInput, 'id' | 'source'>>;

async function enqueueWrites(createWrites: () => RoundWrite[]): Promise<void> {
  const client = getRoundClient();
  await client.loaded;
  await client.queue.enqueue(createWrites);
}

function requireRound(roundId: string): Round {
  const round = getRound(roundId);
  if (!round) throw new Error(`Round ${roundId} is not stored on this device`);
  return round;
}

function createGuestWrite(roundId: string, name: string, guestId = randomUUID()): RoundWrite {
  return { kind: 'guest', roundId, guestId, name: name.trim() };
}

function createShotWrite(roundId: string, shot: ShotInput): RoundWrite {
  return { kind: 'shot', roundId, shot: pickShotInput(shot) };
}

/** Leaves the active round, if there is one, and resolves to the new round's id. */
export async function startRound(options: RoundOptions): Promise<string> {
  const { course, layoutIds, tee, position, startHole = 1, guestNames = [] } = options;
  const { userId } = getRoundClient();
  const roundId = randomUUID();
  const layouts = layoutIds.map((id) => course.layouts.find((layout) => layout.id === id) ?? null);
  const start: RoundWrite = {
    kind: 'start',
    roundId,
    position: { lat: position.lat, lng: position.lng },
    round: {
      id: roundId,
      ownerId: userId,
      courseId: course.id,
      courseName: course.name,
      timeZone: course.timeZone,
      nines: layouts.map((layout) => planNine(layout, tee)),
      tee,
      startHole,
      isCompetition: options.isCompetition ?? false,
      state: 'active',
      startedAt: new Date().toISOString(),
      finishedAt: null,
      inviteCode: options.inviteCode ?? createInviteCode(),
      // Screens label the user's own card "You", so the name can wait for the server's copy.
      players: [{ id: userId, name: null, isGuest: false }],
      scores: [],
      shots: [],
    },
  };
  await enqueueWrites(() => {
    const writes = [start, ...guestNames.map((name) => createGuestWrite(roundId, name))];
    const previous = getActiveRound();
    return previous ? [{ kind: 'leave', roundId: previous.id }, ...writes] : writes;
  });
  return roundId;
}

export function setCurrentHole(roundId: string, hole: number): void {
  void getRoundClient().cache.setCurrentHole(roundId, hole);
}

/** Until it is stored, the current hole follows the scores, and would move during score entry. */
function storeCurrentHole(round: Round): void {
  const stored = roundStore.getState().currentHole;
  const hole = getCurrentHole(round);
  if (stored?.roundId !== round.id || stored.hole !== hole) setCurrentHole(round.id, hole);
}

export function updateScore(
  roundId: string,
  playerId: string,
  hole: number,
  change: Partial<ScoreEntry>,
): Promise<void> {
  return enqueueWrites(() => {
    const round = requireRound(roundId);
    if (round.state === 'active') storeCurrentHole(round);
    const entry = applyScoreChange(getScore(round, playerId, hole), change);
    return [{ kind: 'score', roundId, score: { ...entry, playerId, hole } }];
  });
}

/** Resolves to the shot's id. Adding an id that the round already shows changes nothing. */
export async function addShot(roundId: string, shot: NewShot): Promise<string> {
  const { id = randomUUID(), club = null, recordedAt = new Date().toISOString() } = shot;
  await enqueueWrites(() =>
    getRound(roundId)?.shots.some((other) => other.id === id)
      ? []
      : [createShotWrite(roundId, { ...shot, id, club, recordedAt, isDeleted: false })],
  );
  return id;
}

/** Moves (`lat`, `lng`), reassigns (`hole`), reorders (`recordedAt`) or sets the `club`. */
export function updateShot(roundId: string, shotId: string, change: ShotChange): Promise<void> {
  return enqueueWrites(() => {
    const shot = requireRound(roundId).shots.find(({ id }) => id === shotId);
    return shot ? [createShotWrite(roundId, { ...shot, ...change })] : [];
  });
}

export function deleteShot(roundId: string, shotId: string): Promise<void> {
  return updateShot(roundId, shotId, { isDeleted: true });
}

export function setPar(roundId: string, hole: number, par: number): Promise<void> {
  return enqueueWrites(() => [{ kind: 'par', roundId, hole, par }]);
}

/** Replaces the nine at `index`, or adds a second nine to a nine-hole round. */
export function setNine(
  roundId: string,
  index: number,
  layout: Schemas['LayoutSummary'] | null,
): Promise<void> {
  return enqueueWrites(() => [
    { kind: 'nine', roundId, index, nine: planNine(layout, requireRound(roundId).tee) },
  ]);
}

/** Adds a guest, or renames the one with `guestId`. */
export function saveGuest(roundId: string, name: string, guestId?: string): Promise<void> {
  return enqueueWrites(() => [createGuestWrite(roundId, name, guestId)]);
}

export function removeGuest(roundId: string, guestId: string): Promise<void> {
  return enqueueWrites(() => [{ kind: 'removeGuest', roundId, guestId }]);
}

export function finishRound(roundId: string): Promise<void> {
  return enqueueWrites(() => [{ kind: 'finish', roundId }]);
}

/** Needs the server, unlike the other actions. The round replaces the active one. */
export function joinRound(inviteCode: string): Promise<void> {
  return getRoundClient().joinRound(inviteCode);
}

/** For an invitee, who cannot finish the round: it stops being their active round. */
export function leaveRound(roundId: string): Promise<void> {
  return enqueueWrites(() => [{ kind: 'leave', roundId }]);
}

export function deleteRound(roundId: string): Promise<void> {
  return enqueueWrites(() => [{ kind: 'delete', roundId }]);
}

/** Tries to send the queue now. Resolves when it is empty or a write has failed. */
export function flushRoundWrites(): Promise<void> {
  return getRoundClient().queue.flush();
}
