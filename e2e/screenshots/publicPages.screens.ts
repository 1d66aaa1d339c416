import type { MailboxMessage } from '../../dev/mailbox';
import { createEmail, createOrganization } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { addProvider } from '../support/providers';
import { captureEmail, capturePage, capturePdf } from './capturePublic';

/** Each sample has the seller, the client, an address, a service and a currency. */
const SAMPLES = {
  en: ['Harbor Advisory', 'Ana Álvarez', '14 Alder Lane\nPortland', 'Strategy workshop', 'USD'],
  de: ['Müller & Söhne GmbH', 'Jürgen Weiß', 'Hauptstraße 5\nKöln', 'Heizungswartung', 'EUR'],
  ja: ['山田設備株式会社', '佐藤 花子', '東京都港区芝公園4-2-8', '空調設備の点検', 'JPY'],
  ar: ['شركة النور للاستشارات', 'ليلى حداد', '12 شارع الملك فهد\nالرياض', 'ورشة عمل', 'SAR'],
} as const;

for (const [language, [seller, client, address, service, currency]] of Object.entries(SAMPLES)) {
  test.describe(language, () => {
    test.use({ locale: language });

    test('public pages, emails and PDFs', async ({ page }) => {
      const owner = await createOrganization(createEmail(), seller);
      await owner.patch('/organization', { locale: language, address, currency });
      await owner.patch('/finance/settings', {
        taxId: '310-1234-56',
        bankInstructions: 'IBAN DE89 3704 0044 0532 0130 00',
      });
      const mailbox = await addProvider(owner, 'email');
      const contact = { firstName: client, email: 'client@example.com', tags: ['client'] };
      const contactId = (await owner.post('/contacts', contact)).id;
      const lines = [
        { desc: service, qty: '2.5', unitPrice: '123456', taxRate: '0.19', discountRate: '0.1' },
        { desc: 'Travel (return)', qty: '1', unitPrice: '80', taxRate: '0.19' },
      ];
      const body = `<p>${service}</p><ul><li>${seller}</li><li>${client}</li></ul>`;
      const invoice = await owner.post('/invoices', { contactId, lines, notes: service });
      const proposal = await owner.post('/proposals', { contactId, lines, body, title: service });
      await owner.post(`/invoices/${invoice.id}/send`, { channel: 'email' });
      await owner.post(`/proposals/${proposal.id}/send`, { channel: 'email' });
      await owner.post('/payments', { invoiceId: invoice.id, amount: '1000' });

      for (const [name, { id }] of Object.entries({ invoice, proposal })) {
        const { publicUrl } = await owner.get(`/${name}s/${id}`);
        await page.goto(publicUrl);
        await capturePage(page, `${language}-${name}`);
        await capturePdf(page, `${publicUrl}/pdf`, `${language}-${name}`);
      }

      const bookingPage = await owner.post('/booking-pages', { title: service, timezone: 'UTC' });
      await page.goto(`${bookingPage.publicUrl}?timeZone=Europe/Berlin`);
      await capturePage(page, `${language}-booking`);
      await page.locator('.times a').first().click();
      await page.locator('#name').fill(client);
      await page.locator('#email').fill(contact.email);
      await capturePage(page, `${language}-booking-form`);
      await page.locator('[name=confirm]').click();
      await page.waitForURL(/\/bookings\//);
      await capturePage(page, `${language}-booking-confirmed`);
      const bookingUrl = page.url();

      const campaign = { audienceTag: 'client', subject: service, body };
      await owner.post(`/campaigns/${(await owner.post('/campaigns', campaign)).id}/schedule`);
      const emailLinks = {
        invoice: '/invoice/',
        proposal: '/proposal/',
        booking: '/bookings/',
        campaign: '/unsubscribe/',
      };
      await expect.poll(mailbox.listReceived, { timeout: 60_000 }).toHaveLength(4);
      const emails: MailboxMessage[] = await mailbox.listReceived();
      for (const [name, link] of Object.entries(emailLinks)) {
        const [email] = emails.filter(({ html }) => html.includes(link));
        await captureEmail(page, email, `${language}-${name}-email`);
      }
      await page.locator('a[href*="/unsubscribe/"]').click();
      await page.waitForURL(/\/unsubscribe\//);
      await capturePage(page, `${language}-unsubscribe`);
      await page.getByRole('button').click();
      await capturePage(page, `${language}-unsubscribed`);

      await page.goto(bookingUrl);
      await page.locator('a[href$="/reschedule"]').click();
      await capturePage(page, `${language}-reschedule`);
      await page.locator('.times a').last().click();
      await capturePage(page, `${language}-reschedule-form`);
      await page.locator('[name=confirm]').click();
      await page.locator('a[href$="/cancel"]').waitFor();
      await expect.poll(mailbox.listReceived, { timeout: 60_000 }).toHaveLength(5);
      await page.locator('a[href$="/cancel"]').click();
      await capturePage(page, `${language}-cancel`);
      await page.getByRole('button').click();
      await capturePage(page, `${language}-cancelled`);
      await expect.poll(mailbox.listReceived, { timeout: 60_000 }).toHaveLength(6);
      const [rescheduledEmail, cancelledEmail] = (await mailbox.listReceived()).slice(4);
      await captureEmail(page, rescheduledEmail, `${language}-rescheduled-email`);
      await captureEmail(page, cancelledEmail, `${language}-cancelled-email`);

      await page.goto((await owner.get(`/proposals/${proposal.id}`)).publicUrl);
      await page.getByRole('textbox').first().fill(client);
      await page.locator('[value=accepted]').click();
      await capturePage(page, `${language}-proposal-accepted`);
    });
  });
}
