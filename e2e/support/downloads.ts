import { expect, type Page } from '@playwright/test';

/** The server may have to draw every image of the course first. */
export const DOWNLOAD_TIMEOUT_MS = 150_000;

/** Waits on Course Detail. */
export async function waitUntilDownloaded(page: Page): Promise<void> {
  await expect(page.getByText('Ready offline')).toBeVisible({ timeout: DOWNLOAD_TIMEOUT_MS });
}
