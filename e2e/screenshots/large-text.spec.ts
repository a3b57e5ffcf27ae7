import { createEmail, expect, getHole, REGULAR_GOLFER_EMAIL, signIn, test } from '../support';
import { sendSupportMessage } from '../support/account';
import { getCourseRow } from '../support/courses';
import { getButton } from '../support/locators';
import { getHistoryRows, getTile } from '../support/history';
import { waitForHoleMarks } from '../support/hole-view';
import { addGuests, scoreBogeys, startRound } from '../support/rounds';
import { getCell } from '../support/scoring';
import { captureLargeTextScreenshots } from '../support/screenshots';
import { requestCode } from '../support/sign-in';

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

  await getButton(page, 'Downloads').evaluate((element) => element.scrollIntoView());
  await captureLargeTextScreenshots(page, 'my-page-menu');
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

test('sign-in in large text', async ({ launchApp }) => {
  const { page } = await launchApp({ account: null });
  await expect(getButton(page, 'Continue with Kakao')).toBeVisible();
  await captureLargeTextScreenshots(page, 'sign-in');

  await requestCode(page, createEmail());
  await captureLargeTextScreenshots(page, 'sign-in-code');
});

test('search, hourly weather and the review form in large text', async ({ launchApp, course }) => {
  const phone = await launchApp({ path: '/courses' });
  const { page } = phone;
  await expect(getCourseRow(page, 'Pine Lake')).toBeVisible();
  await captureLargeTextScreenshots(page, 'search');

  await phone.open(`/course/${course.id}`);
  await getButton(page, /chance of rain/)
    .nth(1)
    .click();
  await captureLargeTextScreenshots(page, 'course-hourly-weather');

  await phone.open(`/course/${course.id}/reviews`);
  await getButton(page, 'Write review').click();
  await captureLargeTextScreenshots(page, 'review-form');
});

test('settings, clubs and account deletion in large text', async ({ launchApp }) => {
  const phone = await launchApp({ path: '/settings', account: await signIn(REGULAR_GOLFER_EMAIL) });
  const { page } = phone;
  await expect(page.getByRole('radio', { name: 'Yards' })).toBeVisible();
  await captureLargeTextScreenshots(page, 'settings');

  await phone.open('/clubs');
  await expect(getButton(page, /^Driver/)).toBeVisible();
  await captureLargeTextScreenshots(page, 'clubs');

  await phone.open('/delete-account');
  await getButton(page, 'Delete my account').click();
  await captureLargeTextScreenshots(page, 'delete-account');
});

test('support in large text', async ({ launchApp }) => {
  const phone = await launchApp({ path: '/support', simulator: { isOnline: false } });
  await sendSupportMessage(phone.page, 'The pin on Lake 7 looks wrong.');
  await expect(getButton(phone.page, 'Delete')).toBeVisible();
  await expect(phone.page.getByText('You’re offline')).toBeHidden();
  await captureLargeTextScreenshots(phone.page, 'support');
});
