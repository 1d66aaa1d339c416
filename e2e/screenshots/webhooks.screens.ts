import { expect, getButton, getText, test } from '../support/fixtures';
import { captureScreen, openDemo } from './capture';

test('webhooks', async ({ page }) => {
  await openDemo(page, '/settings/webhooks');
  await captureScreen(page, 'webhooks');
  await getText(page, 'Accounting sync').click();
  await expect(getText(page, 'Failed')).toBeVisible();
  await captureScreen(page, 'webhook');
  await getText(page, 'Failed').click();
  await captureScreen(page, 'webhook-delivery');
  await getButton(page, 'Back').click();
  await getButton(page, 'Edit webhook').click();
  await captureScreen(page, 'webhook-form');
  await getButton(page, /^Events/).click();
  await captureScreen(page, 'webhook-events');
  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'More actions').click();
  await getText(page, 'Replace secret').click();
  await getButton(page.getByRole('alertdialog'), 'Replace secret').click();
  await expect(getButton(page, 'Copy secret')).toBeVisible();
  await captureScreen(page, 'webhook-secret');
});
