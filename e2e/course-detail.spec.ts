import { expect, test } from './support';
import { findCourseId, getCourseRow } from './support/courses';
import { getButton } from './support/locators';

test('a layout opens its scorecard with a column per tee', async ({ launchApp, course }) => {
  const { page } = await launchApp({ path: `/course/${course.id}` });

  await getButton(page, /^Lake, 36/).click();

  await expect(page.getByRole('columnheader', { name: 'White' })).toBeVisible();
  await expect(page.getByRole('row').filter({ hasText: 'Tot' })).toContainText('36');
});

test('a forecast day lists its hours from 05:00 at the course', async ({ launchApp, golfer }) => {
  const { page } = await launchApp({
    path: `/course/${await findCourseId(golfer, 'Lotus River')}`,
  });
  const days = getButton(page, /chance of rain/);
  await expect(days).toHaveCount(7);

  await days.nth(1).click();

  await expect(page.getByRole('listitem')).toHaveCount(19);
  await expect(page.getByRole('listitem').first()).toHaveAccessibleName(/^05:00/);
});

test('an overseas course shows its local time and trip notes', async ({ launchApp, golfer }) => {
  const phone = await launchApp();
  await phone.page.clock.setFixedTime('2027-01-10T03:15:00Z');

  await phone.open(`/course/${await findCourseId(golfer, 'Lotus River')}`);

  await expect(phone.page.getByText('10:15', { exact: true })).toBeVisible();
  await expect(phone.page.getByText(/Thirty minutes from Chiang Mai airport/)).toBeVisible();
});

test('restaurants show their category and distance', async ({ launchApp, course }) => {
  const { page } = await launchApp({ path: `/course/${course.id}` });

  await getButton(page, 'See all').click();

  await expect(page.getByRole('dialog').getByText(/^Korean barbecue · [\d.]+ km$/)).toBeVisible();
});

test('Book online opens the booking link', async ({ launchApp, course }) => {
  const { page } = await launchApp({ path: `/course/${course.id}` });
  const bookingUrl = 'https://pinelake.example.com/tee-times';
  await page.context().route(bookingUrl, (route) => route.fulfill({ body: 'Tee times' }));
  await getButton(page, 'Book').click();
  const request = page.context().waitForEvent('request', (item) => item.isNavigationRequest());

  await getButton(page, /^Book online/).click();

  expect((await request).url()).toBe(bookingUrl);
});

test('a favourite is listed, and leaves the list when removed', async ({ launchApp }) => {
  const { page } = await launchApp({ path: '/courses' });
  await getCourseRow(page, 'Willow Bend').click();
  await getButton(page, 'Add to favourites').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Favourites').click();
  await getCourseRow(page, 'Willow Bend').click();

  await getButton(page, 'Remove from favourites').click();
  await getButton(page, 'Back').click();

  await expect(page.getByText('No favourites yet')).toBeVisible();
});

test('a course without maps offers a score-only round', async ({ launchApp, golfer }) => {
  const courseId = await findCourseId(golfer, 'Maple Hollow');
  const { page } = await launchApp({ path: `/course/${courseId}` });
  await expect(page.getByText(/no GPS maps yet/)).toBeVisible();

  await getButton(page, 'Start round').click();

  await expect(page).toHaveURL(`/course/${courseId}/start`);
});

test('a link to an unknown course says that it was not found', async ({ launchApp }) => {
  const { page } = await launchApp({ path: '/course/00000000-0000-0000-0000-000000000000' });

  await expect(page.getByRole('heading', { name: 'Not found' })).toBeVisible();
});
