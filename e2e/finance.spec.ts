import type { Page } from '@playwright/test';

import { type Account, openApp } from './support/accounts';
import { chooseFiles, denyCamera, SAMPLE_IMAGE } from './support/files';
import { addLine } from './support/finance';
import { expect, getButton, getField, getText, test } from './support/fixtures';
import { addProvider } from './support/providers';

const CONSULTATION = { Description: 'Consultation', Quantity: '2', Price: '50', 'Tax %': '10' };
const LINES = [{ desc: 'Consultation', qty: '2', unitPrice: '50', taxRate: '0.10' }];

const createContact = (owner: Account) =>
  owner.post('/contacts', { firstName: 'Ana', email: 'ana@example.com' });
const getTotal = (page: Page) => page.getByRole('group', { name: /^Total:/ }).last();

async function openSentInvoice(page: Page, owner: Account) {
  const contactId = (await createContact(owner)).id;
  const invoice = await owner.post('/invoices', { contactId, lines: LINES, status: 'sent' });
  await openApp(page, owner, `/invoices/${invoice.id}`);
  return invoice;
}

test('acceptance check 3: an invoice of 2 × 50 at 10% tax totals 110.00', async ({
  page,
  owner,
}) => {
  await createContact(owner);
  await openApp(page, owner, '/finance');
  await getButton(page, 'New invoice').click();
  await getText(page.getByRole('dialog', { name: 'Client' }), 'Ana').click();
  await addLine(page, CONSULTATION);
  await getButton(page, 'Save draft').click();
  await expect(page.getByRole('heading', { name: /^INV-\d{4}-0001$/ })).toBeVisible();
  await expect(getTotal(page)).toContainText('$110.00');
  expect((await owner.get('/invoices')).results).toMatchObject([{ total: '110.00' }]);
});

test('a proposal is accepted, invoiced and paid online', async ({ page, context, owner }) => {
  test.slow();
  const [mailbox] = await Promise.all([
    addProvider(owner, 'email'),
    addProvider(owner, 'payments'),
  ]);
  const deal = await owner.post('/deals', {
    title: 'Loft',
    contactId: (await createContact(owner)).id,
  });
  const client = await context.newPage();
  async function openEmailedLink(path: string): Promise<void> {
    const findLink = async () =>
      new RegExp(`http\\S+/${path}/[\\w-]+`).exec(
        (await mailbox.listReceived()).at(-1)?.text ?? '',
      )?.[0];
    await expect.poll(findLink, { timeout: 30_000 }).toBeDefined();
    await client.goto((await findLink()) ?? '');
  }

  await openApp(page, owner, `/deals/${deal.id}`);
  await getButton(page, 'New proposal').click();
  await addLine(page, CONSULTATION);
  await getButton(page, 'Review and send').click();
  await getButton(page, 'Send email').click();

  await openEmailedLink('proposal');
  await client.getByLabel('Your full name').fill('Ana Álvarez');
  await getButton(client, 'Accept proposal').click();
  await expect(getText(page, /^Accepted by Ana Álvarez/)).toBeVisible();

  await getButton(page, 'Win deal and create invoice').click();
  await getButton(page, 'Review and send').click();
  await getButton(page, 'Send email').click();

  await openEmailedLink('invoice');
  await getButton(client, 'Pay $110.00').click();
  await getButton(client, 'Pay').click();
  await expect(client.getByText('Paid in full')).toBeVisible();
  await expect(getText(page, /Online payment$/)).toBeVisible();
  expect((await owner.get('/invoices')).results).toMatchObject([{ status: 'paid' }]);
  expect(await owner.get(`/deals/${deal.id}`)).toMatchObject({ status: 'won' });
});

test('an invoice drafted offline gets its number on reconnecting', async ({
  page,
  context,
  owner,
}) => {
  await openApp(page, owner, `/invoice-form?contactId=${(await createContact(owner)).id}`);
  await expect(getText(page, 'Ana')).toBeVisible();
  await context.setOffline(true);
  await addLine(page, { Description: 'Audit', Price: '138.66', 'Tax %': '19' });
  await getButton(page, 'Save draft').click();
  await expect(getText(page, 'Waiting to sync')).toBeVisible();
  await expect(getTotal(page)).toContainText('$165.01');
  await context.setOffline(false);
  await expect(page.getByRole('heading', { name: /^INV-\d{4}-0001$/ })).toBeVisible();
});

test('a missing mailbox is reported before an invoice is sent', async ({ page, owner }) => {
  await openSentInvoice(page, owner);
  await getButton(page, 'Send again').click();
  await expect(getText(page, /^No mailbox is connected yet/)).toBeVisible();
});

test('a part payment lowers the balance', async ({ page, owner }) => {
  await openSentInvoice(page, owner);
  await getButton(page, 'Mark paid').click();
  await getField(page, 'Amount').fill('40');
  await getButton(page, 'Record payment').click();
  await expect(getText(page, 'Partly paid')).toBeVisible();
  await expect(getText(page, '$70.00')).toBeVisible();
});

test('"Void and duplicate" opens a new draft', async ({ page, owner }) => {
  const invoice = await openSentInvoice(page, owner);
  await getButton(page, 'More actions').click();
  await getText(page, 'Void and duplicate').click();
  await getButton(page, 'Void and duplicate').click();
  await expect(page.getByRole('heading', { name: /-0002$/ })).toBeVisible();
  expect(await owner.get(`/invoices/${invoice.id}`)).toMatchObject({ status: 'void' });
});

test('an invoice exports as a PDF named by its number', async ({ page, owner }) => {
  const invoice = await openSentInvoice(page, owner);
  await getButton(page, 'More actions').click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Export PDF').click();
  expect((await download).suggestedFilename()).toBe(`${invoice.number}.pdf`);
});

test('an expense takes a receipt from the library when the camera is denied', async ({
  page,
  owner,
}) => {
  await denyCamera(page);
  await openApp(page, owner, '/expenses');
  await getField(page, 'Amount').fill('12.50');
  await getButton(page, /^Receipt:/).click();
  await getButton(page, /Take a photo/).click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await chooseFiles(page, SAMPLE_IMAGE, 'Choose a photo');
  await expect(getButton(page, 'Remove Receipt')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect
    .poll(async () => (await owner.get('/expenses')).results)
    .toMatchObject([{ amount: '12.50', receiptId: expect.any(String) }]);
});

test('the report counts only the expenses within the chosen dates', async ({ page, owner }) => {
  await owner.post('/expenses', { amount: '40', category: 'meals' });
  await openApp(page, owner, '/finance/report');
  await expect(page.getByRole('group', { name: 'Less expenses: $40.00' })).toBeVisible();
  await getButton(page, /^Dates/).click();
  await getButton(page, /^Last year/).click();
  await expect(page.getByRole('group', { name: 'Less expenses: $0.00' })).toBeVisible();
});
