import { measureDistanceM } from '@/lib/golf/distance';
import { createAdvanceState, updateAdvanceState } from '@/lib/golf/hole-advance';
import { interpolatePoint, measureLength, ORIGIN, type Point } from '@/lib/golf/plane';
import { createProjection, createProjectionAlong } from '@/lib/golf/projection';
import type { HoleGeometry, Position } from '@/lib/golf/types';

/** The root mean square of the horizontal error. */
const GPS_NOISE_M = 5;
/** GPS error drifts, so consecutive fixes share most of it. */
const GPS_NOISE_CORRELATION = 0.8;
const WALK_SPEED_MS = 1.3;
const CART_SPEED_MS = 4;
const MAX_ADVANCE_DELAY_S = 20;

type Random = () => number;

/** The true position at each second of one hole and the walk to the next tee. */
interface Track {
  positions: Position[];
  greenLeftAtS: number;
  teeReachedAtS: number;
}

export interface SimulationResult {
  earlyCount: number;
  onTimeRate: number;
}

/** A Park–Miller generator, so that a failure can be reproduced from its seed. */
function createRandom(seed: number): Random {
  let state = (seed * 7_919_993) % 2_147_483_647;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

function sampleNormal(random: Random): number {
  return Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
}

function offsetPosition(position: Position, radiusM: number, random: Random): Position {
  return createProjection(position, random() * 360).unproject({ x: 0, y: random() * radiusM });
}

function findHalfway(start: Position, end: Position): Position {
  const { project, unproject } = createProjection(start);
  return unproject(interpolatePoint(ORIGIN, project(end), 0.5));
}

/** Returns where the golfer stops between the tee and the green. */
function listStops(hole: HoleGeometry, nextHole: HoleGeometry, random: Random): Position[] {
  const tee = hole.tees[0]!;
  const green = hole.greens[0]!;
  const lengthM = measureDistanceM(tee, green.centre);
  const { unproject } = createProjectionAlong(tee, green.centre);
  const nextFairway = findHalfway(nextHole.tees[0]!, nextHole.greens[0]!.centre);
  const side = random() < 0.5 ? -1 : 1;
  return [
    random() < 0.15 ? nextFairway : unproject({ x: side * random() * 30, y: lengthM * 0.6 }),
    ...(random() < 0.3 ? [unproject({ x: side * 45, y: lengthM * 0.7 })] : []),
    offsetPosition(green.front, 12, random),
    offsetPosition(green.centre, 6, random),
    green.centre,
  ];
}

function createTrack(hole: HoleGeometry, nextHole: HoleGeometry, random: Random): Track {
  const positions: Position[] = [hole.tees[0]!];
  const moveTo = (destination: Position, speedMs: number) => {
    const { project, unproject } = createProjection(positions.at(-1)!);
    const end = project(destination);
    const stepCount = Math.ceil(measureLength(ORIGIN, end) / speedMs);
    for (let step = 1; step <= stepCount; step += 1) {
      positions.push(unproject(interpolatePoint(ORIGIN, end, step / stepCount)));
    }
  };
  const pauseFor = (seconds: number) =>
    positions.push(...Array<Position>(Math.ceil(seconds)).fill(positions.at(-1)!));

  const speedMs = random() < 0.5 ? WALK_SPEED_MS : CART_SPEED_MS;
  for (const stop of listStops(hole, nextHole, random)) {
    moveTo(stop, speedMs);
    pauseFor(15 + random() * 45);
  }
  const greenLeftAtS = positions.length;
  const nextTee = nextHole.tees[0]!;
  if (random() < 0.3) {
    moveTo(offsetPosition(findHalfway(positions.at(-1)!, nextTee), 20, random), WALK_SPEED_MS);
    pauseFor(random() * 30);
  }
  moveTo(nextTee, speedMs);
  const teeReachedAtS = positions.length;
  pauseFor(MAX_ADVANCE_DELAY_S);
  return { positions, greenLeftAtS, teeReachedAtS };
}

function createNoise(random: Random): (position: Position) => Position {
  const stepM = (GPS_NOISE_M / Math.SQRT2) * Math.sqrt(1 - GPS_NOISE_CORRELATION ** 2);
  let error: Point = ORIGIN;
  return (position) => {
    error = {
      x: error.x * GPS_NOISE_CORRELATION + sampleNormal(random) * stepM,
      y: error.y * GPS_NOISE_CORRELATION + sampleNormal(random) * stepM,
    };
    return createProjection(position).unproject(error);
  };
}

/** Returns the second at which the hole advances, or Infinity. */
function findAdvanceTimeS(
  track: Track,
  hole: HoleGeometry,
  nextHole: HoleGeometry,
  random: Random,
) {
  const addNoise = createNoise(random);
  const course = { greens: hole.greens, nextTees: nextHole.tees };
  let state = createAdvanceState(false);
  for (const [second, position] of track.positions.entries()) {
    const fix = { ...addNoise(position), accuracyM: GPS_NOISE_M, timestampMs: second * 1000 };
    state = updateAdvanceState(state, fix, course);
    if (state.shouldAdvance) return second;
  }
  return Infinity;
}

/** Plays `holes` in order with GPS noise, cart detours, stray shots and pauses, once per seed. */
export function simulateRounds(
  holes: HoleGeometry[],
  roundCount: number,
  firstSeed = 1,
): SimulationResult {
  const outcomes = Array.from({ length: roundCount }, (_, index) =>
    createRandom(firstSeed + index),
  ).flatMap((random) =>
    holes.slice(1).map((nextHole, index) => {
      const track = createTrack(holes[index]!, nextHole, random);
      const advanceTimeS = findAdvanceTimeS(track, holes[index]!, nextHole, random);
      if (advanceTimeS < track.greenLeftAtS) return 'early';
      return advanceTimeS <= track.teeReachedAtS + MAX_ADVANCE_DELAY_S ? 'onTime' : 'late';
    }),
  );
  return {
    earlyCount: outcomes.filter((outcome) => outcome === 'early').length,
    onTimeRate: outcomes.filter((outcome) => outcome === 'onTime').length / outcomes.length,
  };
}
