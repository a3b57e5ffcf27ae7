import type { Page } from '@playwright/test';

import { createGolfer, expect, getCourse } from '../support';
import { SMALL_DISPLAY } from '../support/screenshots';
import {
  captureMainPage,
  capturePage,
  captureState,
  captureSubmission,
  openVariant,
  waitUntilLoaded,
} from '../support/staff-screenshots';
import {
  clickButton,
  expectToast,
  getPinCard,
  STAFF_URL,
  tapGreen,
  test,
} from '../support/staff-tool';

const PHONE = { isPhone: true };

async function addOperator(page: Page, courseId: string, email: string): Promise<void> {
  await page.goto(`${STAFF_URL}/courses/${courseId}/details`);
  await page.getByLabel('Operator’s e-mail').fill(email);
  await clickButton(page, 'Add operator');
  await expectToast(page, 'is now an operator');
}

test('staff sign-in', async ({ openStaffTool }) => {
  const page = await openStaffTool('/', { ...PHONE, email: null });
  await captureMainPage(page, 'sign-in');
  await page
    .getByLabel('Work e-mail')
    .fill('head.greenkeeper.of.the.championship.course@example.com');
  await captureSubmission(page, 'sign-in', () => clickButton(page, 'Send code'));
  await clickButton(page, 'Send code');
  await page.waitForURL(/code/);
  await captureMainPage(page, 'sign-in-code');
  await page.getByLabel('Sign-in code').fill('123');
  await clickButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'sign-in-code-error');
});

test('staff pins as an operator', async ({ openStaffTool, course }) => {
  const email = String((await createGolfer()).user.email);
  const administratorPage = await openStaffTool('/');
  await addOperator(administratorPage, course.id, email);
  await addOperator(administratorPage, (await getCourse('Granite Ridge')).id, email);
  const page = await openStaffTool('/', { ...PHONE, email });
  await captureMainPage(page, 'course-choice');
  await page.getByRole('link', { name: course.name }).click();
  await page.waitForURL(/pins/);
  await captureMainPage(page, 'pins');
  await page.goto(`${STAFF_URL}/articles`);
  await capturePage(page, 'no-access');
});

test('staff pins before the images load', async ({ openStaffTool, course }) => {
  const page = await openStaffTool('/', PHONE);
  await page.route(/\.(webp|jpg|png)/, () => {});
  await page.goto(`${STAFF_URL}/courses/${course.id}/pins`, { waitUntil: 'domcontentloaded' });
  await captureState(page, 'pins-loading');
});

test('staff pins on a weak signal', async ({ openStaffTool }) => {
  const course = await getCourse('Granite Ridge');
  const page = await openStaffTool(`/courses/${course.id}/pins`, PHONE);
  page.on('dialog', (dialog) => dialog.accept());
  await waitUntilLoaded(page);
  await tapGreen(page, 1, 0.04, 0.04);
  await getPinCard(page, 1).evaluate((card) => card.scrollIntoView());
  await captureState(page, 'pins-error');
  await tapGreen(page, 1, 0.55, 0.4);
  await captureState(page, 'pins-placed');
  await captureSubmission(page, 'pins', () => clickButton(page, 'Publish hole 1'));

  await page.getByRole('radio', { name: 'Later' }).check();
  await page.reload();
  await capturePage(page, 'pins-restored');
  const { viewport } = SMALL_DISPLAY;
  const koreanPage = await openVariant(page, { viewport, theme: 'light', locale: 'ko-KR' });
  await koreanPage.context().setOffline(true);
  await clickButton(koreanPage, '1번 홀 예약');
  await expect(koreanPage.getByText('서버가 응답하지 않아요')).toBeVisible();
  await captureState(koreanPage, 'pins-offline.small-korean');
  await koreanPage.close();

  await clickButton(page, 'Schedule hole 1');
  await expect(getPinCard(page, 1)).toContainText('Next pin');
  await getPinCard(page, 1).evaluate((card) => card.scrollIntoView({ block: 'center' }));
  await captureState(page, 'pins-scheduled');
  await page.getByRole('link', { name: 'Next: West' }).evaluate((link) => link.scrollIntoView());
  await captureState(page, 'pins-history');
  await clickButton(page, 'Cancel the pin of hole 1');
  await expectToast(page, 'cancelled');
});
