import type { Page } from '@playwright/test';
import moment from 'moment';

import { type Account, openApp } from './support/accounts';
import { chooseOption, expect, getButton, getField, getText, test } from './support/fixtures';
import { allowMicrophone, denyMicrophone } from './support/microphone';
import { addProvider } from './support/providers';

const MONDAY = moment.utc().add(1, 'week').isoWeekday(1).format('YYYY-MM-DD');
const TRANSCRIPT = 'We talked about the garden. Ana will make an offer on Friday.';

function createMeeting(owner: Account) {
  return owner.post('/meetings', { title: 'Viewing', startAt: `${MONDAY}T10:00:00Z` });
}

function getSlots(page: Page) {
  return page.getByRole('link', { name: /^\d+:\d\d\s[AP]M$/ });
}

async function startRecording(page: Page, owner: Account): Promise<void> {
  await allowMicrophone(page);
  await openApp(page, owner, `/meetings/${(await createMeeting(owner)).id}`);
  await getButton(page, 'Record').click();
  await getButton(page, 'Start recording').click();
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
}

test('acceptance 4: slots keep the buffer around a meeting', async ({ page, owner }) => {
  await createMeeting(owner);
  await openApp(page, owner, '/booking-pages');
  await getButton(page, 'Add booking page').click();
  await getField(page, 'Title').fill('Buyer call');
  await chooseOption(page, 'Buffer', '15 min');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Share Buyer call')).toBeVisible();
  const [{ id, publicUrl }] = (await owner.get('/booking-pages')).results;

  await page.goto(`${publicUrl}?date=${MONDAY}`);
  const firstSlots = (await getSlots(page).allTextContents()).slice(0, 3);
  expect(firstSlots.map((text) => text.slice(0, -3))).toEqual(['9:00', '9:15', '10:45']);

  const weeklyHours = { mon: [{ start: '10:00', end: '17:00' }] };
  await owner.patch(`/booking-pages/${id}`, { weeklyHours });
  await page.reload();
  await expect(getSlots(page).first()).toHaveText('10:45 AM');
});

test('acceptance 9: a recorded meeting gets a readable transcript', async ({ page, owner }) => {
  const ai = await addProvider(owner, 'ai');
  await ai.queueReply(TRANSCRIPT);
  await startRecording(page, owner);
  const created = page.waitForResponse(
    (response) => response.url().endsWith('/recordings') && response.request().method() === 'POST',
  );
  await getButton(page, 'Finish').click();
  expect(await (await created).json()).toMatchObject({ transcriptStatus: 'processing' });

  await getText(page, 'Transcript ready').click();
  await expect(getText(page, TRANSCRIPT)).toBeVisible();
  await getButton(page, 'Play').click();
  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('a recording survives a lost connection and a restart', async ({ page, owner, context }) => {
  await startRecording(page, owner);
  await context.setOffline(true);
  await getButton(page, 'Finish').click();
  await expect(getText(page, 'Saved on this phone until it can upload')).toBeVisible();
  const url = page.url();
  await page.goto('about:blank');
  await context.setOffline(false);
  await page.goto(url);
  await getText(page, 'Transcript failed').click();
  await expect(getText(page, 'Add an AI provider in Settings.')).toBeVisible();

  await (await addProvider(owner, 'ai')).queueReply(TRANSCRIPT);
  await getButton(page, 'Retry').click();
  await expect(getText(page, TRANSCRIPT)).toBeVisible();
});

test('a denied microphone offers the settings', async ({ page, owner }) => {
  await denyMicrophone(page);
  await openApp(page, owner, `/meetings/${(await createMeeting(owner)).id}/record`);
  await getButton(page, 'Start recording').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
});

test('a meeting is created with an overlap warning, then cancelled', async ({ page, owner }) => {
  await owner.post('/meetings', { title: 'Stand-up', startAt: `${MONDAY}T09:15:00Z` });
  await owner.post('/contacts', { firstName: 'Ana' });
  await openApp(page, owner, `/calendar?date=${MONDAY}`);
  await getButton(page, 'Add meeting').click();
  await expect(getText(page, 'Overlaps with Stand-up (9:15 AM)')).toBeVisible();
  await getField(page, 'Title').fill('Valuation');
  await getButton(page, 'Add attendee').click();
  await getText(page, 'Ana').click();
  await getButton(page, 'Save').click();

  await getText(page, '9:00 AM · Ana').click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Cancel meeting').click();
  await expect(getText(page, 'Cancel this meeting?')).toBeVisible();
  await getButton(page, 'Cancel meeting').click();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Stand-up')).toBeVisible();
  await expect(getText(page, 'Valuation')).toBeHidden();
});

test.describe('a visitor in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('books by keyboard in their own time zone', async ({ page, owner }) => {
    const { publicUrl } = await owner.post('/booking-pages', { title: 'Call', timezone: 'UTC' });
    await page.goto(`${publicUrl}?date=${MONDAY}`);
    await page.waitForURL(/timeZone=Asia/);
    await getSlots(page).first().press('Enter');
    await page.getByLabel('Name').fill('Kenji Mori');
    await page.getByLabel('Email').fill('kenji@example.com');
    await page.keyboard.press('Enter');
    await expect(page.getByText('6:00 PM – 6:30 PM (Asia/Tokyo)')).toBeVisible();
    expect((await owner.get('/meetings')).results).toMatchObject([
      { startAt: `${MONDAY}T09:00:00Z`, attendeeNames: ['Kenji Mori'] },
    ]);
  });
});
