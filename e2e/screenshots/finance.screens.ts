import { openApp } from '../support/accounts';
import { addLine } from '../support/finance';
import { getButton, getField, getText, openTab, test } from '../support/fixtures';
import { closeSheet } from '../support/sheets';
import { captureScreen, openDemo } from './capture';

test('finance lists and report', async ({ page }) => {
  await openDemo(page, '/finance');
  await captureScreen(page, 'finance');
  await openTab(page, 'Expenses');
  await captureScreen(page, 'finance-expenses');
  await getText(page, 'Open house pastries').click();
  await captureScreen(page, 'finance-expense-form');
  for (const [title, name] of [
    ['Report', 'finance-report'],
    ['Invoice settings', 'finance-settings'],
    ['Saved items', 'finance-catalog'],
  ] as const) {
    await getButton(page, 'Back').click();
    await getButton(page, 'More actions').click();
    await getText(page, title).click();
    await captureScreen(page, name);
  }
  await getButton(page, 'New saved item').click();
  await captureScreen(page, 'finance-catalog-form');
  await page.goto('/');
  await getText(page, 'Atelier Martin').scrollIntoViewIfNeeded();
  await captureScreen(page, 'finance-home');
});

test('invoices', async ({ page }) => {
  await openDemo(page, '/finance');
  await getText(page, 'Mori & Sons').click();
  await captureScreen(page, 'finance-invoice');
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'finance-invoice-menu');
  await getButton(page, 'Close').click();
  await getButton(page, 'Send again').click();
  await captureScreen(page, 'finance-send');
  await getButton(page, 'Back').click();
  await getButton(page, 'Mark paid').click();
  await captureScreen(page, 'finance-payment-form');
  await page.goto('/invoice-form');
  await getText(page, 'Priya Raman').click();
  await captureScreen(page, 'finance-invoice-new');
  await addLine(page, { Description: 'Staging', Quantity: '2', Price: '50', 'Tax %': '10' });
  await captureScreen(page, 'finance-invoice-form');
  await getButton(page, 'Add item').click();
  await getField(page, 'Description').fill('m');
  await captureScreen(page, 'finance-line');
});

test('proposals', async ({ page }) => {
  await openDemo(page, '/finance');
  await openTab(page, 'Proposals');
  await captureScreen(page, 'finance-proposals');
  await getText(page, 'Marketing plan for the warehouse').click();
  await captureScreen(page, 'finance-proposal');
  await getButton(page, 'Back').click();
  await getText(page, 'Letting the Pine Street duplex').click();
  await getButton(page, 'Edit proposal').click();
  await captureScreen(page, 'finance-proposal-form');
});

test('empty finance', async ({ page }) => {
  await openDemo(page, '/finance', 'nia@blankslate.example');
  await captureScreen(page, 'finance-empty');
});

test('finance sheets', async ({ page, owner }) => {
  const contact = { firstName: 'Ana', lastName: 'Álvarez', email: 'ana@example.com' };
  const contactId = (await owner.post('/contacts', contact)).id;
  const lines = [{ desc: 'Staging', qty: '2', unitPrice: '450', taxRate: '0.10' }];
  const { id } = await owner.post('/invoices', { contactId, lines, status: 'sent' });
  await owner.post('/payments', { invoiceId: id, amount: '400', note: 'Deposit' });
  const proposal = await owner.post('/proposals', { contactId, lines, title: 'Loft staging' });
  await openApp(page, owner, `/invoices/${id}`);
  await getText(page, 'Payments').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'finance-payments');
  await getButton(page, 'Remove $400.00').click();
  await captureScreen(page, 'finance-remove-payment');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'More actions').click();
  await getText(page, 'Record refund').click();
  await captureScreen(page, 'finance-refund-form');

  await getButton(page, 'Back').click();
  await getButton(page, 'Edit invoice').click();
  await captureScreen(page, 'finance-sent-invoice-form');
  await page.goto(`/proposals/${proposal.id}`);
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'finance-proposal-menu');
  await closeSheet(page);
  await getButton(page, 'Review and send').click();
  await captureScreen(page, 'finance-send-proposal');
  await getButton(page, 'Back').click();
  await getButton(page, 'Edit proposal').click();
  await getButton(page, 'Add discount').click();
  await captureScreen(page, 'finance-discount');
});

test('finance filters', async ({ page }) => {
  await openDemo(page, '/finance');
  await getButton(page, 'Filter').click();
  await captureScreen(page, 'finance-filter');
  await getText(page.getByRole('dialog'), 'Overdue').click();
  await captureScreen(page, 'finance-filtered');
});
