import {
  listDownloadedCourseIds,
  loadCoursePackage,
  type CoursePackage,
} from '@/features/downloads';
import { ApiError, getConnection } from '@/lib/api';
import { isOnCourse } from '@/lib/golf/boundary';
import type { Position } from '@/lib/golf/types';
import type { Services } from '@/lib/services';

import type { OfferedCourse, PhoneMessages } from './protocol';

// Courses can adjoin, so the nearest centre is not always the course that the golfer is on.
const CANDIDATE_COUNT = 3;
const MAX_CANDIDATE_DISTANCE_M = 5000;

export function describeCourse({ course, holeMaps }: CoursePackage): OfferedCourse {
  const layouts = course.layouts.map(({ id, name }) => {
    const tees = holeMaps
      .filter(({ layoutId }) => layoutId === id)
      .flatMap(({ geometry }) => geometry.tees.map((tee) => tee.name));
    return { id, name, tees: [...new Set(tees)] };
  });
  return {
    id: course.id,
    name: course.name,
    area: { lat: course.lat, lng: course.lng, boundary: course.boundary },
    layouts: layouts.filter(({ tees }) => tees.length > 0),
  };
}

async function listNearbyCourseIds(services: Services, { lat, lng }: Position): Promise<string[]> {
  const query = { lat, lng, limit: CANDIDATE_COUNT };
  const { items } = await getConnection(services).api.get('/courses', { query });
  return items
    .filter(({ distanceM }) => distanceM !== null && distanceM <= MAX_CANDIDATE_DISTANCE_M)
    .map(({ id }) => id);
}

async function findCourseAt(
  services: Services,
  position: Position,
  courseIds: string[],
): Promise<OfferedCourse | null> {
  for (const courseId of courseIds) {
    const coursePackage = await loadCoursePackage(services, courseId);
    if (isOnCourse(position, coursePackage.course)) return describeCourse(coursePackage);
  }
  return null;
}

/** Looks among the downloaded courses when the server cannot be reached. */
export async function findOffer(
  services: Services,
  position: Position,
): Promise<Omit<PhoneMessages['offer'], 'requestId'>> {
  try {
    const courseIds = await listNearbyCourseIds(services, position);
    return { course: await findCourseAt(services, position, courseIds), isOffline: false };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const courseIds = await listDownloadedCourseIds(services);
    return { course: await findCourseAt(services, position, courseIds), isOffline: true };
  }
}
