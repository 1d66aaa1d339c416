import { getButton, getText, openTab, test } from '../support/fixtures';
import { captureScreen, openDemo } from './capture';

// The most used screens, few enough to capture in every language.
test('main screens', async ({ page }) => {
  await openDemo(page);
  for (const tab of ['Home', 'Deals', 'Inbox', 'More', 'Contacts']) {
    await openTab(page, tab);
    await captureScreen(page, `main/${tab}`);
  }
  await page.goto('/contacts');
  await getText(page, 'Ana Álvarez').click();
  await captureScreen(page, 'main/Contact');
  await getButton(page, 'Task').click();
  await captureScreen(page, 'main/TaskForm');
  await page.goto('/settings');
  await captureScreen(page, 'main/Settings');
});
