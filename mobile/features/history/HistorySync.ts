import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useRoundsState } from '@/features/rounds';

import { useEndedRounds, useUnsentRoundIds } from './hooks';
import { HISTORY_QUERY_KEY, useHistoryPages, useStatistics } from './queries';

/**
 * Mounted while a user is signed in. Keeps History stored for offline use, and refetches it when
 * an ended round changes or its changes reach the server.
 */
export function HistorySync() {
  const queryClient = useQueryClient();
  const endedRounds = useEndedRounds();
  const unsentRoundIds = useUnsentRoundIds();
  const deletedRoundIds = useRoundsState((state) => state.deletedRoundIds);
  useHistoryPages();
  useStatistics();

  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: HISTORY_QUERY_KEY });
  }, [queryClient, endedRounds, unsentRoundIds, deletedRoundIds]);

  return null;
}
