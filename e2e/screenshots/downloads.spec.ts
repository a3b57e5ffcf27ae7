import { expect, getCourse, test } from '../support';
import { waitUntilDownloaded } from '../support/downloads';
import { captureLargeTextScreenshots } from '../support/screenshots';

test('Downloaded courses', async ({ launchApp, course }) => {
  const phone = await launchApp({ path: '/downloads' });
  await expect(phone.page.getByText('No downloaded courses')).toBeVisible();
  await phone.screenshot('downloads-empty', { variants: false });

  for (const { id } of [await getCourse('Willow Bend'), course]) {
    await phone.open(`/course/${id}`);
    await phone.page.getByRole('button', { name: /^Download for offline play/ }).click();
    await waitUntilDownloaded(phone.page);
  }
  await phone.page.route(/\.json$/, (route) => route.abort());
  await phone.open(`/course/${(await getCourse('Granite Ridge')).id}`);
  await phone.page.getByRole('button', { name: /^Download for offline play/ }).click();
  await phone.page.getByRole('button', { name: /^Resume download/ }).scrollIntoViewIfNeeded();
  await phone.screenshot('downloads-interrupted', { variants: false });

  await phone.open('/downloads');
  await expect(phone.page.getByRole('button', { name: 'Remove all' })).toBeVisible();
  await phone.screenshot('downloads');
  await captureLargeTextScreenshots(phone.page, 'downloads');
});
