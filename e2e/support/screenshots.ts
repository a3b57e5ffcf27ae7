import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/scripts/environment';
import { runWithFontScale } from './font-scale';

export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const ANIMATION_DURATION_MS = 400;
const IMAGE_TIMEOUT_MS = 60_000;
const LARGE_FONT_SCALE = 2;

export const STANDARD_DISPLAY = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};
export const SMALL_DISPLAY = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};

const DEFAULT_VARIANT = { display: STANDARD_DISPLAY, theme: 'dark', language: 'system' } as const;
const VARIANTS = [
  { display: STANDARD_DISPLAY, theme: 'light', language: 'en' },
  { display: STANDARD_DISPLAY, theme: 'dark', language: 'ko' },
  { display: SMALL_DISPLAY, theme: 'dark', language: 'en' },
  { display: SMALL_DISPLAY, theme: 'light', language: 'ko' },
] as const;

/** Shows what a phone has to scroll to. */
const TALL_DISPLAY = { ...STANDARD_DISPLAY, viewport: { width: 390, height: 1700 } };
const LARGE_TEXT_VARIANTS = [
  { display: STANDARD_DISPLAY, theme: 'dark', language: 'en' },
  { display: SMALL_DISPLAY, theme: 'dark', language: 'en' },
  { display: TALL_DISPLAY, theme: 'dark', language: 'en' },
  { display: TALL_DISPLAY, theme: 'light', language: 'ko' },
] as const;

type Variant = typeof DEFAULT_VARIANT | (typeof VARIANTS | typeof LARGE_TEXT_VARIANTS)[number];

export async function setDisplay(page: Page, display: typeof STANDARD_DISPLAY): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: display.insets });
  await page.setViewportSize(display.viewport);
}

async function applyVariant(page: Page, { display, ...settings }: Variant): Promise<void> {
  await setDisplay(page, display);
  await page.evaluate((changes) => globalThis.pinwardControl.updateSettings(changes), settings);
}

/** Includes lazy images, which the server may still have to render. */
export async function waitForImages(page: Page): Promise<void> {
  await page.waitForFunction(
    () => {
      for (const image of document.images) image.loading = 'eager';
      return [...document.images].every((image) => image.complete);
    },
    null,
    { timeout: IMAGE_TIMEOUT_MS },
  );
}

async function waitUntilRendered(page: Page): Promise<void> {
  await waitForImages(page);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

export async function saveSideBySide(
  page: Page,
  images: Buffer[],
  outputPath: string,
): Promise<void> {
  const sheet = await page.context().newPage();
  const tags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await sheet.setViewportSize({ width: 1570, height: 876 });
  await sheet.setContent(
    `<meta name="viewport" content="width=1570">
     <body style="display:flex;align-items:start;gap:16px;margin:16px;background:#555">${tags.join('')}`,
  );
  await sheet.screenshot({ path: outputPath, scale: 'css', fullPage: true });
  await sheet.close();
}

export async function captureScreenshots(
  page: Page,
  name: string,
  includesVariants: boolean,
): Promise<void> {
  await waitUntilRendered(page);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
  if (!includesVariants) return;
  const images = [];
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await waitUntilRendered(page);
    images.push(await page.screenshot({ scale: 'css' }));
  }
  await applyVariant(page, DEFAULT_VARIANT);
  await saveSideBySide(page, images, path.join(OUTPUT_DIRECTORY, `${name}.variants.png`));
}

/** Writes `screenshots/<name>.large-text.png`, at 200% text size. */
export async function captureLargeTextScreenshots(page: Page, name: string): Promise<void> {
  const images = [];
  for (const variant of LARGE_TEXT_VARIANTS) {
    await applyVariant(page, variant);
    await waitUntilRendered(page);
    const image = await runWithFontScale(page, LARGE_FONT_SCALE, async () => {
      await waitUntilRendered(page);
      return page.screenshot({ scale: 'css' });
    });
    images.push(image);
  }
  await applyVariant(page, DEFAULT_VARIANT);
  await saveSideBySide(page, images, path.join(OUTPUT_DIRECTORY, `${name}.large-text.png`));
}
