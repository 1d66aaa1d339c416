import { createOrganization, openApp } from '../support/accounts';
import { getButton, getText, test } from '../support/fixtures';
import { captureScreen, openDemo } from './capture';

test('first run', async ({ page }) => {
  const owner = await createOrganization();
  await owner.post('/contacts', { firstName: 'Ana' });
  await openApp(page, owner);
  await captureScreen(page, 'home-checklist');
  await getText(page, 'Connect your email').click();
  await captureScreen(page, 'home-checklist-email');
});

test('phone alerts', async ({ page }) => {
  await openDemo(page, '/settings/notifications');
  page.once('dialog', (dialog) => void dialog.accept());
  await page.getByRole('switch', { name: 'Alerts' }).click();
  await captureScreen(page, 'notification-settings-on');
  await getText(page, 'Meetings').click();
  await captureScreen(page, 'notification-settings-lead-time');
});

test('phone alerts without the permission', async ({ page }) => {
  await openDemo(page, '/settings/notifications');
  await page.getByRole('switch', { name: 'Alerts' }).click();
  await captureScreen(page, 'notification-settings-denied');
});

test('notification settings', async ({ page }) => {
  await openDemo(page, '/settings/notifications');
  await getButton(page, 'Mentions: Email').click();
  await captureScreen(page, 'notification-settings');
  await getButton(page, 'Mentions: Email').click();
});
