import { expect, getHole, test } from './support';
import { getButton } from './support/locators';
import { getHoleTitle } from './support/hole-view';
import { startRound } from './support/rounds';
import { addGuest, enterScore, fetchActiveRound, getCell, selectChoice } from './support/scoring';

const SCORECARD_PATH = '/round/scorecard';

let path: { round_id: string };

test.beforeEach(async ({ golfer, course }) => {
  path = { round_id: await startRound(golfer, course) };
});

test('acceptance 9: a score entered in airplane mode appears on a second device', async ({
  launchApp,
  course,
}) => {
  const { par } = getHole(course, 1);
  const phone = await launchApp({ path: '/round' });
  const tablet = await launchApp({ path: SCORECARD_PATH });
  await expect(getHoleTitle(phone.page, 1)).toBeVisible();
  await phone.setOnline(false);
  await getButton(phone.page, 'Enter score').click();
  await selectChoice(phone.page, 'Strokes', par + 1);
  await expect(getCell(tablet.page, 'You', 1)).toHaveAccessibleName(/no score/);

  await phone.setOnline(true);

  await expect(getCell(tablet.page, 'You', 1)).toHaveAccessibleName(/Bogey/);
});

test('four taps from Hole View store strokes, putts and fairway', async ({
  launchApp,
  course,
  golfer,
}) => {
  const { par } = getHole(course, 1);
  const { page } = await launchApp({ path: '/round' });

  await getButton(page, 'Enter score').click();
  await selectChoice(page, 'Strokes', par);
  await selectChoice(page, 'Putts', 2);
  await selectChoice(page, 'Fairway', 'Left');

  await expect(page.getByText(`Total ${par} (E) thru 1`)).toBeVisible();
  await expect
    .poll(async () => (await fetchActiveRound(golfer))?.scores)
    .toMatchObject([{ strokes: par, putts: 2, fairwayHit: 'no', missDirection: 'left' }]);
});

test('an offline score survives a restart and is counted as waiting', async ({
  launchApp,
  course,
}) => {
  const phone = await launchApp({ path: SCORECARD_PATH });
  await expect(getCell(phone.page, 'You', 1)).toBeVisible();
  await phone.setOnline(false);
  await enterScore(phone.page, 1, getHole(course, 1).par - 1);

  await phone.open(SCORECARD_PATH);

  await expect(getCell(phone.page, 'You', 1)).toHaveAccessibleName(/Birdie/);
  await expect(getButton(phone.page, '1 change waiting')).toBeVisible();
});

test('the to-par display writes a bogey as 1', async ({ launchApp, course }) => {
  const { page } = await launchApp({ path: SCORECARD_PATH });
  await enterScore(page, 1, getHole(course, 1).par + 1);

  await selectChoice(page, 'Score display', 'To par');

  await expect(getCell(page, 'You', 1)).toHaveText('1');
});

test('a guest added during the round gets their own card', async ({
  launchApp,
  course,
  golfer,
}) => {
  const { page } = await launchApp({ path: SCORECARD_PATH });
  await addGuest(page, 'Jun');

  await enterScore(page, 1, getHole(course, 1).par, 'Jun');

  await expect(getCell(page, 'You', 1)).toHaveAccessibleName(/no score/);
  await expect.poll(async () => (await fetchActiveRound(golfer))?.scores.length).toBe(1);
});

test('the second nine can be changed at the turn', async ({ launchApp, golfer }) => {
  const { page } = await launchApp({ path: SCORECARD_PATH });

  await getButton(page, /^Second nine/).click();
  await getButton(page, 'Valley').click();

  await expect.poll(async () => (await fetchActiveRound(golfer))?.nines[1]?.name).toBe('Valley');
});

test('finishing lists the unscored holes and then opens the review', async ({
  launchApp,
  course,
  golfer,
}) => {
  const { page } = await launchApp();
  await page.getByRole('button', { name: /Resume|in progress/i }).click();
  await getButton(page, 'Scorecard').click();
  await enterScore(page, 2, getHole(course, 2).par);

  await getButton(page, 'Finish round').click();
  await expect(page.getByText('You: 1, 3–18')).toBeVisible();
  await getButton(page, 'Finish').click();

  await expect(page).toHaveURL(new RegExp(`/rounds/${path.round_id}$`));
  await expect
    .poll(() => golfer.api.get('/rounds/{round_id}', { path }))
    .toMatchObject({ state: 'finished' });
});

test('a round discarded offline is deleted after reconnecting', async ({ launchApp, golfer }) => {
  const phone = await launchApp({ path: SCORECARD_PATH });
  await getButton(phone.page, 'Discard round').click();
  await phone.setOnline(false);

  await phone.page.getByRole('dialog').getByRole('button', { name: 'Discard round' }).click();
  await expect(phone.page).toHaveURL(/\/$/);
  await phone.setOnline(true);

  await expect.poll(() => fetchActiveRound(golfer)).toBeNull();
});

test('a score for a round deleted elsewhere is shown as refused until discarded', async ({
  launchApp,
  course,
  golfer,
}) => {
  const phone = await launchApp({ path: SCORECARD_PATH });
  const { page } = phone;
  await expect(getCell(page, 'You', 1)).toBeVisible();
  await phone.setOnline(false);
  await enterScore(page, 1, getHole(course, 1).par);
  await golfer.api.delete('/rounds/{round_id}', { path });

  await phone.setOnline(true);
  await getButton(page, 'Review').click();

  await expect(page.getByText('This round was deleted.')).toBeVisible();
  await getButton(page, /^Discard: Hole 1/).click();
  await getButton(page, 'Discard').click();
  await expect(page.getByText('Everything is sent')).toBeVisible();
});

test('a scorecard cell is at least 48 points square on a small phone', async ({ launchApp }) => {
  const { page } = await launchApp({ path: SCORECARD_PATH });

  await page.setViewportSize({ width: 320, height: 568 });

  for (const hole of [1, 9]) {
    const { width, height } = (await getCell(page, 'You', hole).boundingBox())!;
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(48);
  }
});
