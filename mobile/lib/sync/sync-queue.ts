import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import { ApiError, type Schemas } from '@/lib/api';

import type { QueueContent, QueueEntry, QueueStorage } from './queue-storage';

/** Lets the screen show a change before the request and its response use the JavaScript thread. */
export const SEND_DELAY_MS = 100;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

export type EditStamp = Schemas['EditStamp'];

interface SyncQueueOptions<Write> {
  storage: QueueStorage<Write>;
  /** Must be idempotent: a write whose response is lost is sent again. */
  sendWrite(write: Write, stamp: EditStamp): Promise<void>;
  /** True if `newer` makes sending `older` unnecessary. */
  supersedes(newer: Write, older: Write): boolean;
  /** True if `write` cannot succeed while `prerequisite` is refused. */
  dependsOn(write: Write, prerequisite: Write): boolean;
  reportError(error: unknown): void;
}

/** A 401 says nothing about the write, which is sent again after the next sign-in. */
function getRefusalCode(error: unknown): string | null {
  const isRefusal = error instanceof ApiError && !error.isRetryable && error.status !== 401;
  return isRefusal ? error.code : null;
}

/**
 * A persistent queue that sends writes one at a time, in order. A write leaves it only when the
 * server acknowledges it, a newer write supersedes it, or the user discards it after a refusal.
 */
export class SyncQueue<Write> {
  /** Null until the queue has been read from storage. */
  readonly content = createStore<QueueContent<Write> | null>(() => null);

  private lastTask: Promise<unknown> = Promise.resolve();
  private runningFlush: Promise<void> | null = null;
  private flushTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isClosed = false;

  constructor(private readonly options: SyncQueueOptions<Write>) {}

  get entries(): QueueEntry<Write>[] {
    return this.content.getState()?.entries ?? [];
  }

  load(): Promise<QueueContent<Write>> {
    return this.runExclusively(async (content) => content);
  }

  /**
   * Resolves once the writes are stored; if storage fails, rejects and changes nothing.
   * `createWrites` runs after every earlier call has been stored, so it can build on them.
   */
  async enqueue(createWrites: () => Write[]): Promise<void> {
    const editedAt = new Date().toISOString();
    await this.runExclusively((content) => {
      let { entries } = content;
      // Storage that was restored from a backup holds numbers that the server has already seen.
      let nextSequence = Math.max(content.nextSequence, Date.now());
      for (const write of createWrites()) {
        entries = entries.filter((entry) => !this.options.supersedes(write, entry.write));
        entries.push({ sequence: nextSequence, editedAt, write, refusalCode: null });
        nextSequence += 1;
      }
      return this.save({ ...content, entries, nextSequence });
    });
    this.scheduleFlush(SEND_DELAY_MS);
  }

  /** Sends until the queue is empty or a write fails, then retries with backoff. Never rejects. */
  flush(): Promise<void> {
    this.runningFlush ??= this.sendEntries();
    return this.runningFlush;
  }

  async retryRefused(): Promise<void> {
    await this.updateEntries((entries) =>
      entries.map((entry) => ({ ...entry, refusalCode: null })),
    );
    await this.flush();
  }

  /** Removes the `refused` entries and the entries that depend on them. */
  discardRefused(refused: QueueEntry<Write>[]): Promise<void> {
    const isDiscarded = ({ sequence, write }: QueueEntry<Write>): boolean =>
      refused.some(
        (other) => other.sequence === sequence || this.options.dependsOn(write, other.write),
      );
    return this.updateEntries((entries) => entries.filter((entry) => !isDiscarded(entry)));
  }

  /** Stops sending and writing to storage. The stored entries stay for the next sign-in. */
  close(): void {
    this.isClosed = true;
    clearTimeout(this.flushTimer);
  }

  private runExclusively<Result>(
    task: (content: QueueContent<Write>) => Promise<Result>,
  ): Promise<Result> {
    const result = this.lastTask.then(async () => {
      // A failed read rejects the task, so that an unread queue is never overwritten.
      if (!this.content.getState()) this.content.setState(await this.read(), true);
      if (this.isClosed) throw new Error('The sync queue is closed');
      return task(this.content.getState() as QueueContent<Write>);
    });
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  private async read(): Promise<QueueContent<Write>> {
    const { primary, backup } = this.options.storage;
    const stored = (await primary.read()) ?? (await backup.read());
    return stored ?? { deviceId: randomUUID(), nextSequence: 0, entries: [] };
  }

  private async save(content: QueueContent<Write>): Promise<void> {
    const { primary, backup } = this.options.storage;
    await primary.write(content);
    this.content.setState(content, true);
    if (!this.isClosed) await backup.write(content).catch(this.options.reportError);
  }

  /** Takes effect even if storage fails: at worst, a restart sends an entry again. */
  private updateEntries(
    update: (entries: QueueEntry<Write>[]) => QueueEntry<Write>[],
  ): Promise<void> {
    return this.runExclusively(async (content) => {
      const updated = { ...content, entries: update(content.entries) };
      this.content.setState(updated, true);
      await this.save(updated).catch(this.options.reportError);
    });
  }

  private findNextEntry(): QueueEntry<Write> | undefined {
    const refusedEntries = this.entries.filter((entry) => entry.refusalCode !== null);
    return this.entries.find(
      ({ write, refusalCode }) =>
        refusalCode === null &&
        !refusedEntries.some((refused) => this.options.dependsOn(write, refused.write)),
    );
  }

  private async sendEntries(): Promise<void> {
    clearTimeout(this.flushTimer);
    try {
      const { deviceId } = await this.load();
      for (let entry = this.findNextEntry(); entry; entry = this.findNextEntry()) {
        if (this.isClosed) return;
        await this.sendEntry(entry, deviceId);
        this.failureCount = 0;
      }
    } catch (error) {
      if (this.isClosed) return;
      if (!(error instanceof ApiError)) this.options.reportError(error);
      this.scheduleRetry();
    } finally {
      this.runningFlush = null;
    }
  }

  private async sendEntry(sent: QueueEntry<Write>, deviceId: string): Promise<void> {
    const { sequence, editedAt, write } = sent;
    const stamp = { deviceId, sequence, editedAt, sentAt: new Date().toISOString() };
    try {
      await this.options.sendWrite(write, stamp);
    } catch (error) {
      const refusalCode = getRefusalCode(error);
      if (refusalCode === null) throw error;
      return this.updateEntries((entries) =>
        entries.map((entry) => (entry.sequence === sequence ? { ...entry, refusalCode } : entry)),
      );
    }
    await this.updateEntries((entries) => entries.filter((entry) => entry.sequence !== sequence));
  }

  private scheduleRetry(): void {
    const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    this.scheduleFlush(delayMs);
  }

  private scheduleFlush(delayMs: number): void {
    clearTimeout(this.flushTimer);
    if (!this.isClosed) this.flushTimer = setTimeout(() => void this.flush(), delayMs);
  }
}
