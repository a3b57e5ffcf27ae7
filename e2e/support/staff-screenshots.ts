import path from 'node:path';

import { expect, type Page, type Route } from '@playwright/test';

import { OUTPUT_DIRECTORY, saveSideBySide, SMALL_DISPLAY, waitForImages } from './screenshots';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORT } from './staff-tool';

const MAX_PAGE_HEIGHT_PX = 1400;
const NETWORK_IDLE_TIMEOUT_MS = 60_000;

const VARIANTS = [
  { viewport: PHONE_VIEWPORT, theme: 'light', locale: 'en-GB' },
  { viewport: PHONE_VIEWPORT, theme: 'dark', locale: 'ko-KR' },
  { viewport: SMALL_DISPLAY.viewport, theme: 'dark', locale: 'en-GB' },
  { viewport: SMALL_DISPLAY.viewport, theme: 'light', locale: 'ko-KR' },
];
const DESKTOP_VARIANT = { viewport: DESKTOP_VIEWPORT, theme: 'dark', locale: 'en-GB' };

function getOutputPath(name: string): string {
  return path.join(OUTPUT_DIRECTORY, `staff-${name}.png`);
}

export async function waitUntilLoaded(page: Page): Promise<void> {
  await page.waitForLoadState('networkidle', { timeout: NETWORK_IDLE_TIMEOUT_MS });
  await waitForImages(page);
}

/** Opens the address of `page` in a browser with its cookies and storage. The caller closes it. */
export async function openVariant(
  page: Page,
  { theme, ...options }: typeof DESKTOP_VARIANT,
): Promise<Page> {
  const storageState = await page.context().storageState();
  const variantPage = await page
    .context()
    .browser()!
    .newPage({ ...options, storageState });
  await variantPage.addInitScript((value) => localStorage.setItem('theme', value), theme);
  await variantPage.goto(page.url());
  await waitUntilLoaded(variantPage);
  return variantPage;
}

async function expectNoHorizontalOverflow(page: Page): Promise<void> {
  const pageWidth = await page.evaluate(() => document.documentElement.scrollWidth);
  expect.soft(pageWidth, `width of ${page.url()}`).toBe(page.viewportSize()?.width);
}

async function captureVariant(
  page: Page,
  variant: typeof DESKTOP_VARIANT,
  outputPath?: string,
): Promise<Buffer> {
  const variantPage = await openVariant(page, variant);
  await expectNoHorizontalOverflow(variantPage);
  const clip = { x: 0, y: 0, width: variant.viewport.width, height: MAX_PAGE_HEIGHT_PX };
  const image = await variantPage.screenshot({ path: outputPath, fullPage: true, clip });
  await variantPage.close();
  return image;
}

/** Captures the viewport as it is, with requests still pending. */
export async function captureState(page: Page, name: string): Promise<void> {
  await expectNoHorizontalOverflow(page);
  await page.screenshot({ path: getOutputPath(name) });
}

export async function capturePage(page: Page, name: string): Promise<void> {
  await waitUntilLoaded(page);
  await captureState(page, name);
}

/** Also captures each of `VARIANTS`, and a desktop. */
export async function captureMainPage(page: Page, name: string): Promise<void> {
  await capturePage(page, name);
  const images = [];
  for (const variant of VARIANTS) images.push(await captureVariant(page, variant));
  await saveSideBySide(page, images, getOutputPath(`${name}.variants`));
  await captureVariant(page, DESKTOP_VARIANT, getOutputPath(`${name}.desktop`));
}

/** Captures the page while the POST that `submit` sends is pending, then fails that request. */
export async function captureSubmission(page: Page, name: string, submit: () => Promise<void>) {
  const pendingRoutes: Route[] = [];
  await page.route('**/admin/**', (route) => void pendingRoutes.push(route));
  await submit();
  await expect(page.locator('.button[aria-busy="true"]')).toBeVisible();
  await captureState(page, `${name}-in-progress`);
  await page.context().setOffline(true);
  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await expect(page.locator('.button[aria-busy="true"]')).toBeHidden();
  await captureState(page, `${name}-offline`);
  await page.unrouteAll();
  await page.context().setOffline(false);
  await expect(page.locator('#connection-notice')).toBeHidden();
}
