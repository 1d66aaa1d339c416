import { expect, getButton, getField, getText, test } from '../support/fixtures';
import { captureScreen, openDemo } from './capture';

test('duplicates', async ({ page }) => {
  await openDemo(page, '/duplicates');
  await expect(getText(page, 'Same phone')).toBeVisible();
  await captureScreen(page, 'duplicates');
  await page.getByRole('button', { name: 'Compare' }).first().click();
  await expect(getText(page, 'Contact to keep')).toBeVisible();
  await captureScreen(page, 'merge');
  await getText(page, /^Marketing emails will be off/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'merge-effects');
  await getButton(page, 'Merge contacts').click();
  await captureScreen(page, 'merge-confirmation');
});

test('merge source', async ({ page }) => {
  await openDemo(page, '/contacts');
  await getText(page, 'Ana Álvarez').click();
  await getButton(page, 'More actions').click();
  await getText(page, 'Merge with another contact').click();
  await captureScreen(page, 'merge-source');
});

test('duplicate warning', async ({ page }) => {
  await openDemo(page, '/contact-form');
  await getField(page, 'Email').fill('kenji@example.com');
  await expect(getButton(page, 'Open contact')).toBeVisible();
  await captureScreen(page, 'duplicate-warning');
});

test('trash', async ({ page }) => {
  await openDemo(page, '/trash');
  await expect(getButton(page, 'Restore')).toBeVisible();
  await captureScreen(page, 'trash');
  await getText(page, 'Deals').click();
  await captureScreen(page, 'trash-deals');
});

test('tags', async ({ page }) => {
  await openDemo(page, '/tags');
  await expect(getText(page, 'investor')).toBeVisible();
  await captureScreen(page, 'tags');
  await getText(page, 'investor').click();
  await captureScreen(page, 'tag-menu');
  await getText(page, 'Rename tag').click();
  await getField(page, 'Tag name').fill('buyer');
  await expect(getButton(page, 'Merge')).toBeVisible();
  await captureScreen(page, 'tag-form');
});
