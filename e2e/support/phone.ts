import type { Page } from '@playwright/test';

import type { DeviceLog, SimulatorState } from '../../dev/mobile/control';
import { getSpotPosition, type DevHole, type Spot } from '../../dev/mobile/courses';
import { captureScreenshots } from './screenshots';
import { API_URL } from './server';

/** The app in one browser context, with the controls of its simulated phone. */
export class Phone {
  constructor(readonly page: Page) {}

  /** Launches the app at `path`, as a link does. Stored data is kept. */
  async open(path: string): Promise<void> {
    await this.page.goto(path);
    await this.page.waitForFunction(() => globalThis.pinwardControl);
  }

  /** Closes the app and launches it from its icon. */
  async restart(): Promise<void> {
    await this.open('/');
  }

  async simulate(changes: Partial<Omit<SimulatorState, 'isOnline'>>): Promise<void> {
    await this.page.evaluate((state) => globalThis.pinwardControl.updateSimulator(state), changes);
  }

  async moveTo(hole: DevHole, spot: Spot): Promise<void> {
    await this.simulate({ position: getSpotPosition(hole.geometry, spot) });
  }

  /** Airplane mode for requests, the socket and images. It lasts through a restart. */
  async setOnline(isOnline: boolean): Promise<void> {
    if (isOnline) await this.page.unroute(`${API_URL}/**`);
    else await this.page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
    await this.page.evaluate((state) => globalThis.pinwardControl.updateSimulator(state), {
      isOnline,
    });
  }

  getLog(): Promise<DeviceLog> {
    return this.page.evaluate(() => globalThis.pinwardControl.getLog());
  }

  /** Reads a file by the URI that the app gave to the share sheet. */
  async readFile(uri: string): Promise<Buffer> {
    const dataUrl = await this.page.evaluate(async (fileUri) => {
      const reader = new FileReader();
      reader.readAsDataURL(await (await fetch(fileUri)).blob());
      await new Promise((resolve) => reader.addEventListener('load', resolve));
      return String(reader.result);
    }, uri);
    return Buffer.from(dataUrl.slice(dataUrl.lastIndexOf(',') + 1), 'base64');
  }

  /** Writes `screenshots/<name>.png` and, unless `variants` is false, `<name>.variants.png`. */
  screenshot(name: string, { variants = true } = {}): Promise<void> {
    return captureScreenshots(this.page, name, variants);
  }
}
