import { openApp } from '../support/accounts';
import { serverUrl } from '../support/addresses';
import { uploadFile } from '../support/files';
import { expect, getButton, getField, getText, test } from '../support/fixtures';
import { captureScreen } from './capture';

const ANA = { firstName: 'Ana', email: 'ana@example.com', phone: '+12025550117' };

test('notices about a missing prerequisite', async ({ page, owner }) => {
  const { id: contactId } = await owner.post('/contacts', ANA);
  const fileId = await uploadFile(owner, 'Lease.txt');
  const lines = [{ desc: 'Staging', qty: '2', unitPrice: '450' }];
  const campaign = await owner.post('/campaigns', {
    channel: 'email',
    subject: 'Spring',
    body: 'Hi',
  });
  const invoice = await owner.post('/invoices', { contactId, lines });
  const contract = await owner.post('/contracts', { contactId, fileId, title: 'Lease' });
  const site = await owner.post('/sites', { name: 'Acme' });
  await owner.post('/pages', { siteId: site.id, blocks: [] });
  await owner.patch(`/sites/${site.id}`, { published: true });
  const meeting = await owner.post('/meetings', {
    title: 'Viewing',
    startAt: new Date().toISOString(),
  });
  const paths = {
    campaign: `/campaigns/${campaign.id}`,
    invoice: `/invoices/${invoice.id}/send`,
    contract: `/contracts/${contract.id}`,
    'contract-form': `/contract-form/${contactId}`,
    site: `/sites/${site.id}`,
    recorder: `/meetings/${meeting.id}/record`,
  };
  for (const [name, path] of Object.entries(paths)) {
    await openApp(page, owner, path);
    await getButton(page, 'Back').waitFor();
    await captureScreen(page, `notice-${name}`);
  }
});

test('rows in a rare state', async ({ page, owner }) => {
  const expiresAt = new Date(Date.now() + 3000).toISOString();
  await owner.post('/api-keys', { name: 'Old sync', role: 'member', expiresAt });
  await owner.post('/contacts', { ...ANA, tags: ['buyer', 'seller'] });
  const form = await owner.post('/forms', {
    name: 'Enquiry',
    fields: [{ key: 'email', label: 'Email', type: 'email' }],
  });
  await fetch((await owner.get(`/forms/${form.id}/csv-link`)).url);
  // A real queued change needs more than 5,000 contacts, and ends within seconds.
  const usage = await owner.get('/tags/usage');
  usage.results[0].isChanging = true;
  await page.route(`${serverUrl}/tags/usage*`, (route) =>
    route.fulfill({ json: usage, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await openApp(page, owner, '/tags');
  await getText(page, 'seller').waitFor();
  await captureScreen(page, 'tags-changing');
  await page.goto('/settings/audit-log');
  await getText(page, 'Old sync').waitFor();
  await captureScreen(page, 'audit-log-download');
  await page.goto('/settings/api-keys');
  await getText(page, 'Old sync').waitFor();
  await captureScreen(page, 'api-key-expired');
});

test('feedback after an action', async ({ page, owner }) => {
  await openApp(page, owner, '/booking-pages');
  await getButton(page, 'Add booking page').click();
  await getField(page, 'Title').fill('Buyer call');
  await getButton(page, 'Save').click();
  await getButton(page, 'Share Buyer call').waitFor();
  await captureScreen(page, 'booking-page-created');
  await owner.post('/tasks', {
    title: 'Call Ana',
    assigneeId: owner.user.id,
    dueAt: new Date().toISOString(),
  });
  await page.goto('/tasks');
  await getText(page, 'Call Ana').waitFor();
  await getButton(page, 'Add task').click();
  await getField(page, 'Title').fill('Order signs');
  await getButton(page, 'Clear Due').click();
  await getButton(page, 'Save').click();
  await getText(page, /^Task added/).waitFor();
  await captureScreen(page, 'task-undated');
  await page.goto('/provider-form/ai');
  await getButton(page, 'OpenAI').click();
  await captureScreen(page, 'provider-preset');
  await page.goto('/workflow-editor');
  await getButton(page, 'Add a step').click();
  const checkResponse = page.waitForResponse(
    (response) =>
      response.url() === `${serverUrl}/workflow-checks` &&
      response.request().postDataJSON()?.steps.length === 1,
  );
  await getText(page.getByRole('dialog'), 'Add a tag').click();
  await checkResponse;
  await captureScreen(page, 'workflow-new-step');
});

test("a contact's thread menu and a workflow's timeline entry", async ({ page, owner }) => {
  const steps = [{ type: 'add_tag', params: { tag: 'New lead' } }];
  await owner.post('/workflows', {
    name: 'Tag',
    enabled: true,
    trigger: { type: 'contact.created', params: {} },
    steps,
  });
  const { id: contactId } = await owner.post('/contacts', ANA);
  const thread = await owner.post('/threads', { channel: 'sms', contactId });
  await openApp(page, owner, `/threads/${thread.id}`);
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'thread-menu-proposal');
  await page.goto(`/contacts/${contactId}`);
  await expect(getText(page, 'By a workflow')).toBeVisible();
  await captureScreen(page, 'timeline-workflow');
});
