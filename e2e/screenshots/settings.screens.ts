import { expect, getButton, getField, getText, test } from '../support/fixtures';
import { captureScreen, openDemo } from './capture';

test('settings and administration', async ({ page }) => {
  await openDemo(page, '/settings');
  await captureScreen(page, 'settings');
  for (const path of ['profile', 'devices', 'organization', 'audit-log', 'deletion', 'api-keys']) {
    await page.goto(`/settings/${path}`);
    await captureScreen(page, `settings-${path}`);
  }
  await getButton(page, 'Create key').click();
  await getField(page, 'Name').fill('Accounting sync');
  await captureScreen(page, 'settings-api-key-form');
  await getButton(page, 'Create key').click();
  await expect(getButton(page, 'Copy key')).toBeVisible();
  await captureScreen(page, 'settings-new-api-key');
  await page.goto('/settings/members');
  await captureScreen(page, 'settings-members');
  await getText(page, 'Leo Novak').click();
  await captureScreen(page, 'settings-member-menu');
  await page.goto('/settings/members/new');
  await captureScreen(page, 'settings-invitation');
  await page.goto('/settings/export');
  await getButton(page, 'Export all').click();
  await expect(getText(page, 'Ready')).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, 'settings-export');
});
