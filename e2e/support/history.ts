import type { Locator, Page } from '@playwright/test';

import type { Account } from './server';

export function getHistoryRows(page: Page): Locator {
  return page.getByRole('button', { name: /, (Score \d+|No score)/ });
}

/** A figure of Round Review or History, whose name is "Greens, 67%, 2 of 3". */
export function getTile(page: Page, label: string): Locator {
  return page.getByRole('group', { name: new RegExp(`^${label},`) });
}

export async function fetchInviteCode({ api }: Account, roundId: string): Promise<string> {
  const { inviteCode } = await api.get('/rounds/{round_id}', { path: { round_id: roundId } });
  if (!inviteCode) throw new Error(`The account does not own round ${roundId}`);
  return inviteCode;
}

export async function acceptInvitation({ api }: Account, code: string): Promise<void> {
  await api.post('/invitations/{code}/accept', { path: { code } });
}
