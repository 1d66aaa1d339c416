import { openApp } from '../support/accounts';
import { chooseFiles } from '../support/files';
import { chooseOption, expect, getButton, getText, openTab, test } from '../support/fixtures';
import { createCsv, getSamplePath } from '../support/imports';
import { captureScreen, openDemo } from './capture';

test('settings', async ({ page }) => {
  await openDemo(page, '/settings/custom-fields');
  await captureScreen(page, 'custom-fields');
  await getText(page, 'Looking for').click();
  await captureScreen(page, 'custom-field-form');
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'custom-field-delete');
});

test('values', async ({ page }) => {
  await openDemo(page, '/contacts');
  await getButton(page, /^Filter/).click();
  await getButton(page, 'Add condition').click();
  await getText(page.getByRole('dialog', { name: 'Add condition' }), 'Looking for').click();
  await chooseOption(page, 'Value', 'House');
  await getButton(page, 'Add condition').scrollIntoViewIfNeeded();
  await captureScreen(page, 'custom-conditions');
  await page.goto('/contacts');
  await getText(page, 'Ana Álvarez').click();
  await openTab(page, 'Details');
  await getText(page, 'Mortgage approved').scrollIntoViewIfNeeded();
  await captureScreen(page, 'custom-values');
  await getButton(page, 'Edit contact').click();
  await getText(page, 'Mortgage approved').scrollIntoViewIfNeeded();
  await captureScreen(page, 'custom-values-form');
});

test('no fields', async ({ page, owner }) => {
  await openApp(page, owner, '/settings/custom-fields');
  await captureScreen(page, 'custom-fields-empty');
});

test('deal import', async ({ page, owner }) => {
  await openApp(page, owner, '/deal-imports');
  await chooseFiles(page, createCsv('Deal,Amount,Close date\nLoft,1.250,03/04/2027'));
  await expect(getText(page, 'First rows')).toBeVisible();
  await captureScreen(page, 'deal-import-formats');
  await getButton(page, 'Back').click();
  await chooseFiles(page, getSamplePath('hubspot-deals.csv'));
  await expect(getText(page, 'Harbour loft')).toBeVisible();
  await captureScreen(page, 'deal-import-preview');
  await openTab(page, 'Stages and owners');
  await captureScreen(page, 'deal-import-stages');
  await getButton(page, 'Import 4 rows').click();
  await expect(getText(page, 'Import finished')).toBeVisible();
  await captureScreen(page, 'deal-import-result');
});
