import { expect, type Page } from '@playwright/test';

import { getText } from './fixtures';

export const getColumn = (page: Page, name: string) =>
  page.getByRole('group', { name, exact: true });

/** Holds the card until it lifts, which shows a second copy of it under the pointer. */
export async function startDealDrag(page: Page, title: string): Promise<void> {
  await getText(page, title).hover();
  await page.mouse.down();
  await expect(page.getByText(title, { exact: true }).filter({ visible: true })).toHaveCount(2);
}
