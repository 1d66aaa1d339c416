import { openApp } from '../support/accounts';
import { serverUrl } from '../support/addresses';
import { getButton, getField, getText, test } from '../support/fixtures';
import { closeSheet } from '../support/sheets';
import { captureScreen, openDemo } from './capture';

test('workflows', async ({ page }) => {
  await openDemo(page, '/workflows');
  await captureScreen(page, 'workflows');
  await getButton(page, 'Add workflow').click();
  await captureScreen(page, 'workflow-recipes');
  await getButton(page, 'Back').click();
  await getText(page, 'Meeting reminder').click();
  await captureScreen(page, 'workflow-branch');
  await getButton(page, 'Back').click();
  await getText(page, 'New lead follow-up').click();
  await captureScreen(page, 'workflow-editor');
  await getText(page, 'Create a task').click();
  await getText(page, /^With no teammate chosen/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'workflow-step');
  await getButton(page, /^Run log/).click();
  await captureScreen(page, 'workflow-runs');
  await page.getByRole('button', { name: /\w.*Waiting/ }).click();
  await captureScreen(page, 'workflow-run', { translatedPath: '/workflow-catalog' });
});

test('workflow states', async ({ page, owner }) => {
  await page.route(`${serverUrl}/workflow-catalog*`, () => undefined);
  await openApp(page, owner, '/workflows');
  await captureScreen(page, 'workflows-empty');
  await getButton(page, 'Add workflow').click();
  await captureScreen(page, 'workflow-recipes-loading', { isLoading: true });
  await page.route(`${serverUrl}/workflow-catalog*`, (route) =>
    route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await page.reload();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'workflow-recipes-error');
});

test('workflow sheets', async ({ page }) => {
  await openDemo(page, '/workflows');
  await getText(page, 'New lead follow-up').click();
  await getButton(page, 'Try it').click();
  await captureScreen(page, 'workflow-dry-run');
  await getText(page.getByRole('dialog'), 'Ana Álvarez').click();
  await getButton(page, 'Try another record').waitFor();
  await captureScreen(page, 'workflow-dry-run-result');
  await closeSheet(page);
  await getButton(page, 'Describe it').click();
  await captureScreen(page, 'workflow-describe');
  await closeSheet(page);
  await getText(page, 'Only if').click();
  await captureScreen(page, 'workflow-condition');
  await getButton(page, /thanks for your enquiry/).click();
  await getText(page, 'Message').click();
  await getField(page, 'If {First name} is blank').waitFor();
  await captureScreen(page, 'workflow-parameter');
  await closeSheet(page);
  await getButton(page, 'Add a step').click();
  await captureScreen(page, 'workflow-step-types');
  await closeSheet(page);
  await getButton(page, 'Change the trigger').click();
  await captureScreen(page, 'workflow-triggers');
  await page.getByRole('dialog').getByPlaceholder('Search').fill('webhook');
  await getButton(page.getByRole('dialog'), /webhook/i).click();
  await captureScreen(page, 'workflow-webhook');
});

test('workflow with amounts', async ({ page, owner }) => {
  const { id } = await owner.post('/workflows', {
    name: 'Invoice a deposit',
    trigger: { type: 'contact.created', params: {} },
    steps: [
      { type: 'create_deal', params: { title: 'Starter package', value: '12500' } },
      { type: 'condition', params: { field: 'deal.value', operator: 'gte', value: '10000' } },
      { type: 'create_invoice', params: { description: 'Deposit', amount: '1500' } },
    ],
  });
  await openApp(page, owner, `/workflow-editor/${id}`);
  await getText(page, 'Only if').click();
  await captureScreen(page, 'workflow-amounts');
  await getText(page, 'Draft an invoice').click();
  await getText(page, /^Amount/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'workflow-amount-step');
  await getText(page, 'Create a deal').click();
  await getText(page, 'Value').click();
  await captureScreen(page, 'workflow-amount-field');
});

test('workflow with received data', async ({ page, owner }) => {
  const { id } = await owner.post('/workflows', {
    name: 'Ship an order from the web shop',
    trigger: { type: 'webhook', params: {} },
    steps: [{ type: 'create_task', params: { title: 'Ship {{data.item}} to {{fullName}}' } }],
  });
  await openApp(page, owner, `/workflow-editor/${id}`);
  await captureScreen(page, 'workflow-data');
  await getText(page, 'Create a task').click();
  await getText(page, 'Title').click();
  await getField(page, 'If {Data: item} is blank').waitFor();
  await captureScreen(page, 'workflow-data-parameter');
});

test('workflow without a postal address', async ({ page, owner }) => {
  const trigger = { type: 'contact.created' };
  const steps = [{ type: 'send_email', params: { subject: 'Welcome', body: 'Hi {{firstName}}' } }];
  await owner.patch('/organization', { address: '12 Quay Street' });
  await owner.post('/workflows', { name: 'Welcome email', enabled: true, trigger, steps });
  await owner.post('/workflows', { name: 'Newsletter invitation', trigger, steps });
  await owner.patch('/organization', { address: '' });
  await owner.post('/contacts', { firstName: 'Ana', email: 'ana@example.com' });
  await openApp(page, owner, '/notifications');
  await getText(page, 'A workflow run failed').click();
  await getButton(page, 'Retry from the failed step').waitFor();
  await captureScreen(page, 'workflow-address-run');
  await page.goto('/workflows');
  await captureScreen(page, 'workflow-address-list');
  await getText(page, 'Newsletter invitation').click();
  await page.getByRole('switch', { name: 'Turned on' }).click();
  await getButton(page, 'Save').click();
  await getText(page, /^Add your postal address in Settings/).waitFor();
  await captureScreen(page, 'workflow-address-editor');
});
