import { measureDistanceM } from '@/lib/golf/distance';

import { expect, getHole, getSpotPosition, test } from './support';
import { getButton } from './support/locators';
import { dragFingers, getCentre } from './support/hole-view';
import { startRound, startRoundAt } from './support/rounds';
import { fetchShots, finishRoundWithShots, getShotChips, markShot } from './support/shots';

test.describe('Mark shot', () => {
  let roundId: string;
  test.beforeEach(async ({ golfer, course }) => {
    roundId = await startRound(golfer, course);
  });

  test('one tap stores the position, and the club is optional', async ({
    launchApp,
    golfer,
    course,
  }) => {
    const phone = await launchApp({ path: '/round' });
    await markShot(phone, 1);
    await getButton(phone.page, 'Club').click();
    await phone.page.getByRole('radio', { name: 'Driver' }).click();

    const { lat, lng } = getSpotPosition(getHole(course, 1).geometry, 'tee');
    await expect
      .poll(() => fetchShots(golfer, roundId))
      .toMatchObject([{ hole: 1, lat, lng, club: 'driver', source: 'phone' }]);
  });

  test('the distance from the last mark follows the golfer in numbers mode', async ({
    launchApp,
    course,
  }) => {
    const phone = await launchApp({ path: '/round', settings: { numbersOnly: true } });
    const hole = getHole(course, 1);
    await markShot(phone, 1);
    await phone.moveTo(hole, 'fairway');

    const distanceM = measureDistanceM(
      getSpotPosition(hole.geometry, 'tee'),
      getSpotPosition(hole.geometry, 'fairway'),
    );
    await expect(phone.page.getByTestId('last-shot-distance')).toHaveText(
      `${Math.round(distanceM)} m`,
    );
  });

  test('undo removes the mark from the map', async ({ launchApp }) => {
    const phone = await launchApp({ path: '/round' });
    const marker = phone.page.getByRole('img', { name: 'Shot 1' });
    await markShot(phone, 1);
    await expect(marker).toBeVisible();
    await getButton(phone.page, 'Undo').click();

    await expect(marker).toBeHidden();
  });

  test('a stale fix is not stored, and the next live one is', async ({ launchApp, golfer }) => {
    const phone = await launchApp({ path: '/round', simulator: { signal: 'stale' } });
    await getButton(phone.page, 'Mark shot').click();
    await expect(phone.page.getByText('Finding your position…')).toBeVisible();
    expect(await fetchShots(golfer, roundId)).toEqual([]);

    await phone.simulate({ signal: 'live' });

    await expect.poll(() => fetchShots(golfer, roundId)).toHaveLength(1);
  });

  test('an inaccurate fix is stored only after a confirmation', async ({ launchApp, golfer }) => {
    const { page } = await launchApp({ path: '/round', simulator: { accuracyM: 24 } });
    await getButton(page, 'Mark shot').click();
    await expect(page.getByText('GPS is weak (±24 m)')).toBeVisible();
    expect(await fetchShots(golfer, roundId)).toEqual([]);

    await getButton(page, 'Mark here anyway').click();

    await expect.poll(() => fetchShots(golfer, roundId)).toHaveLength(1);
  });

  test('a forgotten tee shot is added before the first mark', async ({
    launchApp,
    golfer,
    course,
  }) => {
    const { geometry } = getHole(course, 1);
    const position = getSpotPosition(geometry, 'fairway');
    const phone = await launchApp({ path: '/round', simulator: { position } });
    await expect(phone.page.getByTestId('distance-target')).toHaveText(/\d/);
    await markShot(phone, 1);
    await getButton(phone.page, 'Add tee shot').click();

    await expect
      .poll(() => fetchShots(golfer, roundId))
      .toMatchObject([{ lat: geometry.tees[0]!.lat }, { lat: position.lat }]);
  });
});

test('a shot can be marked on a score-only hole', async ({ launchApp, golfer }) => {
  const { items } = await golfer.api.get('/courses', { query: { text: 'Maple Hollow' } });
  const { id, lat, lng } = items[0]!;
  const roundId = await startRoundAt(golfer, id, { lat, lng });
  const phone = await launchApp({ path: '/round', simulator: { position: { lat, lng } } });

  await markShot(phone, 1);

  await expect.poll(() => fetchShots(golfer, roundId)).toMatchObject([{ lat, lng }]);
});

test.describe('the shot editor after a round', () => {
  let roundId: string;
  let path: string;
  test.beforeEach(async ({ golfer, course }) => {
    roundId = await finishRoundWithShots(golfer, course);
    path = `/rounds/${roundId}/shots?hole=1`;
  });

  test('an added shot halves the shot before it', async ({ launchApp, golfer }) => {
    const [teeShot] = await fetchShots(golfer, roundId);
    const { page } = await launchApp({ path });
    await getShotChips(page).first().click();
    await getButton(page, 'Add a shot after shot 1').click();

    await expect
      .poll(async () => (await fetchShots(golfer, roundId))[0]?.distanceM)
      .toBeCloseTo(teeShot!.distanceM! / 2, 0);
  });

  test('dragging a mark up the hole lengthens the shot before it', async ({
    launchApp,
    golfer,
  }) => {
    const [teeShot] = await fetchShots(golfer, roundId);
    const { page } = await launchApp({ path });
    const start = await getCentre(page.getByRole('img', { name: 'Shot 2', exact: true }));
    await page.touchscreen.tap(start.x, start.y);
    await expect(getShotChips(page).nth(1)).toBeChecked();
    await dragFingers(page, [start, { x: start.x, y: start.y - 60 }]);

    await expect
      .poll(async () => (await fetchShots(golfer, roundId))[0]?.distanceM)
      .toBeGreaterThan(teeShot!.distanceM! + 20);
  });

  test('undo restores a deleted shot in its position', async ({ launchApp }) => {
    const { page } = await launchApp({ path });
    const chips = getShotChips(page);
    await chips.nth(1).click();
    const labels = await chips.allTextContents();
    await getButton(page, 'Delete').click();
    await expect(chips).toHaveCount(2);
    await getButton(page, 'Undo').click();

    await expect(chips).toHaveText(labels);
  });

  test('a shot can be reassigned to another hole', async ({ launchApp, golfer }) => {
    const { page } = await launchApp({ path });
    await getButton(page, 'Move to another hole').click();
    await page.getByRole('radio', { name: 'Hole 5 ·' }).click();

    await expect
      .poll(async () => (await fetchShots(golfer, roundId)).map(({ hole }) => hole))
      .toEqual([1, 1, 2, 2, 2, 5]);
  });
});
