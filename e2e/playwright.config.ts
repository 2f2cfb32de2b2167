import { defineConfig } from '@playwright/test';

import { baseConfig } from './support/baseConfig';

export default defineConfig(baseConfig, {
  projects: [
    { name: 'flows', testDir: 'flows' },
    { name: 'accessibility', testDir: 'screens', testMatch: '*.ts' },
  ],
});
