import { openApp } from './support/accounts';
import { expect, getButton, getText, test } from './support/fixtures';

test('the first-run checklist follows the data until it is dismissed', async ({ page, owner }) => {
  await openApp(page, owner);
  await expect(getText(page, '0 of 4 done')).toBeVisible();
  await owner.post('/contacts', { firstName: 'Ana' });
  await expect(getText(page, '1 of 4 done')).toBeVisible();
  await getText(page, 'Invite your team').click();
  await expect(page).toHaveURL(/members\/new$/);
  await page.goBack();
  await getButton(page, 'Dismiss').click();
  await expect.poll(async () => (await owner.get('/home')).setupChecklist).toBeNull();
  await expect(getText(page, 'Get started')).toBeHidden();
});

test('a notification preference is stored on the server', async ({ page, owner }) => {
  await openApp(page, owner, '/notifications');
  await getButton(page, 'Notification settings').click();
  await getButton(page, 'Mentions: Email').click();
  await expect
    .poll(async () => (await owner.get('/notification-preferences')).results)
    .toContainEqual({ kind: 'mention', inApp: true, email: false, phone: true });
});
