import { createEmail, expect, test } from '../support';
import { requestCode } from '../support/sign-in';

test('sign-in', async ({ launchApp }) => {
  const phone = await launchApp({ account: null });
  const { page } = phone;
  await expect(page.getByText('Sign in or sign up')).toBeVisible();
  await phone.screenshot('sign-in');

  const code = await requestCode(page, createEmail());
  await page.getByLabel('Sign-in code').fill('481');
  await phone.screenshot('sign-in-code');

  await page.getByLabel('Sign-in code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await phone.screenshot('sign-in-wrong-code', { variants: false });
});

test('sign-in after the session ended, without a connection', async ({ launchApp, golfer }) => {
  const phone = await launchApp();
  const { page } = phone;
  await golfer.api.post('/auth/sign-out');
  await phone.restart();
  await expect(page.getByText('You’ve been signed out')).toBeVisible();
  await phone.setOnline(false);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await phone.screenshot('sign-in-expired-offline', { variants: false });
});

test('dev drawer', async ({ launchApp }) => {
  const phone = await launchApp({ simulator: { isDrawerHidden: false } });
  await phone.page.getByRole('button', { name: 'Developer tools' }).click();
  await expect(phone.page.getByRole('button', { name: 'Walk the hole' })).toBeVisible();
  await phone.screenshot('dev-drawer', { variants: false });
});
