import { createEmail, createOrganization, openApp } from '../support/accounts';
import { getButton, getText, openTab, test } from '../support/fixtures';
import { addProvider } from '../support/providers';
import { captureScreen } from './capture';

const COMPANY = 'Featherstonehaugh, Cholmondeley & Wriothesley International Property Partners';
const TITLE = 'Survey of the Old Rectory, its coach house, two cottages and the water meadow';
const CONTACT = {
  firstName: 'Maximiliana Wilhelmina',
  lastName: 'Wolfeschlegelsteinhausenbergerdorff',
  email: 'maximiliana.wolfeschlegelsteinhausenbergerdorff@featherstonehaugh.example',
  phone: '+12025550148',
  company: COMPANY,
};
const LINES = [{ desc: TITLE, qty: '1250.5', unitPrice: '7654321.09', taxRate: '0.19' }];

test('long names and large amounts in documents', async ({ page }) => {
  const owner = await createOrganization(createEmail(), COMPANY);
  const carrier = await addProvider(owner, 'sms');
  const { id: contactId } = await owner.post('/contacts', CONTACT);
  const invoice = await owner.post('/invoices', { contactId, lines: LINES, status: 'sent' });
  await owner.post('/payments', { invoiceId: invoice.id, amount: '4321098765.43' });
  await owner.post('/meetings', {
    title: TITLE,
    location: COMPANY,
    startAt: new Date(Date.now() + 600_000).toISOString(),
    attendeeContactIds: [contactId],
    sendsInvitations: false,
  });
  await carrier.deliverSms(CONTACT.phone, `https://example.com/${'viewing'.repeat(12)}`);

  await openApp(page, owner, '/inbox');
  await getText(page, /^Maximiliana/).click();
  await captureScreen(page, 'long-thread');
  await getButton(page, 'Back').click();
  await openTab(page, 'More');
  await getButton(page, 'Finance').click();
  await captureScreen(page, 'long-finance');
  await getText(page, COMPANY).click();
  await captureScreen(page, 'long-invoice');
  await page.goto('/finance/report');
  await captureScreen(page, 'long-finance-report');
  await page.goto('/calendar');
  await captureScreen(page, 'long-calendar');
  await getText(page, TITLE).click();
  await captureScreen(page, 'long-meeting');
});
