import type { Page } from '@playwright/test';

import type { Account } from './accounts';
import { serverUrl } from './addresses';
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

export async function uploadFile(
  account: Account,
  name: string,
  { path = '/files', text = name } = {},
): Promise<string> {
  const body = new FormData();
  body.set('file', new Blob([text], { type: 'text/plain' }), name);
  const response = await fetch(serverUrl + path, {
    method: 'POST',
    headers: account.headers,
    body,
  });
  return (await response.json()).id;
}
