import { expect, test } from './support';
import { getCourseRow, listCourseRows } from './support/courses';
import { getButton } from './support/locators';
import { startRound } from './support/rounds';

test('acceptance 11: with location denied, Home prompts for settings and lists courses', async ({
  launchApp,
}) => {
  const phone = await launchApp({ simulator: { permission: 'denied' } });

  await getButton(phone.page, 'Open settings').click();

  expect((await phone.getLog()).settingsOpenCount).toBe(1);
  await expect(getCourseRow(phone.page, 'Pine Lake')).toBeVisible();
});

test('Home lists the nearest course first and opens it', async ({ launchApp }) => {
  const { page } = await launchApp({ simulator: { position: { lat: 33.36, lng: 126.4 } } });
  await expect(listCourseRows(page).first()).toHaveAccessibleName(/^Basalt Links.*4\.0 km$/);

  await listCourseRows(page).first().click();

  await expect(page.getByRole('heading', { name: 'Basalt Links' })).toBeVisible();
});

test('the forecast course is changed and remembered after a restart', async ({ launchApp }) => {
  const phone = await launchApp();
  const { page } = phone;
  const heading = page.getByRole('heading', { name: 'This week · Lotus River' });
  await getButton(page, 'Change the forecast course').click();
  await page.getByRole('searchbox').fill('lotus');
  await getCourseRow(page, 'Lotus River').click();
  await expect(heading).toBeVisible();

  await phone.restart();

  await expect(heading).toBeVisible();
});

test('on a course, Home offers a round there', async ({ launchApp, course }) => {
  const { page } = await launchApp();

  await getButton(page, 'Play a round at Pine Lake').click();

  await expect(page).toHaveURL(`/course/${course.id}/start`);
});

test('the active round is resumed from Home', async ({ launchApp, golfer, course }) => {
  await startRound(golfer, course);
  const { page } = await launchApp({ path: '/round' });
  await getButton(page, 'Minimise round').click();

  await getButton(page, 'Resume your round at Pine Lake, hole 1').click();

  await expect(page).toHaveURL('/round');
});

test('offline, Home keeps its courses and forecast and shows their age', async ({ launchApp }) => {
  const phone = await launchApp();
  const { page } = phone;
  await expect(page.getByText('Today', { exact: true })).toBeVisible();
  await page.clock.install();
  await page.clock.fastForward('10:00');
  await phone.setOnline(false);

  await phone.restart();

  await expect(page.getByText(/Last updated 10 minutes ago/)).toBeVisible();
  await expect(getCourseRow(page, 'Pine Lake')).toBeVisible();
  await expect(page.getByRole('button', { name: /chance of rain/ }).first()).toBeVisible();
});

test('an article opens from the list with its Markdown rendered', async ({ launchApp }) => {
  const { page } = await launchApp();
  await getButton(page, 'See all articles').click();

  await getButton(page, 'Your first winter golf trip').click();

  await expect(page.getByRole('heading', { name: 'Your first winter golf trip' })).toBeVisible();
  await expect(page.getByText('Where and when', { exact: true })).toBeVisible();
});
