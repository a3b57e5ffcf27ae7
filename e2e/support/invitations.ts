import { expect } from '@playwright/test';

import { getButton } from './locators';
import type { Phone } from './phone';
import type { Account } from './server';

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
