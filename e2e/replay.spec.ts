import type { Page } from '@playwright/test';

import { expect, test } from './support';
import { getButton } from './support/locators';
import { waitForHoleImage } from './support/hole-view';
import { fetchShots, finishRoundWithShots, scrollToReplay } from './support/shots';

const HOLE_TIMEOUT_MS = 30_000;

let roundId: string;
let path: string;
test.beforeEach(async ({ golfer, course }) => {
  roundId = await finishRoundWithShots(golfer, course);
  path = `/rounds/${roundId}`;
});

const getLabels = (page: Page) => page.getByTestId(/^label-shot-/);
const getCaption = (page: Page) => page.getByTestId('replay-caption');
const getFlyingBall = (page: Page) => page.locator('[data-testid=replay-ball]:not([r="0"])');

async function scrubTo(page: Page, fraction: number): Promise<void> {
  await scrollToReplay(page);
  const box = (await page.getByRole('slider').boundingBox())!;
  await page.touchscreen.tap(box.x + box.width * fraction, box.y + box.height / 2);
}

test('playing shows the ball, then the distances, then the score', async ({
  launchApp,
  golfer,
}) => {
  const [teeShot] = await fetchShots(golfer, roundId);
  const { page } = await launchApp({ path });
  await getButton(page, 'Play').click();

  await expect(getLabels(page)).toHaveCount(0);
  await expect(getFlyingBall(page)).toBeVisible();
  await expect(getCaption(page)).toContainText('1 putt', { timeout: HOLE_TIMEOUT_MS });
  await expect(getLabels(page).first()).toHaveText(`${Math.round(teeShot!.distanceM!)} m`);
});

test('scrubbing during playback pauses with the ball in the air', async ({ launchApp }) => {
  const { page } = await launchApp({ path });
  await getButton(page, 'Play').click();
  await scrubTo(page, 0.2);

  await expect(getButton(page, 'Play')).toBeVisible();
  await expect(getFlyingBall(page)).toBeVisible();
});

test('pausing keeps the score hidden', async ({ launchApp }) => {
  const { page } = await launchApp({ path });
  await getButton(page, 'Play').click();
  await getButton(page, 'Pause').click();

  await expect(getButton(page, 'Play')).toBeVisible();
  await expect(getCaption(page)).toHaveText(/^Par \d$/);
});

test('with reduced motion, the ball does not fly', async ({ launchApp }) => {
  const phone = await launchApp({ path });
  const { page } = phone;
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await phone.open(path);
  await expect(getLabels(page).first()).toBeVisible();
  await scrubTo(page, 0.2);

  await expect(getLabels(page)).toHaveCount(0);
  await expect(getFlyingBall(page)).toHaveCount(0);
});

test('playing the round continues with the next hole', async ({ launchApp }) => {
  const { page } = await launchApp({ path });
  await getButton(page, 'Play round').click();

  await expect(page.getByText('Shot replay · Hole 2')).toBeVisible({ timeout: HOLE_TIMEOUT_MS });
  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('a hole without shots leads to the editor, and then replays', async ({ launchApp }) => {
  const { page } = await launchApp({ path });
  await page.getByRole('radio', { name: 'Replay hole 3' }).click();
  await getButton(page, 'Add shots').click();
  await getButton(page, 'Add tee shot').click();
  await getButton(page, 'Back').last().click();

  await expect(getLabels(page)).toHaveCount(1);
});

test('offline, a hole whose image is not stored still replays', async ({ launchApp }) => {
  const phone = await launchApp({ path });
  await waitForHoleImage(phone.page);
  await phone.setOnline(false);
  await phone.page.getByRole('radio', { name: 'Replay hole 2' }).click();

  await expect(getCaption(phone.page)).toContainText('1 putt', { timeout: HOLE_TIMEOUT_MS });
  await expect(getLabels(phone.page).first()).toBeVisible();
});
