import { getConnection, selectUserId, type Schemas } from '@/lib/api';
import type { Services } from '@/lib/services';

import type { CoursePackage } from './course-files';
import { getDownloader, type CourseDownloader } from './downloader';

function getUserDownloader(services: Services): CourseDownloader {
  const userId = selectUserId(getConnection(services).session.getState());
  if (!userId) throw new Error('a course was requested before sign-in');
  return getDownloader(services, userId);
}

/** `useCoursePackage` for code outside React. */
export async function loadCoursePackage(
  services: Services,
  courseId: string,
): Promise<CoursePackage> {
  const query = getUserDownloader(services).queries.describePackage(courseId);
  return getConnection(services).queryClient.fetchQuery(query);
}

/** `useTerrainGrid` for code outside React. */
export async function loadGrid(services: Services, url: string): Promise<Schemas['ElevationGrid']> {
  const query = getUserDownloader(services).queries.describeGrid(url);
  return getConnection(services).queryClient.fetchQuery(query);
}

export async function downloadCourse(services: Services, courseId: string): Promise<void> {
  await getUserDownloader(services).downloadCourse(courseId);
}

/** Most recently used first. */
export async function listDownloadedCourseIds(services: Services): Promise<string[]> {
  const courses = await getUserDownloader(services).refreshStoredCourses();
  return courses.map(({ courseId }) => courseId);
}
