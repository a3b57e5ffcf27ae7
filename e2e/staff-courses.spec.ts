import type { Page } from '@playwright/test';

import { expect, STAFF_EMAIL } from './support';
import {
  clickAt,
  clickButton,
  createCsvFile,
  createDraftCourse,
  expectToast,
  openTab,
  signInToStaffTool,
  STAFF_URL,
  test,
} from './support/staff-tool';

async function addLayout(page: Page): Promise<void> {
  await page.getByLabel('Name of the new layout').fill('Out');
  await clickButton(page, 'Add layout');
  await expectToast(page, 'The layout is added.');
}

async function drawShape(page: Page, tool: string, ...points: [number, number][]): Promise<void> {
  await page.getByRole('radio', { name: tool }).check();
  for (const point of points)
    await clickAt(page.getByRole('img', { name: 'Course map' }), ...point);
}

async function drawFirstHole(page: Page): Promise<void> {
  await openTab(page, 'Map');
  await clickButton(page, 'Zoom in');
  await clickButton(page, 'Zoom in');
  await drawShape(page, 'Tee', [0.6, 0.75]);
  await drawShape(page, 'Green', [0.57, 0.2], [0.63, 0.2], [0.63, 0.12], [0.57, 0.12], [0.57, 0.2]);
  await clickButton(page, 'Save hole');
  await expectToast(page, 'Out 1 is saved.');
}

async function readFirstHoleLengthM(page: Page): Promise<number> {
  await openTab(page, 'Layouts');
  return parseInt(await page.getByRole('link', { name: /^\d+ m$/ }).innerText(), 10);
}

async function deleteDraft(page: Page): Promise<void> {
  await openTab(page, 'Details');
  await clickButton(page, 'Delete draft');
  await clickButton(page.getByRole('dialog'), 'Delete draft');
  await expectToast(page, 'The draft is deleted.');
}

test('a course mapped over its orthophoto reaches golfers when it is published', async ({
  openStaffTool,
  getUploadPath,
  golfer,
}) => {
  const page = await openStaffTool('/');
  const id = await createDraftCourse(page, 'Zelkova Park');
  await addLayout(page);
  await openTab(page, 'Files');
  for (const noun of ['orthophoto', 'terrain']) {
    await page.getByLabel(`${noun} file`).setInputFiles(getUploadPath(`${noun}.tif`));
    await clickButton(page, `Upload ${noun}`);
    await expectToast(page, `The ${noun} is saved.`);
  }
  await drawFirstHole(page);
  await page.getByLabel('Editing').selectOption('boundary');
  await drawShape(page, 'Boundary', [0.1, 0.1], [0.8, 0.1], [0.8, 0.95], [0.1, 0.95]);
  await clickButton(page, 'Save boundary');
  await expectToast(page, 'The boundary is saved.');

  await clickButton(page, 'Publish course');

  await expectToast(page, 'Published the course.');
  const { course, holeMaps } = await golfer.api.get('/courses/{course_id}/package', {
    path: { course_id: id },
  });
  expect(course.boundary).not.toBeNull();
  expect(holeMaps[0]?.assets.fairwayImage.kind).toBe('satellite');
  expect(holeMaps[0]?.geometry.greens[0]?.outline).toHaveLength(4);
  await openTab(page, 'Details');
  await clickButton(page, 'Unpublish');
  await clickButton(page.getByRole('dialog'), 'Unpublish');
  await expectToast(page, 'Unpublished the course.');
});

test('dragging a tee toward the green shortens the hole', async ({ openStaffTool }) => {
  const page = await openStaffTool('/');
  await createDraftCourse(page, 'Zinnia Fields');
  await addLayout(page);
  await drawFirstHole(page);
  const previousLengthM = await readFirstHoleLengthM(page);
  await openTab(page, 'Map');

  const map = page.getByRole('img', { name: 'Course map' });
  await page.locator('#shapes .tee .touch-area').dragTo(map, { force: true });
  await clickButton(page, 'Save hole');

  await expectToast(page, 'Out 1 is saved.');
  expect(await readFirstHoleLengthM(page)).toBeLessThan(previousLengthM * 0.7);
  await deleteDraft(page);
});

test('a scorecard keeps its saved par and stroke index', async ({ openStaffTool }) => {
  const page = await openStaffTool('/');
  await createDraftCourse(page, 'Zephyr Links');
  await addLayout(page);

  await page.getByLabel('Par of hole 2').selectOption('5');
  await page.getByLabel('Stroke index of hole 2').fill('7');
  await clickButton(page, 'Save scorecard');

  await expectToast(page, 'The scorecard is saved.');
  await page.reload();
  await expect(page.getByLabel('Par of hole 2')).toHaveValue('5');
  await expect(page.getByLabel('Stroke index of hole 2')).toHaveValue('7');
});

test('a refused form keeps what was typed and marks the field', async ({ openStaffTool }) => {
  const page = await openStaffTool('/new-course');
  await page.getByLabel('Course name').fill('Typed Name');
  await page.getByLabel('Latitude').fill('north');

  await clickButton(page, 'Create draft');

  await expect(page.getByLabel('Latitude')).toHaveAccessibleDescription('Enter a number.');
  await expect(page.getByLabel('Course name')).toHaveValue('Typed Name');
});

test('the second of two editors is warned and keeps their text', async ({ openStaffTool }) => {
  const first = await openStaffTool('/');
  const second = await openStaffTool(
    `/courses/${await createDraftCourse(first, 'Zenith')}/details`,
  );
  await openTab(first, 'Details');
  await first.getByLabel('Region').fill('First');
  await clickButton(first, 'Save details');
  await expectToast(first, 'The details are saved.');

  await second.getByLabel('Region').fill('Second');
  await clickButton(second, 'Save details');

  await expect(second.getByRole('alert')).toContainText('Someone else changed this');
  await expect(second.getByLabel('Region')).toHaveValue('Second');
});

test('a form can be sent after signing in again from another tab', async ({ openStaffTool }) => {
  const page = await openStaffTool('/new-course');
  await page.getByLabel('Course name').fill('Zero Hour');
  const otherTab = await page.context().newPage();
  await otherTab.goto(`${STAFF_URL}/`);
  await clickButton(otherTab, 'Sign out');
  await signInToStaffTool(otherTab, STAFF_EMAIL);

  await clickButton(page, 'Create draft');

  await expectToast(page, 'The draft is created.');
});

test('an import is previewed, corrected and saved', async ({ openStaffTool, getUploadPath }) => {
  const page = await openStaffTool('/imports');
  await page.getByLabel('Map file').setInputFiles(getUploadPath('alder.geojson'));
  await clickButton(page, 'Upload and preview');
  await expect(page.getByText('Out · Par 36')).toBeVisible();

  await page.getByLabel('Par of line 9').selectOption('5');
  await page.getByLabel('Country').selectOption('KR');
  await clickButton(page, 'Update preview');
  await expect(page.getByText('Out · Par 37')).toBeVisible();
  await clickButton(page, 'Save import');

  await expectToast(page, 'Imported 1 course.');
  await expect(page.getByLabel('Editing')).toContainText('Out 9 · Par 5');
  await deleteDraft(page);
});

test('a catalogue is checked, imported and found by search', async ({ openStaffTool }) => {
  const page = await openStaffTool('/imports');
  const file = createCsvFile('name,lat,lng\nZircon Valley,36.3,127.9\n,36.4,127.8\n');
  await page.getByLabel('Catalogue file').setInputFiles(file);
  await clickButton(page, 'Upload and check');
  await expect(page.getByText('1 row skipped')).toBeVisible();

  await clickButton(page, 'Import catalogue');
  await page.getByLabel('Name or region').fill('zircon');
  await clickButton(page, 'Search');

  await expect(page.getByRole('listitem')).toHaveText([/Zircon Valley/]);
});
