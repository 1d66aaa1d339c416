import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const deviceScaleFactor = Number(process.env.SCREENSHOT_SCALE ?? 1);

/** Each project is one variant of every screen. Choose some with --project. */
export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.ts',
  // Parallel runs would race for the demo users' sign-in links. The files also share their data.
  workers: 1,
  fullyParallel: false,
  timeout: 300_000,
  projects: [
    { name: 'light', use: { deviceScaleFactor } },
    { name: 'dark', use: { deviceScaleFactor, colorScheme: 'dark' } },
    { name: 'narrow', use: { deviceScaleFactor, viewport: { width: 360, height: 640 } } },
  ],
});
