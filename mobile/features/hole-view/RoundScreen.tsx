import { ActiveRoundBoundary } from '@/features/rounds';

import { ActiveRound } from './ActiveRound';

export function RoundScreen() {
  return (
    <ActiveRoundBoundary>
      {(round) => <ActiveRound key={round.id} round={round} />}
    </ActiveRoundBoundary>
  );
}
