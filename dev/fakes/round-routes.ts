import type { Schemas } from '@/lib/api/types';

import { FakeApiError, type FakeApiServer } from './api-server';

type Round = Schemas['RoundDetail'];
type Stamp = Schemas['EditStamp'];

function isLaterEdit(stamp: Stamp, other: Stamp): boolean {
  return stamp.deviceId === other.deviceId
    ? stamp.sequence > other.sequence
    : stamp.editedAt > other.editedAt;
}

/** The rounds of one user, in memory. It keeps the latest edit, and trusts device clocks. */
export class FakeRounds {
  readonly roundsById = new Map<string, Round>();
  /** The stamp of every write that changed a score or shot, in order. */
  readonly appliedStamps: Stamp[] = [];

  private readonly deletedIds = new Set<string>();
  private readonly stampsByKey = new Map<string, Stamp>();

  constructor(
    private readonly server: FakeApiServer,
    private readonly userId: string,
  ) {
    this.addRoutes();
  }

  getRound(id = ''): Round {
    if (this.deletedIds.has(id)) throw new FakeApiError(410, 'round_deleted');
    const round = this.roundsById.get(id);
    if (!round) throw new FakeApiError(404, 'round_not_found');
    return round;
  }

  startRound({ id, nines, stamp, position: _, ...plan }: Schemas['RoundStart']): Round {
    if (this.deletedIds.has(id) || this.roundsById.has(id)) return this.getRound(id);
    const unrated = { name: null, strokeIndexes: [], courseRating: null, slopeRating: null };
    this.roundsById.set(id, {
      ...plan,
      id,
      revision: 1,
      ownerId: this.userId,
      courseName: 'Pine Lake',
      timeZone: 'Asia/Seoul',
      nines: nines.map((nine) => ({ ...nine, ...unrated, isAdded: false })),
      state: 'active',
      startedAt: stamp.editedAt,
      finishedAt: null,
      players: [{ id: this.userId, name: null, isGuest: false }],
      scores: [],
      shots: [],
    });
    return this.getRound(id);
  }

  saveScores(roundId = '', { scores, stamp }: Schemas['ScoresWrite']): Schemas['ScoreUpdate'] {
    const round = this.getRound(roundId);
    const getKey = ({ playerId, hole }: Schemas['ScoreInput']) => `${roundId}/${playerId}/${hole}`;
    for (const score of scores.filter((item) => this.acceptEdit(getKey(item), stamp))) {
      const saved = { ...score, gir: null, revision: ++round.revision };
      round.scores = [...round.scores.filter((item) => getKey(item) !== getKey(score)), saved];
      const topic = `user:${this.userId}`;
      this.server.socket.publish({ type: 'score.updated', topic, roundId, scores: [saved] });
    }
    const keys = scores.map(getKey);
    return { roundId, scores: round.scores.filter((score) => keys.includes(getKey(score))) };
  }

  private saveShots(roundId = '', { shots, stamp }: Schemas['ShotsWrite']): Schemas['ShotUpdate'] {
    const round = this.getRound(roundId);
    const saved = shots
      .filter(({ id }) => this.acceptEdit(`${roundId}/${id}`, stamp))
      .map((shot) => ({ ...shot, revision: ++round.revision, seq: 1, distanceM: null }));
    const others = round.shots.filter(({ id }) => !saved.some((shot) => shot.id === id));
    round.shots = [...others, ...saved].filter((shot) => !shot.isDeleted);
    return { roundId, shots: saved };
  }

  private acceptEdit(key: string, stamp: Stamp): boolean {
    const stored = this.stampsByKey.get(key);
    if (stored && !isLaterEdit(stamp, stored)) return false;
    this.stampsByKey.set(key, stamp);
    this.appliedStamps.push(stamp);
    return true;
  }

  private updateRound(id: string | undefined, changes: Partial<Round>): Round {
    const round = this.getRound(id);
    return Object.assign(round, changes, { revision: round.revision + 1 });
  }

  private addRoutes(): void {
    const { server } = this;
    server.route('post', '/rounds', ({ body }) => this.startRound(body));
    server.route('get', '/rounds/{round_id}', ({ path }) => this.getRound(path.round_id));
    server.route('get', '/rounds/active', () => ({
      round: [...this.roundsById.values()].findLast(({ state }) => state === 'active') ?? null,
    }));
    server.route('put', '/rounds/{round_id}/scores', ({ path, body }) =>
      this.saveScores(path.round_id, body),
    );
    server.route('post', '/rounds/{round_id}/shots', ({ path, body }) =>
      this.saveShots(path.round_id, body),
    );
    server.route('post', '/rounds/{round_id}/finish', ({ path, body }) =>
      this.updateRound(path.round_id, { state: 'finished', finishedAt: body.stamp.editedAt }),
    );
    server.route('post', '/rounds/{round_id}/leave', ({ path }) =>
      this.updateRound(path.round_id, { state: 'abandoned' }),
    );
    server.route('put', '/rounds/{round_id}/guests/{guest_id}', ({ path, body }) => {
      const guest = { id: String(path.guest_id), name: body.name, isGuest: true };
      const others = this.getRound(path.round_id).players.filter(({ id }) => id !== guest.id);
      return this.updateRound(path.round_id, { players: [...others, guest] });
    });
    server.route('delete', '/rounds/{round_id}', ({ path }) => {
      this.roundsById.delete(String(path.round_id));
      this.deletedIds.add(String(path.round_id));
      return undefined;
    });
  }
}
