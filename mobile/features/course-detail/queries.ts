import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/lib/api';

/** The first page: the restaurants nearest to the course. */
export function useRestaurants(courseId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['restaurants', courseId],
    queryFn: ({ signal }) =>
      api.get('/courses/{course_id}/restaurants', { path: { course_id: courseId }, signal }),
    select: (page) => page.items,
  });
}
