import type { Locator } from '@playwright/test';

import { expect, REGULAR_GOLFER_EMAIL, signIn, test } from '../support';
import { getButton } from '../support/locators';
import { getHistoryRows, getTile } from '../support/history';
import { waitForHoleImage } from '../support/hole-view';
import { playRound, startRound } from '../support/rounds';
import { captureLargeTextScreenshots } from '../support/screenshots';

const SINGLE = { variants: false };

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('history of a season', async ({ launchApp }) => {
  const phone = await launchApp({ path: '/history', account: await signIn(REGULAR_GOLFER_EMAIL) });
  const { page } = phone;
  await expect(getTile(page, 'Average')).toBeVisible();
  await phone.screenshot('history');

  await page.getByRole('radio', { name: 'Fairways' }).click();
  await page
    .getByLabel(/^Fairways: /)
    .first()
    .tap();
  await phone.screenshot('history-fairways', SINGLE);

  await scrollToTop(getHistoryRows(page).nth(1));
  await phone.screenshot('history-rounds', SINGLE);

  await phone.open('/handicap');
  await expect(page.getByText('Score differentials')).toBeVisible();
  await phone.screenshot('handicap');
  await captureLargeTextScreenshots(page, 'handicap');
});

test('history of a new golfer', async ({ launchApp, golfer, course }) => {
  const phone = await launchApp({ path: '/history' });
  await expect(phone.page.getByText('No rounds yet')).toBeVisible();
  await phone.screenshot('history-empty', SINGLE);

  await playRound(golfer, course, 18, { tee: null });
  await playRound(golfer, course, 5);
  await phone.open('/history');
  await expect(getTile(phone.page, 'Average')).toBeVisible();
  await phone.screenshot('history-first-round', SINGLE);

  await playRound(golfer, course);
  await phone.open('/handicap');
  await expect(phone.page.getByText('Complete 2 more')).toBeVisible();
  await phone.screenshot('handicap-missing', SINGLE);
});

test('round review', async ({ launchApp }) => {
  const phone = await launchApp({ path: '/history', account: await signIn(REGULAR_GOLFER_EMAIL) });
  const { page } = phone;
  await getHistoryRows(page).first().click();
  await expect(getTile(page, 'Greens')).toBeVisible();
  await waitForHoleImage(page);
  await phone.screenshot('review');
  await getButton(page, 'Edit scores').click();
  await phone.screenshot('review-editing', { variants: false });

  await scrollToTop(page.getByRole('heading', { name: 'Scoring' }));
  await phone.screenshot('review-statistics');

  await getButton(page, 'Back').click();
  await getHistoryRows(page).nth(2).click();
  await page.getByRole('radio', { name: 'Mina' }).click();
  await phone.screenshot('review-partners', SINGLE);
});

test('round review without scores, and without a round', async ({ launchApp, golfer, course }) => {
  const roundId = await startRound(golfer, course);
  await startRound(golfer, course);
  const phone = await launchApp({ path: `/rounds/${roundId}` });
  await expect(phone.page.getByText('Abandoned round')).toBeVisible();
  await phone.screenshot('review-abandoned', SINGLE);

  await phone.open('/rounds/unknown');
  await expect(phone.page.getByText('Round not found')).toBeVisible();
  await phone.screenshot('review-not-found', SINGLE);
});
