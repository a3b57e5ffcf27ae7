import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestApp } from '@/test';

import { redirectSystemPath } from './kakao';
import { KakaoSignIn } from './KakaoSignIn';

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digestStringAsync: async () => 'a+b/c=',
}));

async function renderButton(isConfigured = true) {
  const app = await createTestApp({ user: null });
  app.server.route('get', '/auth/providers', () => ({ kakao: isConfigured }));
  app.server.route('post', '/auth/kakao/start', () => ({
    url: '',
    returnUri: 'pinward://sign-in',
  }));
  app.render(<KakaoSignIn />);
  return app;
}

async function pressButton() {
  fireEvent.press(await screen.findByRole('button', { name: 'Continue with Kakao' }));
}

test('the button is hidden when the server has no Kakao login', async () => {
  const { queryClient } = await renderButton(false);

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  expect(screen.queryByRole('button')).toBeNull();
});

test('the code challenge is sent as base64url', async () => {
  const { server } = await renderButton();

  await pressButton();
  await screen.findByRole('alert');

  expect(server.requests.at(-1)?.body).toMatchObject({ codeChallenge: 'a-b_c' });
});

test.each([
  [null, /was cancelled/],
  ['pinward://sign-in?error=cancelled', /was cancelled/],
  ['pinward://sign-in?error=failed', /didn’t finish/],
])('returning from the browser with %s explains the outcome', async (returnUrl, expectedText) => {
  const { services } = await renderButton();
  services.authBrowser.open.mockResolvedValue(returnUrl);

  await pressButton();

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
});

test('a provider outage is shown without opening the browser', async () => {
  const { server, services } = await renderButton();
  server.fail('post', '/auth/kakao/start', 503, 'kakao_unavailable');

  await pressButton();

  expect(await screen.findByRole('alert')).toHaveTextContent(/Kakao isn’t responding/);
  expect(services.authBrowser.open).not.toHaveBeenCalled();
});

test('the return URL is not routed, and other links are', () => {
  expect(redirectSystemPath({ path: 'pinward://sign-in?code=a' })).toBeNull();
  expect(redirectSystemPath({ path: 'pinward://invite/A' })).toBe('pinward://invite/A');
});
