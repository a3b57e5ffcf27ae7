import { expect, type Locator, type Page } from '@playwright/test';

import { estimateStandardSet } from '@/lib/golf/clubs';

import type { DevCourse } from '../../dev/mobile/courses';
import { getButton } from './locators';
import type { Phone } from './phone';
import { getHole, type Account } from './server';
import { finishTrackedRound } from './video';

const SEVEN_IRON_M = 135;
const MARK_OFFSETS = [
  [0, 0],
  [8, 0.6],
  [3, 0.98],
] as const;

export async function addStandardSet({ api }: Account): Promise<void> {
  await api.post('/me/clubs', { body: { clubs: estimateStandardSet(SEVEN_IRON_M) } });
}

/** Finishes a round with a tee shot, an approach and a putt on holes 1 and 2. */
export function finishRoundWithShots(account: Account, course: DevCourse): Promise<string> {
  const markedHoles = [1, 2].map((number) => ({
    hole: getHole(course, number),
    offsets: MARK_OFFSETS,
  }));
  return finishTrackedRound(account, course, markedHoles);
}

export async function fetchShots({ api }: Account, roundId: string) {
  return (await api.get('/rounds/{round_id}', { path: { round_id: roundId } })).shots;
}

export async function markShot({ page }: Phone, expectedNumber: number): Promise<void> {
  await getButton(page, 'Mark shot').click();
  await expect(page.getByText(`Shot ${expectedNumber} marked`)).toBeVisible();
}

export function getShotChips(page: Page): Locator {
  return page.getByRole('radio', { name: /^Shot \d/ });
}

export async function scrollToReplay(page: Page): Promise<void> {
  await page
    .getByRole('heading', { name: /^Shot replay/ })
    .evaluate((heading) => heading.scrollIntoView({ block: 'start' }));
}
