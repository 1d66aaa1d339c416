import { listMail, readSignInMail } from '../../dev/mailbox';
import { createEmail, openApp, signIn } from '../support/accounts';
import { mailboxUrl, serverUrl } from '../support/addresses';
import { expect, getButton, getField, getText, test } from '../support/fixtures';
import { generateSetupCode } from '../support/twoStep';
import { captureScreen } from './capture';

const STALE_SESSION_RESPONSE = {
  status: 403,
  headers: { 'Access-Control-Allow-Origin': '*' },
  json: { code: 'reauthentication_required', message: '', fields: {} },
};

// A demo user would lose their other sessions and their one-tap sign-in, so this has its own.
test('two-step verification', async ({ page, owner }) => {
  await openApp(page, owner, '/settings/two-step');
  await captureScreen(page, 'two-step-off');
  await page.route('**/authenticator', (route) => route.fulfill(STALE_SESSION_RESPONSE), {
    times: 1,
  });
  await getButton(page, 'Set it up').click();
  await expect(getButton(page, 'Verify')).toBeVisible();
  await captureScreen(page, 'reauthentication');
  const [{ text }] = await listMail(mailboxUrl, owner.email);
  await getField(page, '6-digit code').fill(/^\d{6}/m.exec(text)?.[0] ?? '');
  await expect(getButton(page, 'Copy key')).toBeVisible();
  await captureScreen(page, 'two-step-setup');
  await getField(page, '6-digit code').fill(await generateSetupCode(page));
  await getButton(page, 'Turn on').click();
  await expect(getButton(page, 'Copy codes')).toBeVisible();
  await captureScreen(page, 'two-step-recovery-codes');
  await getButton(page, 'I’ve saved them').click();
  await page.getByRole('switch', { name: 'Require it for the team' }).click();
  await getButton(page, 'Turn on').click();
  await expect(page.getByRole('switch')).toBeChecked();
  await captureScreen(page, 'two-step-on');
  const memberEmail = createEmail();
  await owner.post('/members', { email: memberEmail });
  await signIn(memberEmail);
  await getText(page, 'Members').click();
  await captureScreen(page, 'two-step-members');

  async function openSignInLink(email: string): Promise<void> {
    await page.evaluate(() => localStorage.removeItem('session-token'));
    await owner.post('/auth/magic', { email });
    const { token } = await readSignInMail(mailboxUrl, email);
    await page.goto(`/sign-in?${new URLSearchParams({ token, server: serverUrl })}`);
  }

  await openSignInLink(owner.email);
  await expect(getButton(page, 'Verify')).toBeVisible();
  await captureScreen(page, 'two-step-sign-in');
  await getButton(page, 'Use a recovery code').click();
  await getField(page, 'Recovery code').fill('aaaa-bbbb-cccc-dddd');
  await getButton(page, 'Verify').click();
  await captureScreen(page, 'two-step-sign-in-recovery');
  await openSignInLink(memberEmail);
  await expect(getButton(page, 'Set it up')).toBeVisible();
  await captureScreen(page, 'two-step-required');
  await getButton(page, 'Set it up').click();
  await captureScreen(page, 'two-step-required-setup');
  const { token } = await readSignInMail(mailboxUrl, owner.email);
  await page.goto(`${serverUrl}/client/${owner.organization.id}/verify?token=${token}`);
  await getButton(page, 'Open your portal').click();
  await captureScreen(page, 'two-step-portal');
});
