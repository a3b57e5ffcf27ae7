import { expect, test } from './support';
import { getButton } from './support/locators';
import { addPass, createPurchase } from './support/passes';

const WITH_WATCH = { watchStatus: 'connected' } as const;

test('an annual pass is bought at the store’s price and kept after a restart offline', async ({
  launchApp,
}) => {
  const phone = await launchApp({ path: '/passes', simulator: WITH_WATCH });

  await getButton(phone.page, 'Buy annual · ₩39,000').click();
  await expect(phone.page.getByText('365 days left')).toBeVisible();
  await phone.setOnline(false);
  await phone.open('/passes');

  await expect(phone.page.getByText('365 days left')).toBeVisible();
});

test('a purchase that the store refuses leaves no pass', async ({ launchApp, golfer }) => {
  const { page } = await launchApp({
    path: '/passes',
    simulator: { ...WITH_WATCH, storeAnswer: 'refused' },
  });

  await getButton(page, /Buy annual/).click();

  await expect(page.getByText('The store declined the payment')).toBeVisible();
  expect(await golfer.api.get('/passes')).toEqual({ latestPass: null, unusedDayPassCount: 0 });
});

test('an interrupted purchase is recovered at the next launch', async ({ launchApp, golfer }) => {
  const unfinishedPurchases = [await createPurchase(golfer, 'watch_pass_day')];

  const { page } = await launchApp({ simulator: { unfinishedPurchases } });

  await expect(page.getByText('Watch pass added')).toBeVisible();
  expect((await golfer.api.get('/passes')).unusedDayPassCount).toBe(1);
});

test('the drawer’s watch starts a round, and its shot arrives after a disconnection', async ({
  launchApp,
  golfer,
}) => {
  await addPass(golfer, 'watch_pass_day');
  const { page } = await launchApp({ simulator: { ...WITH_WATCH, isDrawerHidden: false } });
  await getButton(page, 'Developer tools').click();
  await expect(page.getByText('status: signed in true, pass true')).toBeVisible();

  await getButton(page, 'Start on watch').click();
  await expect(page.getByText(/round: 18 holes/)).toBeVisible();
  await page.getByRole('radio', { name: 'Disconnected' }).click();
  await getButton(page, 'Mark watch shot').click();
  await page.getByRole('radio', { name: 'Connected', exact: true }).click();

  await expect
    .poll(async () => (await golfer.api.get('/rounds/active')).round?.shots)
    .toMatchObject([{ source: 'watch' }]);
  await expect.poll(async () => (await golfer.api.get('/passes')).latestPass?.type).toBe('day');
});
