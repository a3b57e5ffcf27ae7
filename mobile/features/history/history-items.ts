import type { Schemas } from '@/lib/api';
import { getLocalTime } from '@/lib/i18n';

export type HistoryRound = Schemas['HistoryRound'];

interface HistorySources {
  /** The loaded pages, newest first. */
  serverRounds: HistoryRound[];
  hasNextPage: boolean;
  /** The phone's copies that are newer than the loaded pages. */
  localRounds: HistoryRound[];
  hiddenRoundIds: string[];
}

/** Each loaded page would otherwise convert the start time of every earlier round again. */
const monthsByRound = new WeakMap<HistoryRound, string>();

function getMonth(round: HistoryRound): string {
  const month =
    monthsByRound.get(round) ??
    getLocalTime(round.startedAt, round.timeZone).day.slice(0, 'yyyy-mm'.length);
  monthsByRound.set(round, month);
  return month;
}

function compareNewestFirst(a: HistoryRound, b: HistoryRound): number {
  return Date.parse(b.startedAt) - Date.parse(a.startedAt);
}

export function listHistoryItems(sources: HistorySources): HistoryRound[] {
  const { serverRounds, hasNextPage, localRounds, hiddenRoundIds } = sources;
  // An older round waits for its page, or it would appear to follow the last loaded one.
  const lastLoaded = hasNextPage ? serverRounds.at(-1) : undefined;
  const inRange = localRounds.filter(
    (round) => !lastLoaded || compareNewestFirst(round, lastLoaded) <= 0,
  );
  const roundsById = new Map([...serverRounds, ...inRange].map((round) => [round.id, round]));
  return [...roundsById.values()]
    .filter(({ id }) => !hiddenRoundIds.includes(id))
    .sort(compareNewestFirst);
}

/** The ids of the first of `rounds` in each course-local month. */
export function findMonthStartIds(rounds: HistoryRound[]): Set<string> {
  const months = rounds.map(getMonth);
  return new Set(
    rounds.filter((_, index) => months[index] !== months[index - 1]).map(({ id }) => id),
  );
}
