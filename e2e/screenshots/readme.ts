import { getText, openTab, test } from '../support/fixtures';
import { captureScreen, openDemo } from './capture';

test("the README's pictures", async ({ page }) => {
  await openDemo(page);
  await captureScreen(page, 'home');
  await openTab(page, 'Inbox');
  await captureScreen(page, 'inbox');
  await openTab(page, 'Deals');
  await openTab(page, 'Viewing');
  await captureScreen(page, 'board');
  await page.goto('/contacts');
  await getText(page, 'Ana Álvarez').click();
  await captureScreen(page, 'contact');
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/finance');
  await captureScreen(page, 'finance');
});
