import { createOrganization, openApp } from '../support/accounts';
import { expect, getButton, getField, test } from '../support/fixtures';
import { captureScreen, openDemo } from './capture';

test('AI drafts', async ({ page }) => {
  const { get } = await openDemo(page);
  const [contact] = (await get('/contacts?ordering=-score')).results;
  await page.goto(`/contacts/${contact.id}`);
  await getButton(page, 'AI summary').click();
  await expect(getButton(page, 'Copy')).toBeVisible();
  await captureScreen(page, 'ai-contact-summary');

  const [thread] = (await get('/threads?channel=sms')).results;
  await page.goto(`/threads/${thread.id}`);
  await getButton(page, 'Draft reply').click();
  await expect(getButton(page, 'Use draft')).toBeVisible();
  await captureScreen(page, 'ai-reply');
  await getButton(page, 'Use draft').click();
  await captureScreen(page, 'ai-reply-used');

  const meetings: { id: string; transcriptStatus: string }[] = (await get('/meetings?search=Cedar'))
    .results;
  await page.goto(`/meetings/${meetings.find((each) => each.transcriptStatus === 'ready')?.id}`);
  await getButton(page, 'Summary and action items').click();
  await getButton(page, 'Add task').click();
  await captureScreen(page, 'ai-meeting-summary');

  await page.goto(`/proposal-form?contactId=${contact.id}`);
  await getButton(page, 'Write with AI').click();
  await getField(page, 'What are you proposing?').fill('Stage and sell 14 Alder Lane by spring.');
  await getButton(page, 'Write a draft').click();
  await expect(getButton(page, 'Use draft')).toBeVisible();
  await captureScreen(page, 'ai-proposal');

  await page.goto('/course-form');
  await getButton(page, 'Outline with AI').click();
  await getField(page, 'What will it teach?').fill('Buying your first home');
  await getButton(page, 'Write a draft').click();
  await getButton(page, 'Use outline').click();
  await captureScreen(page, 'ai-outline');

  await page.goto('/ai-settings');
  await captureScreen(page, 'ai-settings');
});

test('AI without a provider', async ({ page }) => {
  const owner = await createOrganization();
  const contact = await owner.post('/contacts', { firstName: 'Ana', email: 'ana@example.com' });
  await openApp(page, owner, `/contacts/${contact.id}`);
  await getButton(page, 'AI summary').click();
  await captureScreen(page, 'ai-no-provider');
});
