import type { Page } from '@playwright/test';

import type { Contact } from '../frontend/src/services/generated/api';
import { type Account, openApp } from './support/accounts';
import { chooseFiles } from './support/files';
import { expect, getButton, getField, getText, test } from './support/fixtures';
import { createCsv, getSamplePath, WESTERN_ENCODING } from './support/imports';

const SAMPLES: Record<string, Partial<Contact>[]> = {
  'google.csv': [
    {
      displayName: 'Ana Álvarez',
      email: 'ana@example.com',
      additionalEmails: ['ana.home@example.org'],
      tags: ['buyer'],
    },
    { displayName: 'Northwind Studio', phone: '+12025550148' },
    { displayName: '健二 森', tags: ['seller'] },
  ],
  'outlook-semicolon-1252.csv': [
    { displayName: 'Chloé Martin', phone: '+33639981234', tags: ['past client', 'vip'] },
    { displayName: 'Jürgen Weiß', email: 'juergen@example.com' },
  ],
  'hubspot.csv': [
    { displayName: 'Dana Whitfield', phone: '+12025550161', company: 'Whitfield, Inc.' },
    { firstName: '', email: 'omar@example.com', emailSubscribed: false },
  ],
  'unsubscribed_email_audience_export_0a1b2c3d4e.csv': [
    { emailSubscribed: false, tags: ['Customer', 'VIP'] },
  ],
  'linkedin.csv': [{ displayName: 'Lucas Meyer' }, { displayName: 'Noor Saleh' }],
  'phone.vcf': [
    { displayName: 'José Muñoz' },
    { displayName: 'Madhu', phone: '+12025550194' },
    { displayName: "Siobhán O'Neil", company: "O'Neil, Park & Co" },
  ],
};

async function listContacts(owner: Account): Promise<Contact[]> {
  return (await owner.get('/contacts')).results;
}

async function runImport(page: Page): Promise<void> {
  await getButton(page, /^Import [\d,]+ rows?$/).click();
  await expect(getText(page, 'Import finished')).toBeVisible();
}

async function importSample(page: Page, name: string): Promise<void> {
  await chooseFiles(page, getSamplePath(name));
  if (name.includes('1252')) await getText(page, WESTERN_ENCODING).click();
  await runImport(page);
}

for (const [name, expectedContacts] of Object.entries(SAMPLES)) {
  test(`${name} imports once, however often it is uploaded`, async ({ page, owner }) => {
    await openApp(page, owner, '/contact-imports');
    await importSample(page, name);
    await expect(page.getByTestId('created-count')).toHaveText(String(expectedContacts.length));
    await getButton(page, 'Back').click();
    await importSample(page, name);
    await expect(page.getByTestId('created-count')).toHaveText('0');
    expect(await listContacts(owner)).toMatchObject(expectedContacts);
  });
}

test('the result names a refused row, and leads to the new contacts', async ({ page, owner }) => {
  await openApp(page, owner, '/contacts');
  await getButton(page, 'Import contacts').click();
  await importSample(page, 'hubspot.csv');
  await expect(getText(page, 'Line 5')).toBeVisible();
  await expect(getText(page, /tom\(at\)example\.com/)).toBeVisible();
  await getButton(page, 'View contacts').click();
  await expect(getText(page, 'Dana Whitfield')).toBeVisible();
});

test('a corrected mapping and a tag apply to the import', async ({ page, owner }) => {
  await openApp(page, owner, '/contact-imports');
  await chooseFiles(page, createCsv('Name,Works at\nAna,Acme'));
  await getField(page, 'Tag everyone (optional)').fill('fair');
  await getButton(page, 'Check').click();
  await getText(page, 'Works at').click();
  await getText(page.getByRole('dialog'), 'Company').click();
  await runImport(page);
  expect(await listContacts(owner)).toMatchObject([{ company: 'Acme', tags: ['fair'] }]);
});

test('a refused file shows its cause', async ({ page, owner }) => {
  await openApp(page, owner, '/contact-imports');
  await chooseFiles(page, createCsv('Name,Email\n'));
  await expect(getText(page, 'The file has no contacts below its header.')).toBeVisible();
});

test('only the chosen people leave the address book', async ({ page, owner }) => {
  await openApp(page, owner, '/address-book');
  await page.getByRole('checkbox', { name: 'Amara Okafor' }).click();
  await page.getByRole('checkbox', { name: 'City Plumbing' }).click();
  await getButton(page, 'Continue').click();
  await runImport(page);
  expect(await listContacts(owner)).toMatchObject([
    { lastName: 'Okafor', company: 'Okafor, Lane & Co', phone: '+12025550131' },
    { firstName: '', company: 'City Plumbing' },
  ]);
});

test('a denied address book offers the system settings', async ({ page, owner }) => {
  await page.addInitScript(() => localStorage.setItem('address-book', 'denied'));
  await openApp(page, owner, '/address-book');
  await expect(getButton(page, 'Open Settings')).toBeVisible();
});
