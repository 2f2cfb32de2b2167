import { expect, test as baseTest } from '@playwright/test';

import { AppDriver } from './AppDriver';

interface Fixtures {
  app: AppDriver;
  browserErrors: string[];
}

function isExternalUrl(url: URL) {
  return /^(http|ws)s?:$/.test(url.protocol) && url.hostname !== '127.0.0.1';
}

export const test = baseTest.extend<Fixtures>({
  app: ({ page }, use) => use(new AppDriver(page)),

  /** Fails the test on a console error, an uncaught exception, or a request that leaves loopback. */
  browserErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      context.on('console', (message) => {
        if (message.type() === 'error')
          errors.push(`Console error at ${message.location().url}: ${message.text()}`);
      });
      context.on('weberror', (event) => errors.push(`Uncaught error: ${event.error().stack}`));
      context.on('request', (request) => {
        if (isExternalUrl(new URL(request.url()))) errors.push(`Request to ${request.url()}`);
      });

      await use(errors);

      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
