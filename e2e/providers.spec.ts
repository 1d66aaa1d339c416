import { openApp } from './support/accounts';
import { expect, getButton, getField, getText, test } from './support/fixtures';
import { addProvider, createProviderValues } from './support/providers';

test('an owner adds a provider, and its test passes', async ({ page, owner }) => {
  const { baseUrl = '', secret = '' } = await createProviderValues('ai');
  await openApp(page, owner, '/providers');
  await getText(page, 'AI').click();
  await getField(page, 'API address').fill(baseUrl);
  await getField(page, 'API key').fill(secret);
  await getField(page, 'Chat model').fill('small');
  await getButton(page, 'Save and test').click();
  await expect(getText(page, 'The test passed.')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /AI.*small.*Working/)).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(secret);
});

test('a refused key is shown and marks the provider', async ({ page, owner }) => {
  const { provider, failNext } = await addProvider(owner, 'sms');
  await failNext('refused');
  await openApp(page, owner, `/providers/${provider.id}`);
  await getButton(page, 'Test').click();
  await expect(getText(page, 'Provider refused: check key in Settings')).toBeVisible();
  await expect(getText(page, 'Key refused')).toBeVisible();
});

test('a new address asks for the key again', async ({ page, owner }) => {
  const { provider } = await addProvider(owner, 'payments');
  await openApp(page, owner, '/provider-form/payments');
  await getField(page, 'API address').fill(provider.baseUrl.replace('127.0.0.1', 'localhost'));
  await getButton(page, 'Save and test').click();
  await expect(getText(page, /^Enter the key again/)).toBeVisible();
});
