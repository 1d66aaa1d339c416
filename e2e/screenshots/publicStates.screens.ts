import { listMail, readSignInMail } from '../../dev/mailbox';
import { createEmail, createOrganization, runManagementCommand } from '../support/accounts';
import { mailboxUrl, serverUrl } from '../support/addresses';
import { uploadFile } from '../support/files';
import { expect, test } from '../support/fixtures';
import { addProvider } from '../support/providers';
import { captureEmail, capturePage } from './capturePublic';

/** Each sample has the organization, its client and a title. */
const SAMPLES = {
  en: ['Harbor Advisory', 'Ana Álvarez', 'Strategy workshop'],
  ar: ['شركة النور للاستشارات', 'ليلى حداد', 'ورشة عمل'],
} as const;
const MAIL_TIMEOUT = { timeout: 90_000 };

for (const [language, [name, clientName, title]] of Object.entries(SAMPLES)) {
  test.describe(language, () => {
    test.use({ locale: language });
    const headers = { 'Accept-Language': language };

    test('sign-up, sign-in and security notices', async ({ page }) => {
      const email = createEmail();
      await page.goto(`${serverUrl}/sign-up`);
      await page.locator('[name=name]').fill(name);
      await page.locator('[name=owner_name]').fill(clientName);
      await page.locator('[name=owner_email]').fill(email);
      await page.locator('[name=country]').selectOption('US');
      await page.getByRole('button').click();
      await page.locator('form').waitFor({ state: 'detached' });
      await capturePage(page, `${language}-sign-up-success`);
      const { token } = await readSignInMail(mailboxUrl, email);
      const signInUrl = `${serverUrl}/sign-in?token=${token}`;
      await page.goto(signInUrl);
      await capturePage(page, `${language}-sign-in`);

      const postJson = async (path: string, data: object, extraHeaders = {}) => {
        const options = { data, headers: { ...headers, ...extraHeaders } };
        const response = await page.request.post(serverUrl + path, options);
        await expect(response).toBeOK();
        return response;
      };
      const session = await (await postJson('/auth/magic/verify', { token })).json();
      await page.goto(signInUrl);
      await capturePage(page, `${language}-sign-in-used`);
      await postJson('/auth/reauthentication', {}, { Authorization: `Bearer ${session.token}` });
      const [codeEmail] = await listMail(mailboxUrl, email);
      await captureEmail(page, codeEmail, `${language}-confirmation-code-email`);

      await postJson('/auth/magic', { email });
      const { code } = await readSignInMail(mailboxUrl, email);
      await postJson('/auth/magic/verify', { email, code, deviceId: email, deviceName: 'Pixel 9' });
      await expect.poll(() => listMail(mailboxUrl, email), MAIL_TIMEOUT).toHaveLength(4);
      const [noticeEmail] = await listMail(mailboxUrl, email);
      await captureEmail(page, noticeEmail, `${language}-security-notice-email`);
    });

    test('closed documents and reminders', async ({ page }) => {
      async function captureUrl(url: string, pageName: string): Promise<void> {
        await page.goto(url);
        await capturePage(page, `${language}-${pageName}`);
      }
      const owner = await createOrganization(createEmail(), name);
      await owner.patch('/organization', { locale: language });
      await owner.patch('/me', { language });
      await addProvider(owner, 'email');
      const email = createEmail();
      const contactId = (await owner.post('/contacts', { firstName: clientName, email })).id;
      const lines = [{ desc: title, qty: '2', unitPrice: '450', taxRate: '0.10' }];
      const createDocument = (path: string, values = {}) =>
        owner.post(path, { contactId, lines, ...values });
      const captureDocument = async (path: string, pageName: string) =>
        captureUrl((await owner.get(path)).publicUrl, pageName);

      const paid = await createDocument('/invoices', { status: 'sent' });
      await owner.post('/payments', { invoiceId: paid.id, amount: '990' });
      await captureDocument(`/invoices/${paid.id}`, 'invoice-paid');
      const voided = await createDocument('/invoices', { status: 'sent' });
      await owner.patch(`/invoices/${voided.id}`, { status: 'void' });
      await captureDocument(`/invoices/${voided.id}`, 'invoice-void');

      const expired = await createDocument('/proposals', { title });
      await owner.post(`/proposals/${expired.id}/send`, { channel: 'email' });
      await owner.patch(`/proposals/${expired.id}`, { validUntil: '2025-01-31' });
      await captureDocument(`/proposals/${expired.id}`, 'proposal-expired');
      const declined = await createDocument('/proposals', { title });
      await owner.post(`/proposals/${declined.id}/send`, { channel: 'email' });
      await page.goto((await owner.get(`/proposals/${declined.id}`)).publicUrl);
      await page.locator('summary').click();
      await page.locator('[value=declined]').click();
      await page.getByRole('status').waitFor();
      await capturePage(page, `${language}-proposal-declined`);

      const course = await owner.post('/courses', { title, published: true, lessons: [{ title }] });
      const learner = await owner.post('/contacts', {
        firstName: clientName,
        email: createEmail(),
      });
      const enrollment = await owner.post('/enrollments', {
        courseId: course.id,
        contactId: learner.id,
      });
      const certificate = await owner.post(`/enrollments/${enrollment.id}/certificate`);
      await owner.post(`/certificates/${certificate.id}/revoke`);
      await captureUrl(certificate.publicUrl, 'certificate-revoked');

      await owner.post('/sites', { name, template: 'agency' });
      const [{ embedCode }] = (await owner.get('/forms')).results;
      // Any page of the app's origin can be the host: the server's own pages allow no frames.
      await page.goto('/metadata.json');
      await page.setContent(`<body style="margin:0">${embedCode}</body>`);
      await capturePage(page, `${language}-form-embedded`);

      const bookingPage = await owner.post('/booking-pages', { title, timezone: 'UTC' });
      await page.goto(bookingPage.publicUrl);
      await page.locator('.times a').last().click();
      await page.locator('#name').fill(clientName);
      await page.locator('#email').fill(email);
      await page.locator('[name=confirm]').click();
      await page.waitForURL(/\/bookings\//);
      await owner.patch(`/booking-pages/${bookingPage.id}`, { enabled: false });
      await captureUrl(bookingPage.publicUrl, 'booking-unavailable');

      await owner.post(`/contacts/${contactId}/portal-invitation`);
      const fileId = await uploadFile(owner, `${title}.txt`);
      const contract = await owner.post('/contracts', { contactId, fileId, title });
      await owner.post(`/contracts/${contract.id}/remind`);
      const unpaid = await createDocument('/invoices');
      await owner.post(`/invoices/${unpaid.id}/send`, { channel: 'email' });
      runManagementCommand(`send_reminders ${owner.organization.id}`);
      const [digest] = await listMail(mailboxUrl, owner.email);
      await captureEmail(page, digest, `${language}-digest-email`);

      const listReminders = async () =>
        (await listMail(mailboxUrl, email)).filter(({ subject }) =>
          /^(Reminder|تذكير)/.test(subject),
        );
      await expect.poll(listReminders, MAIL_TIMEOUT).toHaveLength(3);
      for (const [index, reminder] of (await listReminders()).entries()) {
        await captureEmail(page, reminder, `${language}-reminder-email-${index + 1}`);
      }
    });
  });
}
