import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import type { MailboxMessage } from '../../dev/mailbox';
import { rootDirectory } from '../../dev/scripts/environment';

const OUTPUT_DIRECTORY = path.join(rootDirectory, 'screenshots/public');
const WIDTHS = [360, 1440];

export async function capturePage(page: Page, name: string): Promise<void> {
  for (const width of WIDTHS) {
    await page.setViewportSize({ width, height: 740 });
    const file = path.join(OUTPUT_DIRECTORY, `${name}-${width}.png`);
    await page.screenshot({ path: file, fullPage: true });
    expect.soft(await page.evaluate(() => document.body.scrollWidth), name).toBe(width);
  }
}

export async function captureEmail(page: Page, email: MailboxMessage, name: string): Promise<void> {
  // A public page's Content-Security-Policy would block the email's inline styles.
  await page.goto('about:blank');
  await page.setContent(email.html);
  await capturePage(page, name);
}

export async function capturePdf(page: Page, url: string, name: string): Promise<void> {
  const content = await (await page.request.get(url)).body();
  await writeFile(path.join(OUTPUT_DIRECTORY, `${name}.pdf`), content);
}
