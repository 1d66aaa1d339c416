import { openApp } from './support/accounts';
import { chooseFiles } from './support/files';
import {
  chooseOption,
  expect,
  getButton,
  getField,
  getText,
  openTab,
  test,
} from './support/fixtures';
import { createCsv, getSamplePath } from './support/imports';

const createField = (owner, label, valueType) =>
  owner.post('/custom-fields', { recordType: 'contact', label, valueType });

test('an admin adds a choice field, and fills it in on a contact', async ({ page, owner }) => {
  const contact = await owner.post('/contacts', { firstName: 'Ana' });
  await openApp(page, owner, '/settings/custom-fields');
  await getButton(page, 'Add field').click();
  await getField(page, 'Name').fill('Type');
  await chooseOption(page, 'Type', 'Choice');
  await getField(page, 'Choice 1').fill('Gold');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Choice · Gold')).toBeVisible();
  await page.goto(`/contacts/${contact.id}`);
  await getButton(page, 'Edit contact').click();
  await chooseOption(page, 'Type', 'Gold');
  await getButton(page, 'Save').click();
  await openTab(page, 'Details');
  await expect(getText(page, 'Gold')).toBeVisible();
});

test('an offline edit keeps another member’s custom value', async ({ page, context, owner }) => {
  await createField(owner, 'Budget', 'money');
  await createField(owner, 'Area', 'text');
  const { id } = await owner.post('/contacts', { firstName: 'Ana', customValues: { area: 'Old' } });
  await openApp(page, owner, `/contacts/${id}`);
  await getButton(page, 'Edit contact').click();
  await getField(page, 'Budget').fill('lots');
  await context.setOffline(true);
  await getButton(page, 'Save').click();
  await expect(getText(page, /^Enter an amount/)).toBeVisible();
  await getField(page, 'Budget').fill('1,250.5');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Offline · 1 change waiting')).toBeVisible();
  await owner.patch(`/contacts/${id}`, { customValues: { area: 'Docks' } });
  await context.setOffline(false);
  await expect
    .poll(async () => (await owner.get(`/contacts/${id}`)).customValues)
    .toEqual({ area: 'Docks', budget: { amount: '1250.50', currency: 'USD' } });
});

test('a form’s answer fills a choice field', async ({ page, owner }) => {
  const choices = [{ label: 'Gold' }, { label: 'Silver' }];
  await owner.post('/custom-fields', {
    recordType: 'contact',
    label: 'Tier',
    valueType: 'choice',
    choices,
  });
  const field = { key: 'plan', label: 'Which plan?', type: 'choice', options: ['Any'] };
  const { id } = await owner.post('/forms', { name: 'Plans', fields: [field] });
  await openApp(page, owner, `/form-builder/${id}`);
  await getText(page, 'Which plan?').click();
  await chooseOption(page, 'Save to contact as', 'Tier');
  await getButton(page, 'Save').click();
  await expect
    .poll(async () => (await owner.get(`/forms/${id}`)).fields[0])
    .toMatchObject({ contactField: 'custom.tier', options: ['Gold', 'Silver'] });
});

test('deals import with a stage that the user maps', async ({ page, owner }) => {
  await openApp(page, owner, '/deal-imports');
  await chooseFiles(page, getSamplePath('hubspot-deals.csv'));
  await openTab(page, 'Stages and owners');
  await getText(page, 'Appointment Scheduled').click();
  await getText(page.getByRole('dialog'), 'Proposal').click();
  await getButton(page, 'Import 4 rows').click();
  await expect(getText(page, 'Import finished')).toBeVisible();
  const [pipeline] = (await owner.get('/pipelines')).results;
  const stage = pipeline.stages.find(({ name }) => name === 'Proposal');
  const { results } = await owner.get(`/deals?stageId=${stage.id}`);
  expect(results.map(({ title }) => title)).toEqual(['Office lease']);
});

test('an import asks how to read an ambiguous date', async ({ page, owner }) => {
  await openApp(page, owner, '/deal-imports');
  await chooseFiles(page, createCsv('Deal,Close date\nLoft,03/04/2027'));
  await page.getByRole('radio', { name: /^Day first/ }).click();
  await getButton(page, 'Import 1 row').click();
  await expect(getText(page, 'Import finished')).toBeVisible();
  expect((await owner.get('/deals')).results[0].closeDate).toBe('2027-04-03');
});

test('a field moves up in the list', async ({ page, owner }) => {
  await createField(owner, 'Budget', 'money');
  await createField(owner, 'Area', 'text');
  await openApp(page, owner, '/settings/custom-fields');
  await getButton(page, 'Actions for Area').click();
  await getText(page, 'Move up').click();
  await expect
    .poll(async () => {
      const [area, budget] = await Promise.all(
        ['Area', 'Budget'].map((label) => getText(page, label).boundingBox()),
      );
      return area!.y < budget!.y;
    })
    .toBe(true);
});

test('the board is filtered by a custom field', async ({ page, owner }) => {
  await owner.post('/custom-fields', { recordType: 'deal', label: 'Area', valueType: 'text' });
  await owner.post('/deals', { title: 'Loft', customValues: { area: 'Docks' } });
  await owner.post('/deals', { title: 'Barn', customValues: { area: 'Hill' } });
  await openApp(page, owner, '/deals');
  await getButton(page, 'Filter').click();
  await getButton(page, 'Add condition').click();
  await getText(page.getByRole('dialog', { name: 'Add condition' }), 'Area').click();
  await getField(page, 'Value').fill('dock');
  await getButton(page, 'Done').click();
  await expect(getText(page, 'Barn')).toBeHidden();
  await expect(getText(page, 'Loft')).toBeVisible();
});
