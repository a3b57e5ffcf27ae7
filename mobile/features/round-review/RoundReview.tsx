import { useState } from 'react';

import { Chip, ChipGroup } from '@/components/ui';
import { RoundReplay } from '@/features/replay';
import {
  getCard,
  listScoredPlayers,
  SyncStatus,
  usePlayerName,
  type Round,
} from '@/features/rounds';
import { ScorecardGrid } from '@/features/scoring';
import { summarizeCard } from '@/lib/golf/statistics';
import { useTranslation } from '@/lib/i18n';

import { RoundActions } from './RoundActions';
import { RoundStateNotice } from './RoundStateNotice';
import { RoundStatistics } from './RoundStatistics';
import { ScoreHeadline } from './ScoreHeadline';
import { SummaryTiles } from './SummaryTiles';

export function RoundReview({ round }: { round: Round }) {
  const { t } = useTranslation('roundReview');
  const getPlayerName = usePlayerName();
  const [selectedId, setSelectedId] = useState(round.playerId);
  const players = listScoredPlayers(round);
  // Another device can remove the selected guest.
  const playerId = players.find(({ id }) => id === selectedId)?.id ?? round.playerId;
  const card = getCard(round, playerId);
  const summary = summarizeCard(card);
  return (
    <>
      <SyncStatus />
      <RoundStateNotice round={round} />
      {players.length > 1 && (
        <ChipGroup label={t('players')}>
          {players.map((player) => (
            <Chip
              key={player.id}
              label={getPlayerName(round, player)}
              selected={player.id === playerId}
              onPress={() => setSelectedId(player.id)}
            />
          ))}
        </ChipGroup>
      )}
      <ScoreHeadline round={round} summary={summary} />
      <SummaryTiles summary={summary} />
      <ScorecardGrid round={round} hasOverview />
      <RoundReplay round={round} />
      <RoundStatistics card={card} />
      <RoundActions round={round} />
    </>
  );
}
