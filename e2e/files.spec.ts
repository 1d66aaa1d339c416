import { openApp } from './support/accounts';
import { chooseFiles, denyCamera, SAMPLE_IMAGE } from './support/files';
import { expect, getButton, getField, getText, openTab, test } from './support/fixtures';

const NOTES = { name: 'Notas año.txt', mimeType: 'text/plain', buffer: Buffer.from('Two rooms') };

test('a failed upload is retried, and the attachment opens', async ({ page, context, owner }) => {
  const { id } = await owner.post('/contacts', { firstName: 'Ana' });
  await openApp(page, owner, `/contacts/${id}`);
  await openTab(page, 'Files');
  await getButton(page, 'Add a file').click();
  await page.route('**/files', (route) => route.abort(), { times: 1 });
  await chooseFiles(page, NOTES);
  await expect(getText(page, 'Offline — try again')).toBeVisible();
  await getButton(page, 'Retry').click();
  const viewer = context.waitForEvent('page');
  await getButton(page, /Notas año\.txt.*9 B/).click();
  await expect((await viewer).getByText('Two rooms')).toBeVisible();
});

test('a file opens from Search', async ({ page, context, owner }) => {
  const { id } = await owner.post('/deals', { title: 'Loft' });
  await openApp(page, owner, `/deals/${id}`);
  await getText(page, 'Add a file').click();
  await chooseFiles(page, NOTES);
  await expect(getButton(page, 'Actions for Notas año.txt')).toBeVisible();
  await page.goto('/search');
  await page.getByRole('searchbox').fill('notas');
  const viewer = context.waitForEvent('page');
  await getButton(page, /Notas año\.txt/).click();
  await expect((await viewer).getByText('Two rooms')).toBeVisible();
});

test('a photo on a deal is renamed and deleted', async ({ page, owner }) => {
  const { id } = await owner.post('/deals', { title: 'Loft' });
  await openApp(page, owner, `/deals/${id}`);
  await getText(page, 'Add a file').click();
  await chooseFiles(page, SAMPLE_IMAGE, 'Take a photo');
  await getButton(page, 'Actions for icon.png').click();
  await getText(page, 'Rename').click();
  await getField(page, 'Name').fill('Front door');
  await getButton(page, 'Save').click();
  await getButton(page, 'Actions for Front door.png').click();
  await getText(page, 'Delete').click();
  await getButton(page.getByRole('alertdialog'), 'Delete').click();
  await expect.poll(async () => (await owner.get('/attachments')).results).toEqual([]);
});

test('a denied camera offers the settings', async ({ page, owner }) => {
  const { id } = await owner.post('/deals', { title: 'Loft' });
  await denyCamera(page);
  await openApp(page, owner, `/deals/${id}`);
  await getText(page, 'Add a file').click();
  await getText(page, 'Take a photo').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
});
