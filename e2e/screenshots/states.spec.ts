/** The states that every screen with server data has. Each feature's own states are in its file. */
import { randomUUID } from 'node:crypto';

import type { Page, Route } from '@playwright/test';

import type { DevCourse } from '../../dev/mobile/courses';
import {
  API_URL,
  createGolfer,
  expect,
  getGreenPath,
  REGULAR_GOLFER_EMAIL,
  signIn,
  test,
  type Account,
  type Phone,
} from '../support';
import { sendSupportReply } from '../support/account';
import { findCourseId } from '../support/courses';
import { getButton } from '../support/locators';
import { fetchInviteCode } from '../support/invitations';
import { startRound } from '../support/rounds';

const SINGLE = { variants: false };
const ALL_REQUESTS = `${API_URL}/**`;
/** The app writes its query cache asynchronously. */
const CACHE_WRITE_DELAY_MS = 1000;
const CACHE_AGE_MS = 2 * 60 * 60 * 1000;
/** These show the demo season. The other screens get a new account, which they may change. */
const SEASON_SCREENS = ['history', 'handicap', 'review', 'shots-editor', 'clubs'];
const LONG_COURSE_NAME = 'Royal Pine Lake Mountain Resort and Country Club, Championship Course';
const LONG_ARTICLE_TITLE =
  'Club for the back of the green, and eleven other habits that take five shots off your card';
const LONG_SUPPORT_MESSAGE = `The pins on holes 7 and 8 at ${LONG_COURSE_NAME} differ from the sheet at https://pinelake.example.com/members/pin-sheets/2027/january/sunday-morning.pdf`;

type PathBuilder = (course: DevCourse, account: Account) => string | Promise<string>;

async function fetchReviewPath(_: DevCourse, { api }: Account): Promise<string> {
  return `/rounds/${(await api.get('/me/rounds', {})).items[0]?.id}`;
}

async function createInvitationPath(course: DevCourse): Promise<string> {
  const owner = await createGolfer('Joon Lee');
  return `/invite/${await fetchInviteCode(owner, await startRound(owner, course))}`;
}

async function createFavouritesPath({ id }: DevCourse, { api }: Account): Promise<string> {
  await api.put('/me/favourites/{course_id}', { path: { course_id: id } });
  return '/favourites';
}

async function createMyReviewsPath({ id }: DevCourse, { api }: Account): Promise<string> {
  await api.put('/courses/{course_id}/reviews/mine', {
    path: { course_id: id },
    body: { rating: 4, text: 'Quick greens. Take one more club on Lake 4.' },
  });
  return '/my-reviews';
}

async function createSupportPath(_: DevCourse, account: Account): Promise<string> {
  await account.api.put('/support/messages/{message_id}', {
    path: { message_id: randomUUID() },
    body: { text: LONG_SUPPORT_MESSAGE },
  });
  await sendSupportReply(account, 'Thank you. We have asked the course to check both holes.');
  return '/support';
}

const PATH_BUILDERS: Record<string, PathBuilder> = {
  home: () => '/',
  search: () => '/courses',
  'weather-course': () => '/weather-course',
  favourites: createFavouritesPath,
  course: ({ id }) => `/course/${id}`,
  reviews: ({ id }) => `/course/${id}/reviews`,
  'my-reviews': createMyReviewsPath,
  'yardage-book': ({ id }) => `/course/${id}/yardage`,
  green: (course) => getGreenPath(course, 1),
  'start-round': ({ id }) => `/course/${id}/start`,
  invite: createInvitationPath,
  articles: () => '/articles',
  article: async (_, { api }) =>
    `/article/${(await api.get('/articles', { query: { language: 'en' } })).items[0]?.id}`,
  history: () => '/history',
  handicap: () => '/handicap',
  review: fetchReviewPath,
  'shots-editor': async (course, account) => `${await fetchReviewPath(course, account)}/shots`,
  clubs: () => '/clubs',
  passes: () => '/passes',
  support: createSupportPath,
};

function holdRequest(): void {}

async function lengthenNames(route: Route): Promise<void> {
  if (route.request().resourceType() === 'image') return route.continue();
  const response = await route.fetch();
  const body = (await response.text())
    .replaceAll('"Pine Lake"', `"${LONG_COURSE_NAME}"`)
    .replaceAll('"Club for the back of the green"', `"${LONG_ARTICLE_TITLE}"`);
  return route.fulfill({ response, body });
}

function getSkeletons(page: Page) {
  return page.getByRole('progressbar', { name: 'Loading' });
}

async function openAndWaitForData(phone: Phone, path: string): Promise<void> {
  await phone.open(path);
  await expect(phone.page.getByRole('heading').first()).toBeVisible();
  await expect(getSkeletons(phone.page)).toHaveCount(0);
}

for (const [name, buildPath] of Object.entries(PATH_BUILDERS)) {
  test(`states of ${name}`, async ({ launchApp, golfer, course }) => {
    const account = SEASON_SCREENS.includes(name) ? await signIn(REGULAR_GOLFER_EMAIL) : golfer;
    const path = await buildPath(course, account);
    const phone = await launchApp({ path, account, simulator: { isOnline: false } });
    const { page } = phone;
    await expect(getButton(page, 'Try again').first()).toBeVisible();
    await phone.screenshot(`states/${name}-error`, SINGLE);

    await phone.setOnline(true);
    await page.route(ALL_REQUESTS, holdRequest);
    await phone.open(path);
    await expect(getSkeletons(page).first()).toBeVisible();
    await phone.screenshot(`states/${name}-loading`, SINGLE);

    await page.route(ALL_REQUESTS, lengthenNames);
    await openAndWaitForData(phone, path);
    await phone.screenshot(`states/${name}-long-text`, SINGLE);

    await page.waitForTimeout(CACHE_WRITE_DELAY_MS);
    await phone.setOnline(false);
    await page.clock.setSystemTime(Date.now() + CACHE_AGE_MS);
    await openAndWaitForData(phone, path);
    await phone.screenshot(`states/${name}-offline`, SINGLE);
  });
}

test('states of Hole View', async ({ launchApp, golfer, course }) => {
  const phone = await launchApp({ path: '/settings' });
  const { page } = phone;
  const packageUrl = `${API_URL}/courses/*/package`;
  await page.route(packageUrl, holdRequest);
  await startRound(golfer, course);
  await phone.open('/round');
  await expect(getButton(page, 'Enter score')).toBeVisible();
  await phone.screenshot('states/hole-view-loading', SINGLE);

  await page.route(packageUrl, (route) => route.abort());
  await phone.open('/round');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await phone.screenshot('states/hole-view-error', SINGLE);

  await page.unroute(packageUrl);
  await page.route(/\.webp$/, (route) => route.abort());
  await getButton(page, 'Try again').click();
  await expect(page.getByTestId('distance-target')).toHaveText(/\d/);
  await phone.screenshot('states/hole-view-without-image', SINGLE);
});

for (const [name, path, title] of [
  ['my-reviews-empty', '/my-reviews', 'No reviews yet'],
  ['scorecard-empty', '/round/scorecard', 'No round in progress'],
  ['unsent-changes-empty', '/unsent-changes', 'Everything is sent'],
  ['unknown-link', '/no-such-screen', 'Out of bounds'],
] as const) {
  test(name, async ({ launchApp }) => {
    const phone = await launchApp({ path });
    await expect(phone.page.getByRole('heading', { name: title })).toBeVisible();
    await phone.screenshot(`states/${name}`, SINGLE);
  });
}

for (const [name, path, listPath, text] of [
  ['home', '/', '/courses', 'No courses are listed here yet.'],
  ['articles', '/articles', '/articles', 'Nothing to read yet'],
] as const) {
  test(`${name} without published content`, async ({ launchApp }) => {
    const phone = await launchApp({ path: '/settings' });
    await phone.page.route(`${API_URL}${listPath}?*`, (route) =>
      route.fulfill({ json: { items: [], nextCursor: null } }),
    );
    await phone.open(path);
    await expect(phone.page.getByText(text)).toBeVisible();
    await phone.screenshot(`states/${name}-empty`, SINGLE);
  });
}

test('reviews-empty', async ({ launchApp, golfer }) => {
  const courseId = await findCourseId(golfer, 'Maple Hollow');
  const phone = await launchApp({ path: `/course/${courseId}/reviews` });
  await expect(phone.page.getByRole('heading', { name: 'No reviews yet' })).toBeVisible();
  await phone.screenshot('states/reviews-empty', SINGLE);
});
