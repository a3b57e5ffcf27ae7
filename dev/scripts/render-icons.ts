/** Renders the brand images from `mark.svg`. Usage: `npx tsx dev/scripts/render-icons.ts` */
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findChromium } from './environment';

const BRAND_DIRECTORY = 'mobile/assets/brand';
const ICON_SIZE = { width: 1024, height: 1024 };
const TURF_BACKGROUND = 'radial-gradient(circle at 50% 72%, #1d3a1f, #07100a 55%, #000 85%)';

const IMAGES = [
  { path: `${BRAND_DIRECTORY}/icon.png`, markScale: 0.74, background: TURF_BACKGROUND },
  // Android masks an adaptive icon to the central 61%.
  { path: `${BRAND_DIRECTORY}/adaptive-icon.png`, markScale: 0.52, background: 'transparent' },
  { path: `${BRAND_DIRECTORY}/splash.png`, markScale: 0.62, background: 'transparent' },
  {
    path: 'backend/pinward/invitations/static/preview.jpg',
    markScale: 0.74,
    background: TURF_BACKGROUND,
    size: { width: 1200, height: 630 },
  },
];

async function renderIcons(): Promise<void> {
  const mark = readFileSync(`${BRAND_DIRECTORY}/mark.svg`, 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { path, markScale, background, size = ICON_SIZE } of IMAGES) {
    await page.setViewportSize(size);
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <div style="width: ${markScale * size.height}px">${mark}</div>
      </body>`);
    await page.screenshot({ path, omitBackground: background === 'transparent' });
  }
  await browser.close();
}

void renderIcons();
