import { openApp } from './support/accounts';
import { expect, getButton, getField, getText, test } from './support/fixtures';
import { addProvider } from './support/providers';

test('one tap turns the next best step into a task', async ({ page, owner }) => {
  const { queueReply } = await addProvider(owner, 'ai');
  await queueReply({ summary: 'Ana wants a garden.', nextStep: 'Book a viewing' });
  const contact = await owner.post('/contacts', { firstName: 'Ana' });
  await openApp(page, owner, `/contacts/${contact.id}`);
  await getButton(page, 'AI summary').click();
  await getButton(page.getByRole('group', { name: 'Book a viewing' }), 'Add task').click();
  await expect(getText(page.getByRole('dialog'), 'Task added')).toBeVisible();
  await expect
    .poll(async () => (await owner.get('/tasks')).results)
    .toMatchObject([{ title: 'Book a viewing', contactId: contact.id }]);
});

test('a campaign draft succeeds on retry after a rate limit', async ({ page, owner }) => {
  const { failNext, queueReply } = await addProvider(owner, 'ai');
  await failNext('rate-limited');
  await queueReply({ subject: 'Open house on Saturday', body: 'Come and see it.' });
  await openApp(page, owner, '/campaign-form');
  await getButton(page, 'Write with AI').click();
  await getField(page, 'What is it about?').fill('Open house');
  await getButton(page, 'Write a draft').click();
  await expect(getText(page, /^The provider is busy/)).toBeVisible();
  await getButton(page, 'Retry').click();
  await getButton(page, 'Use draft').click();
  await expect(getField(page, 'Subject')).toHaveValue('Open house on Saturday');
});

test('saving an outlined course creates its lessons in order', async ({ page, owner }) => {
  const { queueReply } = await addProvider(owner, 'ai');
  const lessons = ['Budget', 'Viewings', 'Offers'].map((title) => ({ title, summary: 'Basics.' }));
  await queueReply({ title: 'First home', description: 'A guide.', lessons });
  await openApp(page, owner, '/course-form');
  await getButton(page, 'Outline with AI').click();
  await getField(page, 'What will it teach?').fill('Buying a home');
  await getButton(page, 'Write a draft').click();
  await getButton(page, 'Use outline').click();
  await getButton(page, 'Remove Viewings').click();
  await getButton(page, 'Save').click();
  await expect
    .poll(async () => (await owner.get('/courses')).results)
    .toMatchObject([{ title: 'First home', lessons: [{ title: 'Budget' }, { title: 'Offers' }] }]);
});
