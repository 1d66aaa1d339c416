import { openApp } from './support/accounts';
import { serverUrl } from './support/addresses';
import { expect, getButton, getField, getText, test } from './support/fixtures';

async function listCompanies(owner) {
  return (await owner.get('/contacts')).results.map((contact) => contact.company);
}

async function openContact(page, owner) {
  const contact = await owner.post('/contacts', { firstName: 'Ana' });
  await openApp(page, owner, '/contacts');
  await getText(page, 'Ana').click();
  await expect(getText(page, 'Contact created')).toBeVisible();
  return contact;
}

async function editCompany(page, company) {
  await getButton(page, 'Edit contact').click();
  await getField(page, 'Company').fill(company);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Edit contact')).toBeVisible();
  await expect(getText(page, 'Offline · 1 change waiting')).toBeVisible();
}

test('acceptance 6: an offline edit syncs without a duplicate', async ({
  page,
  context,
  owner,
}) => {
  await openContact(page, owner);
  await context.setOffline(true);
  await editCompany(page, 'Acme');
  await context.setOffline(false);
  await expect.poll(() => listCompanies(owner)).toEqual(['Acme']);
  await expect(getText(page, /^Offline/)).toBeHidden();
});

test('an offline edit survives an app restart', async ({ page, owner }) => {
  await openContact(page, owner);
  await page.route(`${serverUrl}/**`, (route) => route.abort());
  await editCompany(page, 'Acme');
  await page.goto('/contacts');
  await expect(getText(page, 'Waiting to sync')).toBeVisible();
  await page.unrouteAll();
  await expect.poll(() => listCompanies(owner), { timeout: 40_000 }).toEqual(['Acme']);
});

test('a create whose response is lost is stored once', async ({ page, owner }) => {
  let attemptCount = 0;
  await page.route(`${serverUrl}/contacts`, async (route) => {
    attemptCount += 1;
    if (attemptCount > 1) return route.continue();
    await route.fetch();
    return route.abort();
  });
  await openApp(page, owner, '/contact-form');
  await getField(page, 'Company').fill('Acme');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Contact created')).toBeVisible();
  expect([attemptCount, await listCompanies(owner)]).toEqual([2, ['Acme']]);
});

test('two edits of one field are shown as a conflict', async ({ page, context, owner }) => {
  const { id } = await openContact(page, owner);
  await context.setOffline(true);
  await editCompany(page, 'My value');
  await owner.patch(`/contacts/${id}`, { company: 'Their value' });
  await context.setOffline(false);
  await expect(getText(page, '1 change needs your attention')).toBeVisible();
  await getButton(page, 'View').click();
  await expect(getText(page, 'Their value')).toBeVisible();
  await getButton(page, 'Keep mine').click();
  await expect.poll(() => listCompanies(owner)).toEqual(['My value']);
});

test('a refused edit is corrected from Sync issues', async ({ page, context, owner }) => {
  await openApp(page, owner, '/contacts');
  await expect(getText(page, 'Add your first contact')).toBeVisible();
  await context.setOffline(true);
  await getButton(page, 'Add contact').click();
  await getField(page, 'Company').fill('Acme');
  await getField(page, 'Phone').fill('room 1, 2 or 3');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Cold lead')).toBeVisible();
  await context.setOffline(false);
  await expect(getText(page, '1 change needs your attention')).toBeVisible();
  await getButton(page, 'View').click();
  await getButton(page, 'Edit').click();
  await getField(page, 'Phone').fill('202 555 0117');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Everything is synced')).toBeVisible();
  expect(await listCompanies(owner)).toEqual(['Acme']);
});
