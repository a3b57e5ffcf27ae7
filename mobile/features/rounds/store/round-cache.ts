import { createStore } from 'zustand';

import { createStoredValue, type StoredValue } from '@/lib/storage';

import { mergeRound, mergeUpdate, type RoundUpdate } from './merge';
import type { ServerRound } from './types';

const CACHE_VERSION = 1;
const MAX_STORED_ROUNDS = 30;

interface CacheIndex {
  /** Most recently received first. */
  roundIds: string[];
  currentHole: { roundId: string; hole: number } | null;
}

interface CacheState extends Pick<CacheIndex, 'currentHole'> {
  /** Most recently received first. */
  rounds: ServerRound[];
  /** Since launch. Keeps a response that was in transit from restoring a round. */
  deletedRoundIds: string[];
}

interface RoundCacheOptions {
  userId: string;
  hasPendingWrites(roundId: string): boolean;
  reportError(error: unknown): void;
}

function isServerRound(value: unknown): value is ServerRound {
  const { nines, players, scores, shots } = value as Partial<ServerRound>;
  return [nines, players, scores, shots].every(Array.isArray);
}

/** The server's copies of recent rounds. The server has them too, so storage errors lose nothing. */
export class RoundCache {
  readonly state = createStore<CacheState>(() => ({
    rounds: [],
    deletedRoundIds: [],
    currentHole: null,
  }));

  private readonly storedIndex: StoredValue<CacheIndex>;
  private isClosed = false;

  constructor(private readonly options: RoundCacheOptions) {
    this.storedIndex = createStoredValue({
      name: 'round-index',
      version: CACHE_VERSION,
      userId: options.userId,
      isValid: (value): value is CacheIndex => Array.isArray((value as CacheIndex).roundIds),
    });
  }

  async load(): Promise<void> {
    const index = await this.storedIndex.read();
    if (!index) return;
    const rounds = await Promise.all(index.roundIds.map((id) => this.getStoredRound(id).read()));
    this.state.setState({
      rounds: rounds.filter((round) => round !== null),
      currentHole: index.currentHole,
    });
  }

  findRound(roundId: string): ServerRound | undefined {
    return this.state.getState().rounds.find(({ id }) => id === roundId);
  }

  async putRound(incoming: ServerRound): Promise<void> {
    const { rounds, deletedRoundIds } = this.state.getState();
    if (deletedRoundIds.includes(incoming.id)) return;
    const round = mergeRound(this.findRound(incoming.id), incoming);
    const others = rounds.filter(({ id }) => id !== round.id);
    const evicted = others
      .slice(MAX_STORED_ROUNDS - 1)
      .filter(({ id, state }) => state !== 'active' && !this.options.hasPendingWrites(id));
    this.state.setState({ rounds: [round, ...others.filter((other) => !evicted.includes(other))] });
    await this.saveChanges(() => [
      this.getStoredRound(round.id).write(round),
      ...evicted.map(({ id }) => this.getStoredRound(id).remove()),
    ]);
  }

  async updateRound(roundId: string, update: RoundUpdate): Promise<void> {
    const round = this.findRound(roundId);
    if (round) await this.putRound(mergeUpdate(round, update));
  }

  async deleteRound(roundId: string): Promise<void> {
    this.state.setState(({ rounds, deletedRoundIds }) => ({
      rounds: rounds.filter(({ id }) => id !== roundId),
      deletedRoundIds: [...new Set([...deletedRoundIds, roundId])],
    }));
    await this.saveChanges(() => [this.getStoredRound(roundId).remove()]);
  }

  setCurrentHole(roundId: string, hole: number): Promise<void> {
    this.state.setState({ currentHole: { roundId, hole } });
    return this.saveChanges(() => []);
  }

  close(): void {
    this.isClosed = true;
  }

  private getStoredRound(roundId: string): StoredValue<ServerRound> {
    return createStoredValue({
      name: `rounds/${roundId}`,
      version: CACHE_VERSION,
      userId: this.options.userId,
      isValid: isServerRound,
    });
  }

  private async saveChanges(writeRounds: () => Promise<void>[]): Promise<void> {
    if (this.isClosed) return;
    const { rounds, currentHole } = this.state.getState();
    const index = { roundIds: rounds.map(({ id }) => id), currentHole };
    await Promise.all([...writeRounds(), this.storedIndex.write(index)]).catch(
      this.options.reportError,
    );
  }
}
