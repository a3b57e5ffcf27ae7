import { expect, getCourse, getGreenPath, getHole, test } from './support';
import { waitUntilDownloaded } from './support/downloads';
import { getHoleTitle } from './support/hole-view';
import { startRound } from './support/rounds';

test('an app that is killed offline reopens on the current hole with image and distances', async ({
  launchApp,
  golfer,
  course,
}) => {
  await startRound(golfer, course);
  const phone = await launchApp({ path: `/course/${course.id}` });
  const { page } = phone;
  await waitUntilDownloaded(page);
  await phone.open('/round');
  await page.getByRole('button', { name: 'Next hole' }).click();
  await phone.moveTo(getHole(course, 2), 'tee');
  await expect(getHoleTitle(page, 2)).toBeVisible();
  await phone.setOnline(false);

  await phone.restart();

  await expect(getHoleTitle(page, 2)).toBeVisible();
  await expect(page.getByRole('group', { name: /^Pin.* \d+ m/ })).toBeVisible();
  await expect(page.getByTestId('fairway-image').locator('img')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
});

test('a course downloaded from Course Detail has its slope maps offline', async ({
  launchApp,
  course,
}) => {
  const phone = await launchApp({ path: `/course/${course.id}` });
  await phone.page.getByRole('button', { name: /^Download for offline play/ }).click();
  await waitUntilDownloaded(phone.page);
  await phone.setOnline(false);

  await phone.open(getGreenPath(course, 12));

  await expect(phone.page.getByRole('img', { name: 'Slope map of the green' })).toBeVisible();
});

test('a removed download leaves the list', async ({ launchApp }) => {
  const { page } = await launchApp({ path: `/course/${(await getCourse('Willow Bend')).id}` });
  await page.getByRole('button', { name: /^Download for offline play/ }).click();
  await waitUntilDownloaded(page);
  await page.getByText('Ready offline').click();

  await page.getByRole('button', { name: 'Remove Willow Bend' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(page.getByText('No downloaded courses')).toBeVisible();
});
