import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestApp } from '@/test';
import { createCourse } from '@/test/factories/course';
import { useLocalSearchParams } from '@/test/mock-router';

import { CourseDetailScreen } from '.';

jest.mock('expo-router', () => jest.requireActual('@/test/mock-router'));

useLocalSearchParams.mockReturnValue({ id: 'course-1' });

async function renderCourse(overrides: Parameters<typeof createCourse>[0] = {}) {
  const app = await createTestApp();
  app.server.route('get', '/courses/{course_id}', () => createCourse(overrides));
  app.render(<CourseDetailScreen />);
  await screen.findByRole('button', { name: 'Start round' });
  return app;
}

test('a removed course shows "Not found" without a retry', async () => {
  const app = await createTestApp();
  app.server.fail('get', '/courses/{course_id}', 404, 'course_not_found');

  app.render(<CourseDetailScreen />);

  expect(await screen.findByText('Not found')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('an unreachable server offers a retry', async () => {
  const app = await createTestApp();
  app.setOnline(false);

  app.render(<CourseDetailScreen />);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
});

test('a course that cannot be refreshed stays on screen with its age', async () => {
  const app = await renderCourse();
  app.setOnline(false);

  await act(() => app.queryClient.refetchQueries());

  expect(await screen.findByText(/Last updated just now/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start round' })).toBeVisible();
});

test('a booking link with another scheme than https is not offered', async () => {
  await renderCourse({ bookingUrl: 'intent://book' });

  expect(screen.queryByRole('button', { name: 'Book' })).toBeNull();
});

test('data that a course lacks is marked as not available', async () => {
  await renderCourse({ hasElevation: true, hasGreenSlopes: false });

  expect(screen.getByRole('img', { name: 'Elevation' })).toBeVisible();
  expect(screen.getByRole('img', { name: 'Green slopes: not available' })).toBeVisible();
});

test('a domestic course has no trip section', async () => {
  await renderCourse({ country: 'KR' });

  expect(screen.queryByText('Local time')).toBeNull();
});

test('a favourite that the server refuses is reverted', async () => {
  const app = await renderCourse();
  app.server.fail('put', '/me/favourites/{course_id}', 503, 'unavailable');

  fireEvent.press(screen.getByRole('button', { name: 'Add to favourites' }));

  await waitFor(() => expect(app.server.requests.map(({ method }) => method)).toContain('put'));
  expect(await screen.findByRole('button', { name: 'Add to favourites' })).toBeVisible();
});
