import { waitFor } from '@testing-library/react-native';

import { getUserDirectory } from '@/lib/storage';
import { addCleanup, createTestApp, createUser, type FakeServices } from '@/test';

import { getConnection, PERSISTED_QUERY, type Connection } from '.';
import { startConnection } from './lifecycle';
import { MAX_PERSISTED_DATA_AGE_MS, MAX_PERSISTED_PAGE_COUNT } from './query-client';

const user = createUser();
const CACHE_PATH = `${getUserDirectory(user.id)}/queries.json`;

/** Starts a new connection on the storage of `services`, as an app launch does. */
async function launchApp(services: FakeServices) {
  const launchedServices = { ...services };
  const connection = getConnection(launchedServices);
  addCleanup(() => connection.queryClient.clear());
  addCleanup(startConnection(launchedServices));
  await waitFor(() => expect(connection.session.getState().status).not.toBe('restoring'));
  return connection;
}

function fetchPersistedQuery({ queryClient }: Connection, queryFn: () => Promise<string>) {
  return queryClient.prefetchQuery({ ...PERSISTED_QUERY, queryKey: ['a'], queryFn, staleTime: 0 });
}

async function waitForCacheFile({ fileStore }: FakeServices, expectedText: string) {
  await waitFor(async () => expect(await fileStore.readText(CACHE_PATH)).toContain(expectedText));
}

test('a launch without a network restores the session', async () => {
  const { services, setOnline } = await createTestApp({ user });
  setOnline(false);

  const { session } = await launchApp(services);

  expect(session.getState()).toMatchObject({ status: 'signedIn', user });
});

test('a launch picks up a changed profile', async () => {
  const { services, server } = await createTestApp({ user });
  server.route('get', '/me', () => ({ ...user, displayName: 'Renamed' }));

  const { session } = await launchApp(services);

  await waitFor(() => expect(session.getState().user?.displayName).toBe('Renamed'));
});

test('after a keychain error the next restore recovers the session', async () => {
  const { services } = await createTestApp({ user });
  jest.spyOn(services.tokenStore, 'read').mockRejectedValueOnce(new Error('Keychain is locked'));
  const { session } = await launchApp(services);

  await session.restore();

  expect(session.getState().status).toBe('signedIn');
});

test('a persisted query survives a failed refetch and a restart', async () => {
  const { services } = await createTestApp({ user });
  const connection = await launchApp(services);
  await fetchPersistedQuery(connection, async () => 'cached');
  await fetchPersistedQuery(connection, () => Promise.reject(new Error('No signal')));
  await waitForCacheFile(services, '"errorUpdateCount":1');

  const { queryClient } = await launchApp(services);

  await waitFor(() => expect(queryClient.getQueryData(['a'])).toBe('cached'));
});

test('data that is past the maximum age is left out of the cache file', async () => {
  const { services } = await createTestApp({ user });
  const connection = await launchApp(services);
  await connection.queryClient.prefetchQuery({
    ...PERSISTED_QUERY,
    queryKey: ['old'],
    initialData: 'outdated',
    initialDataUpdatedAt: Date.now() - MAX_PERSISTED_DATA_AGE_MS,
    staleTime: Infinity,
  });

  await fetchPersistedQuery(connection, async () => 'cached');

  await waitForCacheFile(services, 'cached');
  expect(await services.fileStore.readText(CACHE_PATH)).not.toContain('outdated');
});

test('a long list keeps only its first pages through a restart', async () => {
  const { services } = await createTestApp({ user });
  const connection = await launchApp(services);
  await connection.queryClient.prefetchInfiniteQuery({
    ...PERSISTED_QUERY,
    queryKey: ['list'],
    queryFn: async ({ pageParam }) => pageParam,
    initialPageParam: 1,
    getNextPageParam: (page: number) => page + 1,
    pages: MAX_PERSISTED_PAGE_COUNT + 1,
  });
  await waitForCacheFile(services, 'pages');

  const { queryClient } = await launchApp(services);

  const firstPages = [1, 2, 3, 4, 5];
  await waitFor(() =>
    expect(queryClient.getQueryData(['list'])).toEqual({
      pages: firstPages,
      pageParams: firstPages,
    }),
  );
});

test('a corrupt cache file is replaced', async () => {
  const { services } = await createTestApp({ user });
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  await services.fileStore.writeText(CACHE_PATH, '{"clientS');

  await fetchPersistedQuery(await launchApp(services), async () => 'cached');

  await waitForCacheFile(services, 'cached');
});

test('the next user sees none of the cached queries', async () => {
  const { services } = await createTestApp({ user });
  const connection = await launchApp(services);
  await fetchPersistedQuery(connection, async () => 'cached');

  await connection.session.end();
  await connection.session.start({ token: 'other', user: createUser({ id: 'other' }) });

  expect(connection.queryClient.getQueryData(['a'])).toBeUndefined();
});

test('a response that arrives after sign-out is not shown to the next user', async () => {
  const { services } = await createTestApp({ user });
  const { session, queryClient } = await launchApp(services);
  await session.end();
  queryClient.setQueryData(['support'], 'Private message');

  await session.start({ token: 'next-token', user: createUser({ id: 'next-user' }) });

  expect(queryClient.getQueryData(['support'])).toBeUndefined();
});
