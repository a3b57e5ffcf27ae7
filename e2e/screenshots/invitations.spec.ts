import { API_URL, createGolfer, expect, test } from '../support';
import { getButton } from '../support/locators';
import { acceptInvitation, fetchInviteCode } from '../support/invitations';
import { addGuests, finishRound, startRound } from '../support/rounds';
import { captureLargeTextScreenshots } from '../support/screenshots';

const SINGLE = { variants: false };

test('sharing and typing a code', async ({ launchApp, course }) => {
  const phone = await launchApp({ path: `/course/${course.id}/start` });
  const { page } = phone;
  await getButton(page, 'Invite a partner').click();
  await expect(getButton(page, 'Share link')).toBeVisible();
  await phone.screenshot('invite-share');
  await captureLargeTextScreenshots(page, 'invite-share');

  await phone.open('/invite');
  await page.getByLabel('Invitation code').fill('7QK2');
  await getButton(page, 'Continue').click();
  await phone.screenshot('invite-code-error', SINGLE);

  await page.getByLabel('Invitation code').fill('7qk2m-x94td');
  await getButton(page, 'Continue').click();
  await expect(page.getByText('No round with this code yet')).toBeVisible();
  await phone.screenshot('invite-unknown', SINGLE);
});

test('invitation states', async ({ launchApp, golfer, course }) => {
  const owner = await createGolfer('Joon Lee');
  const roundId = await startRound(owner, course);
  const code = await fetchInviteCode(owner, roundId);
  const phone = await launchApp({ path: `/invite/${code}` });
  await expect(getButton(phone.page, 'Join round')).toBeVisible();
  await phone.screenshot('invite-open');

  async function captureState(name: string, text: string) {
    await phone.open(`/invite/${code}`);
    await expect(phone.page.getByText(text)).toBeVisible();
    await phone.screenshot(name, { variants: name === 'invite-other-round' });
  }

  await startRound(golfer, course);
  await captureState('invite-other-round', 'You’re in another round');
  await captureLargeTextScreenshots(phone.page, 'invite-other-round');
  await acceptInvitation(golfer, code);
  await captureState('invite-joined', 'You’re already in this round');

  await addGuests(owner, roundId, ['Sora', 'Alex']);
  const fifthPhone = await launchApp({ path: `/invite/${code}`, account: await createGolfer() });
  await expect(fifthPhone.page.getByText('This round is full')).toBeVisible();
  await fifthPhone.screenshot('invite-full', SINGLE);

  await finishRound(owner, roundId);
  await captureState('invite-finished', 'This round has ended');
});

test("the server's invitation page", async ({ launchApp, golfer, course }) => {
  const code = await fetchInviteCode(golfer, await startRound(golfer, course));
  const phone = await launchApp();
  await phone.page.goto(`${API_URL}/invite/${code}`);
  await expect(phone.page.getByRole('link', { name: 'Open in Pinward' })).toBeVisible();
  await phone.screenshot('invite-page', SINGLE);

  await phone.page.goto(`${API_URL}/invite/7QK2MX94TD?lang=ko`);
  await phone.screenshot('invite-page-before-start', SINGLE);
});
