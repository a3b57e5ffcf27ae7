import type { DevCourse } from '../dev/mobile/courses';
import { expect, getHole, test, type Phone } from './support';
import { getHoleTitle } from './support/hole-view';
import { startRound } from './support/rounds';

/** The 20 s stop that counts as putting, after the 5 s over which positions are averaged. */
const PUTTING_DURATION_MS = 28_000;

test.beforeEach(({ golfer, course }) => startRound(golfer, course));

async function walkToSecondTee(phone: Phone, course: DevCourse): Promise<void> {
  await phone.moveTo(getHole(course, 1), 'green');
  await expect(phone.page.getByTestId('distance-target')).toHaveText(/^\d\d?$/);
  await phone.page.waitForTimeout(PUTTING_DURATION_MS);
  await phone.moveTo(getHole(course, 2), 'tee');
  await expect(getHoleTitle(phone.page, 2)).toBeVisible({ timeout: 20_000 });
}

test('an automatic advance offers the score of the hole just left', async ({
  launchApp,
  course,
}) => {
  const phone = await launchApp({ path: '/round' });
  await walkToSecondTee(phone, course);

  await phone.page.getByRole('button', { name: 'Score hole 1' }).click();

  await expect(getHoleTitle(phone.page, 1)).toBeVisible();
});

test("the dev drawer's walk ends with an automatic advance", async ({ launchApp }) => {
  test.slow();
  const { page } = await launchApp({ path: '/round', simulator: { isDrawerHidden: false } });
  await page.getByRole('button', { name: 'Developer tools' }).click();

  await page.getByRole('button', { name: 'Walk the hole' }).click();

  await expect(getHoleTitle(page, 2)).toBeVisible({ timeout: 120_000 });
});

test('an undone advance does not repeat while the golfer stays on the tee', async ({
  launchApp,
  course,
}) => {
  const phone = await launchApp({ path: '/round' });
  await walkToSecondTee(phone, course);

  await phone.page.getByRole('button', { name: 'Undo' }).click();
  await phone.page.waitForTimeout(8000);

  await expect(getHoleTitle(phone.page, 1)).toBeVisible();
});

test('the app opens on Home after the golfer has left Hole View', async ({ launchApp }) => {
  const phone = await launchApp({ path: '/round' });
  const homeTab = phone.page.getByRole('tab', { name: 'Home' });
  await phone.page.getByRole('button', { name: 'Minimise round' }).click();
  await expect(homeTab).toBeVisible();

  await phone.restart();
  await phone.page.waitForLoadState('networkidle');

  await expect(homeTab).toBeVisible();
});
