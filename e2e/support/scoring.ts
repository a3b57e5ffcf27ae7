import { expect, type Locator, type Page } from '@playwright/test';

import type { Schemas } from '@/lib/api/types';

import { getButton } from './locators';
import type { Account } from './server';

/** An option of the open score sheet or of Start Round. A number matches its start. */
export function getChoice(page: Page, group: string, option: string | number): Locator {
  const name = typeof option === 'number' ? new RegExp(`^${option}(,|$)`) : option;
  return page
    .getByRole('radiogroup', { name: group, exact: true })
    .getByRole('radio', { name, exact: true });
}

export async function selectChoice(
  page: Page,
  group: string,
  option: string | number,
): Promise<void> {
  await getChoice(page, group, option).click();
  await expect(getChoice(page, group, option)).toBeChecked();
}

export function getCell(page: Page, playerName: string, hole: number): Locator {
  return page.getByRole('button', { name: `${playerName}, hole ${hole}:` });
}

/** Enters a score from the scorecard. */
export async function enterScore(
  page: Page,
  hole: number,
  strokes: number,
  playerName = 'You',
): Promise<void> {
  await getCell(page, playerName, hole).click();
  await selectChoice(page, 'Strokes', strokes);
  await getButton(page, 'Done').click();
}

export async function addGuest(page: Page, name: string): Promise<void> {
  await getButton(page, 'Add guest').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, 'Add').click();
  await expect(getButton(page, `Remove ${name}`)).toBeVisible();
}

export async function fetchActiveRound({ api }: Account): Promise<Schemas['RoundDetail'] | null> {
  return (await api.get('/rounds/active')).round;
}
