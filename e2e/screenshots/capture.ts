import path from 'node:path';

import { expect, type Page, test } from '@playwright/test';

import { rootDirectory } from '../../dev/scripts/environment';
import { type Account, openApp, signIn } from '../support/accounts';
import { applyVariant, type VariantName, VARIANTS } from './variants';

const SETTLE_MS = 300;

interface ProjectMetadata {
  variants?: VariantName[];
  outputDirectory?: string;
}

interface CaptureOptions {
  isLoading?: boolean;
  /** An endpoint with translated text. A variant in another language waits for its refetch. */
  translatedPath?: string;
}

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
export async function captureScreen(
  page: Page,
  name: string,
  { isLoading = false, translatedPath }: CaptureOptions = {},
) {
  await page.waitForTimeout(SETTLE_MS);
  if (!isLoading) await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  const { variants, outputDirectory } = test.info().project.metadata as ProjectMetadata;
  for (const variant of variants ?? [undefined]) {
    const refetch =
      translatedPath &&
      variant &&
      'language' in VARIANTS[variant] &&
      page.waitForResponse(
        (response) =>
          response.url().includes(translatedPath) &&
          response.request().method() === 'GET' &&
          response.request().headers()['accept-language'] !== 'en',
      );
    if (variant) await applyVariant(page, variant);
    if (refetch) await (await refetch).finished();
    await page.evaluate(() => document.fonts.ready);
    await page.waitForTimeout(SETTLE_MS);
    const directory = outputDirectory ?? `screenshots/${variant}`;
    await page.screenshot({ path: path.join(rootDirectory, directory, `${name}.png`) });
  }
  if (variants) await applyVariant(page, 'light');
}
