import { test as base, expect, type Locator, type Page } from '@playwright/test';

import { DIRECTION_RELOAD_KEY } from '../../frontend/src/store/storageKeys';
import { type Account, createOrganization } from './accounts';
import { appUrl } from './addresses';
import { removeEmailProvider } from './providers';

export { expect };

/** Lays the app out from right to left in any language, as if its one reload had had no effect. */
async function forceRightToLeft(page: Page): Promise<void> {
  await page.addInitScript(
    ([origin, reloadKey]) => {
      if (window.origin !== origin) return;
      localStorage.setItem('layout-direction', 'rtl');
      localStorage.setItem(reloadKey, 'ltr');
    },
    [appUrl, DIRECTION_RELOAD_KEY],
  );
}

export const test = base.extend<{ owner: Account }>({
  /** The owner of a new, empty organization. */
  // eslint-disable-next-line no-empty-pattern
  owner: async ({}, use) => {
    const owner = await createOrganization();
    await use(owner);
    await removeEmailProvider(owner);
  },
  /** Fails the test on an uncaught error in the app. */
  page: async ({ page }, use, { project }) => {
    if (project.metadata.isRightToLeft) await forceRightToLeft(page);
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await use(page);
    expect(errors).toEqual([]);
  },
});

/** Screens lower in the stack stay in the page, so these locators skip what is hidden. */
export function getText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text, { exact: true }).filter({ visible: true }).last();
}

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true }).last();
}

export function getField(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('textbox', { name, exact: true }).last();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).last().click();
}

/** Opens the picker labelled `label`, and chooses `option` in its sheet. */
export async function chooseOption(page: Page, label: string, option: string): Promise<void> {
  await getButton(page, new RegExp(`^${label}(:|$)`)).click();
  await getText(page.getByRole('dialog', { name: label }), option).click();
}
