import type { components } from '@/lib/api/schema';

type Schemas = components['schemas'];

export type ClubId = Schemas['ClubInput']['id'];
export type Club = Pick<Schemas['ClubDetail'], 'id' | 'distanceM'>;

/** A shot can also be marked with the putter, which has no distance. */
export type ShotClubId = ClubId | 'putter';

export const MIN_CLUB_DISTANCE_M = 10;
export const MAX_CLUB_DISTANCE_M = 400;

/** Each club's usual distance as a multiple of the 7-iron's, longest first. */
const DISTANCE_RATIOS: Record<ClubId, number> = {
  driver: 1.54,
  '3w': 1.4,
  '5w': 1.31,
  '7w': 1.24,
  '3h': 1.28,
  '4h': 1.22,
  '5h': 1.16,
  '3i': 1.27,
  '4i': 1.21,
  '5i': 1.14,
  '6i': 1.07,
  '7i': 1,
  '8i': 0.92,
  '9i': 0.84,
  pw: 0.76,
  gw: 0.66,
  sw: 0.55,
  lw: 0.45,
};

export const CLUB_IDS = Object.keys(DISTANCE_RATIOS) as ClubId[];
export const SHOT_CLUB_IDS: ShotClubId[] = [...CLUB_IDS, 'putter'];

const STANDARD_SET: ClubId[] = [
  'driver',
  '3w',
  '4h',
  '5i',
  '6i',
  '7i',
  '8i',
  '9i',
  'pw',
  'gw',
  'sw',
];

/** Below this share of the shortest club's distance, the shot is a chip with any club. */
const MIN_SWING_RATIO = 0.6;

export function estimateStandardSet(sevenIronM: number): Schemas['ClubInput'][] {
  return STANDARD_SET.map((id) => ({ id, typedDistanceM: sevenIronM * DISTANCE_RATIOS[id] }));
}

export function sortLongestFirst<Item extends Club>(clubs: readonly Item[]): Item[] {
  return [...clubs].sort((first, second) => second.distanceM - first.distanceM);
}

/** Returns the club nearest to `playsLikeM`, the longer of two equally near, or null for a chip. */
export function suggestClub(
  clubs: readonly Club[],
  playsLikeM: number,
  isOnTee: boolean,
): Club | null {
  const candidates = sortLongestFirst(clubs.filter(({ id }) => isOnTee || id !== 'driver'));
  const shortest = candidates.at(-1);
  if (!shortest || playsLikeM < MIN_SWING_RATIO * shortest.distanceM) return null;
  const measureGapM = (club: Club) => Math.abs(club.distanceM - playsLikeM);
  return candidates.reduce((best, club) => (measureGapM(club) < measureGapM(best) ? club : best));
}
