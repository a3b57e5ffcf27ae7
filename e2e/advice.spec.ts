import { expect, getHole, REGULAR_GOLFER_EMAIL, signIn, test } from './support';
import { waitUntilDownloaded } from './support/downloads';
import { getButton } from './support/locators';
import { startRound } from './support/rounds';
import { addStandardSet } from './support/shots';

test('the breakdown adds up to the plays-like distance', async ({ launchApp, golfer, course }) => {
  await startRound(golfer, course);
  const { page } = await launchApp({ path: '/round' });
  await getButton(page, /^Plays like/).click();
  await expect(page.getByRole('group', { name: /^Wind, [+−±]/ })).toBeVisible();

  const values = await page
    .getByRole('group', { name: /^(Distance|Slope|Wind|Temperature),/ })
    .evaluateAll((rows) => rows.map((row) => row.ariaLabel!.split(', ')[1]!));
  const total = values.reduce(
    (sum, value) => sum + Number(value.replace('−', '-').replace('±', '')),
    0,
  );

  await expect(page.getByTestId('plays-like-total')).toHaveText(`${total} m`);
});

test('the suggested club follows the golfer after an offline restart', async ({
  launchApp,
  golfer,
  course,
}) => {
  await addStandardSet(golfer);
  await startRound(golfer, course);
  const phone = await launchApp({ path: '/round' });
  await expect(getButton(phone.page, /^Plays like \d+ m, Driver/)).toBeVisible();
  await phone.open(`/course/${course.id}`);
  await waitUntilDownloaded(phone.page);
  await phone.setOnline(false);
  await phone.open('/round');

  await phone.moveTo(getHole(course, 1), 'fairway');

  await expect(
    getButton(phone.page, /^Plays like \d+ m, .*(wood|hybrid|iron|wedge)/),
  ).toBeVisible();
});

test('competition mode hides the advice and the club distances', async ({
  launchApp,
  golfer,
  course,
}) => {
  await addStandardSet(golfer);
  await startRound(golfer, course, { isCompetition: true });
  const phone = await launchApp({ path: '/round' });
  await expect(phone.page.getByTestId('distance-target')).toHaveText(/\d/);
  await expect(phone.page.getByText('Plays like')).toBeHidden();

  await phone.open('/clubs');

  await expect(phone.page.getByText('Hidden in competition mode')).toBeVisible();
});

test('a standard set is estimated from a 7-iron distance in yards', async ({ launchApp }) => {
  const { page } = await launchApp({ path: '/my-page', settings: { unit: 'yards' } });
  await getButton(page, 'My clubs').click();
  await getButton(page, 'Start with a standard set').click();
  await page.getByLabel('Distance (yd)').fill('150');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^7 iron, 150 yd/)).toBeVisible();
  await expect(getButton(page, /^Driver, 231 yd/)).toBeVisible();
});

test('an implausible distance is refused beside its field', async ({ launchApp }) => {
  const { page } = await launchApp({ path: '/clubs' });
  await getButton(page, 'Add a club').click();
  await page.getByRole('radio', { name: 'Lob wedge' }).click();
  await page.getByLabel('Distance (m)').fill('900');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText('Enter a distance from 10 to 400 m.');
});

test('undo restores a removed club', async ({ launchApp, golfer }) => {
  await addStandardSet(golfer);
  const { page } = await launchApp({ path: '/clubs' });
  const club = getButton(page, /^7 iron, 135 m/);
  await club.click();
  await getButton(page, 'Remove from my clubs').click();
  await expect(page.getByText('7 iron removed')).toBeVisible();
  await expect(club).toBeHidden();
  await getButton(page, 'Undo').click();

  await expect(club).toBeVisible();
});

test('the regular login has measured clubs', async ({ launchApp }) => {
  const { page } = await launchApp({ path: '/clubs', account: await signIn(REGULAR_GOLFER_EMAIL) });

  await expect(getButton(page, /^Driver, \d+ m, Measured/)).toBeVisible();
});
