import type { Page } from '@playwright/test';
import axios from 'axios';

import { API_URL, type Account } from './server';

export async function sendSupportReply({ user }: Account, text: string): Promise<void> {
  await axios.post(`${API_URL}/dev/support/${user.id}/replies`, { text });
}

export async function sendSupportMessage(page: Page, text: string): Promise<void> {
  await page.getByLabel('Message', { exact: true }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Resolves to the provider's login page. */
export async function openKakaoLogin(page: Page): Promise<Page> {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Continue with Kakao' }).click();
  return popup;
}

/** Opens the support chat with a response that it cannot render. */
export async function openCrashingScreen(page: Page): Promise<void> {
  await page.route(`${API_URL}/support/messages*`, (route) =>
    route.fulfill({
      json: { items: [{ id: 'a', sender: 'user', text: {}, createdAt: '2027-01-01T00:00:00Z' }] },
    }),
  );
  await page.goto('/support');
}
