import { createStoredValue } from '@/lib/storage';
import { createTestApp, createUser, FakeApiError, TEST_TOKEN } from '@/test';

const user = createUser();

test('a request carries the session token and resolves to the response body', async () => {
  const { api, server } = await createTestApp();
  server.route('get', '/me', () => user);

  expect(await api.get('/me')).toEqual(user);
  expect(server.requests[0]?.token).toBe(TEST_TOKEN);
});

test.each([
  [409, false],
  [429, true],
  [503, true],
])('status %i rejects with its code and isRetryable %s', async (status, isRetryable) => {
  const { api, server } = await createTestApp();
  server.fail('get', '/me', status, 'some_code');

  const error = await api.get('/me').catch((cause) => cause);

  expect([error.kind, error.code, error.isRetryable]).toEqual([
    'response',
    'some_code',
    isRetryable,
  ]);
});

test('a network failure rejects with kind "network" and keeps the session', async () => {
  const { api, server, session } = await createTestApp();
  server.isReachable = false;

  await expect(api.get('/me')).rejects.toMatchObject({ kind: 'network' });
  expect(session.getState().status).toBe('signedIn');
});

test('a 401 ends the session and keeps the stored data of the user', async () => {
  const { api, server, session } = await createTestApp({ user });
  const queue = createStoredValue({
    name: 'queue',
    version: 1,
    userId: user.id,
    isValid: Array.isArray,
  });
  await queue.write(['score']);
  server.fail('get', '/me', 401, 'unauthenticated');

  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(session.getState().status).toBe('expired');
  expect(await queue.read()).toEqual(['score']);
});

test('a 401 for a token that has since been replaced keeps the session', async () => {
  const { api, server, session } = await createTestApp();
  server.route('get', '/me', async () => {
    await session.start({ token: 'new-token', user });
    throw new FakeApiError(401, 'unauthenticated');
  });

  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(session.getState().status).toBe('signedIn');
});

test('resolveUrl prefixes only root-relative URLs', async () => {
  const { api, services } = await createTestApp();

  expect(api.resolveUrl('/media/a.webp')).toBe(`${services.apiUrl}/media/a.webp`);
  expect(api.resolveUrl('file:///a.webp')).toBe('file:///a.webp');
});
