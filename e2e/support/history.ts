import type { Locator, Page } from '@playwright/test';

export function getHistoryRows(page: Page): Locator {
  return page.getByRole('button', { name: /, (Score \d+|No score)/ });
}

/** A figure of Round Review or History, whose name is "Greens, 67%, 2 of 3". */
export function getTile(page: Page, label: string): Locator {
  return page.getByRole('group', { name: new RegExp(`^${label},`) });
}
