import type { Locator } from '@playwright/test';

import { expect, test } from '../support';
import { findCourseId, getCourseRow } from '../support/courses';
import { getButton } from '../support/locators';
import { scoreBogeys, startRound } from '../support/rounds';

const SINGLE = { variants: false };

function scrollToCentre(locator: Locator): Promise<void> {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('home', async ({ launchApp, golfer, course }) => {
  const phone = await launchApp();
  const { page } = phone;
  await expect(page.getByText('Today', { exact: true })).toBeVisible();
  await phone.screenshot('home');

  await scrollToCentre(getButton(page, 'See all articles'));
  await phone.screenshot('home-lower-sections', SINGLE);

  await scoreBogeys(golfer, course, await startRound(golfer, course), 3);
  await phone.restart();
  await expect(page.getByText('Round in progress')).toBeVisible();
  await phone.screenshot('home-active-round');
});

test('home without location', async ({ launchApp }) => {
  const phone = await launchApp({ simulator: { permission: 'denied' } });
  await expect(phone.page.getByText('Today', { exact: true })).toBeVisible();
  await phone.screenshot('home-location-denied', SINGLE);
});

test('course search', async ({ launchApp }) => {
  const phone = await launchApp({ path: '/courses' });
  const { page } = phone;
  await expect(getCourseRow(page, 'Pine Lake')).toBeVisible();
  await phone.screenshot('search');

  await page.getByRole('searchbox').fill('augusta');
  await page.getByRole('searchbox').press('Enter');
  await expect(page.getByText('No courses found')).toBeVisible();
  await phone.screenshot('search-empty', SINGLE);

  await getButton(page, 'Show all courses').click();
  await expect(page.getByText('Recent searches')).toBeVisible();
  await phone.screenshot('search-recent', SINGLE);

  await getButton(page, 'Favourites').click();
  await expect(page.getByText('No favourites yet')).toBeVisible();
  await phone.screenshot('favourites-empty', SINGLE);
});

test('course detail', async ({ launchApp, course }) => {
  const phone = await launchApp({ path: `/course/${course.id}` });
  const { page } = phone;
  await expect(page.getByText('Today', { exact: true })).toBeVisible();
  await phone.screenshot('course');

  await getButton(page, /^Lake, /).click();
  await phone.screenshot('course-scorecard');
  await getButton(page, 'Close').click();

  await getButton(page, /chance of rain/)
    .nth(1)
    .click();
  await phone.screenshot('course-hourly-weather');
  await getButton(page, 'Close').click();

  await scrollToCentre(getButton(page, /^Read all/));
  await phone.screenshot('course-lower-sections', SINGLE);

  await getButton(page, 'See all').click();
  await phone.screenshot('course-restaurants', SINGLE);
  await getButton(page, 'Close').click();

  await getButton(page, 'Book').click();
  await phone.screenshot('course-booking', SINGLE);
});

test('other kinds of course', async ({ launchApp, golfer }) => {
  const phone = await launchApp({ path: `/course/${await findCourseId(golfer, 'Lotus River')}` });
  await expect(phone.page.getByText('Local time')).toBeVisible();
  await phone.screenshot('course-overseas', SINGLE);

  await phone.open(`/course/${await findCourseId(golfer, 'Maple Hollow')}`);
  await expect(phone.page.getByText('Today', { exact: true })).toBeVisible();
  await phone.screenshot('course-score-only', SINGLE);

  await phone.open('/course/00000000-0000-0000-0000-000000000000');
  await expect(phone.page.getByText('Not found')).toBeVisible();
  await phone.screenshot('course-not-found', SINGLE);
});

test('reviews', async ({ launchApp, course }) => {
  const phone = await launchApp({ path: `/course/${course.id}/reviews` });
  const { page } = phone;
  await getButton(page, /^Report the review/)
    .first()
    .click();
  await phone.screenshot('review-report', SINGLE);
  await getButton(page, 'Close').click();
  await phone.screenshot('reviews', SINGLE);

  await getButton(page, 'Write review').click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox').fill('Quick greens. Take one more club on Lake 4.');
  await phone.screenshot('review-form');

  await getButton(page, 'Close').click();
  await phone.screenshot('review-discard', SINGLE);
});

test('articles', async ({ launchApp }) => {
  const phone = await launchApp({ path: '/articles' });
  const card = getButton(phone.page, 'The wind takes more than it gives');
  await expect(card).toBeVisible();
  await phone.screenshot('articles', SINGLE);

  await card.click();
  await expect(phone.page.getByText('Read it above the trees')).toBeVisible();
  await phone.screenshot('article');
});
