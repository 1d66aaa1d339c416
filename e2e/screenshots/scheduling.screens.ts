import { openApp } from '../support/accounts';
import { getButton, getField, getText, test } from '../support/fixtures';
import { allowMicrophone } from '../support/microphone';
import { closeSheet } from '../support/sheets';
import { captureScreen, openDemo } from './capture';

test('calendar, meetings and recordings', async ({ page }) => {
  await allowMicrophone(page);
  await openDemo(page);
  await getButton(page, 'Calendar').click();
  await captureScreen(page, 'calendar-day');
  await getText(page, /^[A-Z][a-z]+ \d{4}$/).click();
  await captureScreen(page, 'calendar-month');
  await getButton(page, 'Close').click();
  await getButton(page, 'Week').click();
  await captureScreen(page, 'calendar-week');
  await page
    .getByLabel(/^Viewing, 88 Cedar Court/)
    .last()
    .click();
  await captureScreen(page, 'meeting');
  await getButton(page, 'Edit meeting').click();
  await captureScreen(page, 'meeting-form');
  await getButton(page, 'Back').click();
  await getText(page, 'Transcript ready').click();
  await page.getByPlaceholder('Search the transcript').fill('garden');
  await captureScreen(page, 'transcript');
  await getButton(page, 'Back').click();
  await getButton(page, 'Record').click();
  await captureScreen(page, 'recorder-consent');
  await getButton(page, 'Start recording').click();
  await getText(page, '0:03').waitFor();
  await captureScreen(page, 'recorder');
});

test('booking pages and calendar settings', async ({ page }) => {
  await openDemo(page, '/calendar-settings');
  await captureScreen(page, 'calendar-settings');
  await page.goto('/booking-pages');
  await captureScreen(page, 'booking-pages');
  await getText(page, 'Buyer call').click();
  await captureScreen(page, 'booking-page-form');
  await getText(page, 'Wednesday').scrollIntoViewIfNeeded();
  await captureScreen(page, 'booking-page-hours');
  await getField(page, 'Question 1').scrollIntoViewIfNeeded();
  await captureScreen(page, 'booking-page-questions');
  await getButton(page, 'Pick days off').click();
  await captureScreen(page, 'booking-page-days-off');
});

test('calendar sheets', async ({ page, owner }) => {
  const startAt = new Date(Date.now() + 600_000).toISOString();
  const title = 'Onboarding presentation for Featherstonehaugh';
  const { id } = await owner.post('/meetings', { title, startAt });
  await owner.post('/booking-pages', { title: 'Buyer call' });
  await openApp(page, owner, '/calendar');
  await captureScreen(page, 'calendar-today');
  await getButton(page, 'Week').click();
  await captureScreen(page, 'calendar-long-words');
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'calendar-menu');
  await getText(page, 'Calendar settings').click();
  await getText(page, 'Link a calendar').click();
  await captureScreen(page, 'calendar-link');
  await page.goto('/booking-pages');
  await getButton(page, 'Share Buyer call').click();
  await captureScreen(page, 'booking-page-share');
  await page.goto(`/meetings/${id}`);
  await getButton(page, 'Join').click();
  await captureScreen(page, 'meeting-video-link');
  await closeSheet(page);
  await getButton(page, 'More actions').click();
  await getText(page, 'Cancel meeting').click();
  await captureScreen(page, 'meeting-cancel');
});
