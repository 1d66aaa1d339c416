import type { Page } from '@playwright/test';

import { openApp } from './support/accounts';
import { enterCommand } from './support/commands';
import { expect, getButton, getField, getText, test } from './support/fixtures';
import { addProvider } from './support/providers';

const getDeleteDialog = (page: Page) => page.getByRole('alertdialog');

test('acceptance 5: a command previews a task and creates it only on confirmation', async ({
  page,
  owner,
}) => {
  const ana = await owner.post('/contacts', { firstName: 'Ana', lastName: 'Álvarez' });
  await owner.post('/contacts', { firstName: 'Ana', lastName: 'Kowalski' });
  await openApp(page, owner);

  await enterCommand(page, 'task follow up Ana Friday');
  await expect(getText(page, /^Fri, .* · 9:00/)).toBeVisible();
  await expect(getButton(page, 'Confirm')).toBeDisabled();
  await page.getByRole('radio', { name: 'Ana Álvarez' }).click();
  expect((await owner.get('/tasks')).results).toEqual([]);
  await getButton(page, 'Confirm').click();

  await expect(getField(page, 'Title')).toHaveValue('Follow up Ana');
  expect((await owner.get('/tasks')).results).toMatchObject([{ contactId: ana.id }]);
});

test('with an AI provider, the proposed task can be edited before it is created', async ({
  page,
  owner,
}) => {
  const ana = await owner.post('/contacts', { firstName: 'Ana' });
  const provider = await addProvider(owner, 'ai');
  const values = { title: 'Check in', contactId: 'Ana', dueAt: '2031-05-02T09:00' };
  const actionArguments = Object.entries(values).map(([name, value]) => ({ name, value }));
  await openApp(page, owner);
  await provider.queueReply({ actions: [{ type: 'create_task', arguments: actionArguments }] });

  await enterCommand(page, 'task follow up Ana Friday');
  await getText(page, 'Check in').click();
  await getField(page, 'Title').fill('Check in about the loan');
  await getButton(page, 'Done').click();
  expect((await owner.get('/tasks')).results).toEqual([]);
  await getButton(page, 'Confirm').click();

  await expect(page).toHaveURL(/task-form/);
  expect((await owner.get('/tasks')).results).toMatchObject([
    { title: 'Check in about the loan', contactId: ana.id },
  ]);
});

test("Enter previews a command, with its amount in the invoice's currency", async ({
  page,
  owner,
}) => {
  const { id: contactId } = await owner.post('/contacts', { firstName: 'Kenji' });
  const lines = [{ desc: 'Staging', unitPrice: '900' }];
  const invoice = await owner.post('/invoices', { contactId, currency: 'EUR', lines });
  const provider = await addProvider(owner, 'ai');
  const values = { invoiceId: invoice.number, amount: '120' };
  const actionArguments = Object.entries(values).map(([name, value]) => ({ name, value }));
  await openApp(page, owner);
  await provider.queueReply({ actions: [{ type: 'record_payment', arguments: actionArguments }] });

  await getButton(page, 'Open the command bar').click();
  await getField(page, 'Command').fill('Kenji paid 120');
  await getField(page, 'Command').press('Enter');

  await expect(getText(page, '€120.00')).toBeVisible();
  await expect(getField(page, 'Command')).toHaveValue('Kenji paid 120');
});

test("a previewed amount without a currency is in the organization's", async ({ page, owner }) => {
  await owner.post('/contacts', { firstName: 'Kenji' });
  await openApp(page, owner);

  await enterCommand(page, 'invoice Kenji $500 for staging');

  await expect(getText(page, '$500.00')).toBeVisible();
});

test('a deletion asks again, and a command opens the emptied list', async ({ page, owner }) => {
  await owner.post('/contacts', { firstName: 'Tom', lastName: 'Becker' });
  await openApp(page, owner);

  await enterCommand(page, 'delete contact tom');
  await getButton(page, 'Confirm').click();
  await expect(getText(getDeleteDialog(page), 'Delete “Tom Becker”?')).toBeVisible();
  expect((await owner.get('/contacts')).results).toHaveLength(1);
  await getButton(getDeleteDialog(page), 'Delete').click();
  await expect(getText(page, 'Deleted')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await enterCommand(page, 'open contacts');

  await expect(page).toHaveURL(/contacts$/);
  expect((await owner.get('/contacts')).results).toEqual([]);
});

test('an ambiguous time leaves the due date empty, with a question', async ({ page, owner }) => {
  await openApp(page, owner);
  await enterCommand(page, 'task call back tomorrow at three or four');
  await expect(getText(page, /The time is not clear/)).toBeVisible();
  await expect(getText(page, 'Not set')).toBeVisible();
});
