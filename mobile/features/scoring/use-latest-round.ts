import { useRoundsState, type Round } from '@/features/rounds';

/** Returns the current copy of `round`, which a parent may have deferred. */
export function useLatestRound(round: Round): Round {
  return useRoundsState((state) => state.roundsById[round.id] ?? round);
}
