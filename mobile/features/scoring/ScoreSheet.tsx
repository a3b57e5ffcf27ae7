import type { ReactNode } from 'react';

import { Chip, ChipGroup, Sheet, SheetSubtitle } from '@/components/ui';
import {
  getScore,
  listScoredPlayers,
  summarizePlayer,
  usePlayerName,
  type Round,
} from '@/features/rounds';
import { formatToPar } from '@/lib/golf/scoring';
import { joinDetails, useTranslation } from '@/lib/i18n';

import { ScoreForm } from './ScoreForm';
import { useLatestRound } from './use-latest-round';

/** One cell of the scorecard. */
export interface ScoreSelection {
  playerId: string;
  hole: number;
}

interface ScoreSheetProps {
  round: Round;
  selection: ScoreSelection;
  onSelectPlayer: (playerId: string) => void;
  onClose: () => void;
  footer: ReactNode;
}

function ScoreTotal({ round, playerId }: { round: Round; playerId: string }) {
  const { t } = useTranslation('scoring');
  const {
    strokes,
    toPar,
    scoredHoleCount: holeCount,
  } = summarizePlayer(useLatestRound(round), playerId);
  const total =
    holeCount > 0
      ? t('entry.total', { strokes, toPar: formatToPar(toPar), holeCount })
      : t('entry.noTotal');
  return <SheetSubtitle text={total} />;
}

/** `round` can be deferred: the total and the controls read the latest copy themselves. */
export function ScoreSheet({ round, selection, onSelectPlayer, ...props }: ScoreSheetProps) {
  const { t } = useTranslation('scoring');
  const getPlayerName = usePlayerName();
  const players = listScoredPlayers(round);
  const hole = round.holes[selection.hole - 1];
  if (!hole) return null;
  // Another device can remove the selected guest.
  const playerId = players.find(({ id }) => id === selection.playerId)?.id ?? round.playerId;

  return (
    <Sheet
      visible
      title={t('entry.title', { hole: hole.number, par: hole.par })}
      subtitle={<ScoreTotal round={round} playerId={playerId} />}
      {...props}
    >
      {players.length > 1 && (
        <ChipGroup
          label={t('entry.players')}
          selectedIndex={players.findIndex(({ id }) => id === playerId)}
        >
          {players.map((player) => {
            const summary = summarizePlayer(round, player.id);
            const isScored = getScore(round, player.id, hole.number).strokes !== null;
            return (
              <Chip
                key={player.id}
                icon={isScored ? 'checkmark' : undefined}
                label={joinDetails(
                  getPlayerName(round, player),
                  summary.scoredHoleCount > 0 && formatToPar(summary.toPar),
                )}
                selected={player.id === playerId}
                onPress={() => onSelectPlayer(player.id)}
              />
            );
          })}
        </ChipGroup>
      )}
      <ScoreForm key={`${playerId}:${hole.number}`} round={round} hole={hole} playerId={playerId} />
    </Sheet>
  );
}
