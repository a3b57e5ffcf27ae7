import { expect, test } from './support';
import { openKakaoLogin } from './support/account';
import { getButton } from './support/locators';

test('Kakao login creates an account without an e-mail address', async ({ launchApp }) => {
  const { page } = await launchApp({ account: null, path: '/my-page' });

  await getButton(await openKakaoLogin(page), 'Agree and continue').click();
  await page.getByLabel('Name', { exact: true }).fill('Jun Lee');
  await getButton(page, 'Continue').click();

  await expect(page.getByText('Signed in with Kakao')).toBeVisible();
});

test('cancelling at the provider returns to sign-in', async ({ launchApp }) => {
  const { page } = await launchApp({ account: null });

  await getButton(await openKakaoLogin(page), 'Cancel').click();

  await expect(page.getByRole('alert')).toContainText('was cancelled');
});

test('closing the browser returns to sign-in', async ({ launchApp }) => {
  const { page } = await launchApp({ account: null });

  await (await openKakaoLogin(page)).close();

  await expect(page.getByRole('alert')).toContainText('was cancelled');
});
