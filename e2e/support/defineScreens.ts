import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import { LARGE_PHONE, REPOSITORY_ROOT, SMALL_PHONE } from './baseConfig';
import { expect, test } from './test';

type SetUpState = (fixtures: { app: AppDriver; page: Page }) => Promise<unknown>;

const QUIET_PERIOD_MS = 250;
const MAX_SETTLE_MS = 3000;

/** Resolves once the DOM has stopped changing, or after `MAX_SETTLE_MS` if it never does. */
function waitUntilSettled(page: Page) {
  return page.evaluate(
    ({ quietPeriodMs, maxSettleMs }) =>
      new Promise((resolve) => {
        let quietTimer = setTimeout(resolve, quietPeriodMs);
        new MutationObserver(() => {
          clearTimeout(quietTimer);
          quietTimer = setTimeout(resolve, quietPeriodMs);
        }).observe(document.body, { attributes: true, childList: true, subtree: true });
        setTimeout(resolve, maxSettleMs);
      }),
    { quietPeriodMs: QUIET_PERIOD_MS, maxSettleMs: MAX_SETTLE_MS },
  );
}

async function writeScreenshots(page: Page, featureName: string, stateName: string) {
  for (const viewport of [LARGE_PHONE, SMALL_PHONE]) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitUntilSettled(page);
      const fileName = `${stateName}-${viewport.width}-${colorScheme}.png`;
      await page.screenshot({
        path: path.join(REPOSITORY_ROOT, 'screenshots', featureName, fileName),
      });
    }
  }
}

async function listSeriousViolations(page: Page) {
  await waitUntilSettled(page);
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // The default mode opens a second page per run, to support cross-origin frames.
    .setLegacyMode()
    .analyze();

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

/**
 * Declares the states of a feature's screens. `npm test` checks each with axe, large and light and
 * then small and dark. `npm run screenshots` writes each in both sizes and both color schemes.
 */
export function defineScreens(featureName: string, states: Record<string, SetUpState>) {
  for (const [stateName, setUpState] of Object.entries(states)) {
    test(`${featureName}/${stateName}`, async ({ app, page }, testInfo) => {
      await setUpState({ app, page });

      if (testInfo.project.name === 'screenshots') {
        await writeScreenshots(page, featureName, stateName);
      } else {
        expect(await listSeriousViolations(page)).toEqual([]);
        await page.setViewportSize(SMALL_PHONE);
        await page.emulateMedia({ colorScheme: 'dark' });
        expect(await listSeriousViolations(page)).toEqual([]);
      }
    });
  }
}
