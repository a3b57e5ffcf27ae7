import { expect, getHole, test } from './support';
import { DOWNLOAD_TIMEOUT_MS } from './support/downloads';
import { findCourseId } from './support/courses';
import { getButton } from './support/locators';
import { getHoleTitle } from './support/hole-view';
import { startRound } from './support/rounds';
import { addGuest, fetchActiveRound, getCell, selectChoice } from './support/scoring';

test('acceptance 1: Start round on the course opens hole 1 with distances', async ({
  launchApp,
  course,
  golfer,
}) => {
  const { page } = await launchApp({ path: `/course/${course.id}` });
  await getButton(page, 'Start round').click();
  await expect(page.getByText('You’re on the course')).toBeVisible();

  await getButton(page, 'Start round').click();

  await expect(getHoleTitle(page, 1)).toBeVisible();
  await expect(page.getByTestId('distance-target')).toHaveText(/^\d{2,3}$/);
  await expect.poll(() => fetchActiveRound(golfer)).toMatchObject({ courseId: course.id });
});

test('acceptance 2: outside the course, Start is disabled and says to move onto it', async ({
  launchApp,
  course,
}) => {
  const phone = await launchApp({ path: `/course/${course.id}/start` });

  await phone.moveTo(getHole(course, 1), 'offCourse');

  await expect(phone.page.getByText('Move onto the course to start')).toBeVisible();
  await expect(getButton(phone.page, 'Start round')).toBeDisabled();
});

test('with location denied, Start is disabled and settings are offered', async ({
  launchApp,
  course,
}) => {
  const { page } = await launchApp({
    path: `/course/${course.id}/start`,
    simulator: { permission: 'denied' },
  });

  await expect(getButton(page, 'Open settings')).toBeVisible();
  await expect(getButton(page, 'Start round')).toBeDisabled();
});

test('the chosen nines, start hole, guest and competition mode reach the server', async ({
  launchApp,
  course,
  golfer,
}) => {
  const { page } = await launchApp({ path: `/course/${course.id}/start` });
  await selectChoice(page, 'First nine', 'Valley');
  await selectChoice(page, 'Second nine', 'Valley');
  await selectChoice(page, 'Start hole', 10);
  await addGuest(page, 'Jun');
  await page.getByRole('switch', { name: 'Competition mode' }).click();

  await getButton(page, 'Start round').click();

  await expect(getHoleTitle(page, 10)).toBeVisible();
  await expect
    .poll(() => fetchActiveRound(golfer))
    .toMatchObject({
      nines: [{ name: 'Valley' }, { name: 'Valley' }],
      startHole: 10,
      isCompetition: true,
      players: [{ isGuest: false }, { name: 'Jun' }],
    });
});

test('the tee of the last round is chosen for the next one', async ({ launchApp, course }) => {
  const path = `/course/${course.id}/start`;
  const phone = await launchApp({ path });
  const redTee = phone.page.getByRole('radio', { name: /^Red/ });
  await redTee.click();
  await getButton(phone.page, 'Start round').click();
  await expect(getHoleTitle(phone.page, 1)).toBeVisible();

  await phone.open(path);

  await expect(redTee).toBeChecked();
});

test('a round started offline on a downloaded course reaches the server later', async ({
  launchApp,
  course,
  golfer,
}) => {
  const path = `/course/${course.id}/start`;
  const phone = await launchApp({ path });
  await getButton(phone.page, /^Download for offline play/).click();
  await expect(getButton(phone.page, /^Ready offline/)).toBeVisible({
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  await phone.setOnline(false);
  await phone.open(path);

  await getButton(phone.page, 'Start round').click();
  await expect(phone.page.getByTestId('distance-target')).toHaveText(/^\d{2,3}$/);
  await phone.setOnline(true);

  await expect.poll(() => fetchActiveRound(golfer)).toMatchObject({ courseId: course.id });
});

test('starting during another round asks first and keeps that round', async ({
  launchApp,
  course,
  golfer,
}) => {
  const path = { round_id: await startRound(golfer, course) };
  const { page } = await launchApp({ path: `/course/${course.id}/start` });
  await expect(page.getByText('A round is in progress')).toBeVisible();

  await getButton(page, 'Start round').click();
  await getButton(page, 'Start new round').click();

  await expect
    .poll(() => golfer.api.get('/rounds/{round_id}', { path }))
    .toMatchObject({ state: 'abandoned' });
});

test('a course without maps gives a score-only round with editable pars', async ({
  launchApp,
  golfer,
}) => {
  const courseId = await findCourseId(golfer, 'Maple Hollow');
  const { lat, lng } = await golfer.api.get('/courses/{course_id}', {
    path: { course_id: courseId },
  });
  const { page } = await launchApp({
    path: `/course/${courseId}/start`,
    simulator: { position: { lat: lat + 0.01, lng } },
  });
  await getButton(page, 'Start round').click();
  await getButton(page, 'Scorecard').click();
  await getCell(page, 'You', 1).click();

  await page.getByRole('dialog').getByRole('radiogroup', { name: 'Par' }).getByText('5').click();

  await expect.poll(async () => (await fetchActiveRound(golfer))?.nines[0]?.pars[0]).toBe(5);
});
