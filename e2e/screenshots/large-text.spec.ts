import { expect, getHole, REGULAR_GOLFER_EMAIL, signIn, test } from '../support';
import { getButton } from '../support/guide';
import { getHistoryRows, getTile } from '../support/history';
import { waitForHoleMarks } from '../support/hole-view';
import { addGuests, scoreBogeys, startRound } from '../support/rounds';
import { getCell } from '../support/scoring';
import { captureLargeTextScreenshots } from '../support/screenshots';

test('home, course detail and start round in large text', async ({ launchApp, course }) => {
  const phone = await launchApp();
  const { page } = phone;
  await expect(page.getByText('Today', { exact: true })).toBeVisible();
  await captureLargeTextScreenshots(page, 'home');

  await phone.open(`/course/${course.id}`);
  await expect(page.getByText('Today', { exact: true })).toBeVisible();
  await captureLargeTextScreenshots(page, 'course');

  await phone.open(`/course/${course.id}/start`);
  await expect(getButton(page, 'Add guest')).toBeVisible();
  await captureLargeTextScreenshots(page, 'start-round');
});

test('history, round review and my page in large text', async ({ launchApp }) => {
  const phone = await launchApp({ path: '/history', account: await signIn(REGULAR_GOLFER_EMAIL) });
  const { page } = phone;
  await expect(getTile(page, 'Average')).toBeVisible();
  await captureLargeTextScreenshots(page, 'history');

  await getHistoryRows(page).first().click();
  await expect(getTile(page, 'Greens')).toBeVisible();
  await captureLargeTextScreenshots(page, 'review');

  await phone.open('/my-page');
  await expect(page.getByText('Member since')).toBeVisible();
  await captureLargeTextScreenshots(page, 'my-page');
});

test('a round in large text', async ({ launchApp, golfer, course }) => {
  test.slow();
  const roundId = await startRound(golfer, course);
  await scoreBogeys(golfer, course, roundId, 3);
  await addGuests(golfer, roundId, ['Christopher']);
  const phone = await launchApp({ path: '/round' });
  const { page } = phone;
  await phone.moveTo(getHole(course, 4), 'tee');
  await waitForHoleMarks(page);
  await captureLargeTextScreenshots(page, 'hole-view');

  await getButton(page, 'Numbers').click();
  await captureLargeTextScreenshots(page, 'hole-view-numbers');

  await page.getByRole('button', { name: 'Green', exact: true }).click();
  await expect(page.getByRole('img', { name: 'Slope map of the green' })).toBeVisible();
  await captureLargeTextScreenshots(page, 'green');

  await phone.open('/round/scorecard');
  await expect(page.getByText('Christopher').first()).toBeVisible();
  await captureLargeTextScreenshots(page, 'scorecard');

  await getCell(page, 'Christopher', 1).click();
  await captureLargeTextScreenshots(page, 'score-entry');
});
