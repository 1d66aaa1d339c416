import { readFile } from 'node:fs/promises';

import { type Account, createEmail, openApp, signIn } from './support/accounts';
import { serverUrl } from './support/addresses';
import { chooseFiles, SAMPLE_IMAGE } from './support/files';
import { chooseOption, expect, getButton, getField, getText, test } from './support/fixtures';

async function addMember(owner: Account): Promise<Account> {
  const email = createEmail();
  await owner.post('/members', { email, role: 'admin' });
  return signIn(email);
}

test('acceptance check 11: Export all reaches ready, and the file downloads', async ({
  page,
  owner,
}) => {
  await owner.post('/contacts', { firstName: 'Ana' });
  await openApp(page, await addMember(owner), '/settings');
  await getText(page, 'Export all').click();
  await getButton(page, 'Export all').click();
  await expect(getText(page, 'Ready')).toBeVisible({ timeout: 30_000 });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Download').click(),
  ]);

  expect(download.suggestedFilename()).toMatch(/^acme-.*\.zip$/);
  expect(await readFile(await download.path(), 'latin1')).toContain('csv/contacts.csv');
});

test('an invited member is listed, and loses the open app on removal', async ({
  page,
  browser,
  owner,
}) => {
  const email = createEmail();
  await openApp(page, owner, '/settings/members');
  await getButton(page, 'Invite a member').click();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Send invitation').click();
  await expect(getText(page, 'Invited')).toBeVisible();
  const memberPage = await browser.newPage();
  await openApp(memberPage, await signIn(email), '/settings/members');
  await expect(getText(memberPage, 'Alex Kim')).toBeVisible();

  await getButton(page, new RegExp(email)).click();
  await getText(page, 'Remove from the organisation').click();
  await getText(page.getByRole('dialog', { name: /takes over/ }), 'Alex Kim').click();
  await getButton(page, 'Remove').click();

  await expect(getText(memberPage, /^No organisation/)).toBeVisible();
  await memberPage.close();
});

test('the link of an invitation fills in Sign-in', async ({ page }) => {
  await page.goto(
    `/sign-in?${new URLSearchParams({ server: serverUrl, email: 'noor@example.com' })}`,
  );

  await expect(getField(page, 'Email')).toHaveValue('noor@example.com');
});

test('the business details are saved', async ({ page, owner }) => {
  await openApp(page, owner, '/settings');
  await getText(page, 'Business details').click();
  await getField(page, 'Business name').fill('Quay Homes');
  await getButton(page, /^Logo/).click();
  await chooseFiles(page, SAMPLE_IMAGE, 'Choose a photo');
  await expect(getButton(page, 'Remove Logo')).toBeVisible();
  await page.getByRole('radio', { name: 'Teal' }).click();
  await chooseOption(page, 'Language', 'Español');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Quay Homes')).toBeVisible();
  expect(await owner.get('/organization')).toMatchObject({
    brandColor: '#00796B',
    locale: 'es',
    logoUrl: expect.stringContaining('/logos/'),
  });
});

test('a new API key is shown once, and can be revoked', async ({ page, owner }) => {
  await openApp(page, owner, '/settings/api-keys');
  await getButton(page, 'Create key').click();
  await getField(page, 'Name').fill('Website');
  await getButton(page, 'Create key').click();
  await expect(getText(page, /^onefold_.{64}$/)).toBeVisible();
  await getButton(page, 'Done').click();
  await getButton(page, 'Revoke Website').click();
  await getButton(page, 'Revoke').click();

  await expect(getText(page, 'No API keys yet')).toBeVisible();
});

test('a deletion request shows its date, and can be cancelled', async ({ page, owner }) => {
  await openApp(page, await addMember(owner), '/settings/deletion');
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Request deletion').click();
  await expect(getText(page, /^Your account will be deleted on \w+ \d+, \d{4}\.$/)).toBeVisible();
  await getButton(page, 'Keep my account').click();

  await expect(getButton(page, 'Delete my account')).toBeVisible();
});

test('an erased contact leaves the list', async ({ page, owner }) => {
  await owner.post('/contacts', { firstName: 'Zuzana' });
  await openApp(page, owner, '/contacts');
  await getText(page, 'Zuzana').click();
  await getButton(page, 'More actions').click();
  await getText(page, 'Erase for good').click();
  await getButton(page, 'Erase').click();

  await expect(getText(page, 'Contact erased')).toBeVisible();
  await expect(getText(page, 'Zuzana')).toHaveCount(0);
});
