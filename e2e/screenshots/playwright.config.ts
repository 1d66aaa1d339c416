import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

/** Each project but `readme` captures every screen in its variants. Choose one with --project. */
export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.ts',
  // Parallel runs would race for the demo users' sign-in links and data.
  workers: 1,
  fullyParallel: false,
  timeout: 600_000,
  projects: [
    {
      name: 'readme',
      testMatch: 'readme.ts',
      metadata: { outputDirectory: 'docs/images' },
      use: { deviceScaleFactor: 1.5 },
    },
    { name: 'light', metadata: { variants: ['light'] } },
    { name: 'dark', metadata: { variants: ['dark'] } },
    { name: 'large-text', metadata: { variants: ['large-text'] } },
    {
      name: 'languages',
      metadata: { variants: ['spanish', 'french', 'portuguese', 'italian', 'dutch', 'chinese'] },
    },
    { name: 'all', metadata: { variants: ['light', 'dark', 'german', 'japanese', 'large-text'] } },
    { name: 'arabic', metadata: { variants: ['arabic'], isRightToLeft: true } },
  ],
});
