import { openApp } from '../support/accounts';
import { getButton, getField, getText, openTab, test } from '../support/fixtures';
import { captureScreen, openDemo } from './capture';

test('client hub', async ({ page }) => {
  await openDemo(page, '/client-hub');
  await captureScreen(page, 'client-hub');
  await getText(page, 'Ana Álvarez').click();
  await captureScreen(page, 'contact-portal');
  await openTab(page, 'Contracts');
  await captureScreen(page, 'contact-contracts');
  await getText(page, 'Purchase offer').click();
  await captureScreen(page, 'contract');
  await getButton(page, 'Back').click();
  await getButton(page, 'Send a contract').click();
  await captureScreen(page, 'contract-form');
});

test('client portal', async ({ page }) => {
  await openDemo(page, '/', 'ana@example.com');
  await captureScreen(page, 'portal-home');
  await openTab(page, 'Files');
  await captureScreen(page, 'portal-files');
  await openTab(page, 'Messages');
  await captureScreen(page, 'portal-messages');
  await openTab(page, 'Contracts');
  await getText(page, 'Buyer agency agreement').click();
  await captureScreen(page, 'portal-contract');
  await getButton(page, 'Back').click();
  await getButton(page, /Purchase offer/).click();
  await getButton(page, 'Sign').click();
  await captureScreen(page, 'portal-sign');
});

test('the first client', async ({ page, owner }) => {
  await owner.post('/contacts', { firstName: 'Ben', email: 'ben@example.com' });
  await openApp(page, owner, '/client-hub');
  await captureScreen(page, 'client-hub-empty');
  await getButton(page, 'Add a client').click();
  await captureScreen(page, 'client-picker');
  await getButton(page, /New contact/).click();
  await getField(page, 'Email').fill('ben@example.com');
  await getButton(page, 'Choose').waitFor();
  await captureScreen(page, 'contact-picker-form');
  await getField(page, 'Email').fill('ana@example.com');
  await getButton(page, 'Add contact').click();
  await getButton(page, 'Invite to the portal').waitFor();
  await captureScreen(page, 'contact-portal-uninvited');
});

test('client hub sheets', async ({ page }) => {
  await openDemo(page, '/client-hub');
  await openTab(page, 'Contracts');
  await captureScreen(page, 'client-hub-contracts');
  await getText(page, 'Purchase offer').click();
  await getButton(page, 'Withdraw').click();
  await captureScreen(page, 'contract-withdraw');
  await getButton(page, 'Cancel').click();
  await getText(page, 'Ana Álvarez').click();
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'contact-portal-menu');
});
