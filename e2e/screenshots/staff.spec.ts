import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createGolfer, expect } from '../support';
import {
  captureMainPage,
  capturePage,
  captureState,
  captureSubmission,
  waitUntilLoaded,
} from '../support/staff-screenshots';
import {
  clickAt,
  clickButton,
  createCsvFile,
  createDraftCourse,
  expectToast,
  openTab,
  STAFF_URL,
  test,
} from '../support/staff-tool';

const PHONE = { isPhone: true };
const LONG_NAME = 'Zinc Mountain Resort and Country Club, Championship Course';
// A page after the oldest row is empty, although the demo data fills the list.
const END_CURSOR = btoa(JSON.stringify(['2000-01-01T00:00:00Z', randomUUID()]));

async function captureError(page: Page, name: string, buttonName: string): Promise<void> {
  await clickButton(page, buttonName);
  await page.getByRole('alert').first().scrollIntoViewIfNeeded();
  await captureState(page, `${name}-error`);
}

for (const tab of ['details', 'layouts', 'map', 'files', 'restaurants', 'activity']) {
  test(`staff course ${tab}`, async ({ openStaffTool, course }) => {
    const page = await openStaffTool(`/courses/${course.id}/${tab}`, PHONE);
    await captureMainPage(page, `course-${tab}`);
  });
}

for (const name of ['courses', 'new-course', 'imports', 'articles', 'staff', 'activity']) {
  test(`staff page /${name}`, async ({ openStaffTool }) => {
    await captureMainPage(await openStaffTool(`/${name}`, PHONE), name);
  });
}

test('staff empty lists and an unknown page', async ({ openStaffTool }) => {
  const page = await openStaffTool('/courses?text=nowhere', PHONE);
  await capturePage(page, 'courses-empty');
  for (const name of ['articles', 'support', 'activity']) {
    await page.goto(`${STAFF_URL}/${name}?cursor=${END_CURSOR}`);
    await capturePage(page, `${name}-empty`);
  }
  await page.goto(`${STAFF_URL}/none`);
  await capturePage(page, 'not-found');
});

test('staff draft with long names', async ({ openStaffTool, getUploadPath }) => {
  const page = await openStaffTool('/new-course', PHONE);
  await captureError(page, 'new-course', 'Create draft');
  await createDraftCourse(page, LONG_NAME);
  for (const tab of ['Pins', 'Map', 'Files', 'Restaurants', 'Layouts']) {
    await openTab(page, tab);
    await capturePage(page, `course-${tab.toLowerCase()}-empty`);
  }
  await page.getByLabel('Name of the new layout').fill('Mountain Championship Back Nine');
  await clickButton(page, 'Add layout');
  await page.waitForURL(/layout_id/);
  await capturePage(page, 'course-layouts-long-text');
  await page.getByLabel('Stroke index of hole 2').fill('40');
  await captureError(page, 'course-layouts', 'Save scorecard');
  page.on('dialog', (dialog) => dialog.accept());

  await openTab(page, 'Map');
  await waitUntilLoaded(page);
  await clickAt(page.getByRole('img', { name: 'Course map' }), 0.5, 0.8);
  await captureError(page, 'course-map', 'Save hole');
  await captureSubmission(page, 'course-map', () => clickButton(page, 'Save hole'));

  await openTab(page, 'Files');
  await page.getByLabel('Terrain file').setInputFiles(getUploadPath('photo.png'));
  await captureError(page, 'course-files', 'Upload terrain');
  await captureSubmission(page, 'course-files', () => clickButton(page, 'Upload terrain'));

  await openTab(page, 'Restaurants');
  await page.getByLabel('CSV file').setInputFiles(createCsvFile('name,category,lat,lng\nA,B,C,D'));
  await captureError(page, 'course-restaurants', 'Import CSV');

  await page.goto(`${STAFF_URL}/courses?text=zinc`);
  await capturePage(page, 'courses-long-text');
  await page.getByRole('link', { name: LONG_NAME }).first().click();
  await waitUntilLoaded(page);
  await captureSubmission(page, 'course-details', () => clickButton(page, 'Save details'));
  await clickButton(page, 'Delete draft');
  await captureState(page, 'confirmation');
  await clickButton(page.getByRole('dialog'), 'Delete draft');
  await expectToast(page, 'The draft is deleted.');
});

test('staff article', async ({ openStaffTool }) => {
  const page = await openStaffTool('/articles', PHONE);
  await page.getByRole('listitem').first().click();
  await captureMainPage(page, 'article');
  await page.goto(`${STAFF_URL}/articles/new`);
  await capturePage(page, 'article-empty');
  await captureError(page, 'article', 'Save article');
});

test('staff import previews', async ({ openStaffTool, getUploadPath }) => {
  const page = await openStaffTool('/imports', PHONE);
  await page.getByLabel('Map file').setInputFiles(createCsvFile('name'));
  await captureError(page, 'imports', 'Upload and preview');
  await page.getByLabel('Map file').setInputFiles(getUploadPath('alder.geojson'));
  await clickButton(page, 'Upload and preview');
  await page.waitForURL(/imports\/.+/);
  await captureMainPage(page, 'import-preview');
  await page.goto(`${STAFF_URL}/imports`);
  const rows = ['name,region,holes,lat,lng', `"${LONG_NAME}",Gangwon,18,37.6,128.2`, ',,9,,'];
  await page.getByLabel('Catalogue file').setInputFiles(createCsvFile(rows.join('\n')));
  await clickButton(page, 'Upload and check');
  await page.waitForURL(/catalogues/);
  await captureMainPage(page, 'catalogue-preview');
});

test('staff reviews', async ({ openStaffTool, course }) => {
  const page = await openStaffTool('/reviews', PHONE);
  await capturePage(page, 'reviews-empty');
  const { api } = await createGolfer();
  const path = { course_id: course.id };
  const { items } = await api.get('/courses/{course_id}/reviews', { path });
  for (const { id } of items.slice(0, 2)) {
    const body = { reason: 'inaccurate' } as const;
    await api.post('/reviews/{review_id}/reports', { path: { review_id: id }, body });
  }
  await page.reload();
  await captureMainPage(page, 'reviews');
});

test('staff support', async ({ openStaffTool }) => {
  const text = 'My watch shows no distance on the back nine. The phone is in the cart.';
  const { api } = await createGolfer('Alexandria Montgomery-Featherstonehaugh');
  const path = { message_id: randomUUID() };
  await api.put('/support/messages/{message_id}', { path, body: { text } });
  const page = await openStaffTool('/support', PHONE);
  await captureMainPage(page, 'support');
  await page.getByRole('link', { name: text }).first().click();
  await page.waitForURL(/support\/.+/);
  await waitUntilLoaded(page);
  await page.getByLabel('Reply').fill('Keep the phone within about 10 m of the watch.');
  await captureSubmission(page, 'support-conversation', () => clickButton(page, 'Send reply'));
  await clickButton(page, 'Send reply');
  await expect(page.locator('.message')).toHaveCount(2);
  await captureMainPage(page, 'support-conversation');
});
