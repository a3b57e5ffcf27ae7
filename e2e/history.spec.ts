import type { Page } from '@playwright/test';

import { expect, REGULAR_GOLFER_EMAIL, signIn, test } from './support';
import { getButton } from './support/locators';
import { getHistoryRows, getTile } from './support/history';
import { playRound, startRound } from './support/rounds';
import { enterScore, getCell } from './support/scoring';

/** The app fetches History and stores it in the background, which no screen shows. */
const CACHE_WRITE_DELAY_MS = 1500;

async function deleteFirstRound(page: Page) {
  await getHistoryRows(page).first().click();
  await getButton(page, 'Delete round').click();
  await getButton(page, 'Delete round').last().click();
  await expect(page).toHaveURL('/history');
}

test('acceptance 12: a round deleted from History is gone after a restart', async ({
  launchApp,
  golfer,
  course,
}) => {
  await playRound(golfer, course);
  const phone = await launchApp({ path: '/history' });

  await deleteFirstRound(phone.page);
  await phone.open('/history');

  await expect(phone.page.getByText('No rounds yet')).toBeVisible();
  await expect.poll(async () => (await golfer.api.get('/me/rounds')).items).toEqual([]);
});

test('a round deleted offline stays out of the stored list after a restart', async ({
  launchApp,
  golfer,
  course,
}) => {
  await playRound(golfer, course, 9);
  const phone = await launchApp({ path: `/rounds/${await playRound(golfer, course)}` });
  await expect(getTile(phone.page, 'Greens')).toBeVisible();
  await phone.page.waitForTimeout(CACHE_WRITE_DELAY_MS);
  await phone.setOnline(false);
  await phone.open('/history');

  await deleteFirstRound(phone.page);
  await phone.open('/history');

  await expect(getHistoryRows(phone.page)).toHaveText([/9 holes/]);
});

test('a round finished offline is listed, and counts once it is sent', async ({
  launchApp,
  golfer,
  course,
}) => {
  await startRound(golfer, course);
  const phone = await launchApp({ path: '/round/scorecard' });
  const { page } = phone;
  await expect(getCell(page, 'You', 1)).toBeVisible();
  await phone.setOnline(false);
  await enterScore(page, 1, 5);
  await getButton(page, 'Finish round').click();
  await getButton(page, 'Finish').click();
  await expect(getTile(page, 'Greens')).toBeVisible();
  await phone.open('/history');
  await expect(getHistoryRows(page)).toHaveText([/Not sent yet/]);

  await phone.setOnline(true);

  await expect(getTile(page, 'Average')).toBeVisible();
  await expect(getHistoryRows(page)).not.toHaveText([/Not sent yet/]);
});

test('a nine-hole round has its own average', async ({ launchApp, golfer, course }) => {
  await playRound(golfer, course);
  await playRound(golfer, course, 9);
  const { page } = await launchApp({ path: '/history' });
  await expect(getTile(page, 'Average')).toContainText('90.0');

  await page.getByRole('radio', { name: '9 holes' }).click();

  await expect(getTile(page, 'Average')).toContainText('45.0');
});

test('the handicap estimate says what is missing', async ({ launchApp, golfer, course }) => {
  await playRound(golfer, course);
  await playRound(golfer, course, 18, { tee: null });
  const { page } = await launchApp({ path: '/history' });

  await getButton(page, /^HCP est\./).click();

  await expect(page.getByText('Complete 2 more 18-hole rounds')).toBeVisible();
  await expect(page.getByText('1 of your rounds doesn’t count')).toBeVisible();
});

test('scrolling loads the whole season', async ({ launchApp }) => {
  const { page } = await launchApp({
    path: '/history',
    account: await signIn(REGULAR_GOLFER_EMAIL),
  });

  await expect(async () => {
    await getHistoryRows(page).last().scrollIntoViewIfNeeded();
    expect(await getHistoryRows(page).count()).toBe(25);
  }).toPass();
});
