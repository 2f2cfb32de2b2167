import type { Page } from '@playwright/test';

import {
  LAUNCH_OPTIONS_KEY,
  type DatabaseFault,
  type LaunchOptions,
} from '../../dev/preview/previewApi';

/** Monday, January 11, 2027, 10:00 in America/New_York. */
const DEFAULT_NOW = '2027-01-11T15:00:00.000Z';

/** Controls the dev entry from a browser test. */
export class AppDriver {
  constructor(private readonly page: Page) {}

  async open(path: string, options: LaunchOptions = {}) {
    const launchOptions: LaunchOptions = { isOnboarded: true, now: DEFAULT_NOW, ...options };
    // Any static file gives access to the origin's storage without starting the app.
    await this.page.goto('/metadata.json');
    await this.page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
      key: LAUNCH_OPTIONS_KEY,
      value: JSON.stringify(launchOptions),
    });
    await this.page.goto(path);
    await this.page.waitForFunction(() => 'previewControls' in window);
  }

  navigate(path: string) {
    return this.page.evaluate((value) => window.previewControls.navigate(value), path);
  }

  setMode(serviceName: string, mode: string) {
    return this.page.evaluate(
      (args) => window.previewControls.setMode(args.serviceName, args.mode),
      { serviceName, mode },
    );
  }

  setNow(isoInstant: string) {
    return this.page.evaluate((value) => window.previewControls.setNow(value), isoInstant);
  }

  sendToBackground(seconds: number) {
    return this.page.evaluate((value) => window.previewControls.sendToBackground(value), seconds);
  }

  endPro() {
    return this.page.evaluate(() => window.previewControls.endPro());
  }

  setDatabaseFault(fault: DatabaseFault) {
    return this.page.evaluate((value) => window.previewControls.setDatabaseFault(value), fault);
  }

  executeSql(sql: string) {
    return this.page.evaluate((value) => window.previewControls.executeSql(value), sql);
  }
}
