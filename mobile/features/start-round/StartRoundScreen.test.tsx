import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { useCourse } from '@/features/courses';
import { useCoursePackage } from '@/features/downloads';
import { getActiveRound } from '@/features/rounds';
import { createCourse } from '@/test/factories/course';
import { createCourseDetail, createCoursePackage } from '@/test/factories/course-package';
import { useLocalSearchParams } from '@/test/mock-router';
import { createRoundApp } from '@/test/round-app';

import { StartRoundScreen } from './StartRoundScreen';

jest.mock('expo-router', () => jest.requireActual('@/test/mock-router'));

const COURSE = createCourse();

beforeEach(() => useLocalSearchParams.mockReturnValue({ id: COURSE.id }));

test('a round starts offline on a course that was viewed but not downloaded', async () => {
  const app = await createRoundApp();
  app.server.route('get', '/courses/{course_id}', () => COURSE);
  const { result } = app.renderHook(() => useCourse(COURSE.id).isSuccess);
  await waitFor(() => expect(result.current).toBe(true));
  app.setOnline(false);
  app.render(<StartRoundScreen />);
  await waitFor(() => expect(app.services.locationProvider.watchers.size).toBe(1));
  act(() => app.services.locationProvider.emitFix(COURSE));

  await userEvent.press(screen.getByRole('button', { name: 'Start round' }));

  await waitFor(() => expect(getActiveRound()?.courseId).toBe(COURSE.id));
});

test.each([
  [1, 'Downloaded'],
  [3, 'Viewed'],
])(
  'offline, with version %d viewed and version 2 downloaded, the form shows "%s"',
  async (version, expectedName) => {
    const app = await createRoundApp();
    const course = createCourseDetail({ id: COURSE.id, name: 'Downloaded', version: 2 });
    app.server.route('get', '/courses/{course_id}', () => ({ ...course, name: 'Viewed', version }));
    app.server.route('get', '/courses/{course_id}/package', () => createCoursePackage({ course }));
    const { result } = app.renderHook(() => [
      useCourse(course.id).data,
      useCoursePackage(course.id).coursePackage,
    ]);
    await waitFor(() => expect(result.current).not.toContain(undefined));
    app.setOnline(false);

    app.render(<StartRoundScreen />);

    expect(await screen.findByText(new RegExp(`^${expectedName}`))).toBeVisible();
  },
);

test('a course that is gone offers a way back instead of a retry', async () => {
  const app = await createRoundApp();
  app.server.fail('get', '/courses/{course_id}', 404, 'course_not_found');

  app.render(<StartRoundScreen />);

  expect(await screen.findByRole('button', { name: 'Go back' })).toBeVisible();
});
