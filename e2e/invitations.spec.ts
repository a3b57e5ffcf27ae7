import { createGolfer, expect, getHole, test, type Account } from './support';
import { getButton } from './support/locators';
import { acceptInvitation, fetchInviteCode, shareInvitation } from './support/invitations';
import { getHoleTitle } from './support/hole-view';
import { addGuests, finishRound, startRound } from './support/rounds';
import { enterScore, fetchActiveRound, getCell } from './support/scoring';
import { signInWithCode } from './support/sign-in';

let partner: Account;

test.beforeEach(async () => {
  partner = await createGolfer('Joon Lee');
});

test("a partner joins by the shared link, and their score appears on the owner's card", async ({
  launchApp,
  golfer,
  course,
}) => {
  await startRound(golfer, course);
  const ownerPhone = await launchApp({ path: '/round/scorecard' });
  const link = await shareInvitation(ownerPhone);
  const { page } = await launchApp({ path: link.pathname, account: partner });

  await getButton(page, 'Join round').click();
  await expect(getHoleTitle(page, 1)).toBeVisible();
  await getButton(page, 'Scorecard').click();
  await enterScore(page, 1, getHole(course, 1).par + 1);

  await expect(getCell(ownerPhone.page, 'Joon Lee', 1)).toHaveAccessibleName(/Bogey/);
  await expect(getCell(page, 'Mina Park', 1)).toBeHidden();
});

test('a link shared before the start works although the app was restarted in between', async ({
  launchApp,
  course,
}) => {
  const startPath = `/course/${course.id}/start`;
  const ownerPhone = await launchApp({ path: startPath });
  const link = await shareInvitation(ownerPhone);
  const { page } = await launchApp({ path: link.pathname, account: partner });
  await expect(page.getByText('No round with this code yet')).toBeVisible();

  await ownerPhone.open(startPath);
  await getButton(ownerPhone.page, 'Start round').click();

  await expect(getButton(page, 'Join round')).toBeVisible({ timeout: 30_000 });
});

test.describe('with a round in progress', () => {
  let roundId: string;
  let code: string;

  test.beforeEach(async ({ golfer, course }) => {
    roundId = await startRound(golfer, course);
    code = await fetchInviteCode(golfer, roundId);
  });

  test('an invitation survives sign-in', async ({ launchApp }) => {
    const { page } = await launchApp({ path: `/invite/${code}`, account: null });

    await signInWithCode(page, partner.user.email!);

    await expect(page.getByText('Mina Park invited you')).toBeVisible();
  });

  test('a code typed from Home opens the invitation', async ({ launchApp }) => {
    const { page } = await launchApp({ account: partner });
    await getButton(page, /^Join a round/).click();

    await page.getByLabel('Invitation code').fill(`${code.slice(0, 5)}-${code.slice(5)}`);
    await getButton(page, 'Continue').click();

    await expect(page.getByText('Mina Park invited you')).toBeVisible();
  });

  test('a partner in another round is warned, and joining replaces it', async ({
    launchApp,
    course,
  }) => {
    await startRound(partner, course);
    const { page } = await launchApp({ path: `/invite/${code}`, account: partner });
    await expect(page.getByText('You’re in another round')).toBeVisible();

    await getButton(page, 'Leave it and join').click();

    await expect(page).toHaveURL('/round');
    expect((await fetchActiveRound(partner))?.id).toBe(roundId);
  });

  test('a partner who has joined opens the round from the link', async ({ launchApp }) => {
    await acceptInvitation(partner, code);
    const { page } = await launchApp({ path: `/invite/${code}`, account: partner });

    await getButton(page, 'Open round').click();

    await expect(getHoleTitle(page, 1)).toBeVisible();
  });

  test('a round that fills while its invitation is open says so on joining', async ({
    launchApp,
    golfer,
  }) => {
    const { page } = await launchApp({ path: `/invite/${code}`, account: partner });
    await expect(getButton(page, 'Join round')).toBeVisible();
    await addGuests(golfer, roundId, ['Sora', 'Alex', 'Hana']);

    await getButton(page, 'Join round').click();

    await expect(page.getByText('This round is full')).toBeVisible();
  });

  test('a finished round cannot be joined', async ({ launchApp, golfer }) => {
    await finishRound(golfer, roundId);

    const { page } = await launchApp({ path: `/invite/${code}`, account: partner });

    await expect(page.getByText('This round has ended')).toBeVisible();
    await expect(getButton(page, 'Join round')).toBeHidden();
  });
});
