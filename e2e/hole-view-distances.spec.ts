import { measureDistanceM } from '@/lib/golf/distance';
import { createProjectionAlong } from '@/lib/golf/projection';

import type { DevHole } from '../dev/mobile/courses';
import { expect, getCourse, getHole, getSpotPosition, test } from './support';
import { getCentre, getUphillCourse, publishPin } from './support/hole-view';
import { startRound } from './support/rounds';

const PIN_UPDATE_TIMEOUT_MS = 5000;

/** Returns the position `depthM` beyond the green's centre, and its distance from the tee. */
function locatePin({ geometry }: DevHole, depthM: number, greenIndex = 0) {
  const tee = getSpotPosition(geometry, 'tee');
  const { centre } = geometry.greens[greenIndex]!;
  const y = measureDistanceM(tee, centre) + depthM;
  return { ...createProjectionAlong(tee, centre).unproject({ x: 0, y }), text: y.toFixed(0) };
}

function standOnTee({ geometry }: DevHole) {
  return { position: getSpotPosition(geometry, 'tee') };
}

test('acceptance 3: a new pin moves the flag and changes the distance within 5 seconds', async ({
  launchApp,
  golfer,
  staff,
  course,
}) => {
  const hole = getHole(course, 1);
  const [oldPin, newPin] = [locatePin(hole, -5), locatePin(hole, 5)];
  await publishPin(staff, course, hole, oldPin);
  await startRound(golfer, course);
  const { page } = await launchApp({ path: '/round' });
  await expect(page.getByTestId('distance-target')).toHaveText(oldPin.text);
  // The camera moves to clear the weather chip, and the flag with it.
  await expect(page.getByTestId('weather-chip')).toBeVisible();
  const flag = page.getByRole('img', { name: 'Pin', exact: true });
  const oldFlagY = (await getCentre(flag)).y;

  await publishPin(staff, course, hole, newPin);

  await expect(page.getByTestId('distance-target')).toHaveText(newPin.text, {
    timeout: PIN_UPDATE_TIMEOUT_MS,
  });
  await expect(page.getByText('The pin has moved')).toBeVisible();
  expect((await getCentre(flag)).y).toBeLessThan(oldFlagY - 5);
});

test('acceptance 4: 140 m from 100 m of elevation to a pin at 110 m reads 150 m adjusted', async ({
  launchApp,
  golfer,
  staff,
}) => {
  const course = await getUphillCourse();
  const hole = getHole(course, 1);
  await publishPin(staff, course, hole, locatePin(hole, 0));
  await startRound(golfer, course);

  const { page } = await launchApp({ path: '/round', simulator: standOnTee(hole) });

  await expect(page.getByRole('group', { name: 'Pin 140 m, 150 with slope' })).toBeVisible();
  await expect(page.getByTestId('distance-target-adjusted')).toHaveText('150');
});

test('front, centre and back are shown in yards on a hole without a pin', async ({
  launchApp,
  golfer,
}) => {
  const course = await getUphillCourse();
  await startRound(golfer, course, { startHole: 2 });
  const simulator = standOnTee(getHole(course, 2));

  const { page } = await launchApp({ path: '/round', simulator, settings: { unit: 'yards' } });

  await expect(page.getByRole('group', { name: 'Front 140 yd, 151 with slope' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Centre 153 yd, 164 with slope' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Back 166 yd, 177 with slope' })).toBeVisible();
});

test('a scheduled pin takes effect on time while offline', async ({ launchApp, golfer, staff }) => {
  const course = await getUphillCourse();
  const hole = getHole(course, 3);
  await startRound(golfer, course, { startHole: 3 });
  const phone = await launchApp({ path: '/round', simulator: standOnTee(hole) });
  const distance = phone.page.getByTestId('distance-target');
  await expect(distance).toHaveText('140');
  await publishPin(staff, course, hole, locatePin(hole, 8), new Date(Date.now() + 10_000));
  await publishPin(staff, course, hole, locatePin(hole, -8));
  await expect(distance).toHaveText('132');

  await phone.setOnline(false);

  await expect(distance).toHaveText('148');
});

test('pin and weather show when they were last updated while offline', async ({
  launchApp,
  golfer,
  course,
}) => {
  await startRound(golfer, course);
  const phone = await launchApp({ path: '/round' });
  await expect(phone.page.getByTestId('hole-status')).toContainText('Pin');
  await expect(phone.page.getByTestId('weather-chip')).toContainText(/\d+ m\/s · -?\d+°/);

  await phone.setOnline(false);

  await expect(phone.page.getByTestId('hole-status')).toContainText(/Pin last updated \d\d:\d\d/);
  await expect(phone.page.getByTestId('weather-chip')).toContainText(/Last updated \d\d:\d\d/);
});

test('the golfer switches between two greens until a pin selects one', async ({
  launchApp,
  golfer,
  staff,
}) => {
  const course = await getCourse('Granite Ridge');
  const hole = getHole(course, 9);
  await startRound(golfer, course, { startHole: 9 });
  const { page } = await launchApp({ path: '/round', simulator: standOnTee(hole) });
  const distance = page.getByTestId('distance-target');
  await expect(distance).toHaveText(locatePin(hole, 0, 0).text);

  await page.getByRole('button', { name: 'Left green' }).click();
  await expect(page.getByRole('button', { name: 'Right green' })).toBeVisible();
  await expect(distance).toHaveText(locatePin(hole, 0, 1).text);

  await publishPin(staff, course, hole, locatePin(hole, 4, 0));
  await expect(distance).toHaveText(locatePin(hole, 4, 0).text);
  await expect(page.getByRole('button', { name: 'Switch green' })).toBeHidden();
});

test('competition mode is visible and hides every adjusted distance', async ({
  launchApp,
  golfer,
  course,
}) => {
  await startRound(golfer, course, { isCompetition: true });
  const { page } = await launchApp({ path: '/round' });
  await expect(page.getByTestId('distance-target')).toHaveText(/\d/);
  await page.getByTestId('hole-map').tap({ position: { x: 240, y: 320 } });

  await expect(page.getByTestId('label-to-target')).toBeVisible();
  await expect(page.getByText('Competition')).toBeVisible();
  await expect(page.getByText(/slope/)).toHaveCount(0);
});

test('the yardage book measures from the chosen tee without location access', async ({
  launchApp,
  course,
}) => {
  const hole = getHole(course, 19);
  const tee = hole.geometry.tees.at(-1)!;
  const { page } = await launchApp({
    path: `/course/${course.id}/yardage?layoutId=${hole.layoutId}`,
    simulator: { permission: 'denied' },
  });

  await page.getByRole('radio', { name: tee.name }).click();

  await expect(page.getByTestId('hole-status')).toHaveText(`From the ${tee.name} tee`);
  await expect(page.getByTestId('distance-target')).toHaveText(
    measureDistanceM(tee, hole.geometry.greens[0]!.centre).toFixed(0),
  );
});

test.describe('location states', () => {
  for (const [state, simulator, expectedText] of [
    ['no fix', { signal: 'none' }, 'Searching for GPS'],
    ['a stale fix', { signal: 'stale' }, 'GPS signal lost'],
  ] as const) {
    test(`${state} shows its cause and no distance`, async ({ launchApp, golfer, course }) => {
      await startRound(golfer, course);
      const { page } = await launchApp({ path: '/round', simulator });

      await expect(page.getByText(expectedText)).toBeVisible();
      await expect(page.getByTestId(/^distance-/)).toHaveText(['—', '—', '—']);
    });
  }

  for (const [permission, expectedText] of [
    ['approximate', 'Precise location is off'],
    ['denied', 'Location is off'],
  ] as const) {
    test(`${permission} permission replaces the distances with a prompt`, async ({
      launchApp,
      golfer,
      course,
    }) => {
      await startRound(golfer, course);
      const { page } = await launchApp({ path: '/round', simulator: { permission } });

      await expect(page.getByText(expectedText)).toBeVisible();
      await expect(page.getByTestId(/^distance-/)).toHaveCount(0);
    });
  }

  test('low accuracy is flagged beside the distance', async ({ launchApp, golfer, course }) => {
    await startRound(golfer, course);
    const { page } = await launchApp({ path: '/round', simulator: { accuracyM: 16 } });

    await expect(page.getByText('Low accuracy ±16 m')).toBeVisible();
    await expect(page.getByTestId('distance-target')).toHaveText(/\d/);
  });

  test('the prompt opens the settings when permission is denied', async ({
    launchApp,
    golfer,
    course,
  }) => {
    await startRound(golfer, course);
    const phone = await launchApp({ path: '/round', simulator: { permission: 'denied' } });

    await phone.page.getByRole('button', { name: 'Open settings' }).click();

    await expect.poll(async () => (await phone.getLog()).settingsOpenCount).toBe(1);
  });

  test('far from the hole, distances are from the tee and say so', async ({
    launchApp,
    golfer,
  }) => {
    const course = await getUphillCourse();
    await startRound(golfer, course, { startHole: 2 });
    const { page } = await launchApp({ path: '/round', simulator: standOnTee(getHole(course, 9)) });

    await expect(page.getByTestId('hole-status')).toContainText('From the White tee');
    await expect(page.getByTestId('distance-target')).toHaveText('140');
  });
});
