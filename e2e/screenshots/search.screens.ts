import { getButton, getField, getText, openTab, test } from '../support/fixtures';
import { captureScreen, openDemo } from './capture';

test('filters and bulk actions', async ({ page }) => {
  await openDemo(page, '/contacts');
  await getButton(page, 'Warm buyers').click();
  await captureScreen(page, 'filter-saved');
  await getButton(page, 'Filter contacts').click();
  await captureScreen(page, 'filter-sheet');
  await getButton(page, 'Save').click();
  await getField(page, 'Filter name').fill('Ready to view');
  await captureScreen(page, 'filter-name');
  await page.goto('/contacts');
  await getButton(page, 'More actions').click();
  await getButton(page, /Saved filters/).click();
  await captureScreen(page, 'filter-list');
  await page.goto('/contacts');
  await getText(page, 'Kenji Mori').click({ delay: 800 });
  await page.getByRole('checkbox', { name: 'Omar Haddad' }).click();
  await captureScreen(page, 'bulk-selection');
  await getButton(page, 'Tag').click();
  await captureScreen(page, 'bulk-tag');
});

test('bulk action in progress', async ({ page }) => {
  const counts = { totalCount: 100_000, processedCount: 42_000, changedCount: 42_000 };
  const results = [{ id: 'running', type: 'delete', status: 'running', ...counts }];
  await page.route('**/bulk-actions?*', (route) =>
    route.fulfill({ json: { results }, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await openDemo(page, '/contacts');
  await captureScreen(page, 'bulk-progress');
});

test('search and company', async ({ page }) => {
  await openDemo(page);
  await getButton(page, 'Search').click();
  await captureScreen(page, 'search-empty');
  await page.getByRole('searchbox').fill('alvarez');
  await captureScreen(page, 'search-results');
  await getText(page, 'Ana Álvarez').waitFor();
  await page.getByText('Álvarez Design', { exact: true }).first().click();
  await captureScreen(page, 'company');
  await openTab(page, 'Deals');
  await captureScreen(page, 'company-deals');
  await page.goto('/search');
  await captureScreen(page, 'search-recent');
  await page.getByRole('searchbox').fill('garden');
  await captureScreen(page, 'search-snippets');
  await page.getByRole('searchbox').fill('zebra');
  await captureScreen(page, 'search-no-matches');
  await page.goto('/contacts');
  await getText(page, 'Ana Álvarez').click();
  await captureScreen(page, 'company-link');
});
