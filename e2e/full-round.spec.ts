import type { Page } from '@playwright/test';

import type { DevCourse } from '../dev/mobile/courses';
import {
  createEmail,
  createGolfer,
  expect,
  getHole,
  getSpotPosition,
  test,
  type Phone,
} from './support';
import { getButton } from './support/locators';
import { shareInvitation } from './support/invitations';
import { getHoleTitle, publishPin } from './support/hole-view';
import { getCell, selectChoice } from './support/scoring';
import { markShot } from './support/shots';
import { signInWithCode } from './support/sign-in';
import { EXPORT_TIMEOUT_MS } from './support/video';

const LAST_HOLE = 18;
/** No other test reads the pin of this hole. */
const PIN_HOLE = 6;

async function createAccount(page: Page): Promise<void> {
  await signInWithCode(page, createEmail());
  await page.getByLabel('Name', { exact: true }).fill('Sora Kim');
  await getButton(page, 'Continue').click();
  await expect(page.getByText('Distances need your location')).toBeVisible();
  await getButton(page, 'Continue').click();
}

/** Scores a bogey with two putts on each hole from `firstHole` to `lastHole`. */
async function scoreHoles({ page }: Phone, course: DevCourse, firstHole: number, lastHole: number) {
  for (let number = firstHole; number <= lastHole; number += 1) {
    await expect(getHoleTitle(page, number)).toBeVisible();
    await getButton(page, 'Enter score').click();
    await selectChoice(page, 'Strokes', getHole(course, number).par + 1);
    await selectChoice(page, 'Putts', 2);
    await page
      .getByRole('dialog')
      .getByRole('button', { name: number === LAST_HOLE ? 'Review and finish' : 'Next hole' })
      .click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
}

test('a new golfer plays 18 holes with a partner and exports the video', async ({
  launchApp,
  course,
  staff,
}) => {
  test.setTimeout(3 * EXPORT_TIMEOUT_MS);
  const phone = await launchApp({ account: null, simulator: { permission: 'undetermined' } });
  const { page } = phone;

  const link = await test.step('sign up, invite a partner and start', async () => {
    await createAccount(page);
    await getButton(page, `Play a round at ${course.name}`).click();
    const sharedLink = await shareInvitation(phone);
    await getButton(page, 'Start round').click();
    await expect(page.getByTestId('distance-target')).toHaveText(/^\d{3}$/);
    return sharedLink;
  });

  await test.step('the partner joins and scores hole 1', async () => {
    const account = await createGolfer('Joon Lee');
    const partnerPhone = await launchApp({ path: link.pathname, account });
    await getButton(partnerPhone.page, 'Join round').click();
    await scoreHoles(partnerPhone, course, 1, 1);
    await partnerPhone.page.waitForLoadState('networkidle');
  });

  await test.step('mark the shots of hole 1', async () => {
    for (const [index, spot] of (['tee', 'fairway', 'green'] as const).entries()) {
      await phone.moveTo(getHole(course, 1), spot);
      await markShot(phone, index + 1);
    }
    await scoreHoles(phone, course, 1, PIN_HOLE - 1);
  });

  await test.step('the greenkeeper moves the pin to where the golfer stands', async () => {
    const hole = getHole(course, PIN_HOLE);
    await phone.moveTo(hole, 'green');
    await expect(page.getByTestId('distance-target')).toHaveText(/^[1-9]\d?$/);
    await publishPin(staff, course, hole, getSpotPosition(hole.geometry, 'green'));
    await expect(page.getByTestId('distance-target')).toHaveText('0');
    await scoreHoles(phone, course, PIN_HOLE, PIN_HOLE);
  });

  await test.step('play on without a connection, through a restart', async () => {
    await phone.setOnline(false);
    await scoreHoles(phone, course, PIN_HOLE + 1, 9);
    await phone.restart();
    await phone.moveTo(getHole(course, 10), 'tee');
    await expect(page.getByTestId('distance-target')).toHaveText(/^\d{3}$/);
    await scoreHoles(phone, course, 10, 12);
    await phone.setOnline(true);
  });

  await test.step('finish with every score', async () => {
    await scoreHoles(phone, course, 13, LAST_HOLE);
    await expect(getCell(page, 'Joon Lee', 1)).toHaveAccessibleName(/Bogey/);
    await getButton(page, 'Finish round').click();
    await expect(page.getByText('You scored 90 (+18)')).toBeVisible();
    await getButton(page, 'Finish').click();
  });

  await test.step('export the video', async () => {
    await getButton(page, 'Export video').click();
    await expect
      .poll(async () => (await phone.getLog()).sharedFiles, { timeout: EXPORT_TIMEOUT_MS })
      .toMatchObject([{ mimeType: 'video/mp4' }]);
  });
});
