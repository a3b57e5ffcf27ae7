import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { COURSES_QUERY_KEY } from '@/features/courses';
import { PERSISTED_QUERY, useApi, type Schemas } from '@/lib/api';
import { PAGED_QUERY } from '@/lib/api/pagination';

export type Review = Schemas['CourseReview'];
export type ReviewDraft = Schemas['ReviewDraft'];
export type ReportReason = Schemas['ReviewReportRequest']['reason'];

const REVIEWS_QUERY_KEY = ['reviews'] as const;

function getMyReviewKey(courseId: string) {
  return [...REVIEWS_QUERY_KEY, 'mine', courseId];
}

export function useCourseReviews(courseId: string) {
  const api = useApi();
  const path = { course_id: courseId };
  return useInfiniteQuery({
    ...PERSISTED_QUERY,
    ...PAGED_QUERY,
    queryKey: [...REVIEWS_QUERY_KEY, 'course', courseId],
    queryFn: ({ pageParam, signal }) =>
      api.get('/courses/{course_id}/reviews', { path, query: { cursor: pageParam }, signal }),
  });
}

export function useMyReviews() {
  const api = useApi();
  return useInfiniteQuery({
    ...PERSISTED_QUERY,
    ...PAGED_QUERY,
    queryKey: [...REVIEWS_QUERY_KEY, 'user'],
    queryFn: ({ pageParam, signal }) =>
      api.get('/me/reviews', { query: { cursor: pageParam }, signal }),
  });
}

/** The data is null when the user has not reviewed the course. */
export function useMyReview(courseId: string) {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: getMyReviewKey(courseId),
    queryFn: ({ signal }) =>
      api.get('/courses/{course_id}/reviews/mine', { path: { course_id: courseId }, signal }),
  });
}

/** Stores the user's review, and refreshes the lists and ratings that include it. */
function useApplyMyReview(courseId: string): (review: Review | null) => void {
  const queryClient = useQueryClient();
  return (review) => {
    queryClient.setQueryData(getMyReviewKey(courseId), review);
    void queryClient.invalidateQueries({ queryKey: REVIEWS_QUERY_KEY });
    void queryClient.invalidateQueries({ queryKey: COURSES_QUERY_KEY });
  };
}

export function useSaveReview(courseId: string) {
  const api = useApi();
  const applyMyReview = useApplyMyReview(courseId);
  return useMutation({
    mutationFn: (body: ReviewDraft) =>
      api.put('/courses/{course_id}/reviews/mine', { path: { course_id: courseId }, body }),
    onSuccess: applyMyReview,
  });
}

export function useDeleteReview(courseId: string, onDeleted: () => void) {
  const api = useApi();
  const applyMyReview = useApplyMyReview(courseId);
  return useMutation({
    mutationFn: () =>
      api.delete('/courses/{course_id}/reviews/mine', { path: { course_id: courseId } }),
    onSuccess: () => {
      onDeleted();
      applyMyReview(null);
    },
  });
}

export function useReportReview(reviewId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (reason: ReportReason) =>
      api.post('/reviews/{review_id}/reports', { path: { review_id: reviewId }, body: { reason } }),
    // The server hides a review from the user who reported it.
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: REVIEWS_QUERY_KEY }),
  });
}
