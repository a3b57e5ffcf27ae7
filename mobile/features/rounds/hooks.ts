import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/lib/services';

import type { RoundsState } from './store/round-client';
import { connectRounds, getRoundClient, roundStore, selectCurrentHole } from './store/round-store';
import type { Round } from './store/types';

interface RoundResult {
  round: Round | null;
  isLoading: boolean;
  /** Why there is no round. Null while a stored copy can be shown. */
  error: Error | null;
  refetch(): Promise<unknown>;
}

export function useRoundsState<Selection>(select: (state: RoundsState) => Selection): Selection {
  const services = useServices();
  useEffect(() => connectRounds(services), [services]);
  return useStore(roundStore, select);
}

/** False for the moment after launch in which a null active round means "not read yet". */
export function useAreRoundsLoaded(): boolean {
  return useRoundsState((state) => state.isLoaded);
}

export function useActiveRound(): Round | null {
  return useRoundsState((state) => state.activeRound);
}

/** Unlike the active round, its course keeps its identity when a score or a shot changes. */
export function useActiveRoundCourse(): { id: string; name: string } | null {
  return useRoundsState(
    useShallow(({ activeRound: round }) => round && { id: round.courseId, name: round.courseName }),
  );
}

/** True while the active round is a competition on `courseId`. */
export function useIsCompetitionCourse(courseId: string): boolean {
  return useRoundsState(
    ({ activeRound }) => activeRound?.courseId === courseId && activeRound.isCompetition,
  );
}

/** Returns the phone's copy at once, and refreshes it from the server. */
export function useRound(roundId: string): RoundResult {
  const round = useRoundsState((state) => state.roundsById[roundId] ?? null);
  const { isPending, isFetching, error, refetch } = useQuery({
    queryKey: ['round', roundId],
    queryFn: () =>
      getRoundClient()
        .refreshRound(roundId)
        .then(() => null),
    enabled: useAreRoundsLoaded(),
    staleTime: 0,
  });
  return {
    round,
    isLoading: !round && (isPending || isFetching),
    error: round ? null : error,
    refetch,
  };
}

export function useCurrentHole(round: Round): number {
  return useRoundsState((state) => selectCurrentHole(state, round));
}

/** Changes that the server does not have, including those that it refused. */
export function useUnsentChangeCount(): number {
  return useRoundsState((state) => state.entries.length);
}

export function useRefusedChangeCount(): number {
  return useRoundsState((state) => state.entries.filter((entry) => entry.refusalCode).length);
}
