import type { Page } from '@playwright/test';

import { measureDistanceM } from '@/lib/golf/distance';
import { createProjectionAlong } from '@/lib/golf/projection';

import { API_URL, expect, getCourse, getHole, test } from './support';
import {
  dragFingers,
  findOnImage,
  findOverlaps,
  getCentre,
  getHoleTitle,
  getSettledBox,
  getUphillCourse,
  pinchOpen,
  waitForHoleImage,
} from './support/hole-view';
import { startRound } from './support/rounds';

const SWIPE_START = { x: 300, y: 480 };
const SWIPE_END = { x: 120, y: 485 };

async function readLabel(page: Page, key: string): Promise<number> {
  return parseInt(await page.getByTestId(`label-${key}`).innerText());
}

async function measureImageWidth(page: Page): Promise<number> {
  return (await getSettledBox(page.getByTestId('fairway-image'))).width;
}

for (const [hemisphere, loadCourse, holeNumber] of [
  ['northern', getCourse, 19],
  ['southern', getUphillCourse, 5],
] as const) {
  test(`a tap on a zoomed, rotated image is within 1 m in the ${hemisphere} hemisphere`, async ({
    launchApp,
    golfer,
  }) => {
    const course = await loadCourse();
    const hole = getHole(course, holeNumber);
    const tee = hole.geometry.tees[0]!;
    const { centre } = hole.geometry.greens[0]!;
    const position = createProjectionAlong(tee, centre).unproject({ x: 12, y: 100 });
    const { page } = await launchApp({
      path: `/course/${course.id}/yardage?layoutId=${hole.layoutId}&holeNumber=${hole.number}`,
    });
    const fittedWidth = await measureImageWidth(page);
    await pinchOpen(page, await findOnImage(page, golfer, course, hole, position));
    expect(await measureImageWidth(page)).toBeGreaterThan(1.5 * fittedWidth);

    const point = await findOnImage(page, golfer, course, hole, position);
    await page.touchscreen.tap(point.x, point.y);

    const toTargetErrorM = (await readLabel(page, 'to-target')) - measureDistanceM(tee, position);
    const toPinErrorM = (await readLabel(page, 'to-pin')) - measureDistanceM(position, centre);
    expect(Math.abs(toTargetErrorM)).toBeLessThanOrEqual(1);
    expect(Math.abs(toPinErrorM)).toBeLessThanOrEqual(1);
  });
}

test.describe('during a round', () => {
  test.beforeEach(({ golfer, course }) => startRound(golfer, course));

  test('dragging the target toward the green lengthens the first leg', async ({ launchApp }) => {
    const { page } = await launchApp({ path: '/round' });
    await page.getByTestId('hole-map').tap({ position: { x: 240, y: 340 } });
    const initialDistance = await readLabel(page, 'to-target');
    const start = await getCentre(page.getByRole('img', { name: 'Target', exact: true }));

    await dragFingers(page, [start, { x: start.x, y: start.y - 80 }]);

    await expect.poll(() => readLabel(page, 'to-target')).toBeGreaterThan(initialDistance + 30);
  });

  test('clearing the target removes its distances', async ({ launchApp }) => {
    const { page } = await launchApp({ path: '/round' });
    await page.getByTestId('hole-map').tap({ position: { x: 240, y: 340 } });

    await page.getByRole('button', { name: 'Clear target' }).tap();

    await expect(page.getByTestId(/^label-to-/)).toHaveCount(0);
  });

  test('a swipe moves to the next hole and back', async ({ launchApp }) => {
    const { page } = await launchApp({ path: '/round' });
    await measureImageWidth(page);

    await dragFingers(page, [SWIPE_START, SWIPE_END]);
    await expect(getHoleTitle(page, 2)).toBeVisible();
    await measureImageWidth(page);
    await dragFingers(page, [SWIPE_END, SWIPE_START]);
    await expect(getHoleTitle(page, 1)).toBeVisible();
  });

  test('a horizontal drag pans a zoomed map and keeps the hole', async ({ launchApp }) => {
    const { page } = await launchApp({ path: '/round' });
    await page.getByRole('button', { name: 'Zoom to the green' }).click();
    const image = page.getByTestId('fairway-image');
    const initialX = (await getCentre(image)).x;

    await dragFingers(page, [SWIPE_START, SWIPE_END]);

    expect((await getCentre(image)).x).toBeLessThan(initialX - 100);
    await expect(getHoleTitle(page, 1)).toBeVisible();
  });

  test('recentre undoes a pinch', async ({ launchApp }) => {
    const { page } = await launchApp({ path: '/round' });
    await expect(page.getByTestId('weather-chip')).toBeVisible();
    const fittedWidth = await measureImageWidth(page);
    await pinchOpen(page, SWIPE_START);

    await page.getByRole('button', { name: 'Recentre' }).click();

    expect(await measureImageWidth(page)).toBeCloseTo(fittedWidth, 0);
  });

  test('the map zooms toward the green as the golfer walks', async ({ launchApp, course }) => {
    const phone = await launchApp({ path: '/round' });
    const teeWidth = await measureImageWidth(phone.page);

    await phone.moveTo(getHole(course, 1), 'fairway');

    await expect.poll(() => measureImageWidth(phone.page)).toBeGreaterThan(1.5 * teeWidth);
  });

  for (const viewport of [
    { width: 320, height: 568 },
    { width: 430, height: 932 },
  ]) {
    test(`labels overlap nothing at ${viewport.width} points`, async ({ launchApp, course }) => {
      const phone = await launchApp({ path: '/round' });
      const { page } = phone;
      await page.setViewportSize(viewport);
      for (const holeNumber of [1, 2, 3, 4]) {
        await expect(getHoleTitle(page, holeNumber)).toBeVisible();
        await phone.moveTo(getHole(course, holeNumber), 'tee');
        await page.getByTestId('hole-map').tap({ position: { x: 220, y: 200 } });
        await expect(page.getByTestId(/^label-to-/)).toHaveCount(2);
        expect(await findOverlaps(page)).toEqual([]);
        await page.getByRole('button', { name: 'Next hole' }).click();
      }
    });
  }

  test('the hole picker opens any hole', async ({ launchApp }) => {
    const { page } = await launchApp({ path: '/round' });

    await page.getByRole('button', { name: 'Choose a hole' }).click();
    await page.getByRole('radio', { name: 'Hole 12' }).click();

    await expect(getHoleTitle(page, 12)).toBeVisible();
  });

  test('numbers-only mode shows the same distance without the map', async ({ launchApp }) => {
    const { page } = await launchApp({ path: '/round' });
    const distance = page.getByTestId('distance-target');
    await expect(page.getByTestId('hole-status')).toContainText(/GPS ±.* Pin/);
    const expectedText = await distance.innerText();

    await page.getByRole('button', { name: 'Numbers' }).click();

    await expect(page.getByTestId('hole-map')).toBeHidden();
    await expect(distance).toHaveText(expectedText);
  });

  test('the screen stays awake until the setting is turned off', async ({ launchApp }) => {
    const phone = await launchApp({ path: '/round' });
    const getTags = async () => (await phone.getLog()).keepAwakeTags;
    await expect.poll(getTags).toHaveLength(1);

    await phone.page.getByRole('button', { name: 'Choose a hole' }).click();
    await phone.page.getByRole('switch', { name: 'Keep the screen on' }).click();

    await expect.poll(getTags).toHaveLength(0);
  });

  test('a failed image is reloaded on request', async ({ launchApp }) => {
    const phone = await launchApp();
    const { page } = phone;
    await page.route(`${API_URL}/assets/**`, (route) => route.abort());
    await phone.open(`/course/${(await getUphillCourse()).id}/yardage?holeNumber=7`);
    await expect(page.getByRole('button', { name: 'Reload image' })).toBeVisible();
    await page.unroute(`${API_URL}/assets/**`);

    await page.getByRole('button', { name: 'Reload image' }).click();

    await waitForHoleImage(page);
  });
});
