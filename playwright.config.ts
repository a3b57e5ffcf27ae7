import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/scripts/environment';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  // Tests publish pins on the demo courses, which every other test would see.
  workers: 1,
  forbidOnly: !!process.env.CI,
  // The first test that downloads a course waits for the server to draw all of its images.
  timeout: 180_000,
  retries: process.env.CI ? 1 : 0,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testMatch: /e2e\/[^/]+\.spec\.ts$/ },
    { name: 'screenshots', testMatch: /e2e\/screenshots\/.+\.spec\.ts$/ },
    { name: 'real-data', testMatch: /e2e\/real-data\/.+\.spec\.ts$/ },
  ],
});
