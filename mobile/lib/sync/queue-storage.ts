import { createStoredValue, type StoredValue } from '@/lib/storage';

const QUEUE_VERSION = 1;

export interface QueueEntry<Write> {
  sequence: number;
  /** ISO time of the edit, on the device's clock. */
  editedAt: string;
  write: Write;
  /** The server's error code once it has permanently refused the write. */
  refusalCode: string | null;
}

export interface QueueContent<Write> {
  /** Random, so that the server can tell this queue's sequence numbers from another's. */
  deviceId: string;
  nextSequence: number;
  entries: QueueEntry<Write>[];
}

/** The backup is read only when the primary copy is corrupt. */
export type QueueStorage<Write> = Record<'primary' | 'backup', StoredValue<QueueContent<Write>>>;

function isQueueContent<Write>(value: unknown): value is QueueContent<Write> {
  const { deviceId, nextSequence, entries } = value as Partial<QueueContent<Write>>;
  return (
    typeof deviceId === 'string' &&
    Number.isInteger(nextSequence) &&
    Array.isArray(entries) &&
    entries.every((entry) => Number.isInteger(entry?.sequence) && Boolean(entry.write))
  );
}

export function createQueueStorage<Write>(userId: string): QueueStorage<Write> {
  const options = { userId, version: QUEUE_VERSION, isValid: isQueueContent<Write> };
  return {
    primary: createStoredValue({ ...options, name: 'sync-queue' }),
    backup: createStoredValue({ ...options, name: 'sync-queue-backup' }),
  };
}
