import { getConnection, selectUserId, type Schemas } from '@/lib/api';
import type { Services } from '@/lib/services';

import type { CoursePackage } from './course-files';
import { getDownloader } from './downloader';
import type { CourseQueries } from './queries';

function getQueries(services: Services): CourseQueries {
  const userId = selectUserId(getConnection(services).session.getState());
  if (!userId) throw new Error('a course was requested before sign-in');
  return getDownloader(services, userId).queries;
}

/** `useCoursePackage` for code outside React. */
export async function loadCoursePackage(
  services: Services,
  courseId: string,
): Promise<CoursePackage> {
  const query = getQueries(services).describePackage(courseId);
  return getConnection(services).queryClient.fetchQuery(query);
}

/** `useTerrainGrid` for code outside React. */
export async function loadGrid(services: Services, url: string): Promise<Schemas['ElevationGrid']> {
  return getConnection(services).queryClient.fetchQuery(getQueries(services).describeGrid(url));
}
