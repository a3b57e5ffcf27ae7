import { randomUUID } from 'node:crypto';

import { createGolfer, expect, getCourse } from './support';
import {
  clickButton,
  createCsvFile,
  createDraftCourse,
  expectToast,
  openTab,
  test,
} from './support/staff-tool';

test('restaurants are added by CSV and by the form', async ({ openStaffTool }) => {
  const page = await openStaffTool('/');
  await createDraftCourse(page, 'Zest Hills');
  await openTab(page, 'Restaurants');

  await page
    .getByLabel('CSV file')
    .setInputFiles(createCsvFile('name,category,lat,lng\nNoodle House,Noodles,37.21,127.2'));
  await clickButton(page, 'Import CSV');
  await expectToast(page, 'Imported 1 restaurant.');
  const values = { Name: 'Far Grill', Category: 'Barbecue', Latitude: '37.25', Longitude: '127.2' };
  for (const [label, value] of Object.entries(values)) await page.getByLabel(label).fill(value);
  await clickButton(page, 'Add restaurant');

  await expect(page.getByRole('listitem')).toHaveText([/Noodle House/, /Far Grill/]);
});

test('an article is previewed, scheduled and given a photo', async ({
  openStaffTool,
  getUploadPath,
}) => {
  const page = await openStaffTool('/articles/new');
  await page.getByLabel('Title').fill('Frost delays');
  await page.getByLabel('Text').fill('## Why we wait\n\nFrozen grass **breaks**.');
  await expect(page.getByRole('heading', { name: 'Why we wait' })).toBeVisible();

  await page.getByRole('radio', { name: 'At a time' }).check();
  await page.getByLabel('Publish time').fill('2099-01-05T07:00');
  await clickButton(page, 'Save article');
  await page.getByLabel('Photo file').setInputFiles(getUploadPath('photo.png'));
  await clickButton(page, 'Upload photo');

  await expect(page.getByRole('img', { name: 'Current photo' })).toBeVisible();
  await expect(page.getByText('Scheduled')).toBeVisible();
});

test('a reported review is removed and the decision is recorded', async ({
  openStaffTool,
  golfer,
}) => {
  const path = { course_id: (await getCourse('Willow Bend')).id };
  const body = { rating: 1, text: 'Cheap balls at my shop' };
  const review = await golfer.api.put('/courses/{course_id}/reviews/mine', { path, body });
  const reporter = await createGolfer();
  await reporter.api.post('/reviews/{review_id}/reports', {
    path: { review_id: review.id },
    body: { reason: 'spam' },
  });
  const page = await openStaffTool('/reviews');

  await clickButton(page.getByRole('article').filter({ hasText: body.text }), 'Remove review');
  await clickButton(page.getByRole('dialog'), 'Remove review');

  await expect(page.getByText(body.text)).toBeHidden();
  await page.getByRole('link', { name: 'Activity' }).click();
  await expect(page.getByRole('listitem').first()).toContainText('Removed a reported review');
});

test('a support reply appears in the open app', async ({ openStaffTool, launchApp, golfer }) => {
  const text = 'My watch shows no distance';
  await golfer.api.put('/support/messages/{message_id}', {
    path: { message_id: randomUUID() },
    body: { text },
  });
  const { page: app } = await launchApp({ path: '/support' });
  const page = await openStaffTool('/support');

  await page.getByRole('link', { name: text }).click();
  await page.getByLabel('Reply').fill('Is the phone nearby?');
  await clickButton(page, 'Send reply');

  await expect(app.getByText('Is the phone nearby?')).toBeVisible();
  await expect(page.getByLabel('Reply')).toBeEmpty();
});
