import { act, screen } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';

import { createTestApp } from '@/test';
import { addContentRoutes } from '@/test/content-routes';

import { GreenViewScreen } from '.';

jest.mock('expo-router', () => jest.requireActual('@/test/mock-router'));

async function createCourseApp() {
  const params = { id: 'course-1', layoutId: 'layout-out', holeNumber: '1' };
  jest.mocked(useLocalSearchParams).mockReturnValue(params);
  const app = await createTestApp();
  addContentRoutes(app.server);
  return app;
}

test('while offline, the time of the last pin update is shown', async () => {
  const app = await createCourseApp();
  app.render(<GreenViewScreen />);
  await screen.findByText(/Pin set/);

  act(() => app.setOnline(false));

  expect(await screen.findByText(/^Pin last updated \d\d:\d\d/)).toBeVisible();
});

test('pins that cannot be loaded are not reported as unpublished', async () => {
  const app = await createCourseApp();
  app.server.fail('get', '/courses/{course_id}/pins', 503, 'unavailable');

  app.render(<GreenViewScreen />);

  await screen.findByText('Pins can’t be loaded');
  expect(screen.queryByText(/No pin published/)).toBeNull();
});
