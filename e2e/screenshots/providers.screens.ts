import { createOrganization, openApp } from '../support/accounts';
import { chooseFiles, denyCamera, SAMPLE_IMAGE } from '../support/files';
import { getButton, getText, openTab, test } from '../support/fixtures';
import { addProvider } from '../support/providers';
import { captureScreen, openDemo } from './capture';

test('providers', async ({ page }) => {
  const owner = await createOrganization();
  await addProvider(owner, 'ai');
  await (await addProvider(owner, 'sms')).failNext('refused');
  await addProvider(owner, 'storage');
  await openApp(page, owner, '/providers');
  await getText(page, 'AI').click();
  await getButton(page, 'Test').click();
  await captureScreen(page, 'provider');
  await getButton(page, 'Edit provider').click();
  await captureScreen(page, 'provider-form');
  await page.goto('/providers');
  await getText(page, 'SMS and calls').click();
  await getButton(page, 'Test').click();
  await captureScreen(page, 'provider-refused');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'providers');
  await getText(page, 'Email').click();
  await getButton(page, 'Save and test').click();
  await captureScreen(page, 'provider-form-email');
});

test('attachments', async ({ page }) => {
  await denyCamera(page);
  const { get } = await openDemo(page);
  const { results } = await get('/attachments?search=viewing');
  await page.goto(`/contacts/${results[0].contactId}`);
  await openTab(page, 'Files');
  await getText(page, 'Floor plan.png').click();
  await captureScreen(page, 'file-preview');
  await getButton(page, 'Close').click();
  await getButton(page, 'Add a file').click();
  await getText(page, 'Take a photo').click();
  await captureScreen(page, 'camera-denied');
  await page.route('**/files', () => undefined);
  await page.route('**/files', (route) => route.fulfill({ status: 500 }), { times: 1 });
  await chooseFiles(page, [SAMPLE_IMAGE, 'frontend/assets/mark.png']);
  await captureScreen(page, 'contact-files', { isLoading: true });
  await page.goto(`/deals/${(await get('/attachments?search=pdf')).results[0].dealId}`);
  await getText(page, 'Add a file').scrollIntoViewIfNeeded();
  await captureScreen(page, 'deal-files');
});
