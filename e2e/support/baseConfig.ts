import { createHash } from 'node:crypto';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { findChromium } from '../../dev/node/findChromium';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const LARGE_PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };

/** Derived from the checkout's path, so that two checkouts can run their tests at once. */
function getDefaultPort() {
  return 20000 + (createHash('sha256').update(REPOSITORY_ROOT).digest().readUInt16BE() % 10000);
}

export const PORT = Number(process.env.ONRECORD_PORT ?? getDefaultPort());

const buildCommand = 'npx expo export --platform web dev';
const serveCommand = `npx sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PORT}`;

export const baseConfig = defineConfig({
  outputDir: path.join(REPOSITORY_ROOT, 'test-results'),
  fullyParallel: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: LARGE_PHONE,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  webServer: {
    command: process.env.ONRECORD_SKIP_BUILD ? serveCommand : `${buildCommand} && ${serveCommand}`,
    cwd: REPOSITORY_ROOT,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    url: `http://127.0.0.1:${PORT}`,
    timeout: 600_000,
  },
});
