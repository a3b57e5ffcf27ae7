/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from the pattern. */
import { test as base, expect, type Browser, type Page } from '@playwright/test';

import type { InitialState, LaunchOptions } from '../../dev/mobile/control';
import { getSpotPosition, type DevCourse } from '../../dev/mobile/courses';
import { Phone } from './phone';
import { setDisplay, STANDARD_DISPLAY } from './screenshots';
import {
  API_URL,
  createGolfer,
  getCourse,
  getHole,
  signIn,
  STAFF_EMAIL,
  type Account,
} from './server';

interface PhoneOptions extends Omit<InitialState, 'credentials'> {
  path?: string;
  /** Defaults to `golfer`. Null starts signed out. */
  account?: Account | null;
  /** The phone's language. */
  locale?: string;
}

interface TestFixtures {
  /** A new account without rounds. */
  golfer: Account;
  /** Launches the app on a new phone, which stands on the first tee of `course`. */
  launchApp: (options?: PhoneOptions) => Promise<Phone>;
}

interface WorkerFixtures {
  /** The main demo course. */
  course: DevCourse;
  /** An administrator. */
  staff: Account;
}

async function openPhonePage(
  browser: Browser,
  locale: string,
  options: LaunchOptions,
): Promise<Page> {
  const context = await browser.newContext({
    baseURL: process.env.E2E_APP_URL,
    viewport: STANDARD_DISPLAY.viewport,
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    locale,
    timezoneId: 'Asia/Seoul',
  });
  await context.addInitScript((value) => (globalThis.pinwardLaunchOptions = value), options);
  const page = await context.newPage();
  await setDisplay(page, STANDARD_DISPLAY);
  return page;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  course: [async ({}, provide) => provide(await getCourse()), { scope: 'worker' }],
  staff: [async ({}, provide) => provide(await signIn(STAFF_EMAIL)), { scope: 'worker' }],
  golfer: async ({}, provide) => provide(await createGolfer()),

  launchApp: async ({ browser, course, golfer }, provide) => {
    const pages: Page[] = [];
    const pageErrors: string[] = [];
    await provide(async ({ path = '/', account = golfer, locale = 'en-US', ...state } = {}) => {
      const initialState: InitialState = {
        credentials: account ? { token: account.token, user: account.user } : undefined,
        settings: state.settings,
        simulator: {
          position: getSpotPosition(getHole(course, 1).geometry, 'tee'),
          permission: 'granted',
          isDrawerHidden: true,
          ...state.simulator,
        },
      };
      const page = await openPhonePage(browser, locale, { apiUrl: API_URL, initialState });
      pages.push(page);
      page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
      const phone = new Phone(page);
      await phone.open(path);
      return phone;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});
