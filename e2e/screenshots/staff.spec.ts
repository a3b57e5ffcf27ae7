import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/scripts/environment';
import { createGolfer, expect, getCourse } from '../support';
import { waitForImages } from '../support/screenshots';
import {
  clickAt,
  clickButton,
  createCsvFile,
  createDraftCourse,
  DESKTOP_VIEWPORT,
  openTab,
  PHONE_VIEWPORT,
  STAFF_URL,
  test,
} from '../support/staff-tool';

const COURSE_TABS = ['pins', 'details', 'layouts', 'map', 'files', 'restaurants', 'activity'];
const MAX_HEIGHT_PX = 1400;
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

test.describe.configure({ timeout: 180_000 });

async function capturePage(page: Page, name: string): Promise<void> {
  await page.waitForLoadState('networkidle', { timeout: 60_000 });
  await waitForImages(page);
  for (const [size, viewport] of Object.entries({
    phone: PHONE_VIEWPORT,
    desktop: DESKTOP_VIEWPORT,
  })) {
    await page.setViewportSize(viewport);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `staff-${name}.${size}.png`),
      fullPage: true,
      clip: { x: 0, y: 0, width: viewport.width, height: MAX_HEIGHT_PX },
    });
    const pageWidth = await page.evaluate(() => document.documentElement.scrollWidth);
    expect.soft(pageWidth, `width of ${name} on a ${size}`).toBe(viewport.width);
  }
}

test('staff sign-in', async ({ openStaffTool }) => {
  const page = await openStaffTool('/', { email: null });
  await capturePage(page, 'sign-in');
  await page.getByLabel('Work e-mail').fill('someone@example.com');
  await clickButton(page, 'Send code');
  await page.getByLabel('Sign-in code').fill('123');
  await clickButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toBeVisible();
  await capturePage(page, 'sign-in-code');
});

test('staff course tabs', async ({ openStaffTool, course }) => {
  const page = await openStaffTool('/');
  for (const tab of COURSE_TABS) {
    await page.goto(`${STAFF_URL}/courses/${course.id}/${tab}`);
    await capturePage(page, `course-${tab}`);
  }
  await createDraftCourse(page, 'Zinc Mountain Resort and Country Club, Championship Course');
  await capturePage(page, 'draft-layouts');
  await openTab(page, 'Pins');
  await capturePage(page, 'draft-pins');
});

test('staff pins in sunlight', async ({ openStaffTool }) => {
  const page = await openStaffTool(`/courses/${(await getCourse('Granite Ridge')).id}/pins`);
  await clickButton(page, 'Sunlight');
  await clickAt(page.getByRole('img', { name: /of hole 1/ }), 0.55, 0.4);
  await page.getByRole('radio', { name: 'Later' }).check();
  await capturePage(page, 'pins-sunlight');
});

test('staff sections', async ({ openStaffTool }) => {
  const page = await openStaffTool('/');
  for (const name of [
    'courses',
    'new-course',
    'imports',
    'staff',
    'activity',
    'none',
    'articles',
  ]) {
    await page.goto(`${STAFF_URL}/${name}`);
    await capturePage(page, name);
  }
  await page.getByRole('listitem').first().click();
  await capturePage(page, 'article');
});

test('staff imports', async ({ openStaffTool, getUploadPath }) => {
  const page = await openStaffTool('/imports');
  await page.getByLabel('Map file').setInputFiles(getUploadPath('alder.geojson'));
  await clickButton(page, 'Upload and preview');
  await page.waitForURL(/imports\/.+/);
  await capturePage(page, 'import-preview');
  await page.goto(`${STAFF_URL}/imports`);
  const file = createCsvFile(
    'name,region,holes,lat,lng\nLarch Valley,Gangwon,18,37.6,128.2\n,,9,,',
  );
  await page.getByLabel('Catalogue file').setInputFiles(file);
  await clickButton(page, 'Upload and check');
  await page.waitForURL(/catalogues/);
  await capturePage(page, 'catalogue-preview');
});

test('staff reviews and support', async ({ openStaffTool, golfer, course }) => {
  const text = 'My watch shows no distance on the back nine. The phone is in the cart.';
  await golfer.api.put('/support/messages/{message_id}', {
    path: { message_id: randomUUID() },
    body: { text },
  });
  const reporter = await createGolfer();
  const { items } = await reporter.api.get('/courses/{course_id}/reviews', {
    path: { course_id: course.id },
  });
  for (const { id } of items.slice(0, 2)) {
    await reporter.api.post('/reviews/{review_id}/reports', {
      path: { review_id: id },
      body: { reason: 'inaccurate' },
    });
  }
  const page = await openStaffTool('/reviews');
  await capturePage(page, 'reviews');
  await page.goto(`${STAFF_URL}/support`);
  await capturePage(page, 'support');
  await page.getByRole('link', { name: text }).click();
  await page.getByLabel('Reply').fill('Keep the phone within about 10 m of the watch.');
  await clickButton(page, 'Send reply');
  await expect(page.locator('.message')).toHaveCount(2);
  await capturePage(page, 'support-conversation');
});

test('staff pin history', async ({ openStaffTool, course }) => {
  const page = await openStaffTool(`/courses/${course.id}/pins`, { isPhone: true });
  await page.getByRole('heading', { name: 'Scheduled' }).evaluate((item) => item.scrollIntoView());
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'staff-pin-history.phone.png') });
});
