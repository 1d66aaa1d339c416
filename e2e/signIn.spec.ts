import { readSignInMail } from '../dev/mailbox';
import { createOrganization, openApp, runManagementCommand } from './support/accounts';
import { mailboxUrl, serverUrl } from './support/addresses';
import { expect, getButton, getField, getText, openTab, test } from './support/fixtures';

async function requestLink(page, email) {
  await page.goto('/');
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Email me a link').click();
  await expect(getText(page, 'Check your email')).toBeVisible();
  return readSignInMail(mailboxUrl, email);
}

test('the emailed link signs in, and sign-out ends the session', async ({ page, owner }) => {
  const { token } = await requestLink(page, owner.email);
  await page.goto(`${serverUrl}/sign-in?token=${token}`);
  await page.getByRole('link', { name: 'Open the app' }).click();
  await openTab(page, 'More');
  const sessionToken = await page.evaluate(() => localStorage.getItem('session-token'));
  await getButton(page, 'Sign out').click();
  await expect(getButton(page, 'Email me a link')).toBeVisible();
  const headers = { Authorization: `Bearer ${sessionToken}` };
  await expect.poll(async () => (await fetch(`${serverUrl}/me`, { headers })).status).toBe(401);
});

test('each organization shows only its own contacts', async ({ page, owner }) => {
  await owner.post('/contacts', { firstName: 'Ana' });
  await createOrganization(owner.email, 'Second Business');
  const { code } = await requestLink(page, owner.email);
  await getField(page, '6-digit code').fill(code);
  await getText(page, 'Acme').click();
  await openTab(page, 'Contacts');
  await expect(getText(page, 'Ana')).toBeVisible();
  await openTab(page, 'More');
  await getText(page, 'Owner · Acme').click();
  await getText(page, 'Second Business').click();
  await expect(getText(page, 'Owner · Acme')).toBeHidden();
  await openTab(page, 'Contacts');
  await expect(getText(page, 'Add your first contact')).toBeVisible();
});

test('acceptance 8: an inactive subscription blocks a new deal', async ({ page, owner }) => {
  await openApp(page, owner, '/deals');
  await getButton(page, 'Add deal').click();
  await getField(page, 'Title').fill('Loft');
  runManagementCommand(
    `set_subscription_status --organization ${owner.organization.id} --status inactive`,
  );
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Subscription inactive')).toBeVisible();
  await expect(getText(page, 'Read-only: the subscription is inactive')).toBeVisible();
  expect((await owner.get('/deals')).results).toEqual([]);
});

test('acceptance 12: the interface switches to Spanish', async ({ page, owner }) => {
  await owner.post('/contacts', { firstName: 'Ana', email: 'ana@example.com' });
  await openApp(page, owner, '/more');
  await getText(page, 'Language').click();
  await getText(page, 'Español').click();
  await openTab(page, 'Contactos');
  await getText(page, 'Ana').click();
  await expect(getText(page, 'Tiene correo')).toBeVisible();
  expect((await owner.get('/me')).language).toBe('es');
});
