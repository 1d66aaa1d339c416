import { createEmail, createOrganization, signIn } from '../support/accounts';
import { serverUrl } from '../support/addresses';
import { uploadFile } from '../support/files';
import { test } from '../support/fixtures';
import { capturePage, capturePdf } from './capturePublic';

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
      await captureUrl(`${serverUrl}/sign-up`, 'sign-up');
      const headers = { ...owner.headers, 'Accept-Language': language };
      const response = await fetch(`${serverUrl}/organization/account-link`, { headers });
      await captureUrl((await response.json()).url, 'account');

      const template = (await owner.get('/page-templates')).results[templateIndex].id;
      await owner.post('/booking-pages', { title });
      await owner.post('/sites', { name, template });
      const [draft] = (await owner.get('/pages')).results;
      await captureUrl((await owner.post(`/pages/${draft.id}/publish`)).publicUrl, 'site');
      await captureUrl((await owner.get('/forms')).results[0].publicUrl, 'form');

      const email = createEmail();
      const contactId = (await owner.post('/contacts', { firstName: clientName, email })).id;
      const course = await owner.post('/courses', { title, published: true, lessons: [{ title }] });
      const enrollment = await owner.post('/enrollments', { courseId: course.id, contactId });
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
      const { token } = await signIn(email);
      await context.addCookies([{ name: 'portal_session', value: token, url: serverUrl }]);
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
    });
  });
}
