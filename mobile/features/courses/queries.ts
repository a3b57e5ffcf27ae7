import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { showToast } from '@/components/ui';
import { getErrorMessage, PERSISTED_QUERY, useApi, type Schemas } from '@/lib/api';
import { PAGED_QUERY } from '@/lib/api/pagination';
import type { Position } from '@/lib/golf/types';

import type { Market } from './countries';

export type CourseSummary = Schemas['CourseSummary'];
export type CourseDetail = Schemas['CourseDetail'];

/** The prefix of every query that shows a course's rating. */
export const COURSES_QUERY_KEY = ['courses'] as const;

const FAVOURITES_QUERY_KEY = [...COURSES_QUERY_KEY, 'favourites'] as const;
const NEARBY_COURSE_COUNT = 3;

/** About 1 km: enough to sort courses, without a new request for every step. */
function roundPosition(position: Position | null): Position | null {
  return position && { lat: Number(position.lat.toFixed(2)), lng: Number(position.lng.toFixed(2)) };
}

export function useCourse(courseId: string) {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: [...COURSES_QUERY_KEY, 'detail', courseId],
    queryFn: ({ signal }) =>
      api.get('/courses/{course_id}', { path: { course_id: courseId }, signal }),
  });
}

export interface CourseFilter {
  text: string;
  country: Market | null;
  position: Position | null;
}

/** Each filter has its own cache entry, so a slow response cannot replace a newer one. */
export function useCourseSearch({ text, country, position }: CourseFilter) {
  const api = useApi();
  const query = { text, country, ...roundPosition(position) };
  return useInfiniteQuery({
    ...PAGED_QUERY,
    queryKey: [...COURSES_QUERY_KEY, 'search', query],
    queryFn: ({ pageParam, signal }) =>
      api.get('/courses', { query: { ...query, cursor: pageParam }, signal }),
    placeholderData: keepPreviousData,
  });
}

function useFirstCourses(position: Position | null) {
  const api = useApi();
  const query = { limit: NEARBY_COURSE_COUNT, ...roundPosition(position) };
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: [...COURSES_QUERY_KEY, 'nearby', query],
    queryFn: ({ signal }) => api.get('/courses', { query, signal }),
    select: (page) => page.items,
  });
}

/** The nearest courses, or the server's default list when they are unknown. */
export function useNearbyCourses(position: Position | null) {
  const nearest = useFirstCourses(position);
  const fallback = useFirstCourses(null);
  const isNearby = position !== null && (nearest.data !== undefined || !nearest.isError);
  return { isNearby, query: isNearby ? nearest : fallback };
}

export function useFavouriteCourses() {
  const api = useApi();
  return useInfiniteQuery({
    ...PERSISTED_QUERY,
    ...PAGED_QUERY,
    queryKey: FAVOURITES_QUERY_KEY,
    queryFn: ({ pageParam, signal }) =>
      api.get('/me/favourites', { query: { cursor: pageParam }, signal }),
  });
}

/** Shows a change at once, and reverts it with a message if the server refuses it. */
export function useFavourite(courseId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const path = { course_id: courseId };
  const queryKey = ['favourite', courseId];
  const { data } = useQuery({
    ...PERSISTED_QUERY,
    queryKey,
    queryFn: ({ signal }) => api.get('/me/favourites/{course_id}', { path, signal }),
  });
  const mutation = useMutation({
    // A scope sends quick successive taps in order.
    scope: { id: `favourite-${courseId}` },
    mutationFn: (isFavourite: boolean) =>
      isFavourite
        ? api.put('/me/favourites/{course_id}', { path })
        : api.delete('/me/favourites/{course_id}', { path }),
    onMutate: () => queryClient.cancelQueries({ queryKey }),
    onSuccess: (_, isFavourite) => {
      queryClient.setQueryData(queryKey, { isFavourite });
      void queryClient.invalidateQueries({ queryKey: FAVOURITES_QUERY_KEY });
    },
    onError: (error) => showToast({ message: getErrorMessage(error), tone: 'danger' }),
  });
  const isFavourite = mutation.isPending ? mutation.variables : (data?.isFavourite ?? false);
  return { isFavourite, toggleFavourite: () => mutation.mutate(!isFavourite) };
}
