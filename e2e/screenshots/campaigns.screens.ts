import arabic from '../../frontend/src/i18n/locales/ar.json';
import german from '../../frontend/src/i18n/locales/de.json';
import { openApp } from '../support/accounts';
import { chooseOption, getButton, getField, getText, openTab, test } from '../support/fixtures';
import { addProvider } from '../support/providers';
import { closeSheet } from '../support/sheets';
import { captureScreen, openDemo } from './capture';
import { applyVariant } from './variants';

test('campaign results', async ({ page }) => {
  await openDemo(page, '/campaigns');
  await captureScreen(page, 'campaigns');
  await getText(page, 'Winter listings').click();
  await captureScreen(page, 'campaign-results');
  await getButton(page, 'All recipients').click();
  await captureScreen(page, 'campaign-recipients');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await getText(page, 'Spring preview').click();
  await captureScreen(page, 'campaign-review');
  await getButton(page, 'Send a test').click();
  await captureScreen(page, 'campaign-test');
  await getButton(page, 'Close').click();
  await getButton(page, 'Send or schedule').click();
  await openTab(page, 'Later');
  await captureScreen(page, 'campaign-schedule');
});

test('campaign editor', async ({ page }) => {
  await openDemo(page, '/campaign-form');
  await chooseOption(page, 'Audience tag', 'buyer');
  await chooseOption(page, 'Start from a template', 'Newsletter');
  await captureScreen(page, 'campaign-form');

  await getButton(page, 'Edit Message').click();
  await captureScreen(page, 'campaign-rich-text');
  await getButton(page, 'Done').click();
  await getButton(page, 'SMS').click();
  await chooseOption(page, 'Audience tag', 'investor');
  await getField(page, 'Message').fill('Hi {First name}, open house on Saturday 🏡');
  await getField(page, 'If {First name} is blank').scrollIntoViewIfNeeded();
  await captureScreen(page, 'campaign-sms');
  await getField(page, 'Message').fill('Hi {Frist name}');
  await captureScreen(page, 'campaign-invalid-field');
  await getButton(page, '1 excluded').click();
  await captureScreen(page, 'campaign-excluded');
});

test('campaign in progress', async ({ page, owner }) => {
  await owner.patch('/organization', { address: '14 Alder Lane, Portland' });
  // A rate-limited provider keeps the campaign sending.
  await (await addProvider(owner, 'sms')).failNext('rate-limited', 100);
  for (const [index, firstName] of ['Ana', 'Ben', 'Chloe'].entries()) {
    const phone = `+1503555010${index}`;
    await owner.post('/contacts', { firstName, phone, tags: ['buyer'], smsSubscribed: true });
  }
  const body = 'Hi {{firstName}}, open house on Saturday. Reply STOP to opt out.';
  const campaign = { name: 'Open house', channel: 'sms', audienceTag: 'buyer', body };
  const { id } = await owner.post('/campaigns', campaign);
  await owner.post(`/campaigns/${id}/schedule`);
  await openApp(page, owner, `/campaigns/${id}`);
  await getButton(page, 'Pause').waitFor();
  await captureScreen(page, 'campaign-sending');
  await getButton(page, 'Pause').click();
  await getButton(page, 'Resume').waitFor();
  await captureScreen(page, 'campaign-paused');
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'campaign-menu');
  await closeSheet(page);

  // A dialog keeps the language in which it opened.
  const { variants, isRightToLeft } = test.info().project.metadata;
  if (!isRightToLeft && !variants.includes('german')) return;
  await applyVariant(page, isRightToLeft ? 'arabic' : 'german');
  await getButton(page, (isRightToLeft ? arabic : german).campaigns.cancel).click();
  await captureScreen(page, 'campaign-cancel-dialog');
});
