import { listMail } from '../../dev/mailbox';
import { createEmail, createOrganization, signIn } from '../support/accounts';
import { mailboxUrl, serverUrl } from '../support/addresses';
import { uploadFile } from '../support/files';
import { expect, test } from '../support/fixtures';
import { addProvider } from '../support/providers';
import { publishTemplate } from '../support/sites';
import { captureEmail, capturePage, capturePdf } from './capturePublic';

/** Each sample has the organization, its client, a title and a site template. */
const SAMPLES = {
  en: ['Northwind Studio', 'Ana Álvarez', 'Brand strategy (part 1)', 0],
  de: ['Müller & Söhne Unternehmensberatung', 'Jürgen Weiß', 'Führungskräfteentwicklung', 1],
  ja: ['山田コーチング株式会社', '佐藤 花子', 'はじめてのリーダーシップ', 2],
  ar: ['أكاديمية النور', 'ليلى حداد', 'أساسيات القيادة (الجزء 1)', 3],
} as const;

for (const [language, [name, clientName, title, templateIndex]] of Object.entries(SAMPLES)) {
  test.describe(language, () => {
    test.use({ locale: language });

    test('site, form, certificate, portal and account pages', async ({ page, context }) => {
      async function captureUrl(url: string, pageName: string): Promise<void> {
        await page.goto(url);
        await capturePage(page, `${language}-${pageName}`);
      }
      const owner = await createOrganization(createEmail(), name);
      await owner.patch('/organization', { locale: language });
      await addProvider(owner, 'email');
      await captureUrl(`${serverUrl}/sign-up`, 'sign-up');
      await captureUrl(`${serverUrl}/sign-in?token=expired`, 'sign-in-expired');
      await captureUrl(`${serverUrl}/join?email=${owner.email}`, 'join');
      await captureUrl(`${serverUrl}/invoice/unknown`, 'not-found');
      const memberEmail = createEmail();
      await owner.post('/members', { email: memberEmail, role: 'member' });
      const headers = { ...owner.headers, 'Accept-Language': language };
      const response = await fetch(`${serverUrl}/organization/account-link`, { headers });
      await captureUrl((await response.json()).url, 'account');

      const template = (await owner.get('/page-templates')).results[templateIndex].id;
      await owner.post('/booking-pages', { title });
      const siteUrl = await publishTemplate(owner, name, template);
      await captureUrl(siteUrl, 'site');
      await captureUrl(`${siteUrl.replace(/\/$/, '')}/unknown`, 'site-not-found');
      await captureUrl((await owner.get('/forms')).results[0].publicUrl, 'form');
      for (const input of await page.locator('form [required]').all()) {
        await input.fill(
          (await input.getAttribute('type')) === 'email' ? createEmail() : clientName,
        );
      }
      await page.getByRole('button').click();
      await page.getByRole('status').waitFor();
      await capturePage(page, `${language}-form-success`);

      const email = createEmail();
      const contactId = (await owner.post('/contacts', { firstName: clientName, email })).id;
      const course = await owner.post('/courses', { title, published: true, lessons: [{ title }] });
      const enrollment = await owner.post('/enrollments', { courseId: course.id, contactId });
      await expect.poll(() => listMail(mailboxUrl, email), { timeout: 90_000 }).toHaveLength(1);
      const certificate = await owner.post(`/enrollments/${enrollment.id}/certificate`);
      await captureUrl(certificate.publicUrl, 'certificate');
      await capturePdf(page, `${certificate.publicUrl}/pdf`, `${language}-certificate`);

      const { webUrl } = await owner.post(`/contacts/${contactId}/portal-invitation`);
      const fileId = await uploadFile(owner, `${title}.txt`);
      await owner.post('/portal-files', { contactId, fileId });
      const contract = await owner.post('/contracts', { contactId, fileId, title });
      const { threadId } = await owner.post(`/contacts/${contactId}/portal-thread`);
      await owner.post(`/threads/${threadId}/messages`, { body: title });
      await captureUrl(webUrl, 'portal-sign-in');
      await page.getByRole('textbox').fill(email);
      await page.getByRole('button').click();
      await capturePage(page, `${language}-portal-link-sent`);
      const { token } = await signIn(email);
      await context.addCookies([
        { name: `portal_session_${owner.organization.id}`, value: token, url: serverUrl },
      ]);
      const portalUrl = `${serverUrl}/client/${owner.organization.id}`;
      for (const section of ['files', 'messages', 'contracts']) {
        await captureUrl(`${portalUrl}/${section}`, `portal-${section}`);
      }
      await captureUrl(`${portalUrl}/contracts/${contract.id}`, 'portal-contract');
      await page.getByRole('textbox').fill(clientName);
      await page.getByRole('textbox').press('Enter');
      const link = page.locator('#signature a');
      await link.waitFor({ timeout: 60_000 });
      await capturePage(page, `${language}-portal-signed`);
      const url = new URL((await link.getAttribute('href')) ?? '', serverUrl);
      await capturePdf(page, url.href, `${language}-signed-contract`);

      const emails = [
        ...(await listMail(mailboxUrl, memberEmail)),
        ...(await listMail(mailboxUrl, email)),
      ];
      for (const [index, message] of emails.entries()) {
        await captureEmail(page, message, `${language}-account-email-${index + 1}`);
      }
    });
  });
}
