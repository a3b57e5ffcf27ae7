import { screen } from '@testing-library/react-native';

import { createTestApp } from '@/test';
import { useLocalSearchParams } from '@/test/mock-router';

import { CourseReviewsScreen } from '.';

jest.mock('expo-router', () => jest.requireActual('@/test/mock-router'));

test('the reviews of a removed course show "Not found" without a retry', async () => {
  const app = await createTestApp();
  useLocalSearchParams.mockReturnValue({ id: 'course-1' });
  app.server.fail('get', '/courses/{course_id}/reviews', 404, 'course_not_found');

  app.render(<CourseReviewsScreen />);

  expect(await screen.findByText('Not found')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});
