import type { ReactNode } from 'react';

import { Chip, ChipGroup, Sheet } from '@/components/ui';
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

export function ScoreSheet({ round, selection, onSelectPlayer, ...props }: ScoreSheetProps) {
  const { t } = useTranslation('scoring');
  const getPlayerName = usePlayerName();
  const players = listScoredPlayers(round);
  const hole = round.holes[selection.hole - 1];
  if (!hole) return null;
  // Another device can remove the selected guest.
  const playerId = players.find(({ id }) => id === selection.playerId)?.id ?? round.playerId;

  const { strokes, toPar, scoredHoleCount: holeCount } = summarizePlayer(round, playerId);
  const total =
    holeCount > 0
      ? t('entry.total', { strokes, toPar: formatToPar(toPar), holeCount })
      : t('entry.noTotal');
  return (
    <Sheet
      visible
      title={t('entry.title', { hole: hole.number, par: hole.par })}
      subtitle={total}
      {...props}
    >
      {players.length > 1 && (
        <ChipGroup label={t('entry.players')}>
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
