import { createStore } from 'zustand';

import { flushRoundWrites, type Round } from '@/features/rounds';
import { ApiError, getConnection, type ApiClient, type Schemas } from '@/lib/api';
import { cachePerUser, type Services } from '@/lib/services';
import { createStoredValue, type StoredValue } from '@/lib/storage';

import { applyCoverage, canCoverRound, findValidPass, type PassStatus } from './coverage';

type CoveredRound = Pick<Round, 'id' | 'startedAt'>;

interface StoredPasses {
  serverStatus: PassStatus | null;
  updatedAtMs: number;
  /** Rounds that used a day pass on this phone, of which the server has not heard yet. */
  unsentRounds: CoveredRound[];
}

interface PassState {
  /** Null until the server has answered once on this phone. */
  status: PassStatus | null;
  updatedAtMs: number;
}

/** One user's passes. They are stored, so that a watch round can start without a signal. */
export class PassStore {
  readonly state = createStore<PassState>(() => ({ status: null, updatedAtMs: 0 }));
  readonly loaded: Promise<void>;

  private passes: StoredPasses = { serverStatus: null, updatedAtMs: 0, unsentRounds: [] };
  private readonly api: ApiClient;
  private readonly storedValue: StoredValue<StoredPasses>;
  private lastRequest: Promise<unknown>;

  constructor(
    private readonly services: Services,
    userId: string,
  ) {
    this.api = getConnection(services).api;
    this.storedValue = createStoredValue({
      name: 'passes',
      version: 1,
      userId,
      isValid: (value): value is StoredPasses =>
        Array.isArray((value as StoredPasses).unsentRounds),
    });
    this.loaded = this.storedValue
      .read()
      .then((stored) => this.applyChanges(stored ?? {}), services.crashReporter.recordError);
    this.lastRequest = this.loaded;
  }

  refresh(): Promise<PassStatus> {
    return this.requestStatus(() => this.api.get('/passes'));
  }

  redeemReceipt({ store, productId, receipt }: Schemas['ReceiptSubmission']): Promise<PassStatus> {
    const body = { store, productId, receipt };
    return this.requestStatus(() => this.api.post('/passes/verify', { body }));
  }

  /** Uses a day pass unless a pass already covers the round. Resolves to false without either. */
  async coverRound({ id, startedAt }: CoveredRound): Promise<boolean> {
    await this.loaded;
    const { status } = this.state.getState();
    if (!status || !canCoverRound(status, Date.parse(startedAt))) return false;
    if (!findValidPass(status, Date.parse(startedAt))) {
      await this.save({ unsentRounds: [...this.passes.unsentRounds, { id, startedAt }] });
    }
    return true;
  }

  /** Rejects at the first failure that a later call can overcome. */
  async sendCoveredRounds(): Promise<void> {
    await this.loaded;
    for (const { id, startedAt } of this.passes.unsentRounds) {
      // The server prefers its own copy's start time, which a wrong phone clock does not affect.
      await flushRoundWrites();
      try {
        const request = { path: { round_id: id }, body: { startedAt } };
        await this.requestStatus(() => this.api.put('/passes/rounds/{round_id}', request));
      } catch (error) {
        if (!isFinalRefusal(error)) throw error;
        await this.refresh();
      }
      await this.save({ unsentRounds: this.passes.unsentRounds.filter((item) => item.id !== id) });
    }
  }

  /** Requests run one at a time, so that an older response never replaces a newer one. */
  private requestStatus(sendRequest: () => Promise<PassStatus>): Promise<PassStatus> {
    const request = this.lastRequest.then(async () => {
      const serverStatus = await sendRequest();
      await this.save({ serverStatus, updatedAtMs: Date.now() });
      return serverStatus;
    });
    this.lastRequest = request.catch(() => undefined);
    return request;
  }

  private applyChanges(changes: Partial<StoredPasses>): void {
    this.passes = { ...this.passes, ...changes };
    const { serverStatus, unsentRounds, updatedAtMs } = this.passes;
    const status =
      serverStatus &&
      unsentRounds.map(({ startedAt }) => startedAt).reduce(applyCoverage, serverStatus);
    this.state.setState({ status, updatedAtMs });
  }

  private async save(changes: Partial<StoredPasses>): Promise<void> {
    this.applyChanges(changes);
    await this.storedValue.write(this.passes).catch(this.services.crashReporter.recordError);
  }
}

function isFinalRefusal(error: unknown): boolean {
  return error instanceof ApiError && !error.isRetryable && error.status !== 401;
}

export const getPassStore = cachePerUser((services, userId) => new PassStore(services, userId));
