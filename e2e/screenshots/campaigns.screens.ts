import { chooseOption, getButton, getField, getText, openTab, test } from '../support/fixtures';
import { captureScreen, openDemo } from './capture';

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
