import type { Page } from '@playwright/test';

import { getButton } from './fixtures';

export const SAMPLE_IMAGE = 'frontend/assets/icon.png';

type Files = Parameters<Page['setInputFiles']>[1];

/** Answers an open FileSourceSheet. */
export async function chooseFiles(page: Page, files: Files, source = 'Choose a file') {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, new RegExp(source)).click();
  await (await chooser).setFiles(files);
}

/** Call it before the app opens. */
export async function denyCamera(page: Page): Promise<void> {
  await page.addInitScript(() => {
    navigator.permissions.query = async () => ({ state: 'denied' }) as PermissionStatus;
  });
}
