import { baseConfig, PORT, REPOSITORY_ROOT } from './support/baseConfig';

/** Checks `npm run dev` itself, which serves workers and assets differently from an export. */
const config: typeof baseConfig = {
  ...baseConfig,
  testDir: 'flows',
  testMatch: 'preview.spec.ts',
  workers: 1,
  // The first page load waits for Metro to build the bundle.
  timeout: 600_000,
  expect: { timeout: 120_000 },
  webServer: {
    command: 'npm run dev',
    cwd: REPOSITORY_ROOT,
    env: { BROWSER: 'none', RCT_METRO_PORT: String(PORT) },
    port: PORT,
  },
};

export default config;
