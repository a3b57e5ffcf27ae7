import { API_URL, createEmail, expect, getLatestMail, REGULAR_GOLFER_EMAIL, test } from './support';
import { requestCode, signInWithCode } from './support/sign-in';

test('an e-mailed code signs in, and the session survives a restart', async ({ launchApp }) => {
  const phone = await launchApp({ account: null });

  await signInWithCode(phone.page, ` ${REGULAR_GOLFER_EMAIL.toUpperCase()} `);
  await expect(phone.page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await phone.restart();

  await expect(phone.page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a wrong code is refused and the right one still works', async ({ launchApp }) => {
  const { page } = await launchApp({ account: null });
  const code = await requestCode(page, REGULAR_GOLFER_EMAIL);

  await page.getByLabel('Sign-in code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
  await page.getByLabel('Sign-in code').fill(code);

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a link opened while signed out leads to its screen after sign-in', async ({ launchApp }) => {
  const { page } = await launchApp({ account: null, path: '/privacy' });

  await signInWithCode(page, REGULAR_GOLFER_EMAIL);

  await expect(page.getByRole('heading', { name: 'Privacy notice' })).toBeVisible();
});

test('the privacy notice can be read before signing in', async ({ launchApp }) => {
  const { page } = await launchApp({ account: null });

  await page.getByRole('button', { name: 'Privacy notice' }).click();

  await expect(page.getByText('What we store')).toBeVisible();
});

test('a revoked session returns to sign-in', async ({ launchApp, golfer }) => {
  const phone = await launchApp();
  await golfer.api.post('/auth/sign-out');

  await phone.restart();

  await expect(phone.page.getByText('Sign in or sign up')).toBeVisible();
});

test('a launch without a reachable server stays signed in', async ({ launchApp }) => {
  const phone = await launchApp();
  await phone.page.route(`${API_URL}/**`, (route) => route.abort());

  await Promise.all([phone.page.waitForEvent('requestfailed'), phone.restart()]);

  await expect(phone.page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a Korean phone gets the sign-in screen and e-mail in Korean', async ({ launchApp }) => {
  const { page } = await launchApp({ account: null, locale: 'ko-KR' });
  const email = createEmail();

  await page.getByLabel('이메일', { exact: true }).fill(email);
  await page.getByRole('button', { name: '인증번호 받기' }).click();

  await expect(page.getByText('인증번호 입력')).toBeVisible();
  expect((await getLatestMail(email)).subject).toContain('로그인 인증번호');
});
