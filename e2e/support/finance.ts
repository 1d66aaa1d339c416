import type { Page } from '@playwright/test';

import { expect, getButton, getField } from './fixtures';

/** Adds a line in an open invoice or proposal form. `values` maps field labels to text. */
export async function addLine(page: Page, values: Record<string, string>): Promise<void> {
  await getButton(page, 'Add item').click();
  const sheet = page.getByRole('dialog', { name: 'Item' });
  for (const [label, text] of Object.entries(values)) await getField(sheet, label).fill(text);
  await getButton(sheet, 'Done').click();
  await expect(sheet).toBeHidden();
}
