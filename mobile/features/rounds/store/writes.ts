import type { ApiClient, Schemas } from '@/lib/api';
import type { Position } from '@/lib/golf/types';
import type { EditStamp } from '@/lib/sync';

import type { Nine, RoundRecord, Score, ShotInput } from './types';

/** These are stored in the sync queue: changing a shape requires a new queue version. */
export type RoundWrite = { roundId: string } & (
  | { kind: 'start'; round: RoundRecord & { inviteCode: string }; position: Position }
  | { kind: 'score'; score: Score }
  | { kind: 'shot'; shot: ShotInput }
  | { kind: 'par'; hole: number; par: number }
  | { kind: 'nine'; index: number; nine: Nine }
  | { kind: 'guest'; guestId: string; name: string }
  | { kind: 'removeGuest'; guestId: string }
  | { kind: 'finish' }
  | { kind: 'leave' }
  | { kind: 'delete' }
);

/** A whole round, the changed scores or shots, or nothing. */
export type WriteResponse =
  Schemas['RoundDetail'] | Schemas['ScoreUpdate'] | Schemas['ShotUpdate'] | undefined;

export function isSameScore(a: Score, b: Score): boolean {
  return a.playerId === b.playerId && a.hole === b.hole;
}

export function isSameShot(a: ShotInput, b: ShotInput): boolean {
  return a.id === b.id;
}

function isScoreOf(write: RoundWrite, playerId: string): boolean {
  return write.kind === 'score' && write.score.playerId === playerId;
}

export function supersedes(newer: RoundWrite, older: RoundWrite): boolean {
  if (newer.roundId !== older.roundId) return false;
  switch (newer.kind) {
    case 'delete':
      return true;
    case 'score':
      return older.kind === 'score' && isSameScore(newer.score, older.score);
    case 'shot':
      return older.kind === 'shot' && isSameShot(newer.shot, older.shot);
    case 'removeGuest':
      return (
        isScoreOf(older, newer.guestId) ||
        (older.kind === 'guest' && older.guestId === newer.guestId)
      );
    default:
      return false;
  }
}

export function dependsOn(write: RoundWrite, prerequisite: RoundWrite): boolean {
  if (write.roundId !== prerequisite.roundId) return false;
  if (prerequisite.kind === 'guest') return isScoreOf(write, prerequisite.guestId);
  return prerequisite.kind === 'start';
}

function convertToNineChoice({ layoutId, pars }: Nine): Schemas['NineChoice'] {
  return { layoutId, pars };
}

export function sendWrite(
  api: ApiClient,
  write: RoundWrite,
  stamp: EditStamp,
): Promise<WriteResponse> {
  const path = { round_id: write.roundId };
  switch (write.kind) {
    case 'start': {
      const { courseId, tee, startHole, isCompetition, inviteCode } = write.round;
      const nines = write.round.nines.map(convertToNineChoice);
      const plan = { courseId, nines, tee, startHole, isCompetition, inviteCode };
      return api.post('/rounds', {
        body: { ...plan, id: write.roundId, position: write.position, stamp },
      });
    }
    case 'score':
      return api.put('/rounds/{round_id}/scores', {
        path,
        body: { scores: [write.score], stamp },
      });
    case 'shot':
      return api.post('/rounds/{round_id}/shots', { path, body: { shots: [write.shot], stamp } });
    case 'par':
      return api.put('/rounds/{round_id}/pars/{hole}', {
        path: { ...path, hole: write.hole },
        body: { par: write.par, stamp },
      });
    case 'nine':
      return api.put('/rounds/{round_id}/nines/{index}', {
        path: { ...path, index: write.index },
        body: { ...convertToNineChoice(write.nine), stamp },
      });
    case 'guest':
      return api.put('/rounds/{round_id}/guests/{guest_id}', {
        path: { ...path, guest_id: write.guestId },
        body: { name: write.name, stamp },
      });
    case 'removeGuest':
      return api.delete('/rounds/{round_id}/guests/{guest_id}', {
        path: { ...path, guest_id: write.guestId },
      });
    case 'finish':
      return api.post('/rounds/{round_id}/finish', { path, body: { stamp } });
    case 'leave':
      return api.post('/rounds/{round_id}/leave', { path });
    case 'delete':
      return api.delete('/rounds/{round_id}', { path });
  }
}
