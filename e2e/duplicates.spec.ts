import { openApp } from './support/accounts';
import { expect, getButton, getField, getText, test } from './support/fixtures';

const ROBERT = { firstName: 'Robert', email: 'rob@example.com' };
const BOB = { firstName: 'Bob', email: 'rob@example.com', tags: ['lead'] };

async function listValues(owner, path, name) {
  return (await owner.get(path)).results.map((row) => row[name]);
}

const confirmDialog = (page, label) => getButton(page.getByRole('alertdialog'), label).click();

test('a known email warns while adding, and opens the existing contact', async ({
  page,
  owner,
}) => {
  await owner.post('/contacts', ROBERT);
  await openApp(page, owner, '/contact-form');
  await getField(page, 'Email').fill('ROB@example.com');
  await expect(getText(page, 'Robert already has this email.')).toBeVisible();
  await getButton(page, 'Open contact').click();
  await expect(getText(page, 'Contact created')).toBeVisible();
});

test('a merge keeps the chosen contact and value', async ({ page, owner }) => {
  await owner.post('/contacts', ROBERT);
  const bob = await owner.post('/contacts', BOB);
  await openApp(page, owner, '/duplicates');
  await getButton(page, 'Compare').click();
  await page.getByRole('radio', { name: /Bob.*rob@example/ }).click();
  await expect(getText(page, 'What moves from Robert')).toBeVisible();
  await getText(page.getByRole('radiogroup', { name: 'First name' }), 'Robert').click();
  await getButton(page, 'Merge contacts').click();
  await confirmDialog(page, 'Merge');
  await expect(getText(page, 'No duplicates found')).toBeVisible();
  expect((await owner.get('/contacts')).results).toMatchObject([{ id: bob.id, ...ROBERT }]);
});

test('a pair of different people leaves the review list', async ({ page, owner }) => {
  await owner.post('/contacts', ROBERT);
  await owner.post('/contacts', BOB);
  await openApp(page, owner, '/duplicates');
  await getButton(page, 'Not the same person').click();
  await expect(getText(page, 'No duplicates found')).toBeVisible();
});

test('an offline edit to a contact that is then merged lands on the survivor', async ({
  page,
  context,
  owner,
}) => {
  const robert = await owner.post('/contacts', ROBERT);
  const bob = await owner.post('/contacts', BOB);
  await openApp(page, owner, `/contacts/${bob.id}`);
  await expect(getText(page, 'Contact created')).toBeVisible();
  await context.setOffline(true);
  await getButton(page, 'Edit contact').click();
  await getField(page, 'Company').fill('Acme');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Offline · 1 change waiting')).toBeVisible();
  await owner.post(`/contacts/${robert.id}/merge`, { sourceId: bob.id });
  await context.setOffline(false);
  await expect.poll(() => listValues(owner, '/contacts', 'company')).toEqual(['Acme']);
  await expect(page).toHaveURL(new RegExp(robert.id));
  await expect(getText(page, 'Merged with a duplicate')).toBeVisible();
});

test('a deleted contact is restored from the trash', async ({ page, owner }) => {
  const robert = await owner.post('/contacts', ROBERT);
  await openApp(page, owner, `/contacts/${robert.id}`);
  await getButton(page, 'More actions').click();
  await getText(page, 'Delete contact').click();
  await expect.poll(() => listValues(owner, '/contacts', 'id')).toEqual([]);
  await page.goto('/trash');
  await expect(getText(page, '30 days left')).toBeVisible();
  await getButton(page, 'Restore').click();
  await expect(getText(page, 'No deleted contacts')).toBeVisible();
  expect(await listValues(owner, '/contacts', 'id')).toEqual([robert.id]);
});

test('a tag is renamed, then merged into another', async ({ page, owner }) => {
  await owner.post('/contacts', BOB);
  await owner.post('/contacts', { firstName: 'Ana', tags: ['buyer'] });
  await openApp(page, owner, '/tags');
  await getText(page, 'lead').click();
  await getText(page, 'Rename tag').click();
  await getField(page, 'Tag name').fill('prospect');
  await getButton(page, 'Save').click();
  await getText(page, 'prospect').click();
  await getText(page, 'Merge into another tag').click();
  await getText(page.getByRole('dialog', { name: 'Merge into another tag' }), 'buyer').click();
  await confirmDialog(page, 'Merge');
  await expect(getText(page, '2 people')).toBeVisible();
});

test('a merge with a picked contact keeps the chosen custom value', async ({ page, owner }) => {
  await owner.post('/custom-fields', { recordType: 'contact', label: 'Area', valueType: 'text' });
  const { id } = await owner.post('/contacts', { ...ROBERT, customValues: { area: 'Hill' } });
  await owner.post('/contacts', { ...BOB, customValues: { area: 'Docks' } });
  await openApp(page, owner, `/contacts/${id}`);
  await getButton(page, 'More actions').click();
  await getText(page, 'Merge with another contact').click();
  await getText(page, 'Bob').click();
  await getText(page.getByRole('radiogroup', { name: 'Area' }), 'Docks').click();
  await getButton(page, 'Merge contacts').click();
  await confirmDialog(page, 'Merge');
  await expect(getText(page, 'Merged with a duplicate')).toBeVisible();
  expect(await listValues(owner, '/contacts', 'customValues')).toEqual([{ area: 'Docks' }]);
});

test('a contact is erased from the trash', async ({ page, owner }) => {
  const { id } = await owner.post('/contacts', ROBERT);
  await owner.delete(`/contacts/${id}`);
  await openApp(page, owner, '/trash');
  await getText(page, 'Robert').click();
  await getText(page, /^Erase/).click();
  await confirmDialog(page, /^Erase/);
  await expect(getText(page, 'No deleted contacts')).toBeVisible();
});

test('a deleted tag leaves its contacts', async ({ page, owner }) => {
  await owner.post('/contacts', BOB);
  await openApp(page, owner, '/tags');
  await getText(page, 'lead').click();
  await getText(page, 'Delete tag').click();
  await confirmDialog(page, 'Delete');
  await expect(getText(page, 'No tags yet')).toBeVisible();
  expect(await listValues(owner, '/contacts', 'tags')).toEqual([[]]);
});
