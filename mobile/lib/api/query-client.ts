import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { onlineManager, QueryClient, type InfiniteData, type Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { hoursToMilliseconds } from 'date-fns';

import type { FileStore } from '@/lib/services';
import { getUserDirectory } from '@/lib/storage';

import { ApiError } from './errors';

/** Increase this when the data of a persisted query changes shape. */
const CACHE_VERSION = '1';
const CACHE_MAX_AGE_MS = hoursToMilliseconds(21 * 24);
/** Each launch restarts a query's `gcTime`, so without this limit the file would only grow. */
export const MAX_PERSISTED_DATA_AGE_MS = hoursToMilliseconds(90 * 24);
/** A refetch requests every page that a list has, one after another. */
export const MAX_PERSISTED_PAGE_COUNT = 5;
const STALE_TIME_MS = 30_000;

/** Spread into the options of a query whose data must be available offline after a restart. */
export const PERSISTED_QUERY = { meta: { persist: true }, gcTime: CACHE_MAX_AGE_MS };

/** A timeout is not retried: the user has already waited for it. */
function shouldRetry(failureCount: number, error: Error): boolean {
  const isTransient = error instanceof ApiError && error.isRetryable && error.kind !== 'timeout';
  return isTransient && failureCount < 1 && onlineManager.isOnline();
}

export function createQueryClient(): QueryClient {
  // With the default `networkMode`, an offline request pauses and its screen loads forever.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: shouldRetry,
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

function shouldPersist({ meta, state }: Query): boolean {
  const isRecent = Date.now() - state.dataUpdatedAt < MAX_PERSISTED_DATA_AGE_MS;
  return !!meta?.persist && state.data !== undefined && isRecent;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function limitPages(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

/** Stores each query's last data as a success, so that a failed refetch does not evict it. */
function serializeClient(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: {
      ...query.state,
      data: limitPages(query.state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Restores and saves the persisted queries of `userId` until the returned function is called. */
export function persistQueries(
  queryClient: QueryClient,
  fileStore: FileStore,
  userId: string,
): () => void {
  let isActive = true;
  const persister = createAsyncStoragePersister({
    // A file, because Android cannot read an AsyncStorage value over 2 MB.
    key: `${getUserDirectory(userId)}/queries.json`,
    serialize: serializeClient,
    // The default delay of 1 s would lose what arrived just before the app was killed.
    throttleTime: 0,
    // Reads and writes are asynchronous, so either can outlive the session.
    storage: {
      getItem: (path) => fileStore.readText(path).then((text) => (isActive ? text : null)),
      setItem: async (path, text) => isActive && fileStore.writeText(path, text),
      removeItem: (path) => fileStore.delete(path),
    },
  });
  const options: PersistQueryClientOptions = {
    queryClient,
    persister,
    buster: CACHE_VERSION,
    maxAge: CACHE_MAX_AGE_MS,
    hydrateOptions: { defaultOptions: { queries: PERSISTED_QUERY } },
    dehydrateOptions: { shouldDehydrateQuery: shouldPersist },
  };
  let stopSaving: (() => void) | undefined;
  const startSaving = async (): Promise<void> => {
    if (!isActive) return;
    stopSaving = queryClient.getQueryCache().subscribe((event) => {
      const isChange =
        event.type === 'updated' ? event.action.type !== 'fetch' : event.type === 'removed';
      if (isChange && event.query.meta?.persist) void persistQueryClientSave(options);
    });
    await persistQueryClientSave(options);
  };
  // A corrupt file fails the restore and is deleted; saving starts in either case.
  void persistQueryClientRestore(options).then(startSaving, startSaving);
  return () => {
    isActive = false;
    stopSaving?.();
  };
}
