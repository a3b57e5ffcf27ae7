import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from './guide';
import type { Phone } from './phone';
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

export async function shareInvitation(phone: Phone): Promise<URL> {
  await getButton(phone.page, 'Invite a partner').click();
  await getButton(phone.page, 'Share link').click();
  await expect.poll(async () => (await phone.getLog()).sharedTexts).toHaveLength(1);
  const [url = ''] = /http[^\s"\\]+/.exec(JSON.stringify((await phone.getLog()).sharedTexts)) ?? [];
  return new URL(url);
}
