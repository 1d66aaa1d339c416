import type { Page } from '@playwright/test';

import { expect, getButton } from './fixtures';

/** Closes the open sheet, and waits until it has unmounted. */
export async function closeSheet(page: Page): Promise<void> {
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
