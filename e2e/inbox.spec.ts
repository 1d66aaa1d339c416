import type { Page } from '@playwright/test';

import { type Account, createEmail, openApp, signIn } from './support/accounts';
import { chooseFiles, SAMPLE_IMAGE } from './support/files';
import { chooseOption, expect, getButton, getField, getText, test } from './support/fixtures';
import { addProvider } from './support/providers';

const ANA = { firstName: 'Ana', email: 'ana@example.com', phone: '+12025550117' };

async function sendMessage(page: Page, text: string): Promise<void> {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}

/** Creates a channel that the owner shares with Leo, and signs Leo in. */
async function createSharedChannel(owner: Account) {
  const email = createEmail();
  await owner.post('/members', { email, role: 'member' });
  const leo = await signIn(email);
  await leo.patch('/me', { displayName: 'Leo Novak' });
  const thread = await owner.post('/threads', { channel: 'chat', subject: 'sales' });
  return { leo, path: `/threads/${thread.id}` };
}

test('an email makes a round trip through SMTP and IMAP, and appears live', async ({
  page,
  owner,
}) => {
  const mailbox = await addProvider(owner, 'email');
  const contact = await owner.post('/contacts', ANA);
  await openApp(page, owner, `/new-message/${contact.id}`);
  await getField(page, 'Subject').fill('Viewing');
  await getButton(page, 'Attach a file').click();
  await chooseFiles(page, SAMPLE_IMAGE);
  await expect(getButton(page, 'Remove icon.png')).toBeVisible();
  await sendMessage(page, 'Does Friday suit you?');
  await expect(getText(page, / · Sent$/)).toBeVisible();

  const [sent] = await mailbox.listReceived();
  expect(sent).toMatchObject({ to: [ANA.email], subject: 'Viewing', attachments: ['icon.png'] });
  const headers = `From: ${ANA.email}\r\nSubject: Re: Viewing\r\nIn-Reply-To: ${sent.headers['Message-ID']}`;
  await mailbox.deliverEmail(
    `${headers}\r\n\r\nFriday is good.\r\n\r\n> Does Friday suit you?\r\n`,
  );
  await expect(getText(page, 'Friday is good.')).toBeVisible();
  await getButton(page, 'Show quoted text').click();
  await expect(getText(page, '> Does Friday suit you?')).toBeVisible();
});

test('an SMS makes a round trip through signed webhooks, and appears live', async ({
  page,
  owner,
}) => {
  const carrier = await addProvider(owner, 'sms');
  await owner.post('/contacts', ANA);
  await openApp(page, owner, '/inbox');
  await expect(getText(page, 'No open conversations')).toBeVisible();
  await carrier.deliverSms(ANA.phone, 'Is the flat still free?');
  await expect(page.getByRole('tab', { name: 'Inbox' }).getByLabel('1 unread')).toBeVisible();

  await getText(page, 'Is the flat still free?').click();
  await sendMessage(page, 'It is!');
  await expect(getText(page, / · Delivered$/)).toBeVisible();
  expect(await carrier.listReceived()).toMatchObject([{ To: ANA.phone, Body: 'It is!' }]);
  await expect.poll(() => owner.get('/threads/unread-count')).toEqual({ count: 0 });
});

test('a failed message shows its reason, and Retry sends it', async ({ page, owner }) => {
  await (await addProvider(owner, 'sms')).failNext('refused');
  const contact = await owner.post('/contacts', ANA);
  const thread = await owner.post('/threads', {
    channel: 'sms',
    contactId: contact.id,
    body: 'Hi',
  });
  await openApp(page, owner, `/threads/${thread.id}`);
  await expect(getText(page, 'Provider refused: check key in Settings')).toBeVisible();
  await getButton(page, 'Retry').click();
  await expect(getText(page, / · Delivered$/)).toBeVisible();
});

test('offline, Send keeps the text, and the draft outlives a restart', async ({ page, owner }) => {
  const thread = await owner.post('/threads', { channel: 'chat', subject: 'sales' });
  await openApp(page, owner, `/threads/${thread.id}`);
  await expect(getText(page, 'No messages yet')).toBeVisible();
  await page.context().setOffline(true);
  await sendMessage(page, 'Running late');
  await expect(getText(page, 'Offline — try again')).toBeVisible();
  await page.context().setOffline(false);
  await page.reload();
  await expect(getField(page, 'Message')).toHaveValue('Running late');
});

test('a reply sent while the socket is down appears after it reconnects', async ({
  page,
  owner,
}) => {
  const { leo, path } = await createSharedChannel(owner);
  let isSocketDown = true;
  await page.routeWebSocket(/\/ws$/, (socket) =>
    isSocketDown ? socket.close() : socket.connectToServer(),
  );
  await openApp(page, owner, path);
  await expect(getText(page, 'No messages yet')).toBeVisible();
  await leo.post(`${path}/messages`, { body: 'Keys are with me' });
  isSocketDown = false;
  await expect(getText(page, 'Keys are with me')).toBeVisible();
});

test('a mention reaches the bell, and opens its thread', async ({ page, owner }) => {
  const { leo, path } = await createSharedChannel(owner);
  await openApp(page, owner);
  await leo.post(`${path}/messages`, { body: '@Alex can you take Sunday?' });
  await getButton(page, 'Notifications').click();
  await getText(page, 'You were mentioned').click();
  await getField(page, 'Message').fill('Yes @l');
  await getButton(page, 'Leo Novak').click();
  await getButton(page, 'Send').click();
  await expect.poll(() => leo.get('/notifications/unread-count')).toEqual({ count: 1 });
});

test('a team note stays inside, and a closed thread leaves the list', async ({ page, owner }) => {
  const carrier = await addProvider(owner, 'sms');
  await carrier.deliverSms(ANA.phone, 'Thanks, all done');
  await openApp(page, owner, '/inbox');
  await getText(page, 'Thanks, all done').click();
  await chooseOption(page, 'Send as', 'Team note');
  await sendMessage(page, 'Ask for a review');
  await expect(getText(page, /^Team only · /)).toBeVisible();
  await getButton(page, 'More actions').click();
  await getText(page, 'Close conversation').click();
  await expect(getText(page, 'No open conversations')).toBeVisible();
  expect(await carrier.listReceived()).toEqual([]);
});

test("an invoice started in a thread is for the thread's contact", async ({ page, owner }) => {
  await owner.post('/contacts', { ...ANA, company: 'Loft Ltd' });
  await (await addProvider(owner, 'sms')).deliverSms(ANA.phone, 'What do I owe?');
  await openApp(page, owner, '/inbox');
  await getText(page, 'What do I owe?').click();
  await getButton(page, 'More actions').click();
  await getText(page, 'New invoice').click();
  await expect(getButton(page, /Ana.*Loft Ltd/)).toBeVisible();
});

test('a call through the provider ends on the timeline', async ({ page, owner }) => {
  const carrier = await addProvider(owner, 'sms');
  const contact = await owner.post('/contacts', ANA);
  await openApp(page, owner, `/dial/${contact.id}`);
  await getField(page, 'Your phone number').fill('207 555 0142');
  await getButton(page, 'Start call').click();
  await getButton(page, 'Voicemail').click();
  await getButton(page, 'Save').click();
  await expect
    .poll(() => owner.get('/calls'))
    .toMatchObject({ results: [{ outcome: 'voicemail' }] });
  await page.goto(`/contacts/${contact.id}`);
  await expect(getText(page, 'Left a voicemail')).toBeVisible();
  expect(await carrier.listReceived()).toMatchObject([{ To: '+12075550142' }]);
});

test('a mailbox connects by OAuth 2', async ({ page, owner }) => {
  await openApp(page, owner, '/mailbox');
  await getField(page, 'Mailbox address').fill(createEmail());
  await getButton(page, 'Sign in with Development Mail').click();
  await getButton(page, 'Allow').click();
  await expect(getText(page, 'Mailbox connected')).toBeVisible();
});
