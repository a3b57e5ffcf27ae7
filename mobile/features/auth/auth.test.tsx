import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Text } from '@/components/ui';
import { createTestApp, createUser, FakeApiError, TEST_TOKEN } from '@/test';

import { AuthGuard, SignOutDialog, useSignOutWarning } from '.';

const CODE = '123456';

const guardedContent = (
  <AuthGuard>
    <Text>Guarded</Text>
  </AuthGuard>
);

async function submitEmail(email: string, resendAfterSeconds = 30) {
  const app = await createTestApp({ user: null });
  app.server.route('post', '/auth/code', () => ({ resendAfterSeconds }));
  app.server.route('post', '/auth/verify', ({ body }) => {
    if (body.code !== CODE) throw new FakeApiError(400, 'wrong_code');
    return { token: 'new-token', user: createUser() };
  });
  app.render(guardedContent);
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  return app;
}

async function enterCode(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), text);
}

test('a malformed address is refused without a request', async () => {
  const { server } = await submitEmail('mina@example');

  expect(screen.getByText('Enter an address like you@example.com.')).toBeVisible();
  expect(server.requests.map(({ url }) => url)).not.toContain('/auth/code');
});

test.each([CODE, '123 456', `Your code is ${CODE}.`])('entering "%s" signs in', async (text) => {
  const { services } = await submitEmail('mina@example.com');

  await enterCode(text);

  expect(await screen.findByText('Guarded')).toBeVisible();
  expect(await services.tokenStore.read()).toBe('new-token');
});

test('a pasted code replaces digits typed before it', async () => {
  await submitEmail('mina@example.com');
  await enterCode('98');

  await enterCode(`98${CODE}`);

  expect(await screen.findByText('Guarded')).toBeVisible();
});

test('a wrong code shows an error and empties the field', async () => {
  await submitEmail('mina@example.com');

  await enterCode('000000');

  expect(await screen.findByText(/That code isn’t right/)).toBeVisible();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

test('a network failure keeps the entered code', async () => {
  const { server } = await submitEmail('mina@example.com');
  await screen.findByLabelText('Sign-in code');
  server.isReachable = false;

  await enterCode(CODE);

  expect(await screen.findByText(/Can’t reach the server/)).toBeVisible();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue(CODE);
});

test('resending is disabled until the delay from the server has passed', async () => {
  await submitEmail('mina@example.com');

  expect(await screen.findByRole('button', { name: /Resend in \d+ s/ })).toBeDisabled();
});

test('resending requests another code', async () => {
  const { server } = await submitEmail('mina@example.com', 0);

  fireEvent.press(await screen.findByRole('button', { name: 'Resend code' }));

  await waitFor(() =>
    expect(server.requests.filter(({ url }) => url === '/auth/code')).toHaveLength(2),
  );
});

test('an expired session returns to sign-in with the address filled in', async () => {
  const { render, session } = await createTestApp();
  render(guardedContent);

  await act(() => session.expire(TEST_TOKEN));

  expect(screen.getByText(/You’ve been signed out/)).toBeVisible();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('mina@example.com');
});

describe('sign-out', () => {
  async function renderDialog(warning: string | null = null) {
    const app = await createTestApp();
    app.renderHook(() => useSignOutWarning(warning));
    app.render(<SignOutDialog visible onCancel={jest.fn()} />);
    return app;
  }

  const confirmSignOut = () => fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  test('the confirmation shows a registered warning', async () => {
    await renderDialog('2 changes haven’t been sent.');

    expect(screen.getByText('2 changes haven’t been sent.')).toBeOnTheScreen();
  });

  test('confirming revokes the session on the server', async () => {
    const { server } = await renderDialog();

    confirmSignOut();

    await waitFor(() =>
      expect(server.requests.at(-1)).toMatchObject({ url: '/auth/sign-out', token: TEST_TOKEN }),
    );
  });

  test('the token is removed although the server is unreachable', async () => {
    const { server, services } = await renderDialog();
    server.isReachable = false;

    confirmSignOut();

    await waitFor(async () => expect(await services.tokenStore.read()).toBeNull());
  });
});
