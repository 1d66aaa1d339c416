import { submitCommand } from '../support/commands';
import { getButton, getText, test } from '../support/fixtures';
import { captureScreen, openDemo } from './capture';

test('command bar', async ({ page }) => {
  await openDemo(page);
  await captureScreen(page, 'command-bar');
  await getButton(page, 'Open the command bar').click();
  await captureScreen(page, 'command-examples');
  await submitCommand(page, 'task follow up Ana Friday');
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'command-preview');
  await getText(page, /^Fri, /).click();
  await captureScreen(page, 'command-field');
  await getButton(page, 'Done').click();
  await submitCommand(page, 'invoice Kenji $500 for staging and tag Zed as vip');
  await captureScreen(page, 'command-actions');
  await submitCommand(page, 'overdue invoices');
  await captureScreen(page, 'command-answer');
  await submitCommand(page, 'make coffee');
  await captureScreen(page, 'command-unknown');
});
