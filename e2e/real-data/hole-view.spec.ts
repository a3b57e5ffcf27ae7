import { readFileSync } from 'node:fs';

import { measureDistanceM } from '@/lib/golf/distance';

import { expect, getHole, getSpotPosition, test } from '../support';
import { findOverlaps, getHoleTitle, waitForHoleImage } from '../support/hole-view';
import { getRealDataPath, importDeerRun, importRealCourse } from '../support/real-data';
import { startRound } from '../support/rounds';

const SCREENSHOT_HOLE_NUMBERS = [1, 7];

// Each course is imported, and its images are rendered on first use.
test.describe.configure({ timeout: 300_000 });

function readExpectedHoles() {
  const text = readFileSync(getRealDataPath('courses/us_deer_run.expected.csv'), 'utf8');
  return text
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => {
      const [number, , lat, lng, , , distanceM, startElevM, greenElevM] = line
        .split(',')
        .map(Number);
      return {
        number: number!,
        position: { lat: lat!, lng: lng! },
        distanceM: distanceM!,
        adjustedM: distanceM! + greenElevM! - startElevM!,
      };
    });
}

test('Deer Run shows the surveyed raw and adjusted distances within 2 m', async ({
  launchApp,
  golfer,
}) => {
  await startRound(golfer, await importDeerRun());
  const phone = await launchApp({ path: '/round', settings: { autoAdvance: false } });
  const { page } = phone;
  const measureError = async (testId: string, expectedM: number) =>
    Math.abs(Number(await page.getByTestId(testId).innerText()) - expectedM);

  for (const { number, position, distanceM, adjustedM } of readExpectedHoles()) {
    await phone.simulate({ position });
    await expect(getHoleTitle(page, number)).toBeVisible();
    await expect(page.getByTestId('hole-status')).toContainText('GPS ±');
    await expect.poll(() => measureError('distance-target', distanceM)).toBeLessThanOrEqual(2);
    await expect
      .poll(() => measureError('distance-target-adjusted', adjustedM))
      .toBeLessThanOrEqual(2);
    if (SCREENSHOT_HOLE_NUMBERS.includes(number)) {
      await waitForHoleImage(page);
      await phone.screenshot(`real-deer-run-${number}`, { variants: false });
    }
    if (number < 18) await page.getByRole('button', { name: 'Next hole' }).click();
  }
});

for (const { name, file, options, slug } of [
  { name: 'Tokyo Golf Club', file: 'jp_tokyo_golf_club.geojson', options: [], slug: 'tokyo' },
  {
    name: 'Old Course',
    file: 'gb_st_andrews_links.geojson',
    options: ['--course', 'Old'],
    slug: 'old-course',
  },
]) {
  test(`every hole of ${name} shows its distance with no overlapping label`, async ({
    launchApp,
    golfer,
  }) => {
    const course = await importRealCourse(name, file, options);
    await startRound(golfer, course);
    const phone = await launchApp({ path: '/round', settings: { autoAdvance: false } });
    const { page } = phone;

    for (let number = 1; number <= 18; number += 1) {
      const { geometry } = getHole(course, number);
      const position = getSpotPosition(geometry, 'tee');
      await phone.simulate({ position });
      await expect(getHoleTitle(page, number)).toBeVisible();
      await expect(page.getByTestId('distance-target')).toHaveText(
        measureDistanceM(position, geometry.greens[0]!.centre).toFixed(0),
      );
      expect(await findOverlaps(page)).toEqual([]);
      if (SCREENSHOT_HOLE_NUMBERS.includes(number)) {
        await waitForHoleImage(page);
        await phone.screenshot(`real-${slug}-${number}`, { variants: false });
      }
      if (number < 18) await page.getByRole('button', { name: 'Next hole' }).click();
    }
  });
}
