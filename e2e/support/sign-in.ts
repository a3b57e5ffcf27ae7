import { expect, type Page } from '@playwright/test';

import { getLatestMail } from './server';

export async function requestCode(page: Page, email: string): Promise<string> {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('Sign-in code')).toBeAttached();
  return (await getLatestMail(email)).code;
}

/** Goes through the sign-in screen, with the code from the fake inbox. */
export async function signInWithCode(page: Page, email: string): Promise<void> {
  const code = await requestCode(page, email);
  await page.getByLabel('Sign-in code').fill(code);
}
