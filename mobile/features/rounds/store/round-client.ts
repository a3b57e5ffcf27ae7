import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { hasErrorCode, type ApiClient, type SocketEvent } from '@/lib/api';
import { SyncQueue, type EditStamp, type QueueEntry, type QueueStorage } from '@/lib/sync';

import { applyEntry, isEntryShown } from './pending-writes';
import { RoundCache } from './round-cache';
import { buildRound } from './round-view';
import type { Round, RoundRecord } from './types';
import { dependsOn, sendWrite, supersedes, type RoundWrite } from './writes';

export interface RoundsState {
  /** False until the phone's stored rounds have been read. */
  isLoaded: boolean;
  /** The rounds on this phone: recent ones, and those with unsent changes. */
  roundsById: Record<string, Round>;
  activeRound: Round | null;
  /** Deleted since launch, or waiting to be. */
  deletedRoundIds: string[];
  currentHole: { roundId: string; hole: number } | null;
  entries: QueueEntry<RoundWrite>[];
}

export const INITIAL_ROUNDS_STATE: RoundsState = {
  isLoaded: false,
  roundsById: {},
  activeRound: null,
  deletedRoundIds: [],
  currentHole: null,
  entries: [],
};

interface RoundClientOptions {
  api: ApiClient;
  userId: string;
  queueStorage: QueueStorage<RoundWrite>;
  reportError(error: unknown): void;
}

/** Like the server, treats the latest start as the active round. */
function findActiveRound(rounds: Round[]): Round | null {
  const activeRounds = rounds.filter(({ state }) => state === 'active');
  return activeRounds.sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt))[0] ?? null;
}

/** One user's rounds on one device. `state` is the server's copies plus the queued writes. */
export class RoundClient {
  readonly state = createStore<RoundsState>(() => INITIAL_ROUNDS_STATE);
  readonly userId: string;
  readonly queue: SyncQueue<RoundWrite>;
  readonly cache: RoundCache;
  /** Never rejects. */
  readonly loaded: Promise<void>;

  private readonly roundsByRecord = new WeakMap<RoundRecord, Round>();

  constructor(private readonly options: RoundClientOptions) {
    const { userId, queueStorage, reportError } = options;
    this.userId = userId;
    this.queue = new SyncQueue({
      storage: queueStorage,
      sendWrite: (write, stamp) => this.sendWrite(write, stamp),
      supersedes,
      dependsOn,
      reportError,
    });
    this.cache = new RoundCache({
      userId,
      hasPendingWrites: (id) => this.queue.entries.some(({ write }) => write.roundId === id),
      reportError,
    });
    this.loaded = this.load();
  }

  async refreshRound(id: string): Promise<void> {
    await this.loaded;
    try {
      await this.cache.putRound(
        await this.options.api.get('/rounds/{round_id}', { path: { round_id: id } }),
      );
    } catch (error) {
      if (hasErrorCode(error, 'round_deleted')) await this.cache.deleteRound(id);
      throw error;
    }
  }

  /** Also updates the rounds that were active here and have ended elsewhere. */
  async refreshActiveRound(): Promise<void> {
    await this.loaded;
    const { round } = await this.options.api.get('/rounds/active');
    if (round) await this.cache.putRound(round);
    const { rounds } = this.cache.state.getState();
    const ended = rounds.filter(({ id, state }) => state === 'active' && id !== round?.id);
    await Promise.all(ended.map(({ id }) => this.refreshRound(id)));
  }

  async joinRound(code: string): Promise<void> {
    await this.loaded;
    // A start that arrived after the join would replace the joined round.
    await this.queue.flush();
    await this.options.api.post('/invitations/{code}/accept', { path: { code } });
    await this.refreshActiveRound();
  }

  async handleEvent(event: SocketEvent): Promise<void> {
    await this.loaded;
    if (event.type === 'round.deleted') await this.cache.deleteRound(event.roundId);
    else if (event.type === 'round.updated') await this.refreshRound(event.roundId);
    else if (event.type === 'score.updated' || event.type === 'shot.updated') {
      if (this.cache.findRound(event.roundId)) await this.cache.updateRound(event.roundId, event);
      else await this.refreshRound(event.roundId);
    }
  }

  close(): void {
    this.queue.close();
    this.cache.close();
  }

  private async load(): Promise<void> {
    const { reportError } = this.options;
    await Promise.all([this.cache.load().catch(reportError), this.queue.load().catch(reportError)]);
    this.cache.state.subscribe(() => this.deriveState());
    this.queue.content.subscribe(() => this.deriveState());
    this.deriveState();
  }

  /** Stores the response before the queue drops the write, so that the change never disappears. */
  private async sendWrite(write: RoundWrite, stamp: EditStamp): Promise<void> {
    await this.loaded;
    try {
      const response = await sendWrite(this.options.api, write, stamp);
      if (write.kind === 'delete') await this.cache.deleteRound(write.roundId);
      else if (!response) throw new Error(`The response to a ${write.kind} write has no body`);
      else if ('id' in response) await this.cache.putRound(response);
      else await this.cache.updateRound(write.roundId, response);
    } catch (error) {
      if (hasErrorCode(error, 'round_deleted')) await this.cache.deleteRound(write.roundId);
      throw error;
    }
  }

  private listRecords(): RoundRecord[] {
    const { rounds, deletedRoundIds } = this.cache.state.getState();
    const records = new Map<string, RoundRecord | null>(rounds.map((round) => [round.id, round]));
    for (const entry of this.queue.entries.filter(isEntryShown)) {
      const { roundId } = entry.write;
      records.set(roundId, applyEntry(records.get(roundId) ?? null, entry));
    }
    deletedRoundIds.forEach((id) => records.delete(id));
    return [...records.values()].filter((record) => record !== null);
  }

  /** Keeps the identity of every unchanged part, so that only what changed is rendered again. */
  private getRound(record: RoundRecord): Round {
    const previous = this.state.getState().roundsById[record.id];
    const round =
      this.roundsByRecord.get(record) ??
      replaceEqualDeep(previous, buildRound(record, this.userId));
    this.roundsByRecord.set(record, round);
    return round;
  }

  private deriveState(): void {
    const { entries } = this.queue;
    const { deletedRoundIds, currentHole } = this.cache.state.getState();
    const rounds = this.listRecords().map((record) => this.getRound(record));
    const pendingDeletionIds = entries
      .filter((entry) => entry.write.kind === 'delete' && isEntryShown(entry))
      .map(({ write }) => write.roundId);
    this.state.setState((previous) => ({
      isLoaded: true,
      roundsById: Object.fromEntries(rounds.map((round) => [round.id, round])),
      activeRound: findActiveRound(rounds),
      deletedRoundIds: replaceEqualDeep(previous.deletedRoundIds, [
        ...new Set([...deletedRoundIds, ...pendingDeletionIds]),
      ]),
      currentHole,
      entries,
    }));
  }
}
