import { expect, getHole, REGULAR_GOLFER_EMAIL, signIn, test } from '../support';
import { getButton } from '../support/locators';
import { waitForHoleImage, waitForHoleMarks } from '../support/hole-view';
import { playRound, startRound } from '../support/rounds';
import { addStandardSet, markShot, scrollToReplay } from '../support/shots';

test.slow();

test('marking shots, with advice', async ({ launchApp, golfer, course }) => {
  await addStandardSet(golfer);
  await startRound(golfer, course);
  const phone = await launchApp({ path: '/round' });
  const { page } = phone;
  await waitForHoleMarks(page);
  await markShot(phone, 1);
  await phone.screenshot('shots-marked', { variants: false });
  await getButton(page, 'Club').click();
  await phone.screenshot('shots-club-picker');
  await page.getByRole('radio', { name: 'Driver' }).click();
  await phone.moveTo(getHole(course, 1), 'fairway');
  await phone.screenshot('shots-hole-view');

  await getButton(page, /^Plays like/).click();
  await phone.screenshot('advice-breakdown');
  await page.getByRole('button', { name: 'Close' }).last().click();
  await getButton(page, 'Numbers').click();
  await phone.screenshot('shots-numbers');

  await phone.simulate({ accuracyM: 24 });
  await expect(page.getByTestId('hole-status')).toContainText('24');
  await getButton(page, 'Mark shot').click();
  await phone.screenshot('shots-weak-gps');
});

test('the replay and the editor', async ({ launchApp }) => {
  const account = await signIn(REGULAR_GOLFER_EMAIL);
  const { items } = await account.api.get('/me/rounds', {});
  const phone = await launchApp({ path: `/rounds/${items[0]!.id}`, account });
  const { page } = phone;
  await waitForHoleImage(page);
  await scrollToReplay(page);
  await phone.screenshot('replay');
  for (const [name, fraction] of [
    ['flight', 0.15],
    ['green', 0.72],
  ] as const) {
    await scrollToReplay(page);
    const box = (await page.getByRole('slider').boundingBox())!;
    await page.touchscreen.tap(box.x + box.width * fraction, box.y + box.height / 2);
    await phone.screenshot(`replay-${name}`, { variants: false });
  }

  await getButton(page, 'Edit shots').click();
  await phone.screenshot('shots-editor');
  await getButton(page, 'Move to another hole').click();
  await phone.screenshot('shots-reassign', { variants: false });
  await page.getByRole('button', { name: 'Close' }).last().click();
  await getButton(page, 'Back').last().click();

  await phone.setOnline(false);
  await page.getByRole('radio', { name: 'Replay hole 4' }).click();
  await expect(getButton(page, 'Pause')).toBeVisible();
  await expect(getButton(page, 'Play')).toBeVisible({ timeout: 30_000 });
  await phone.screenshot('replay-without-image', { variants: false });
});

test('a round without shots', async ({ launchApp, golfer, course }) => {
  const phone = await launchApp({ path: `/rounds/${await playRound(golfer, course)}` });
  await scrollToReplay(phone.page);
  await phone.screenshot('replay-empty', { variants: false });
  await getButton(phone.page, 'Add shots').click();
  await waitForHoleImage(phone.page);
  await phone.screenshot('shots-editor-empty', { variants: false });
});

test('My clubs', async ({ launchApp }) => {
  const phone = await launchApp({ path: '/clubs', account: await signIn(REGULAR_GOLFER_EMAIL) });
  await expect(getButton(phone.page, /^Driver/)).toBeVisible();
  await phone.screenshot('clubs');
  await phone.setOnline(false);
  await getButton(phone.page, /^Driver/).click();
  await phone.screenshot('clubs-edit', { variants: false });
  await getButton(phone.page, 'Save').click();
  await phone.screenshot('clubs-edit-offline', { variants: false });

  const newPhone = await launchApp({ path: '/clubs' });
  await expect(getButton(newPhone.page, 'Add a club')).toBeVisible();
  await newPhone.screenshot('clubs-empty', { variants: false });
});
