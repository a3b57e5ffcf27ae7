import type { Page } from '@playwright/test';

import { createEmail, expect, test } from './support';
import { openCrashingScreen } from './support/account';
import { getButton } from './support/locators';
import { startRound } from './support/rounds';
import { signInWithCode } from './support/sign-in';

const SIGN_IN_TITLE = 'Sign in or sign up';

/** The AsyncStorage keys and file paths that belong to any user. */
function listUserData(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const files = await (await caches.open('pinward-files')).keys();
    const names = [...Object.keys(localStorage), ...files.map(({ url }) => url)];
    return names.filter((name) => /users\/|session/.test(name));
  });
}

async function confirmDeletion(page: Page): Promise<void> {
  await getButton(page, 'Delete my account').click();
  await expect(page.getByRole('dialog')).toContainText('unused watch passes');
  await getButton(page, 'Delete permanently').click();
}

test('a new account chooses a name and unit, and then meets the location prompt', async ({
  launchApp,
}) => {
  const { page } = await launchApp({ account: null, simulator: { permission: 'undetermined' } });
  await signInWithCode(page, createEmail());

  await getButton(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a name.');
  await page.getByLabel('Name', { exact: true }).fill(' Jun Lee ');
  await page.getByRole('radio', { name: 'Yards' }).click();
  await getButton(page, 'Continue').click();
  await expect(page.getByText('Distances need your location')).toBeVisible();
  await getButton(page, 'Continue').click();

  await expect(page.getByText('Here', { exact: true })).toBeVisible();
  await page.getByRole('tab', { name: 'My page' }).click();
  await expect(page.getByText('Jun Lee', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Settings, Yards')).toBeVisible();
});

test('a changed name is shown and saved on the server', async ({ launchApp, golfer }) => {
  const { page } = await launchApp({ path: '/my-page' });

  await getButton(page, 'Edit name').click();
  await page.getByLabel('Name', { exact: true }).fill('박민아');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('박민아', { exact: true })).toBeVisible();
  expect((await golfer.api.get('/me')).displayName).toBe('박민아');
});

test('settings survive a restart, and the language reaches the account', async ({
  launchApp,
  golfer,
}) => {
  const phone = await launchApp({ path: '/settings' });
  const { page } = phone;

  await page.getByRole('switch', { name: 'Keep the screen on' }).click();
  await page.getByRole('radio', { name: 'Light' }).click();
  await page.getByRole('radio', { name: '한국어' }).click();
  await phone.open('/settings');

  await expect(page.getByRole('radio', { name: '라이트' })).toBeChecked();
  await expect(page.getByRole('switch', { name: '화면 켜짐 유지' })).not.toBeChecked();
  await expect.poll(async () => (await golfer.api.get('/me')).locale).toBe('ko');
});

test('each My page link opens its screen', async ({ launchApp }) => {
  const { page } = await launchApp({ path: '/my-page' });
  const headingsByLink = {
    Favourites: 'Favourites',
    'My reviews': 'My reviews',
    Downloads: /Download/,
    'Privacy notice': 'Privacy notice',
    'Data and credits': 'Data and credits',
  };

  for (const [link, heading] of Object.entries(headingsByLink)) {
    await getButton(page, link).click();
    await expect(page.getByRole('heading', { name: heading }).first()).toBeVisible();
    await getButton(page, 'Back').click();
  }
});

test('signing out revokes the session', async ({ launchApp, golfer }) => {
  const { page } = await launchApp({ path: '/my-page' });

  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText(SIGN_IN_TITLE)).toBeVisible();
  await expect.poll(() => golfer.api.get('/me').catch((error) => error.status)).toBe(401);
});

test('exporting rounds shares a CSV file', async ({ launchApp, golfer, course }) => {
  await startRound(golfer, course);
  const phone = await launchApp({ path: '/my-page' });

  await getButton(phone.page, 'Export my data').click();
  await getButton(phone.page, /^Rounds/).click();

  await expect
    .poll(async () => (await phone.getLog()).sharedFiles)
    .toMatchObject([{ mimeType: 'text/csv' }]);
  const [file] = (await phone.getLog()).sharedFiles;
  const lines = String(await phone.readFile(String(file?.uri)))
    .trim()
    .split('\r\n');
  expect(lines).toHaveLength(19);
  expect(lines[1]).toContain(course.name);
});

test('an export without a network says so', async ({ launchApp }) => {
  const phone = await launchApp({ path: '/my-page' });
  await phone.setOnline(false);

  await getButton(phone.page, 'Export my data').click();
  await getButton(phone.page, /^Shots/).click();

  await expect(phone.page.getByText('The export didn’t finish')).toBeVisible();
});

test('deleting the account signs out and clears every phone', async ({
  launchApp,
  golfer,
  course,
}) => {
  await startRound(golfer, course);
  const otherPhone = await launchApp();
  const { page } = await launchApp({ path: '/delete-account' });
  await expect.poll(() => listUserData(page)).toContainEqual(expect.stringContaining(course.id));

  await confirmDeletion(page);

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(otherPhone.page.getByText(SIGN_IN_TITLE)).toBeVisible();
  await expect(page.getByText('Your account has been deleted.')).toBeHidden();
  await expect(page.getByLabel('E-mail', { exact: true })).toHaveValue('');
  expect(await listUserData(page)).toEqual([]);
  await expect.poll(() => listUserData(otherPhone.page)).toEqual([]);
});

test('a deletion without a network fails and keeps the account', async ({ launchApp, golfer }) => {
  const phone = await launchApp({ path: '/delete-account' });
  await phone.setOnline(false);

  await confirmDeletion(phone.page);

  await expect(phone.page.getByRole('dialog')).toContainText('You’re offline');
  expect((await golfer.api.get('/me')).email).toBe(golfer.user.email);
});

test('a rendering error is reported, and recovery keeps the active round', async ({
  launchApp,
  golfer,
  course,
}) => {
  await startRound(golfer, course);
  const phone = await launchApp();

  await openCrashingScreen(phone.page);
  await getButton(phone.page, 'Go to Home').click();

  await expect(phone.page.getByText('Round in progress')).toBeVisible();
  expect((await phone.getLog()).recordedErrors).toHaveLength(1);
});
