import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { createTestApp, FakeApiError } from '@/test';
import { createCourseSummary } from '@/test/factories/course';

import { CourseSearchScreen } from '.';

jest.mock('expo-router', () => jest.requireActual('@/test/mock-router'));

function createPage(name: string, nextCursor: string | null = null) {
  return { items: [createCourseSummary({ id: name, name })], nextCursor };
}

function typeSearch(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search courses'), text);
}

function scrollToEnd() {
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
}

test('a slow response does not replace a newer one', async () => {
  const app = await createTestApp();
  let sendSlowResponse: (() => void) | undefined;
  app.server.route('get', '/courses', async ({ query }) => {
    if (query.text === 'pi') await new Promise<void>((resolve) => (sendSlowResponse = resolve));
    return createPage(`Result for "${query.text}"`);
  });
  app.render(<CourseSearchScreen />);
  typeSearch('pi');
  await waitFor(() => expect(sendSlowResponse).toBeDefined());
  typeSearch('pine');
  await screen.findByText('Result for "pine"');

  await act(async () => {
    sendSlowResponse?.();
    await app.api.get('/courses');
  });

  expect(screen.getByText(/^Result for/)).toHaveTextContent('Result for "pine"');
});

test('a search that is still loading does not report that nothing matches', async () => {
  const app = await createTestApp();
  app.server.route('get', '/courses', ({ query }) =>
    query.text === 'pine' ? new Promise<never>(() => {}) : { items: [], nextCursor: null },
  );
  app.render(<CourseSearchScreen />);
  await screen.findByText('No courses found');

  typeSearch('pine');

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  expect(screen.queryByText('No courses found')).toBeNull();
});

test('scrolling to the end appends the next page', async () => {
  const app = await createTestApp();
  app.server.route('get', '/courses', ({ query }) =>
    query.cursor ? createPage('Second') : createPage('First', 'next'),
  );
  app.render(<CourseSearchScreen />);
  await screen.findByText('First');

  scrollToEnd();

  expect(await screen.findByText('Second')).toBeVisible();
  expect(screen.getByText('First')).toBeVisible();
});

test('a failed next page keeps the list and offers a retry', async () => {
  const app = await createTestApp();
  app.server.route('get', '/courses', ({ query }) => {
    if (query.cursor) throw new FakeApiError(503, 'unavailable');
    return createPage('First', 'next');
  });
  app.render(<CourseSearchScreen />);
  await screen.findByText('First');

  scrollToEnd();

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
  expect(screen.getByText('First')).toBeVisible();
});

test('the position is sent rounded to about a kilometre', async () => {
  const app = await createTestApp();
  const { locationProvider } = app.services;
  app.server.route('get', '/courses', () => createPage('Pine Lake'));
  app.render(<CourseSearchScreen />);
  await waitFor(() => expect(locationProvider.watchers.size).toBe(1));

  act(() => locationProvider.emitFix({ lat: 37.26543, lng: 127.21234 }));

  await waitFor(() =>
    expect(app.server.requests.at(-1)?.query).toMatchObject({ lat: '37.27', lng: '127.21' }),
  );
});

test('a search without a connection offers the downloaded courses', async () => {
  const app = await createTestApp();
  app.setOnline(false);

  app.render(<CourseSearchScreen />);

  expect(await screen.findByRole('button', { name: 'Downloaded courses' })).toBeVisible();
});
