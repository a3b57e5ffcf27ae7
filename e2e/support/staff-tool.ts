import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import { test as base } from './fixtures';
import { runPythonOnServerData } from './python';
import { API_URL, getLatestMail, STAFF_EMAIL } from './server';

export const STAFF_URL = `${API_URL}/admin`;
export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const DESKTOP_VIEWPORT = { width: 1280, height: 900 };

interface StaffToolOptions {
  /** Null stays signed out. */
  email?: string | null;
  isPhone?: boolean;
}

export async function signInToStaffTool(page: Page, email: string): Promise<void> {
  await page.getByLabel('Work e-mail').fill(email);
  await clickButton(page, 'Send code');
  await expect(page.getByLabel('Sign-in code')).toBeVisible();
  await page.getByLabel('Sign-in code').fill((await getLatestMail(email)).code);
  await clickButton(page, 'Sign in');
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
}

export const test = base.extend<
  { openStaffTool: (pagePath: string, options?: StaffToolOptions) => Promise<Page> },
  { getUploadPath: (name: string) => string }
>({
  openStaffTool: async ({ browser }, provide) => {
    const pages: Page[] = [];
    const problems: string[] = [];
    await provide(async (pagePath, { email = STAFF_EMAIL, isPhone = false } = {}) => {
      const viewport = isPhone ? PHONE_VIEWPORT : DESKTOP_VIEWPORT;
      const context = await browser.newContext({ viewport, hasTouch: isPhone });
      const page = await context.newPage();
      pages.push(page);
      page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.text().includes('Content Security Policy')) problems.push(message.text());
      });
      await page.goto(STAFF_URL + pagePath);
      if (email) await signInToStaffTool(page, email);
      await page.waitForLoadState('domcontentloaded');
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(problems, 'script errors and policy violations in the staff tool').toEqual([]);
  },

  getUploadPath: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide, { project }) => {
      const directory = path.join(project.outputDir, 'staff-uploads');
      await runPythonOnServerData([path.join(__dirname, 'create_staff_files.py'), directory]);
      await provide((name) => path.join(directory, name));
    },
    { scope: 'worker' },
  ],
});

export function clickButton(scope: Page | Locator, name: string): Promise<void> {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function expectToast(page: Page, text: string | RegExp): Promise<void> {
  return expect(page.locator('#toast')).toContainText(text);
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('navigation', { name: 'Course' }).getByRole('link', { name }).click();
}

export function getPinCard(page: Page, holeNumber: number): Locator {
  return page.locator(`.pin-card[data-hole="${holeNumber}"]`);
}

export function tapGreen(page: Page, holeNumber: number, x: number, y: number): Promise<void> {
  return clickAt(getPinCard(page, holeNumber).getByRole('img'), x, y);
}

export function createCsvFile(text: string) {
  return { name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}

/** Clicks at fractions of the element's width and height. */
export async function clickAt(element: Locator, x: number, y: number): Promise<void> {
  const box = await element.boundingBox();
  if (!box) throw new Error(`${element} is not visible`);
  await element.click({ position: { x: box.width * x, y: box.height * y } });
}

/** Creates a draft where the rasters of `getUploadPath` lie, and returns its id. */
export async function createDraftCourse(page: Page, name: string): Promise<string> {
  await page.goto(`${STAFF_URL}/new-course`);
  await page.getByLabel('Course name').fill(name);
  await page.getByLabel('Latitude').fill('37.2');
  await page.getByLabel('Longitude').fill('127.2');
  await clickButton(page, 'Create draft');
  await expectToast(page, 'The draft is created.');
  return String(page.url().split('/').at(-2));
}
