import { useQuery } from '@tanstack/react-query';

import { useCoursePins } from '@/features/pins';
import type { Round } from '@/features/rounds';
import { PERSISTED_QUERY, useApi } from '@/lib/api';
import type { Pin } from '@/lib/golf/types';

/** The pins of the round's time. The course's stored pins cover a round not yet seen online. */
export function useRoundPins({ id, courseId }: Round): Pin[] {
  const api = useApi();
  const coursePins = useCoursePins(courseId);
  const { data: roundPins = [] } = useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['roundPins', id],
    queryFn: ({ signal }) => api.get('/rounds/{round_id}/pins', { path: { round_id: id }, signal }),
  });
  return [...roundPins, ...coursePins.pins];
}
