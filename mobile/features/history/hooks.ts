import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { summarizePlayer, useRoundsState, type Round } from '@/features/rounds';
import { listPageItems } from '@/lib/api/pagination';

import { listHistoryItems, type HistoryRound } from './history-items';
import { useHistoryPages } from './queries';

function convertToHistoryRound(round: Round): HistoryRound {
  const { id, courseName, timeZone, nines, tee, state, startedAt } = round;
  const { scoredHoleCount, strokes, toPar } = summarizePlayer(round, round.playerId);
  return {
    id,
    courseName,
    timeZone,
    nines,
    tee,
    state,
    startedAt,
    scoredHoleCount,
    strokes,
    toPar,
  };
}

export function useEndedRounds(): Round[] {
  return useRoundsState(
    useShallow(({ roundsById, activeRound }) =>
      Object.values(roundsById).filter((round) => round !== activeRound),
    ),
  );
}

/** The rounds other than the active one that have unsent changes. */
export function useUnsentRoundIds(): string[] {
  return useRoundsState(
    useShallow(({ entries, activeRound }) =>
      [...new Set(entries.map(({ write }) => write.roundId))].filter(
        (id) => id !== activeRound?.id,
      ),
    ),
  );
}

/** Keeps a round after its change is sent, so that its row does not revert until the refetch. */
function useEditedRoundIds(): string[] {
  const [editedIds, setEditedIds] = useState<string[]>([]);
  const newIds = useUnsentRoundIds().filter((id) => !editedIds.includes(id));
  if (newIds.length > 0) setEditedIds([...editedIds, ...newIds]);
  return editedIds;
}

/** The server's list, overlaid with what has changed on this phone since it was fetched. */
export function useHistory() {
  const query = useHistoryPages();
  const { data, dataUpdatedAt, hasNextPage } = query;
  const endedRounds = useEndedRounds();
  const editedIds = useEditedRoundIds();
  const hiddenRoundIds = useRoundsState(
    useShallow(({ deletedRoundIds, activeRound }) =>
      activeRound ? [...deletedRoundIds, activeRound.id] : deletedRoundIds,
    ),
  );

  const items = useMemo(() => {
    const localRounds = endedRounds
      .filter(
        ({ id, startedAt, finishedAt }) =>
          editedIds.includes(id) || Date.parse(finishedAt ?? startedAt) > dataUpdatedAt,
      )
      .map(convertToHistoryRound);
    const serverRounds = listPageItems(data);
    return listHistoryItems({ serverRounds, hasNextPage, localRounds, hiddenRoundIds });
  }, [data, dataUpdatedAt, editedIds, endedRounds, hasNextPage, hiddenRoundIds]);
  return { query, items };
}
