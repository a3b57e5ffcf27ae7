import { formatSigned } from './units';

export const HOLES_PER_NINE = 9;
export const MIN_PAR = 3;
export const MAX_PAR = 6;
export const MAX_STROKES = 15;
export const MAX_PUTTS = 10;
const MAX_PENALTIES = 5;

/** One player's entry for one hole. Null is "not recorded", and so is `na` on a par 4 or longer. */
export interface ScoreEntry {
  strokes: number | null;
  putts: number | null;
  penalties: number;
  fairwayHit: 'yes' | 'no' | 'na';
  missDirection: 'left' | 'right' | null;
}

export const EMPTY_SCORE: ScoreEntry = {
  strokes: null,
  putts: null,
  penalties: 0,
  fairwayHit: 'na',
  missDirection: null,
};

export type ScoreResult =
  | 'holeInOne'
  | 'albatross'
  | 'eagle'
  | 'birdie'
  | 'par'
  | 'bogey'
  | 'doubleBogey'
  | 'tripleBogey'
  | 'worse';

const RESULTS_BY_TO_PAR: Record<number, ScoreResult> = {
  [-2]: 'eagle',
  [-1]: 'birdie',
  0: 'par',
  1: 'bogey',
  2: 'doubleBogey',
  3: 'tripleBogey',
};

export function classifyScore(strokes: number, par: number): ScoreResult {
  if (strokes === 1) return 'holeInOne';
  return RESULTS_BY_TO_PAR[strokes - par] ?? (strokes < par ? 'albatross' : 'worse');
}

/** "E" for level par, otherwise signed, with a typographic minus. */
export function formatToPar(toPar: number): string {
  return toPar === 0 ? 'E' : formatSigned(toPar);
}

/** Null when strokes or putts are not recorded. */
export function isGreenInRegulation({ strokes, putts }: ScoreEntry, par: number): boolean | null {
  return strokes === null || putts === null ? null : strokes - putts <= par - 2;
}

export function hasFairway(par: number): boolean {
  return par > MIN_PAR;
}

/** Putts plus penalties are fewer than strokes. */
export function getMaxPutts({ strokes, penalties }: ScoreEntry): number {
  return Math.min(MAX_PUTTS, (strokes ?? MAX_STROKES) - 1 - penalties);
}

export function getMaxPenalties({ strokes, putts }: ScoreEntry): number {
  return Math.min(MAX_PENALTIES, (strokes ?? MAX_STROKES) - 1 - (putts ?? 0));
}

/**
 * Returns a valid entry. Putts that no longer fit the strokes become unrecorded, because a
 * reduced count would be a guess that enters the statistics.
 */
export function applyScoreChange(entry: ScoreEntry, change: Partial<ScoreEntry>): ScoreEntry {
  const changed = { ...entry, ...change };
  const { strokes, putts, fairwayHit, missDirection } = changed;
  const penalties = Math.min(changed.penalties, getMaxPenalties({ ...changed, putts: null }));
  return {
    strokes,
    putts: putts !== null && putts <= getMaxPutts({ ...changed, penalties }) ? putts : null,
    penalties,
    fairwayHit,
    missDirection: fairwayHit === 'no' ? missDirection : null,
  };
}

/** Scorecard hole numbers in playing order, wrapping around after the last hole. */
export function listPlayOrder(startHole: number, holeCount: number): number[] {
  return Array.from({ length: holeCount }, (_, index) => ((startHole - 1 + index) % holeCount) + 1);
}

/** 0 for holes 1–9 of the scorecard, and 1 for holes 10–18. */
export function getNineIndex(hole: number): number {
  return Math.floor((hole - 1) / HOLES_PER_NINE);
}

/** Returns the items of one nine, from a list that has one item for each hole of the scorecard. */
export function sliceNine<Item>(holes: readonly Item[], nineIndex: number): Item[] {
  return holes.slice(nineIndex * HOLES_PER_NINE, (nineIndex + 1) * HOLES_PER_NINE);
}

/** Writes ascending hole numbers with runs of three or more as ranges: "2, 3, 10–18". */
export function formatHoleRanges(holes: number[]): string {
  const runs: number[][] = [];
  for (const hole of holes) {
    const run = runs.at(-1);
    if (run?.at(-1) === hole - 1) run.push(hole);
    else runs.push([hole]);
  }
  return runs
    .map((run) => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run.join(', ')))
    .join(', ');
}
