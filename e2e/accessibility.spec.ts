/** Runs axe on every public page, in both directions. sites.spec.ts covers each site template. */
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { readSignInMail } from '../dev/mailbox';
import { createEmail, waitForPortalLink } from './support/accounts';
import { mailboxUrl, serverUrl } from './support/addresses';
import { uploadFile } from './support/files';
import { expect, test } from './support/fixtures';
import { addProvider } from './support/providers';
import { publishTemplate } from './support/sites';

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const FIELD_TYPES = [
  'text',
  'long_text',
  'email',
  'phone',
  'number',
  'date',
  'choice',
  'multiple_choice',
  'consent',
];
const LINES = [{ desc: 'Staging', unitPrice: '50', taxRate: '0.1' }];

async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function expectNoViolations(page: Page, direction: string): Promise<void> {
  await expect.soft(page.locator('html'), page.url()).toHaveAttribute('dir', direction);
  expect.soft(await listViolations(page), page.url()).toEqual([]);
  const overflow = await page.evaluate(() => document.documentElement.scrollWidth - innerWidth);
  expect.soft(overflow, page.url()).toBeLessThanOrEqual(0);
}

/** Submits the page's last form without the browser's validation, so that the server's shows. */
async function submitForm(page: Page): Promise<void> {
  const form = page.locator('main form:visible').last();
  await form.evaluate((element: HTMLFormElement) => (element.noValidate = true));
  await Promise.all([page.waitForEvent('load'), form.locator('button').first().click()]);
}

for (const [locale, direction] of [
  ['en', 'ltr'],
  ['ar', 'rtl'],
] as const) {
  test.describe(`public pages in ${locale}`, () => {
    test.use({ locale });
    test.slow();
    test.beforeEach(async ({ owner }) => {
      await owner.patch('/organization', { locale, address: '1 Main Street' });
      await owner.patch('/me', { language: locale });
    });

    async function checkPage(page: Page, url: string): Promise<void> {
      await page.goto(url);
      await expectNoViolations(page, direction);
    }

    async function checkSubmission(page: Page): Promise<void> {
      await submitForm(page);
      await expectNoViolations(page, direction);
    }

    test('sign-up, invitation, sign-in, account and errors', async ({ page, owner }) => {
      await checkPage(page, `${serverUrl}/sign-up`);
      await checkSubmission(page);
      await checkPage(page, `${serverUrl}/join?email=ana@example.com`);
      await owner.post('/auth/magic', { email: owner.email });
      const { token } = await readSignInMail(mailboxUrl, owner.email);
      await checkPage(page, `${serverUrl}/sign-in?token=${token}`);
      const headers = { ...owner.headers, 'Accept-Language': locale };
      const link = await page.request.get(`${serverUrl}/organization/account-link`, { headers });
      await checkPage(page, (await link.json()).url);
      await checkPage(page, `${serverUrl}/invoice/missing`);
    });

    test('booking', async ({ page, owner }) => {
      const weeklyHours = Object.fromEntries(
        WEEKDAYS.map((weekday) => [weekday, [{ start: '09:00', end: '12:00' }]]),
      );
      const { publicUrl } = await owner.post('/booking-pages', { title: 'Intro', weeklyHours });
      await checkPage(page, publicUrl);
      await page.locator('.times a').last().click();
      await page.locator('#email').waitFor();
      await checkSubmission(page);
      await page.locator('#name').fill('Ana');
      await page.locator('#email').fill(createEmail());
      await checkSubmission(page);
      await checkPage(page, `${page.url().split('?')[0]}/cancel`);
    });

    test('invoice, proposal and unsubscribing', async ({ page, owner }) => {
      const mailbox = await addProvider(owner, 'email');
      const contact = { firstName: 'Ana', email: createEmail(), tags: ['buyer'] };
      const { id: contactId } = await owner.post('/contacts', contact);
      const campaign = await owner.post('/campaigns', {
        audienceTag: 'buyer',
        subject: 'News',
        body: '<p>Hello</p>',
      });
      await owner.post(`/campaigns/${campaign.id}/schedule`);
      for (const path of ['/invoices', '/proposals']) {
        const { id } = await owner.post(path, { contactId, lines: LINES });
        await owner.post(`${path}/${id}/send`);
        await checkPage(page, (await owner.get(`${path}/${id}`)).publicUrl);
      }
      await checkSubmission(page);
      const findLink = async () =>
        /http[^\s"\\]+\/unsubscribe\/[\w:.-]+/.exec(
          JSON.stringify(await mailbox.listReceived()),
        )?.[0];
      await expect.poll(findLink).toBeDefined();
      await checkPage(page, (await findLink())!);
    });

    test('form, site and certificate', async ({ page, owner }) => {
      const fields = FIELD_TYPES.map((type) => ({
        type,
        key: type,
        label: type,
        required: type === 'text',
        options: type.endsWith('choice') ? ['A', 'B'] : [],
      }));
      await checkPage(page, (await owner.post('/forms', { name: 'Enquiry', fields })).publicUrl);
      await checkSubmission(page);
      await page.getByRole('textbox').first().fill('Ana');
      await checkSubmission(page);

      const [{ id: template }] = (await owner.get('/page-templates')).results;
      await owner.post('/booking-pages', { title: 'Intro' });
      const publicUrl = await publishTemplate(owner, 'Acme', template);
      await checkPage(page, publicUrl);
      await checkPage(page, `${publicUrl.replace(/\/$/, '')}/missing`);

      const contact = await owner.post('/contacts', { firstName: 'Ana', email: createEmail() });
      const course = await owner.post('/courses', {
        title: 'Buying',
        published: true,
        lessons: [{ title: 'Budget' }],
      });
      const { id } = await owner.post('/enrollments', {
        courseId: course.id,
        contactId: contact.id,
      });
      await owner.post(`/enrollments/${id}/certificate`);
      await checkPage(page, (await owner.get('/certificates')).results[0].publicUrl);
    });

    test('client portal', async ({ page, owner }) => {
      const email = createEmail();
      const { id: contactId } = await owner.post('/contacts', { firstName: 'Ana', email });
      const { webUrl } = await owner.post(`/contacts/${contactId}/portal-invitation`);
      const fileId = await uploadFile(owner, 'Lease.txt');
      await owner.post('/portal-files', { contactId, fileId });
      const contract = await owner.post('/contracts', { contactId, fileId, title: 'Lease' });
      await checkPage(page, webUrl);
      await page.getByRole('textbox').fill(email);
      await checkSubmission(page);
      await checkPage(page, await waitForPortalLink(email));
      await submitForm(page);
      const portalUrl = `${serverUrl}/client/${owner.organization.id}`;
      for (const path of ['files', 'messages', 'contracts', `contracts/${contract.id}`]) {
        await checkPage(page, `${portalUrl}/${path}`);
      }
      await checkSubmission(page);
    });
  });
}

test('the API reference', async ({ page }) => {
  await page.goto(`${serverUrl}/docs`);
  await expect(page.getByRole('heading', { name: 'Onefold API' })).toBeVisible();
  expect(await listViolations(page)).toEqual([]);
});
