import { screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { CourseDetailScreen } from '@/features/course-detail';
import { YardageScreen } from '@/features/hole-view';
import { StartRoundScreen } from '@/features/start-round';
import { createTestApp } from '@/test';
import { createCoursePackage } from '@/test/factories/course-package';
import { useLocalSearchParams } from '@/test/mock-router';

import { downloadCourse } from '.';

jest.mock('expo-router', () => jest.requireActual('@/test/mock-router'));

test.each([
  ['Course Detail', CourseDetailScreen, 'Start round'],
  ['Start Round', StartRoundScreen, 'Add guest'],
  ['the yardage book', YardageScreen, 'Next hole'],
])(
  '%s of a downloaded course opens offline with an empty query cache',
  async (_, CourseScreen, expectedButtonName) => {
    const app = await createTestApp();
    const coursePackage = createCoursePackage();
    app.server.route('get', '/courses/{course_id}/package', () => coursePackage);
    useLocalSearchParams.mockReturnValue({ id: coursePackage.course.id });
    await downloadCourse(app.services, coursePackage.course.id);
    app.setOnline(false);
    app.queryClient.clear();

    app.render(
      <GestureHandlerRootView>
        <CourseScreen />
      </GestureHandlerRootView>,
    );

    expect(await screen.findByRole('button', { name: expectedButtonName })).toBeVisible();
  },
);
