import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

/** Each project but `readme` is one variant of every screen. Choose some with --project. */
export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.ts',
  // Parallel runs would race for the demo users' sign-in links and data.
  workers: 1,
  fullyParallel: false,
  timeout: 300_000,
  projects: [
    {
      name: 'readme',
      testMatch: 'readme.ts',
      metadata: { outputDirectory: 'docs/images' },
      use: { deviceScaleFactor: 1.5 },
    },
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'narrow', use: { viewport: { width: 360, height: 640 } } },
  ],
});
