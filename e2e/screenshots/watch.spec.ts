import { expect, test } from '../support';
import { getButton } from '../support/locators';
import { addPass } from '../support/passes';
import { startRound } from '../support/rounds';
import { captureLargeTextScreenshots } from '../support/screenshots';

const OUTCOMES = [
  ['cancelled', 'Purchase cancelled'],
  ['refused', 'The store declined the payment'],
  ['pending', 'Waiting for payment'],
  ['purchased', 'Watch pass added'],
] as const;

test('buying a pass', async ({ launchApp }) => {
  const phone = await launchApp({ path: '/passes', simulator: { watchStatus: 'connected' } });
  const { page } = phone;
  await expect(getButton(page, /Buy annual/)).toBeVisible();
  await phone.screenshot('passes');

  await page.getByRole('radio', { name: /1-day pass/ }).click();
  for (const [storeAnswer, title] of OUTCOMES) {
    await phone.simulate({ storeAnswer });
    await getButton(page, /Buy 1 day/).click();
    await expect(page.getByText(title)).toBeVisible();
    await phone.screenshot(`passes-${storeAnswer}`, { variants: storeAnswer === 'refused' });
  }

  await page.route('**/passes/verify', (route) => route.abort());
  await getButton(page, /Buy 1 day/).click();
  await expect(page.getByText('Paid. Your pass is on its way')).toBeVisible();
  await phone.screenshot('passes-delayed', { variants: false });
  await captureLargeTextScreenshots(page, 'passes-delayed');
});

test('passes without a watch or a store', async ({ launchApp }) => {
  const phone = await launchApp({ path: '/passes' });
  const { page } = phone;
  await expect(page.getByText('No Galaxy Watch found')).toBeVisible();
  await phone.screenshot('passes-no-watch');
  await getButton(page, /Buy annual/).click();
  await expect(getButton(page, 'Buy anyway')).toBeVisible();
  await phone.screenshot('passes-no-watch-dialog', { variants: false });

  await phone.simulate({ storeAnswer: 'unavailable', watchStatus: 'unsupported' });
  await phone.open('/passes');
  await expect(page.getByText(/didn’t send its prices/)).toBeVisible();
  await phone.screenshot('passes-no-store', { variants: false });
});

test('active passes', async ({ launchApp, golfer, course }) => {
  await addPass(golfer, 'watch_pass_day');
  await addPass(golfer, 'watch_pass_day');
  const roundId = await startRound(golfer, course);
  await golfer.api.put('/passes/rounds/{round_id}', { path: { round_id: roundId } });
  const phone = await launchApp({ path: '/passes', simulator: { watchStatus: 'connected' } });
  await expect(phone.page.getByText(/min left/)).toBeVisible();
  await phone.screenshot('passes-day-active');

  await addPass(golfer, 'watch_pass_annual');
  await phone.open('/passes');
  await expect(phone.page.getByText('365 days left')).toBeVisible();
  await phone.setOnline(false);
  await phone.open('/passes');
  await expect(phone.page.getByText(/last updated/i)).toBeVisible();
  await phone.screenshot('passes-annual-offline', { variants: false });
});

test('watch set-up', async ({ launchApp }) => {
  const phone = await launchApp({ path: '/watch' });
  const statuses = [
    ['notPaired', 'No watch found'],
    ['appMissing', 'Watch app not installed'],
    ['unsupported', 'Needs an Android phone'],
    ['connected', 'Connected'],
  ] as const;
  for (const [watchStatus, title] of statuses) {
    await phone.simulate({ watchStatus });
    await expect(phone.page.getByText(title, { exact: true })).toBeVisible();
    await phone.screenshot(`watch-${watchStatus}`, { variants: watchStatus === 'appMissing' });
  }

  await phone.simulate({ isDrawerHidden: false });
  await getButton(phone.page, 'Developer tools').click();
  await phone.page.getByText('Store’s answer').scrollIntoViewIfNeeded();
  await phone.screenshot('dev-drawer-watch', { variants: false });
});
