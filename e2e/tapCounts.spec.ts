import { openApp, signIn } from './support/accounts';
import { expect, getButton, getField, getText, openTab, test } from './support/fixtures';
import { addProvider } from './support/providers';
import { countTaps, typeText } from './support/taps';

test('a contact is added from Home in 3 taps', async ({ page, owner }) => {
  await openApp(page, owner);
  const tapCount = await countTaps(page, async () => {
    await openTab(page, 'Contacts');
    await getButton(page, 'Add contact').click();
    await typeText(getField(page, 'First name'), 'Ana');
    await getButton(page, 'Save').click();
  });
  await expect
    .poll(async () => (await owner.get('/contacts')).results)
    .toMatchObject([{ firstName: 'Ana' }]);
  expect(tapCount).toBe(3);
});

test('a note on any contact is logged from Home in 3 taps', async ({ page, owner }) => {
  const { id: contactId } = await owner.post('/contacts', { firstName: 'Dana' });
  await openApp(page, owner);
  const tapCount = await countTaps(page, async () => {
    await getButton(page, 'Open the command bar').click();
    await typeText(getField(page, 'Command'), 'note for Dana: Prefers mornings');
    await getButton(page, 'Preview').click();
    await getButton(page, 'Confirm').click();
  });
  await expect
    .poll(async () => (await owner.get(`/notes?contactId=${contactId}`)).results)
    .toMatchObject([{ body: 'Prefers mornings' }]);
  expect(tapCount).toBe(3);
});

test('a note on a hot lead is logged from Home in 3 taps', async ({ page }) => {
  await openApp(page, await signIn('maya@harbor.example'));
  const tapCount = await countTaps(page, async () => {
    await getButton(page, /^Kenji Mori.*Score/).click();
    await getButton(page, 'Note').click();
    await typeText(getField(page, 'Note'), 'Prefers mornings');
    await getButton(page, 'Save').click();
  });
  await expect(getText(page, 'Prefers mornings')).toBeVisible();
  expect(tapCount).toBe(3);
});

test('a message is answered from Home in 3 taps', async ({ page, owner }) => {
  const carrier = await addProvider(owner, 'sms');
  await openApp(page, owner);
  await expect(getButton(page, 'Unread: 0')).toBeVisible();
  await carrier.deliverSms('+12025550117', 'Can you come today?');
  const tapCount = await countTaps(page, async () => {
    await getText(page, 'Can you come today?').click();
    await typeText(getField(page, 'Message'), 'Yes, at 3');
    await getButton(page, 'Send').click();
  });
  await expect
    .poll(carrier.listReceived)
    .toMatchObject([{ To: '+12025550117', Body: 'Yes, at 3' }]);
  expect(tapCount).toBe(3);
});

test('a message that Home no longer lists is answered in 3 taps', async ({ page, owner }) => {
  const carrier = await addProvider(owner, 'sms');
  await owner.post('/contacts', { firstName: 'Dana', phone: '+12025550117' });
  await carrier.deliverSms('+12025550117', 'Can you come today?');
  const [{ id: threadId }] = (await owner.get('/threads')).results;
  await owner.post(`/threads/${threadId}/read`);
  await openApp(page, owner);
  const tapCount = await countTaps(page, async () => {
    await getButton(page, 'Open the command bar').click();
    await typeText(getField(page, 'Command'), 'text Dana: Yes, at 3');
    await getButton(page, 'Preview').click();
    await getButton(page, 'Confirm').click();
  });
  await expect
    .poll(async () => (await owner.get(`/threads/${threadId}/messages`)).results)
    .toMatchObject([{ body: 'Yes, at 3' }, { body: 'Can you come today?' }]);
  expect(tapCount).toBe(3);
});

test('an invoice is sent from Home in 7 taps', async ({ page, owner }) => {
  const mailbox = await addProvider(owner, 'email');
  await owner.post('/contacts', { firstName: 'Ana', email: 'ana@example.com' });
  await openApp(page, owner);
  const tapCount = await countTaps(page, async () => {
    await getButton(page, 'New invoice').click();
    await getText(page.getByRole('dialog', { name: 'Client' }), 'Ana').click();
    await getButton(page, 'Add item').click();
    await typeText(getField(page, 'Description'), 'Audit');
    await typeText(getField(page, 'Price'), '50');
    await getButton(page, 'Done').click();
    await getButton(page, 'Review and send').click();
    await getButton(page, 'Send email').click();
  });
  await expect
    .poll(mailbox.listReceived)
    .toMatchObject([{ to: ['ana@example.com'], text: expect.stringContaining('$50.00') }]);
  expect(tapCount).toBe(7);
});
