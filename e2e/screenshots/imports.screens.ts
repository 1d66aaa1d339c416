import { openApp } from '../support/accounts';
import { chooseFiles } from '../support/files';
import { expect, getButton, getText, openTab, test } from '../support/fixtures';
import { generateCsv, getSamplePath, WESTERN_ENCODING } from '../support/imports';
import { captureScreen } from './capture';

// These run in a new organization, which keeps the imported people out of the other screenshots.

test('file import', async ({ page, owner }) => {
  await openApp(page, owner, '/contact-imports');
  await captureScreen(page, 'import-source');
  await chooseFiles(page, getSamplePath('outlook-semicolon-1252.csv'));
  await expect(getText(page, WESTERN_ENCODING)).toBeVisible();
  await captureScreen(page, 'import-encoding');
  await getButton(page, 'Back').click();
  await chooseFiles(page, getSamplePath('hubspot.csv'));
  await expect(getText(page, 'First rows')).toBeVisible();
  await captureScreen(page, 'import-preview');
  await openTab(page, 'Columns');
  await captureScreen(page, 'import-columns');
  await getButton(page, 'Import 4 rows').click();
  await expect(getText(page, 'Import finished')).toBeVisible();
  await captureScreen(page, 'import-result');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'import-history');
});

test('progress of 100,000 rows', async ({ page, owner }) => {
  await openApp(page, owner, '/contact-imports');
  await chooseFiles(page, generateCsv(100_000));
  await getButton(page, 'Import 100,000 rows').click();
  await expect(getText(page, /^[\d,]{5,} of 100,000$/)).toBeVisible();
  await captureScreen(page, 'import-progress');
  await getButton(page, 'Stop import').click();
  await getButton(page.getByRole('alertdialog'), 'Stop import').click();
  await expect(getText(page, 'The import was stopped.')).toBeVisible();
});

test('address book', async ({ page, owner }) => {
  await openApp(page, owner, '/address-book');
  await page.getByRole('checkbox', { name: 'Amara Okafor' }).click();
  await page.getByRole('checkbox', { name: 'Elena Petrova' }).click();
  await captureScreen(page, 'import-address-book');
});
