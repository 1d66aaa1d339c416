import { serverUrl } from '../support/addresses';
import { getButton, getText, openTab, test } from '../support/fixtures';
import { captureScreen, openDemo } from './capture';

test('client hub', async ({ page }) => {
  await openDemo(page, '/client-hub');
  await captureScreen(page, 'client-hub');
  await getText(page, 'Ana Álvarez').click();
  await captureScreen(page, 'contact-portal');
  await openTab(page, 'Contracts');
  await getButton(page, 'Send a contract').click();
  await captureScreen(page, 'contract-form');
});

test('client portal', async ({ page, context }) => {
  const { token, organization } = await openDemo(page, '/', 'ana@example.com');
  await captureScreen(page, 'portal-home');
  await openTab(page, 'Messages');
  await captureScreen(page, 'portal-messages');
  await openTab(page, 'Contracts');
  await getText(page, 'Buyer agency agreement').click();
  await captureScreen(page, 'portal-contract');

  await context.addCookies([{ name: 'portal_session', value: token, url: serverUrl }]);
  for (const name of ['files', 'messages']) {
    await page.goto(`${serverUrl}/client/${organization.id}/${name}`);
    await captureScreen(page, `portal-web-${name}`);
  }
});
