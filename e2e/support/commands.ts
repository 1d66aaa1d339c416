import type { Page } from '@playwright/test';

import { getButton, getField } from './fixtures';

export async function submitCommand(page: Page, text: string): Promise<void> {
  await getField(page, 'Command').fill(text);
  await getButton(page, 'Preview').click();
}

export async function enterCommand(page: Page, text: string): Promise<void> {
  await getButton(page, 'Open the command bar').click();
  await submitCommand(page, text);
}
