/** Runs once with each platform's preset. It finds what a browser accepts and a phone does not. */
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { Linking } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { addShot, updateScore } from '@/features/rounds';

import { addCleanup } from './cleanup';
import { addContentRoutes } from './content-routes';
import { createCourseDetail } from './factories/course-package';
import { createPosition } from './factories/geometry';
import { createRoundApp, startTestRound, waitUntilSent } from './round-app';
import type { TestApp } from './test-app';

const APP_DIRECTORY = path.join(__dirname, '../app');
const APP_FILES = readdirSync(APP_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter((name) =>
  /\.tsx?$/.test(name),
);
const NON_ROUTE_FILE = /_layout|\+native-intent/;
const ROUND_ID = '{roundId}';
const LAYOUT = { x: 0, y: 0, width: 390, height: 600 };

// Loaded before the tests, so that the time to compile them does not count toward a timeout.
const ROUTE_MODULES = new Map(
  APP_FILES.map((name) => [`./${name}`, jest.requireActual(path.join(APP_DIRECTORY, name))]),
);

/** What Metro's `require.context` gives the app. */
const ROUTE_CONTEXT = Object.assign((key: string) => ROUTE_MODULES.get(key) as never, {
  id: 'app',
  keys: () => [...ROUTE_MODULES.keys()],
  resolve: (key: string) => key,
});

/** For each route file: its URL, and a text that it shows once its data has loaded. */
const ROUTES: Record<string, [url: string, expectedText: string | RegExp]> = {
  '(tabs)/courses.tsx': ['/courses', 'Cedar Hill'],
  '(tabs)/history.tsx': ['/history', 'Cedar Hill'],
  '(tabs)/index.tsx': ['/', 'Reading greens'],
  '(tabs)/my-page.tsx': ['/my-page', 'Mina Park'],
  '+not-found.tsx': ['/missing', /home/i],
  'article/[id].tsx': ['/article/article-1', 'Slope'],
  'articles.tsx': ['/articles', 'Reading greens'],
  'attributions.tsx': ['/attributions', /OpenStreetMap/],
  'clubs.tsx': ['/clubs', '7 iron'],
  'course/[id]/green.tsx': ['/course/course-1/green?layoutId=layout-out&holeNumber=1', '20 m'],
  'course/[id]/index.tsx': ['/course/course-1', 'Soban'],
  'course/[id]/reviews.tsx': ['/course/course-1/reviews', 'Fast greens.'],
  'course/[id]/start.tsx': ['/course/course-1/start', /^White/],
  'course/[id]/yardage.tsx': ['/course/course-1/yardage', '305'],
  'delete-account.tsx': ['/delete-account', /Delete/],
  'downloads.tsx': ['/downloads', 'Cedar Hill'],
  'favourites.tsx': ['/favourites', 'Cedar Hill'],
  'handicap.tsx': ['/handicap', '14.0'],
  'invite/[code].tsx': ['/invite/0123456789', /Joon/],
  'invite/index.tsx': ['/invite', /code/],
  'my-reviews.tsx': ['/my-reviews', 'Fast greens.'],
  'passes.tsx': ['/passes', 'Watch passes'],
  'privacy.tsx': ['/privacy', /Privacy/],
  'round/index.tsx': ['/round', '205'],
  'round/scorecard.tsx': ['/round/scorecard', '+1'],
  'rounds/[id].tsx': [`/rounds/${ROUND_ID}`, 'Scoring'],
  'rounds/[id]/shots.tsx': [`/rounds/${ROUND_ID}/shots?hole=1`, /shot 1/],
  'rounds/[id]/video.tsx': [`/rounds/${ROUND_ID}/video`, /^Share/],
  'settings.tsx': ['/settings', /Yards/],
  'support.tsx': ['/support', 'How can we help?'],
  'unsent-changes.tsx': ['/unsent-changes', /sent/i],
  'watch.tsx': ['/watch', 'Galaxy Watch'],
  'weather-course.tsx': ['/weather-course', 'Cedar Hill'],
};

/** An account in an active round that has a score and a shot. */
async function createPlayingApp() {
  const app = await createRoundApp();
  addContentRoutes(app.server);
  app.server.route('get', '/me', () => app.user);
  const roundId = await startTestRound({ course: createCourseDetail() });
  await updateScore(roundId, app.user.id, 1, { strokes: 5, putts: 2, fairwayHit: 'yes' });
  await addShot(roundId, { hole: 1, source: 'phone', ...createPosition(0, 0) });
  await waitUntilSent();
  return { app, roundId };
}

function renderRoot(app: TestApp, location: string): void {
  render(
    <GestureHandlerRootView>
      <ExpoRoot context={ROUTE_CONTEXT} location={location} />
    </GestureHandlerRootView>,
    { wrapper: app.Providers },
  );
}

/** Delivers `url` as the system does to an app that is running. */
async function openLink(url: string): Promise<void> {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  await act(async () => listener({ url }));
}

/** Jest has no layout engine, and maps and charts render only once they have a size. */
function reportLayouts(): void {
  const views = screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && props.onLayout,
  );
  const event = { nativeEvent: { layout: LAYOUT }, persist: () => {} };
  for (const view of views) fireEvent(view, 'layout', event);
}

/** The test renderer accepts these, as a browser does. */
function listStringsOutsideText() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && !/Text/.test(type))
    .flatMap(({ children }) => children)
    .filter((child) => typeof child === 'string');
}

it('has a case for every route file', () => {
  const routeFiles = APP_FILES.filter((name) => !NON_ROUTE_FILE.test(name));

  expect(Object.keys(ROUTES).sort()).toEqual(routeFiles.sort());
});

it.each(Object.entries(ROUTES))('renders %s from a cold start', async (_, [url, expectedText]) => {
  const { app, roundId } = await createPlayingApp();
  const consoleError = jest.spyOn(console, 'error');
  addCleanup(() => consoleError.mockRestore());

  renderRoot(app, url.replace(ROUND_ID, roundId));

  await waitFor(() => {
    reportLayouts();
    act(() => app.services.locationProvider.emitFix(createPosition(0, 100)));
    expect(screen.getAllByText(expectedText)).not.toHaveLength(0);
    expect(app.queryClient.isFetching()).toBe(0);
  });
  expect(listStringsOutsideText()).toEqual([]);
  expect(app.services.crashReporter.recordError).not.toHaveBeenCalled();
  expect(consoleError.mock.calls).toEqual([]);
});

it.each(['https://pinward.example/invite/0123456789?lang=ko', 'pinward://invite/0123456789'])(
  'opens %s, which arrived on the sign-in screen, after sign-in',
  async (url) => {
    const { app } = await createPlayingApp();
    await app.session.end();
    renderRoot(app, '/');
    await screen.findByText('Send code');

    await openLink(url);
    await act(() => app.signIn());

    expect(await screen.findByText('Joon invited you')).toBeVisible();
  },
);
