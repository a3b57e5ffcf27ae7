import { measureDistanceM } from '@/lib/golf/distance';
import { measureDistanceToGreenM } from '@/lib/golf/green-distances';
import { clampNumber, interpolatePoint, measureLength, type Point } from '@/lib/golf/plane';
import type { Green, Position } from '@/lib/golf/types';

const PAUSE_MS = 550;
const MIN_FLIGHT_MS = 800;
const MAX_FLIGHT_MS = 2000;
const FLIGHT_MS_PER_M = 4.5;
const SCORE_MS = 1800;

const SHORT_GAME_M = 45;

/** Height is drawn toward the top of the screen, in proportion to the shot's length. */
const ARC_HEIGHT_RATIO = 0.26;
/** A golf ball reaches its apex past the middle of its flight. */
const APEX_SKEW = 1.2;
const ARC_SEGMENT_COUNT = 28;

export interface Flight {
  start: Position;
  end: Position;
  club: string | null;
  distanceM: number;
  isPutt: boolean;
  startMs: number;
  endMs: number;
}

export interface Timeline {
  flights: Flight[];
  /** When the score appears. */
  scoreMs: number;
  durationMs: number;
}

/** `target` ends the last mark's shot. Without one, as on an unmapped hole, it has no flight. */
export function buildTimeline(
  marks: readonly (Position & { club: string | null })[],
  target: Position | undefined,
  greens: readonly Green[],
): Timeline {
  const flights: Flight[] = [];
  let startMs = PAUSE_MS;
  for (const [index, start] of marks.entries()) {
    const end = marks[index + 1] ?? target;
    if (!end) break;
    const distanceM = measureDistanceM(start, end);
    const isOnGreen = greens.some((green) => measureDistanceToGreenM(start, green) === 0);
    const isPutt = start.club === 'putter' || (isOnGreen && start.club === null);
    const endMs = startMs + Math.min(MIN_FLIGHT_MS + distanceM * FLIGHT_MS_PER_M, MAX_FLIGHT_MS);
    flights.push({ start, end, club: start.club, distanceM, isPutt, startMs, endMs });
    startMs = endMs + PAUSE_MS;
  }
  return { flights, scoreMs: startMs, durationMs: startMs + SCORE_MS };
}

/** Returns the index of the first of the short shots that end the hole, or the flight count. */
export function findShortGameIndex(flights: readonly Flight[]): number {
  return flights.findLastIndex(({ distanceM }) => distanceM > SHORT_GAME_M) + 1;
}

/** Returns the times at which the replay's step increases: each landing, then the score. */
export function listStepTimes({ flights, scoreMs }: Timeline): number[] {
  return [...flights.map(({ endMs }) => endMs), scoreMs];
}

/** Returns the share of the flight's length that the ball has covered. It slows as it lands. */
export function measureProgress(startMs: number, endMs: number, timeMs: number): number {
  'worklet';
  const elapsed = clampNumber((timeMs - startMs) / (endMs - startMs), 0, 1);
  return 1 - (1 - elapsed) ** 1.6;
}

/** Returns the ball's screen position at `progress` between two screen positions. */
export function findArcPoint(start: Point, end: Point, isPutt: boolean, progress: number): Point {
  'worklet';
  const { x, y } = interpolatePoint(start, end, progress);
  const skewed = progress ** APEX_SKEW;
  const apexHeight = isPutt ? 0 : measureLength(start, end) * ARC_HEIGHT_RATIO;
  return { x, y: y - 4 * skewed * (1 - skewed) * apexHeight };
}

/** Returns the SVG path of the arc up to `progress`. */
export function buildArcPath(start: Point, end: Point, isPutt: boolean, progress: number): string {
  'worklet';
  let path = `M${start.x} ${start.y}`;
  for (let index = 1; progress > 0 && index <= ARC_SEGMENT_COUNT; index += 1) {
    const { x, y } = findArcPoint(start, end, isPutt, (progress * index) / ARC_SEGMENT_COUNT);
    path += `L${x} ${y}`;
  }
  return path;
}
