/** Renders the app icons from `mark.svg`. Usage: `npx tsx dev/scripts/render-icons.ts CHROMIUM_PATH` */
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

const BRAND_DIRECTORY = 'mobile/assets/brand';
const IMAGE_SIZE = 1024;

const IMAGES = [
  {
    name: 'icon',
    markScale: 0.74,
    background: 'radial-gradient(circle at 50% 72%, #1d3a1f, #07100a 55%, #000 85%)',
  },
  // Android masks an adaptive icon to the central 61%.
  { name: 'adaptive-icon', markScale: 0.52, background: 'transparent' },
  { name: 'splash', markScale: 0.62, background: 'transparent' },
];

async function renderIcons(executablePath: string | undefined): Promise<void> {
  const mark = readFileSync(`${BRAND_DIRECTORY}/mark.svg`, 'utf8');
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { name, markScale, background } of IMAGES) {
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <div style="width: ${markScale * IMAGE_SIZE}px">${mark}</div>
      </body>`);
    const omitBackground = background === 'transparent';
    await page.screenshot({ path: `${BRAND_DIRECTORY}/${name}.png`, omitBackground });
  }
  await browser.close();
}

void renderIcons(process.argv[2]);
