import { useQuery } from '@tanstack/react-query';

import { PERSISTED_QUERY, useApi } from '@/lib/api';

const REFRESH_INTERVAL_MS = 15 * 60_000;

/** The forecast's age is `data.updatedAt`: the time at which the server last read its feed. */
export function useCourseWeather(courseId: string) {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['weather', courseId],
    queryFn: ({ signal }) =>
      api.get('/courses/{course_id}/weather', { path: { course_id: courseId }, signal }),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
