import { openApp } from '../support/accounts';
import { chooseOption, getButton, getField, getText, openTab, test } from '../support/fixtures';
import { closeSheet } from '../support/sheets';
import { captureScreen, openDemo } from './capture';

test('inbox and threads', async ({ page }) => {
  await openDemo(page);
  await openTab(page, 'Inbox');
  await captureScreen(page, 'inbox');
  await getText(page, 'Can we see it again on Saturday?').click();
  await getField(page, 'Message').fill('Great news! Is 10:30 good?');
  await captureScreen(page, 'thread-sms');
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'thread-menu');
  await getButton(page, 'Close').click();
  await getButton(page, 'Call').click();
  await captureScreen(page, 'thread-call');
  await getButton(page, 'Close').click();
  await chooseOption(page, 'Send as', 'Team note');
  await getField(page, 'Message').fill('Can you join, @');
  await captureScreen(page, 'thread-note');
  for (const [title, name] of [
    ['Kenji Mori', 'thread-email'],
    ['Lucas Meyer', 'thread-failed'],
    ['sales', 'thread-chat'],
    ['Market Watch', 'thread-newsletter'],
  ] as const) {
    await getButton(page, 'Back').click();
    await getText(page, title).click();
    await captureScreen(page, name);
  }
  await getButton(page, 'Show original').click();
  await captureScreen(page, 'original-email');
});

test('inbox forms', async ({ page }) => {
  const account = await openDemo(page, '/inbox');
  await getButton(page, 'New message').click();
  await captureScreen(page, 'inbox-new');
  await getText(page, 'New channel').click();
  await captureScreen(page, 'channel-form');
  await getButton(page, 'Back').click();
  for (const [title, name] of [
    ['Mailbox and SMS', 'mailbox'],
    ['Saved replies', 'saved-replies'],
  ] as const) {
    await getButton(page, 'More actions').click();
    await getText(page, title).click();
    await captureScreen(page, name);
    await getButton(page, 'Back').click();
  }
  const [dana] = (await account.get('/contacts?search=Dana')).results;
  for (const [path, name] of [
    [`/new-message/${dana.id}`, 'new-message'],
    [`/calls?contactId=${dana.id}`, 'call-form'],
    [`/dial/${dana.id}`, 'dial'],
    ['/saved-reply-form', 'saved-reply-form'],
    [`/contacts/${dana.id}`, 'contact-timeline-messages'],
  ] as const) {
    await page.goto(path);
    await captureScreen(page, name);
  }
  await openTab(page, 'Messages');
  await captureScreen(page, 'contact-messages');
});

test('inbox states', async ({ page, context, owner }) => {
  await openApp(page, owner, '/inbox');
  await captureScreen(page, 'inbox-empty');
  await page.getByRole('searchbox').fill('survey');
  await getButton(page, 'Clear filters').waitFor();
  await captureScreen(page, 'inbox-no-matches');
  await openTab(page, 'More');
  await context.setOffline(true);
  await getButton(page, 'Finance').click();
  await captureScreen(page, 'finance-offline');
  await getButton(page, 'Back').click();
  await getButton(page, 'Calendar').click();
  await captureScreen(page, 'calendar-offline');
});

test('inbox sheets', async ({ page }) => {
  await openDemo(page);
  await getButton(page, 'Inbox').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'home-unread');
  await openTab(page, 'Inbox');
  await getButton(page, 'Filter').click();
  await captureScreen(page, 'inbox-views');
  await closeSheet(page);
  await getText(page, 'Lucas Meyer').click();
  await getButton(page, /^Send as/).click();
  await captureScreen(page, 'thread-modes');
  await closeSheet(page);
  await getButton(page, 'Saved replies').click();
  await captureScreen(page, 'thread-saved-replies');
  await closeSheet(page);
  await getButton(page, 'More actions').click();
  await getButton(page, /^Assign/).click();
  await captureScreen(page, 'thread-assignees');
  await page.goto('/saved-replies');
  await getText(page, 'Confirm a viewing').click();
  await captureScreen(page, 'saved-reply-merge-fields');
});

test('mailbox OAuth results', async ({ page, owner }) => {
  await openApp(page, owner, '/mailbox?error=access_denied');
  await captureScreen(page, 'mailbox-denied');
  const connection = page.waitForResponse(
    (response) => response.url().endsWith('/connection') && response.request().method() === 'POST',
  );
  await page.goto('/mailbox?code=expired&state=expired');
  await connection;
  await captureScreen(page, 'mailbox-failed');
  await getField(page, 'Mailbox address').fill('hello@acme.example');
  await getButton(page, 'Sign in with Development Mail').click();
  await getButton(page, 'Allow').click();
  await getText(page, 'Mailbox connected').waitFor();
  await captureScreen(page, 'mailbox-connected');
});
