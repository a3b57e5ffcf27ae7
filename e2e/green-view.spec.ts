import type { Page } from '@playwright/test';

import { createProjectionAlong } from '@/lib/golf/projection';

import { expect, getCourse, getGreenPath, getHole, test } from './support';
import { dragFingers, getCentre, getSettledBox, publishPin } from './support/hole-view';
import { startRound } from './support/rounds';

const getSlopeMap = (page: Page) => page.getByRole('img', { name: 'Slope map of the green' });

test('the Green button opens the slope map and names its source', async ({
  launchApp,
  golfer,
  course,
}) => {
  await startRound(golfer, course);
  const { page } = await launchApp({ path: '/round' });

  await page.getByRole('button', { name: 'Green', exact: true }).click();

  await expect(getSlopeMap(page)).toBeVisible();
  await expect(page.getByText('From a 3D green scan')).toBeVisible();
});

test('a new pin changes the pin-sheet depth', async ({ launchApp, staff, course }) => {
  const hole = getHole(course, 7);
  const { front, back } = hole.geometry.greens[0]!;
  const { unproject } = createProjectionAlong(front, back);
  await publishPin(staff, course, hole, unproject({ x: 0, y: 5 }));
  const { page } = await launchApp({ path: getGreenPath(course, 7) });
  const depthTile = page.getByRole('group', { name: /^From front/ });
  const readDepth = async () => parseInt(await depthTile.innerText(), 10);
  await expect(page.getByText(/Pin set/)).toBeVisible();
  const firstDepth = await readDepth();

  await publishPin(staff, course, hole, unproject({ x: 0, y: 15 }));

  await expect.poll(readDepth).toBe(firstDepth + 10);
});

test('dragging the 3D view turns the green', async ({ launchApp, course }) => {
  const { page } = await launchApp({ path: getGreenPath(course, 1) });
  await page.getByRole('radio', { name: '3D' }).click();
  const outline = getSlopeMap(page).locator('path').first();
  const before = await getSettledBox(outline);
  const centre = await getCentre(getSlopeMap(page));

  await dragFingers(page, [
    { ...centre, x: centre.x - 90 },
    { ...centre, x: centre.x + 90 },
  ]);

  expect((await getSettledBox(outline)).width).toBeGreaterThan(before.width * 1.15);
});

test('competition mode hides the slope map', async ({ launchApp, golfer, course }) => {
  await startRound(golfer, course, { isCompetition: true });

  const { page } = await launchApp({ path: getGreenPath(course, 1) });

  await expect(page.getByText('Slopes are hidden in competition mode.')).toBeVisible();
  await expect(getSlopeMap(page)).toBeHidden();
});

test('a green without slope data shows its outline and says so', async ({ launchApp }) => {
  const { page } = await launchApp({ path: getGreenPath(await getCourse('Willow Bend'), 1) });

  await expect(page.getByRole('img', { name: 'Outline of the green' })).toBeVisible();
  await expect(page.getByText('There is no slope data for this green.')).toBeVisible();
});
