import { measureDistanceM } from '@/lib/golf/distance';
import { EMPTY_SCORE, HOLES_PER_NINE, listPlayOrder, type ScoreEntry } from '@/lib/golf/scoring';
import { summarizeCard, type CardHole, type CardSummary } from '@/lib/golf/statistics';

import type { Nine, Player, Round, RoundHole, RoundRecord, Score, Shot, ShotInput } from './types';

function listHoles(nines: Nine[]): RoundHole[] {
  return nines.flatMap((nine, nineIndex) =>
    nine.pars.map((par, index) => ({
      number: nineIndex * HOLES_PER_NINE + index + 1,
      layoutId: nine.layoutId,
      layoutName: nine.name,
      layoutHoleNumber: index + 1,
      par,
      strokeIndex: nine.strokeIndexes[index] ?? null,
    })),
  );
}

function pickScoreInput(score: Score): Score {
  const { playerId, hole, strokes, putts, penalties, fairwayHit, missDirection } = score;
  return { playerId, hole, strokes, putts, penalties, fairwayHit, missDirection };
}

export function pickShotInput(shot: ShotInput): ShotInput {
  const { id, hole, lat, lng, recordedAt, source, club, isDeleted } = shot;
  return { id, hole, lat, lng, recordedAt, source, club, isDeleted };
}

function compareShots(a: ShotInput, b: ShotInput): number {
  const timeDifferenceMs = Date.parse(a.recordedAt) - Date.parse(b.recordedAt);
  return a.hole - b.hole || timeDifferenceMs || (a.id < b.id ? -1 : 1);
}

function measureShots(shots: ShotInput[]): Shot[] {
  const ordered = shots.filter((shot) => !shot.isDeleted).sort(compareShots);
  return ordered.map((shot, index) => {
    const next = ordered[index + 1];
    return {
      ...shot,
      seq: index - ordered.findIndex(({ hole }) => hole === shot.hole) + 1,
      distanceM: next?.hole === shot.hole ? measureDistanceM(shot, next) : null,
    };
  });
}

/** Omits the fields that the server adds to an item, so that its acknowledgement renders nothing. */
export function buildRound(record: RoundRecord, userId: string): Round {
  const holes = listHoles(record.nines);
  // Release 1.0.0 stored nines without `isAdded`. They count as planned.
  const plannedCount = record.nines.filter((nine) => !nine.isAdded).length * HOLES_PER_NINE;
  const addedHoles = holes.slice(plannedCount).map(({ number }) => number);
  return {
    ...record,
    playerId: userId,
    isOwner: record.ownerId === userId,
    holes,
    playOrder: [...listPlayOrder(record.startHole, plannedCount), ...addedHoles],
    scores: record.scores.map(pickScoreInput),
    shots: measureShots(record.shots.map(pickShotInput)),
  };
}

/** A round has no owner once that account is deleted, and then any player may finish it. */
export function canFinishRound(round: Round): boolean {
  return round.isOwner || round.ownerId === null;
}

/** The players whose scores the user can see and edit. */
export function listScoredPlayers(round: Round): Player[] {
  return round.players.filter(({ id }) => round.isOwner || id === round.playerId);
}

export function getScore(round: RoundRecord, playerId: string, hole: number): ScoreEntry {
  const score = round.scores.find((item) => item.playerId === playerId && item.hole === hole);
  return score ?? EMPTY_SCORE;
}

/** Every planned hole with the player's entry, in scorecard order. */
export function getCard(round: Round, playerId: string): (RoundHole & CardHole)[] {
  return round.holes.map((hole) => ({ ...getScore(round, playerId, hole.number), ...hole }));
}

export function summarizePlayer(round: Round, playerId: string): CardSummary {
  return summarizeCard(getCard(round, playerId));
}

/** The hole after the last one that the user scored: where a second device resumes. */
export function findResumeHole(round: Round): number {
  const isScored = round.playOrder.map(
    (hole) => getScore(round, round.playerId, hole).strokes !== null,
  );
  const index = Math.min(isScored.lastIndexOf(true) + 1, isScored.length - 1);
  return round.playOrder[index] ?? round.startHole;
}
