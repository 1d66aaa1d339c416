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

test('notification settings', async ({ page }) => {
  await openDemo(page, '/settings/notifications');
  await getButton(page, 'Mentions: Email').click();
  await captureScreen(page, 'notification-settings');
  await getButton(page, 'Mentions: Email').click();
});
