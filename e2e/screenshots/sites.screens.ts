import { getButton, getField, getText, test } from '../support/fixtures';
import { captureScreen, openDemo } from './capture';

test('sites', async ({ page }) => {
  await openDemo(page, '/sites');
  await captureScreen(page, 'sites');
  await getButton(page, 'Add site').click();
  await captureScreen(page, 'site-new');
  await getButton(page, 'Back').click();
  await getText(page, 'Harbor Realty').click();
  await captureScreen(page, 'site');
  await getText(page, 'Design and details').click();
  await captureScreen(page, 'site-design');
  await getButton(page, 'Back').click();
  await getText(page, 'Custom domain').click();
  await getField(page, 'Domain').fill(`www.harbor-${test.info().project.name}.example`);
  await getButton(page, 'Save').click();
  await getText(page, 'TXT record').waitFor();
  await captureScreen(page, 'site-domain');
  await getButton(page, 'Back').click();
  await getText(page, 'Harbor Realty').click();
  await captureScreen(page, 'page-editor');
  await getText(page, 'Hero').click();
  await captureScreen(page, 'block-form');
  await getButton(page, 'Back').click();
  await getButton(page, 'AI draft').click();
  await getField(page, 'Describe the page').fill('Open house on the waterfront this Saturday');
  await captureScreen(page, 'page-draft');
  await getButton(page, 'Write a draft').click();
  await getText(page, 'Review the draft').waitFor();
  await captureScreen(page, 'page-draft-review');
});

test('forms', async ({ page }) => {
  const account = await openDemo(page, '/forms');
  await captureScreen(page, 'forms');
  await getText(page, 'Buyer enquiry').click();
  await captureScreen(page, 'form');
  await getText(page, 'Ana Álvarez').click();
  await captureScreen(page, 'submission');
  await getButton(page, 'Back').click();
  await getButton(page, 'Edit form').click();
  await captureScreen(page, 'form-builder');
  await getText(page, 'Budget').click();
  await getButton(page, 'Add option').scrollIntoViewIfNeeded();
  await captureScreen(page, 'form-builder-field');
  await page.goto((await account.get('/forms')).results[0].publicUrl);
  await captureScreen(page, 'web-form');
});
