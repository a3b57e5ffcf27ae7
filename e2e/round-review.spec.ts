import type { Page } from '@playwright/test';

import { createGolfer, expect, test } from './support';
import { getButton } from './support/locators';
import { getTile } from './support/history';
import { acceptInvitation, fetchInviteCode } from './support/invitations';
import { finishRound, playRound, startRound } from './support/rounds';
import { enterScore, getCell, selectChoice } from './support/scoring';

const NINE = { layoutId: null, pars: [4, 3, 5, 4, 4, 3, 4, 5, 4] };

async function enterStrokesAndPutts(page: Page, hole: number, strokes: number, putts: number) {
  await getCell(page, 'You', hole).click();
  await selectChoice(page, 'Strokes', strokes);
  await selectChoice(page, 'Putts', putts);
  await getButton(page, 'Done').click();
}

test('acceptance 5: 4/2, 3/1 and 6/3 on pars 4, 3 and 5 are greens in regulation 2 of 3', async ({
  launchApp,
  golfer,
  course,
}) => {
  await startRound(golfer, course, { nines: [NINE] });
  const { page } = await launchApp({ path: '/round/scorecard' });
  await enterStrokesAndPutts(page, 1, 4, 2);
  await enterStrokesAndPutts(page, 2, 3, 1);
  await enterStrokesAndPutts(page, 3, 6, 3);

  await getButton(page, 'Finish round').click();
  await getButton(page, 'Finish').click();

  await expect(getTile(page, 'Greens')).toContainText('2 of 3');
});

test('acceptance 6: the fairway rate is a dash when no fairway is recorded', async ({
  launchApp,
  golfer,
  course,
}) => {
  const { page } = await launchApp({ path: `/rounds/${await playRound(golfer, course)}` });

  await expect(getTile(page, 'Fairways')).toContainText('—');
});

test('a score edited in Round Review changes the total', async ({ launchApp, golfer, course }) => {
  const roundId = await playRound(golfer, course, 1);
  const { page } = await launchApp({ path: `/rounds/${roundId}` });

  await getButton(page, 'Edit scores').click();
  await enterScore(page, 1, 6);

  await expect(page.getByRole('group', { name: /^Score 6,/ })).toBeVisible();
});

test('the delete confirmation names the partner, who then sees that the round is deleted', async ({
  launchApp,
  golfer,
  course,
}) => {
  const partner = await createGolfer('Joon Lee');
  const roundId = await startRound(golfer, course);
  await acceptInvitation(partner, await fetchInviteCode(golfer, roundId));
  await finishRound(golfer, roundId);
  const { page } = await launchApp({ path: `/rounds/${roundId}` });
  const partnerPhone = await launchApp({ path: `/rounds/${roundId}`, account: partner });
  await expect(partnerPhone.page.getByText('Played with')).toBeVisible();

  await getButton(page, 'Delete round').click();
  await expect(page.getByText('It is also deleted for Joon Lee.')).toBeVisible();
  await getButton(page, 'Delete round').last().click();

  await expect(partnerPhone.page.getByRole('heading', { name: 'Round deleted' })).toBeVisible();
});

test('an abandoned round can be marked as finished', async ({ launchApp, golfer, course }) => {
  const roundId = await startRound(golfer, course);
  await startRound(golfer, course);
  const { page } = await launchApp({ path: `/rounds/${roundId}` });

  await getButton(page, 'Mark as finished').click();
  await getButton(page, 'Finish').click();

  await expect(page.getByText('Abandoned round')).toBeHidden();
});

test("another golfer's round is not found", async ({ launchApp, course }) => {
  const roundId = await playRound(await createGolfer(), course);

  const { page } = await launchApp({ path: `/rounds/${roundId}` });

  await expect(page.getByText('Round not found')).toBeVisible();
});

test('a review of the course is posted from Round Review', async ({
  launchApp,
  golfer,
  course,
}) => {
  const { page } = await launchApp({ path: `/rounds/${await playRound(golfer, course)}` });

  await page.getByRole('button', { name: /^Review this course/ }).click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await getButton(page, 'Post review').click();

  await expect(getButton(page, 'Edit your review')).toBeVisible();
  const path = { course_id: course.id };
  const review = await golfer.api.get('/courses/{course_id}/reviews/mine', { path });
  expect(review?.rating).toBe(4);
});
