import { createGolfer, expect, getCourse, getHole } from './support';
import { publishPin } from './support/hole-view';
import { startRound } from './support/rounds';
import { clickButton, expectToast, getPinCard, tapGreen, test } from './support/staff-tool';

const PIN_UPDATE_TIMEOUT_MS = 5000;

test('acceptance 3: tapping a green at phone width moves the pin in the open app', async ({
  launchApp,
  openStaffTool,
  golfer,
  staff,
  course,
}) => {
  const hole = getHole(course, 1);
  await publishPin(staff, course, hole, hole.geometry.greens[0]!.centre);
  await startRound(golfer, course);
  const { page: app } = await launchApp({ path: '/round' });
  const distance = app.getByTestId('distance-target');
  await expect(app.getByRole('img', { name: 'Pin', exact: true })).toBeVisible();
  await expect(distance).toHaveText(/\d+/);
  const previousDistanceM = Number(await distance.textContent());
  const page = await openStaffTool(`/courses/${course.id}/pins`, { isPhone: true });

  await tapGreen(page, 1, 0.5, 0.28);
  await clickButton(page, 'Publish hole 1');

  await expect
    .poll(async () => Number(await distance.textContent()), { timeout: PIN_UPDATE_TIMEOUT_MS })
    .toBeGreaterThan(previousDistanceM + 4);
  await expect(app.getByText('The pin has moved')).toBeVisible();
});

test('typed pin-sheet figures are the ones that the published pin shows', async ({
  openStaffTool,
  course,
}) => {
  const card = getPinCard(await openStaffTool(`/courses/${course.id}/pins`, { isPhone: true }), 8);

  await card.getByLabel('From front').fill('12');
  await card.getByLabel('From side').fill('5');
  await card.getByRole('radio', { name: 'Right' }).check();
  await clickButton(card, 'Publish hole 8');

  await expect(card).toContainText('12 m from front · 5 m from right');
});

test('pin-sheet figures of a green with two lobes lead back to the same pin', async ({
  openStaffTool,
  course,
}) => {
  const page = await openStaffTool(`/courses/${course.id}/pins`);
  const outline = [
    [0, 0],
    [10, 0],
    [10, 10],
    [20, 10],
    [20, 0],
    [30, 0],
    [30, 20],
    [0, 20],
  ];

  const pin = await page.evaluate(
    async ({ url, outline }) => {
      const { locatePinSheet, measurePinSheet } = await import(url);
      return locatePinSheet(outline, measurePinSheet(outline, { x: 8, y: 5 }));
    },
    { url: '/admin/static/pin-sheet.js', outline },
  );

  expect(pin).toEqual({ x: 8, y: 5 });
});

test('a tap off the green is refused', async ({ openStaffTool, course }) => {
  const page = await openStaffTool(`/courses/${course.id}/pins`, { isPhone: true });

  await tapGreen(page, 2, 0.04, 0.04);

  await expect(getPinCard(page, 2).getByRole('alert')).toContainText('off the green');
  await expect(page.getByRole('button', { name: 'Publish pins' })).toBeDisabled();
});

test('pins placed without a signal are kept and published later', async ({
  openStaffTool,
  course,
}) => {
  const page = await openStaffTool(`/courses/${course.id}/pins`, { isPhone: true });
  await page.context().setOffline(true);
  await tapGreen(page, 6, 0.5, 0.5);
  await tapGreen(page, 7, 0.5, 0.5);
  await clickButton(page, 'Publish 2 pins');
  await expect(page.getByText('No answer from the server')).toBeVisible();

  await page.context().setOffline(false);
  await clickButton(page, 'Publish 2 pins');

  await expectToast(page, 'Published 2 pins.');
});

test('a reload keeps a placed pin, its green and its time', async ({ openStaffTool }) => {
  const course = await getCourse('Granite Ridge');
  const page = await openStaffTool(`/courses/${course.id}/pins`, { isPhone: true });
  const card = getPinCard(page, 2);
  await card.getByRole('radio', { name: 'Right green' }).check();
  await card.getByLabel('From front').fill('12');
  await card.getByLabel('From side').fill('5');
  await page.getByRole('radio', { name: 'Later' }).check();
  page.once('dialog', (dialog) => dialog.accept());

  await page.reload();

  await expect(card.getByRole('radio', { name: 'Right green' })).toBeChecked();
  await expect(card.getByLabel('From front')).toHaveValue('12');
  await expect(page.getByRole('button', { name: 'Schedule 1 pin' })).toBeEnabled();
});

test('a published pin is shown although the refresh fails', async ({ openStaffTool, course }) => {
  const page = await openStaffTool(`/courses/${course.id}/pins`, { isPhone: true });
  await page.route(page.url(), (route, request) =>
    request.method() === 'GET' ? route.abort() : route.continue(),
  );
  await tapGreen(page, 9, 0.5, 0.5);

  await clickButton(page, 'Publish hole 9');

  await expect(page.getByText('No connection.')).toBeVisible();
  await expect(getPinCard(page, 9)).toContainText('Set just now');
});

test('a pin scheduled on the right green can be cancelled', async ({ openStaffTool }) => {
  const course = await getCourse('Granite Ridge');
  const page = await openStaffTool(`/courses/${course.id}/pins`, { isPhone: true });
  const scheduled = page.getByRole('region', { name: 'Scheduled' });
  await getPinCard(page, 1).getByRole('radio', { name: 'Right green' }).check();
  await tapGreen(page, 1, 0.5, 0.5);
  await page.getByRole('radio', { name: 'Later' }).check();
  await page.getByLabel('Time at the course').fill('2099-05-01T06:00');
  await clickButton(page, 'Schedule 1 pin');
  await expect(scheduled).toContainText('Hole 1 · Right green 1 May 2099, 06:00');

  await clickButton(page, 'Cancel the pin of hole 1');

  await expect(scheduled).toContainText('Nothing is scheduled');
  await expect(page.getByRole('region', { name: 'History' })).toContainText('Cancelled');
});

test('an operator reaches their own course and no other', async ({ openStaffTool, course }) => {
  const { email } = (await createGolfer()).user;
  const otherCourse = await getCourse('Granite Ridge');
  const administratorPage = await openStaffTool(`/courses/${course.id}/details`);
  await administratorPage.getByLabel('Operator’s e-mail').fill(String(email));
  await clickButton(administratorPage, 'Add operator');
  await expectToast(administratorPage, 'is now an operator');

  const page = await openStaffTool(`/courses/${otherCourse.id}/pins`, { email });

  await expect(page.getByRole('heading', { name: 'No access' })).toBeVisible();
  await page.getByRole('link', { name: 'Go to the start page' }).click();
  await expect(page.getByRole('heading', { name: course.name })).toBeVisible();
});
