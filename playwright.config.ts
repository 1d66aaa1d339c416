import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';
import which from 'which';

import { exitWithMessage, rootDirectory } from './dev/scripts/environment';
import { appUrl, serverUrl } from './e2e/support/addresses';

const V8_FLAGS = [
  // The first stack trace would otherwise parse the whole bundle again.
  '--no-enable-lazy-source-positions',
  // A test's page closes before the optimizing compilers have saved what they cost.
  '--no-maglev',
  '--no-turbofan',
];

function findChromium(): string {
  // The headless shell opens a page several times faster than the whole browser.
  const names = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
  const path =
    process.env.CHROMIUM_PATH ??
    names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  return path ?? exitWithMessage('Install Chromium, or set CHROMIUM_PATH to a Chrome executable.');
}

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A retried test is still listed, as flaky.
  retries: process.env.CI ? 1 : 0,
  // A test waits for much of its time, so one worker would finish long after the other checks.
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: appUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: [`--js-flags=${V8_FLAGS.join(' ')}`] },
  },
  webServer: {
    command: 'tsx dev/scripts/serveEndToEnd.ts',
    cwd: rootDirectory,
    url: `${serverUrl}/ready`,
    timeout: 240_000,
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
  },
});
