import { readFile } from 'node:fs/promises';

import { openApp } from './support/accounts';
import { expect, getButton, getField, getText, openTab, test } from './support/fixtures';

const PEOPLE = [
  { firstName: 'Álvaro', company: 'Northwind', tags: ['buyer'] },
  { firstName: 'Ben', company: 'Northwind', tags: ['seller'] },
  { firstName: 'Cy', tags: ['buyer'] },
];

async function openPeople(page, owner, url = '/contacts') {
  const contacts = await Promise.all(PEOPLE.map((values) => owner.post('/contacts', values)));
  await openApp(page, owner, url);
  return contacts;
}

async function listNames(owner, query = '') {
  return (await owner.get(`/contacts${query}`)).results.map((contact) => contact.firstName);
}

async function chooseBuyers(page) {
  await getButton(page, 'Filter contacts').click();
  await getButton(page.getByRole('dialog'), 'buyer').click();
  await expect(getButton(page, 'Show 2 people')).toBeVisible();
}

async function selectAll(page) {
  await getButton(page, 'More actions').click();
  await getButton(page, /Select contacts/).click();
  await getButton(page, /^Select all that match \(/).click();
}

test('a filter is saved, renamed and deleted', async ({ page, owner }) => {
  await openPeople(page, owner);
  await chooseBuyers(page);
  await getButton(page, 'Save').click();
  await getField(page, 'Filter name').fill('Buyers');
  await getField(page, 'Filter name').press('Enter');
  await expect(getButton(page, 'Buyers')).toBeVisible();
  await expect(getText(page, 'Ben')).toBeHidden();
  await getButton(page, 'More actions').click();
  await getButton(page, /Saved filters/).click();
  await getButton(page, 'Actions for Buyers').click();
  await getButton(page, /Rename/).click();
  await getField(page, 'Filter name').fill('Leads');
  await getField(page, 'Filter name').press('Enter');
  await getButton(page, 'Actions for Leads').click();
  await getButton(page, /Delete/).click();
  await getButton(page.getByRole('alertdialog'), 'Delete').click();
  await expect.poll(async () => (await owner.get('/saved-filters')).results).toEqual([]);
});

test('a condition on a custom field filters contacts', async ({ page, owner }) => {
  const values = { recordType: 'contact', label: 'Approved', valueType: 'checkbox' };
  const { key } = await owner.post('/custom-fields', values);
  await owner.post('/contacts', { firstName: 'Dee', customValues: { [key]: true } });
  await openPeople(page, owner);
  await getButton(page, 'Filter contacts').click();
  await getButton(page, 'Add condition').click();
  await getText(page, 'Approved').click();
  await getButton(page, 'Show 1 person').click();
  await expect(getText(page, 'Ben')).toBeHidden();
  await expect(getText(page, 'Dee')).toBeVisible();
});

test('cached contacts filter offline', async ({ page, context, owner }) => {
  await openPeople(page, owner);
  await expect(getButton(page, 'buyer')).toBeVisible();
  await expect(getText(page, 'Ben')).toBeVisible();
  await context.setOffline(true);
  await chooseBuyers(page);
  await getButton(page, 'Show 2 people').click();
  await expect(getText(page, 'Ben')).toBeHidden();
  await expect(getText(page, 'Cy')).toBeVisible();
});

test('a long press selects contacts to tag', async ({ page, owner }) => {
  await openPeople(page, owner);
  await getText(page, 'Ben').click({ delay: 800 });
  await page.getByRole('checkbox', { name: 'Cy' }).click();
  await getButton(page, 'Tag').click();
  await getField(page, 'Find or create a tag').fill('vip');
  await getButton(page, 'Create “vip”').click();
  await expect(getText(page, '2 contacts tagged')).toBeVisible();
  expect(await listNames(owner, '?tag=vip')).toEqual(['Ben', 'Cy']);
});

test('deleting all matches can be undone', async ({ page, owner }) => {
  await openPeople(page, owner);
  await getButton(page, 'buyer').click();
  await selectAll(page);
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('alertdialog'), 'Delete').click();
  await expect(getText(page, '2 contacts deleted')).toBeVisible();
  expect(await listNames(owner)).toEqual(['Ben']);
  await getButton(page, 'Undo').click();
  await expect(getText(page, 'Cy')).toBeVisible();
});

test('an export leaves out a deselected contact', async ({ page, owner }) => {
  await openPeople(page, owner);
  await expect(getText(page, 'Ben')).toBeVisible();
  await selectAll(page);
  await page.getByRole('checkbox', { name: 'Ben' }).click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Export').click();
  const content = await readFile(await (await download).path(), 'utf8');
  expect(content).toContain('Álvaro');
  expect(content).not.toContain('Ben');
});

test('search opens a company, and remembers the query', async ({ page, owner }) => {
  const [contact] = await openPeople(page, owner, '/');
  await owner.post('/deals', { title: 'Office lease', contactId: contact.id });
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('northw');
  await getButton(page, /^\W*Northw ?ind$/).click();
  await expect(getText(page, 'Ben')).toBeVisible();
  await openTab(page, 'Deals');
  await expect(getText(page, 'Office lease')).toBeVisible();
  await page.goto('/search');
  await expect(getText(page, 'northw')).toBeVisible();
});

test('search finds cached contacts offline', async ({ page, context, owner }) => {
  await openPeople(page, owner);
  await expect(getText(page, 'Ben')).toBeVisible();
  await openTab(page, 'Home');
  await context.setOffline(true);
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').last().fill('alvaro');
  await expect(getText(page, /^Offline, search covers only/)).toBeVisible();
  await expect(getText(page, 'Álvaro')).toBeVisible();
});
