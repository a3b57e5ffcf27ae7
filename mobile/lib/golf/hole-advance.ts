import { measureDistanceM } from './distance';
import type { Fix } from './fix';
import { measureDistanceToGreenM } from './green-distances';
import type { Green, Position } from './types';

const MAX_ACCURACY_M = 40;
const ARRIVAL_DISTANCE_M = 8;
/** A golfer who putts stops at the green; one who passes it on the way to a ball does not. */
const STOP_DURATION_MS = 20_000;
const STOP_RADIUS_M = 8;
const DEPARTURE_DISTANCE_M = 25;
const DEPARTURE_DURATION_MS = 6000;
const MANUAL_HOLD_DISTANCE_M = 40;
const SMOOTHING_WINDOW_MS = 5000;
/** A locked phone gets no fixes. A gap this long can hold an approach shot and the putts. */
const MIN_GAP_DURATION_MS = 180_000;
/** The first fixes after a gap are often inexact. */
const GAP_SETTLING_DURATION_MS = 20_000;
const TEE_RADIUS_M = 15;

export interface AdvanceCourse {
  greens: readonly Green[];
  nextTees: readonly Position[];
}

interface Stop extends Position {
  startedAtMs: number;
}

export interface AdvanceState {
  recentFixes: readonly Fix[];
  /** Where and when the current stop at the green began. */
  stop: Stop | null;
  /** When fixes resumed after the latest gap. */
  gapEndedAtMs: number | null;
  hasReachedGreen: boolean;
  departedAtMs: number | null;
  /** Where the golfer chose this hole by hand; `pending` until the first fix after the choice. */
  manualHold: Position | 'pending' | null;
  shouldAdvance: boolean;
}

export function createAdvanceState(isManualChoice: boolean): AdvanceState {
  return {
    recentFixes: [],
    stop: null,
    gapEndedAtMs: null,
    hasReachedGreen: false,
    departedAtMs: null,
    manualHold: isManualChoice ? 'pending' : null,
    shouldAdvance: false,
  };
}

function averagePositions(positions: readonly Position[]): Position {
  return {
    lat: positions.reduce((sum, { lat }) => sum + lat, 0) / positions.length,
    lng: positions.reduce((sum, { lng }) => sum + lng, 0) / positions.length,
  };
}

function updateStop({ stop }: AdvanceState, position: Position, nowMs: number): Stop {
  const isSameStop = stop && measureDistanceM(stop, position) <= STOP_RADIUS_M;
  return isSameStop ? stop : { ...position, startedAtMs: nowMs };
}

function updateGapEnd({ recentFixes, gapEndedAtMs }: AdvanceState, nowMs: number): number | null {
  const previousFix = recentFixes.at(-1);
  const isGap = previousFix && nowMs - previousFix.timestampMs >= MIN_GAP_DURATION_MS;
  return isGap ? nowMs : gapEndedAtMs;
}

function updateManualHold({ manualHold }: AdvanceState, position: Position): Position | null {
  if (manualHold === 'pending') return position;
  const isHeld = manualHold && measureDistanceM(manualHold, position) < MANUAL_HOLD_DISTANCE_M;
  return isHeld ? manualHold : null;
}

export function updateAdvanceState(
  state: AdvanceState,
  fix: Fix,
  { greens, nextTees }: AdvanceCourse,
): AdvanceState {
  if (fix.accuracyM === null || fix.accuracyM > MAX_ACCURACY_M) return state;

  const recentFixes = [...state.recentFixes, fix].filter(
    ({ timestampMs }) => fix.timestampMs - timestampMs < SMOOTHING_WINDOW_MS,
  );
  const position = averagePositions(recentFixes);
  const edgeM = Math.min(...greens.map((green) => measureDistanceToGreenM(position, green)));
  const centreM = Math.min(...greens.map(({ centre }) => measureDistanceM(position, centre)));
  const nextTeeM = Math.min(...nextTees.map((tee) => measureDistanceM(position, tee)));

  const stop = edgeM <= ARRIVAL_DISTANCE_M ? updateStop(state, position, fix.timestampMs) : null;
  const stopDurationMs = stop ? fix.timestampMs - stop.startedAtMs : 0;
  const gapEndedAtMs = updateGapEnd(state, fix.timestampMs);
  const isOnNextTeeAfterGap =
    gapEndedAtMs !== null &&
    fix.timestampMs - gapEndedAtMs <= GAP_SETTLING_DURATION_MS &&
    nextTeeM <= TEE_RADIUS_M &&
    edgeM > ARRIVAL_DISTANCE_M;
  const hasReachedGreen =
    state.hasReachedGreen || stopDurationMs >= STOP_DURATION_MS || isOnNextTeeAfterGap;
  const hasDeparted =
    hasReachedGreen &&
    edgeM > ARRIVAL_DISTANCE_M &&
    centreM >= DEPARTURE_DISTANCE_M &&
    nextTeeM < edgeM;
  const departedAtMs = hasDeparted ? (state.departedAtMs ?? fix.timestampMs) : null;
  const manualHold = updateManualHold(state, position);
  const shouldAdvance =
    manualHold === null &&
    departedAtMs !== null &&
    fix.timestampMs - departedAtMs >= DEPARTURE_DURATION_MS;
  return {
    recentFixes,
    stop,
    gapEndedAtMs,
    hasReachedGreen,
    departedAtMs,
    manualHold,
    shouldAdvance,
  };
}
