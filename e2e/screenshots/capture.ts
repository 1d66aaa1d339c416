import path from 'node:path';

import { expect, type Page, test } from '@playwright/test';

import { rootDirectory } from '../../dev/scripts/environment';
import { type Account, openApp, signIn } from '../support/accounts';

const SETTLE_MS = 500;

export async function openDemo(
  page: Page,
  url = '/',
  email = 'maya@harbor.example',
): Promise<Account> {
  const account = await signIn(email);
  await openApp(page, account, url);
  return account;
}

/** Writes screenshots/<variant>/<name>.png once the skeletons have gone. */
export async function captureScreen(page: Page, name: string, { isLoading = false } = {}) {
  await page.waitForTimeout(SETTLE_MS);
  if (!isLoading) await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(SETTLE_MS);
  const { project } = test.info();
  const directory = project.metadata.outputDirectory ?? `screenshots/${project.name}`;
  await page.screenshot({ path: path.join(rootDirectory, directory, `${name}.png`) });
}
