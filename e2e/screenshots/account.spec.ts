import { createEmail, createGolfer, expect, signIn, test } from '../support';
import { openCrashingScreen, sendSupportMessage, sendSupportReply } from '../support/account';
import { getButton } from '../support/locators';

test('first run', async ({ launchApp }) => {
  const account = await signIn(createEmail());
  const phone = await launchApp({ account, simulator: { permission: 'undetermined' } });
  await phone.page.getByLabel('Name', { exact: true }).fill('Mina Park');
  await phone.screenshot('first-run-profile');

  await getButton(phone.page, 'Continue').click();
  await expect(phone.page.getByText('Distances need your location')).toBeVisible();
  await phone.screenshot('first-run-location');
});

test('my page', async ({ launchApp }) => {
  const phone = await launchApp({ path: '/my-page' });
  const { page } = phone;
  await expect(page.getByText('Member since')).toBeVisible();
  await phone.screenshot('my-page');

  await getButton(page, 'Export my data').click();
  await phone.screenshot('my-page-export');
  await getButton(page, 'Close').click();
  await getButton(page, 'Sign out').click();
  await phone.screenshot('my-page-sign-out', { variants: false });
});

test('my page with a long name', async ({ launchApp }) => {
  const account = await createGolfer('Maximiliana Featherstonehaugh-Cholmondel');
  const phone = await launchApp({ account, path: '/my-page' });
  await getButton(phone.page, 'Edit name').click();
  await phone.screenshot('my-page-edit-name');
});

for (const name of ['settings', 'privacy', 'attributions', 'delete-account']) {
  test(name, async ({ launchApp }) => {
    const phone = await launchApp({ path: `/${name}` });
    await expect(getButton(phone.page, 'Back')).toBeVisible();
    await phone.screenshot(name);
  });
}

test('adding clubs', async ({ launchApp }) => {
  const phone = await launchApp({ path: '/clubs' });
  const { page } = phone;
  await getButton(page, 'Add a club').click();
  await phone.screenshot('clubs-add', { variants: false });
  await getButton(page, 'Close').click();

  await getButton(page, 'Start with a standard set').click();
  await phone.screenshot('clubs-standard-set');
});

test('support', async ({ launchApp, golfer }) => {
  const phone = await launchApp({ path: '/support' });
  const { page } = phone;
  await expect(page.getByText('How can we help?')).toBeVisible();
  await phone.screenshot('support-empty');

  await sendSupportMessage(page, 'The pin on Lake 7 is shown at the front, but it’s at the back.');
  await expect(page.getByText(/· Sent$/)).toBeVisible();
  await sendSupportReply(
    golfer,
    'Sorry about that. The greenkeeper has just published the new position.',
  );
  await expect(page.getByText('Sorry about that')).toBeVisible();
  await phone.setOnline(false);
  await sendSupportMessage(page, 'That’s it, thank you!');
  await expect(page.getByText(/· Not sent$/)).toBeVisible();
  await expect(page.getByText('You’re offline')).toBeHidden();
  await phone.screenshot('support-chat');
});

test('crash', async ({ launchApp }) => {
  const phone = await launchApp();
  await openCrashingScreen(phone.page);
  await expect(getButton(phone.page, 'Go to Home')).toBeVisible();
  await phone.screenshot('crash');
});
