export { createQueueStorage, type QueueEntry, type QueueStorage } from './queue-storage';
export { SyncQueue, type EditStamp } from './sync-queue';
