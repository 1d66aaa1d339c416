import type { Page } from '@playwright/test';

import { openApp } from './support/accounts';
import { chooseOption, expect, getButton, getField, getText, test } from './support/fixtures';
import { addProvider } from './support/providers';

async function addStep(page: Page, name: string): Promise<void> {
  await getButton(page, 'Add a step').click();
  const sheet = page.getByRole('dialog', { name: 'Add a step' });
  await sheet.getByPlaceholder('Search').fill(name);
  await sheet.getByRole('button', { name }).click();
  await expect(sheet).toBeHidden();
}

async function setParameter(page: Page, label: string, text: string): Promise<void> {
  await getText(page, label).click();
  const sheet = page.getByRole('dialog', { name: label });
  await getField(sheet, label).fill(text);
  await getButton(sheet, 'Done').click();
  await expect(sheet).toBeHidden();
}

test('a workflow built in the editor runs on a submission and logs each step', async ({
  page,
  browser,
  owner,
}) => {
  const email = await addProvider(owner, 'email');
  await owner.patch('/organization', { address: '12 Quay Street' });
  const form = await owner.post('/forms', { name: 'Enquiry' });
  await openApp(page, owner, '/workflows');
  await getButton(page, 'Add workflow').click();
  await getText(page, 'Start from scratch').click();
  await getText(page, 'Choose a trigger').click();
  await getText(page, 'A form is submitted').click();
  await chooseOption(page, 'Form', 'Enquiry');
  await addStep(page, 'Only if');
  await getField(page, 'Value').fill('20');
  await addStep(page, 'Create a deal');
  await getText(page, 'Create a deal').click();
  await getText(page, 'Title: This field is required.').click();
  await setParameter(page, 'Title', 'Deal with {Full name}');
  await addStep(page, 'Send an email');
  await setParameter(page, 'Message', 'Hi {First name}');
  await addStep(page, 'Wait');
  await addStep(page, 'Create a task');
  await setParameter(page, 'Title', 'Call {First name}');
  await getField(page, 'Name').fill('Lead follow-up');
  await page.getByRole('switch', { name: 'Turned on' }).click();
  await getButton(page, 'Save').click();
  await expect(getText(page, 'No runs yet')).toBeVisible();

  const visitor = await browser.newPage({ javaScriptEnabled: false });
  await visitor.goto(form.publicUrl);
  await visitor.getByLabel('Name').fill('Ana Ruiz');
  await visitor.getByLabel('Email').fill('ana.ruiz@example.com');
  await visitor.getByLabel('Email').press('Enter');
  await expect(getText(page, /^Last run/)).toBeVisible();
  await visitor.close();

  await getText(page, 'Lead follow-up').click();
  await getButton(page, /^Run log/).click();
  await getText(page, 'Ana Ruiz').click();
  await getButton(page, 'Skip the wait').click();
  for (const text of [
    /^The condition is met/,
    /^Deal with Ana Ruiz/,
    /^Hi Ana/,
    'Wait: 1 day',
    /^Call Ana/,
  ]) {
    await expect(getText(page, text)).toBeVisible();
  }
  expect((await owner.get('/deals')).results).toMatchObject([{ title: 'Deal with Ana Ruiz' }]);
  expect((await owner.get('/tasks')).results).toMatchObject([{ title: 'Call Ana' }]);
  await expect.poll(email.listReceived).toHaveLength(1);
});

test('a described workflow can be tried on a contact without changing anything', async ({
  page,
  owner,
}) => {
  await Promise.all([addProvider(owner, 'ai'), addProvider(owner, 'email')]);
  await owner.patch('/organization', { address: '12 Quay Street' });
  await owner.post('/contacts', { firstName: 'Leo', email: 'leo@example.com' });
  await openApp(page, owner, '/workflow-editor');
  await getButton(page, 'Describe it').click();
  await getField(page, 'What should happen?').fill('Thank new leads');
  await getButton(page, 'Draft the steps').click();
  await expect(getText(page, '2 days, stop if they reply')).toBeVisible();
  await getButton(page, 'Try it').click();
  await getText(page, 'Leo').click();
  await expect(getText(page, 'Call Leo')).toBeVisible();
  expect((await owner.get('/tasks')).results).toEqual([]);
});

test('a workflow that sends email is turned on once the postal address is added', async ({
  page,
  owner,
}) => {
  const steps = [{ type: 'send_email', params: { body: 'Hi' } }];
  await owner.post('/workflows', { name: 'Welcome', trigger: { type: 'contact.created' }, steps });
  await openApp(page, owner, '/workflows');
  await page.getByRole('switch', { name: 'Welcome' }).click();
  await getButton(page, 'Add').click();
  await getField(page, 'Postal address').fill('12 Quay Street');
  await getButton(page, 'Save').click();
  await page.getByRole('switch', { name: 'Turned on' }).click();
  await getButton(page, 'Save').click();
  await expect.poll(async () => (await owner.get('/workflows')).results[0].enabled).toBe(true);
});
