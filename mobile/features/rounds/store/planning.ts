import { getRandomBytes } from 'expo-crypto';

import type { Schemas } from '@/lib/api';
import { HOLES_PER_NINE } from '@/lib/golf/scoring';

import type { Nine } from './types';

export const MAX_PLAYERS = 4;
export const MAX_GUEST_NAME_LENGTH = 30;

const DEFAULT_PAR = 4;
const INVITE_CODE_LENGTH = 10;
/** Crockford's base 32. Its size divides 256, so every character is equally likely. */
const INVITE_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export function createInviteCode(): string {
  return Array.from(getRandomBytes(INVITE_CODE_LENGTH), (byte) =>
    INVITE_CODE_ALPHABET.charAt(byte % INVITE_CODE_ALPHABET.length),
  ).join('');
}

/** Without a layout, every hole is a par 4 until the golfer edits it. */
export function planNine(layout: Schemas['LayoutSummary'] | null, tee: string | null): Nine {
  const holes =
    layout?.holes ??
    Array.from({ length: HOLES_PER_NINE }, () => ({ par: DEFAULT_PAR, strokeIndex: null }));
  const rating = layout?.teeRatings.find((item) => item.tee === tee);
  return {
    layoutId: layout?.id ?? null,
    name: layout?.name ?? null,
    pars: holes.map(({ par }) => par),
    strokeIndexes: holes.map(({ strokeIndex }) => strokeIndex),
    courseRating: rating?.courseRating ?? null,
    slopeRating: rating?.slopeRating ?? null,
    isAdded: false,
  };
}
