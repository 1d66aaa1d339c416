import { readSignInMail } from '../dev/mailbox';
import { openApp } from './support/accounts';
import { mailboxUrl } from './support/addresses';
import { expect, getButton, getField, getText, openTab, test } from './support/fixtures';
import { generateSetupCode, readRecoveryCodes } from './support/twoStep';

test('after the setup, sign-in asks for a second code', async ({ page, owner }) => {
  await openApp(page, owner, '/settings/two-step');
  await getButton(page, 'Set it up').click();
  await getField(page, '6-digit code').fill(await generateSetupCode(page));
  await getButton(page, 'Turn on').click();
  const [recoveryCode] = await readRecoveryCodes(page);
  await getButton(page, 'I’ve saved them').click();
  await expect(getText(page, 'Two-step verification is on')).toBeVisible();

  await page.goto('/more');
  await getButton(page, 'Sign out').click();
  await getField(page, 'Email').fill(owner.email);
  await getButton(page, 'Email me a link').click();
  await expect(getText(page, 'Check your email')).toBeVisible();
  await getField(page, '6-digit code').fill((await readSignInMail(mailboxUrl, owner.email)).code);
  await getButton(page, 'Use a recovery code').click();
  await getField(page, 'Recovery code').fill(recoveryCode);
  await getButton(page, 'Verify').click();
  await openTab(page, 'Contacts');
  await expect(getText(page, 'Add your first contact')).toBeVisible();
});
