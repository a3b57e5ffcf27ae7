import { expect, getCourse, getHole, getSpotPosition, test } from '../support';
import { DOWNLOAD_TIMEOUT_MS } from '../support/downloads';
import { getButton } from '../support/locators';
import { findOnImage, getHoleTitle, waitForHoleMarks } from '../support/hole-view';
import { createStamp, scoreBogeys, startRound, startRoundAt } from '../support/rounds';
import { addStandardSet, markShot } from '../support/shots';

const TOAST_TIMEOUT_MS = 15_000;

test('a hole from the tee to the green', async ({ launchApp, golfer, course }) => {
  test.slow();
  await addStandardSet(golfer);
  await startRound(golfer, course);
  const phone = await launchApp({ path: '/round' });
  const { page } = phone;
  const hole = getHole(course, 1);
  await expect(page.getByTestId('distance-target')).toHaveText(/\d/);
  await waitForHoleMarks(page);
  await expect(page.getByText(/^Downloading/)).toBeHidden({ timeout: DOWNLOAD_TIMEOUT_MS });
  await phone.screenshot('hole-view-tee', { variants: false });

  const point = await findOnImage(
    page,
    golfer,
    course,
    hole,
    getSpotPosition(hole.geometry, 'fairway'),
  );
  await page.touchscreen.tap(point.x, point.y);
  await phone.screenshot('hole-view-target');
  await page.getByRole('button', { name: 'Clear target' }).click();

  await phone.moveTo(hole, 'fairway');
  await phone.screenshot('hole-view-approach', { variants: false });
  await page.getByRole('button', { name: 'Zoom to the green' }).click();
  await phone.screenshot('hole-view-zoomed', { variants: false });
  await page.getByRole('button', { name: /^Weather/ }).click();
  await phone.screenshot('hole-view-weather');
  await page.getByRole('button', { name: 'Close' }).last().click();
  await page.getByRole('button', { name: 'Numbers' }).click();
  await phone.screenshot('hole-view-numbers');
  await page.getByRole('button', { name: /Choose a hole/ }).click();
  await phone.screenshot('hole-view-picker');
});

test('location states', async ({ launchApp, golfer, course }) => {
  await scoreBogeys(golfer, course, await startRound(golfer, course), 3);
  const position = getSpotPosition(getHole(course, 4).geometry, 'tee');
  const phone = await launchApp({ path: '/round', simulator: { position, accuracyM: 24 } });
  await waitForHoleMarks(phone.page);
  await phone.screenshot('hole-view-low-accuracy', { variants: false });

  await phone.simulate({ signal: 'stale' });
  await phone.open('/round');
  await expect(phone.page.getByText('GPS signal lost')).toBeVisible();
  await phone.screenshot('hole-view-no-signal', { variants: false });

  await phone.simulate({ permission: 'denied' });
  await phone.open('/round');
  await expect(phone.page.getByText('Location is off')).toBeVisible();
  await phone.screenshot('hole-view-denied');
});

test('offline with a downloaded course', async ({ launchApp, golfer, course }) => {
  test.slow();
  await startRound(golfer, course);
  const phone = await launchApp({ path: '/round' });
  const { page } = phone;
  await waitForHoleMarks(page);
  await expect(page.getByText(/^Downloading/)).toBeHidden({ timeout: DOWNLOAD_TIMEOUT_MS });
  await phone.setOnline(false);
  await markShot(phone, 1);
  await expect(getButton(page, 'Undo')).toBeHidden({ timeout: TOAST_TIMEOUT_MS });
  await phone.moveTo(getHole(course, 1), 'offCourse');
  await expect(page.getByText('From the tee')).toBeVisible();
  await phone.screenshot('hole-view-offline-far');

  await page.getByRole('button', { name: 'Green', exact: true }).click();
  await expect(page.getByRole('img', { name: 'Slope map of the green' })).toBeVisible();
  await phone.screenshot('green-offline', { variants: false });
});

test('a two-green hole in competition mode', async ({ launchApp, golfer }) => {
  const course = await getCourse('Granite Ridge');
  await startRound(golfer, course, { isCompetition: true });
  const position = getSpotPosition(getHole(course, 1).geometry, 'fairway');
  const phone = await launchApp({ path: '/round', simulator: { position } });
  await waitForHoleMarks(phone.page);
  await phone.screenshot('hole-view-two-greens');
});

test('the yardage book', async ({ launchApp, course }) => {
  const phone = await launchApp({ path: `/course/${course.id}/yardage` });
  await phone.page.getByRole('button', { name: 'Next hole' }).click();
  await expect(getHoleTitle(phone.page, 2)).toBeVisible();
  await waitForHoleMarks(phone.page);
  await phone.screenshot('yardage-book');
});

test('a score-only round', async ({ launchApp, golfer }) => {
  const { items } = await golfer.api.get('/courses', { query: { text: 'Maple Hollow' } });
  const { id, lat, lng } = items[0]!;
  await startRoundAt(golfer, id, { lat, lng });
  const phone = await launchApp({ path: '/round', simulator: { position: { lat, lng } } });
  await expect(phone.page.getByText('No GPS map for this hole')).toBeVisible();
  await phone.screenshot('hole-view-score-only');
});

test('no round in progress', async ({ launchApp }) => {
  const phone = await launchApp({ path: '/round' });
  await expect(phone.page.getByText('No round in progress')).toBeVisible();
  await phone.screenshot('hole-view-no-round', { variants: false });
});

test('a round that was finished on another device', async ({ launchApp, golfer, course }) => {
  const path = { round_id: await startRound(golfer, course) };
  const phone = await launchApp({ path: '/round' });
  await expect(getHoleTitle(phone.page, 1)).toBeVisible();
  await golfer.api.post('/rounds/{round_id}/finish', { path, body: { stamp: createStamp() } });
  await expect(phone.page.getByText('This round has ended')).toBeVisible();
  await phone.screenshot('hole-view-ended');
});
