import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { type Account, openApp } from './support/accounts';
import { chooseFiles, SAMPLE_IMAGE } from './support/files';
import { chooseOption, expect, getButton, getField, getText, test } from './support/fixtures';
import { addProvider } from './support/providers';
import { publishTemplate } from './support/sites';

const ALL_DAY = [{ start: '00:00', end: '23:30' }];
const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

function createBookingPage(owner: Account) {
  const weeklyHours = Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, ALL_DAY]));
  return owner.post('/booking-pages', { title: 'Intro call', weeklyHours });
}

async function openEditor(page: Page, owner: Account, blocks: object[]): Promise<string> {
  const site = await owner.post('/sites', { name: 'Acme' });
  const { id } = await owner.post('/pages', { siteId: site.id, blocks });
  await openApp(page, owner, `/pages/${id}`);
  return id;
}

async function addBlock(page: Page, name: string): Promise<void> {
  await getButton(page, 'Add block').click();
  await getText(page.getByRole('dialog', { name: 'Add block' }), name).click();
}

async function listHeadings(owner: Account, pageId: string): Promise<string[]> {
  const { blocks } = await owner.get(`/pages/${pageId}`);
  return blocks.map(({ heading }: { heading: string }) => heading);
}

test('a page built in the app produces a contact, a score and a meeting', async ({
  page,
  browser,
  owner,
}) => {
  await createBookingPage(owner);
  await openApp(page, owner, '/sites');
  await getButton(page, 'Add site').click();
  await getButton(page, 'Create site').click();
  await getButton(page, 'Add page').click();
  await getField(page, 'Title').fill('Spring offer');
  await getButton(page, 'Create page').click();

  await addBlock(page, 'Form');
  await getButton(page, 'New form').click();
  await getField(page, 'Name').fill('Enquiry');
  await getButton(page, 'Save').click();
  await chooseOption(page, 'Form', 'Enquiry');
  await getButton(page, 'Save').click();
  await addBlock(page, 'Booking');
  await chooseOption(page, 'Booking page', 'Intro call');
  await getButton(page, 'Save').click();
  await getButton(page, 'Publish').click();
  await expect(getText(page, 'Your page is live')).toBeVisible();

  const visitor = await browser.newPage({ javaScriptEnabled: false });
  await visitor.goto((await owner.get('/pages')).results[0].publicUrl);
  await visitor.getByLabel('Name').fill('Ana Álvarez');
  await visitor.getByLabel('Email').fill('ana@example.com');
  await visitor.getByLabel('Phone').fill('202 555 0117');
  await getButton(visitor, 'Send').click();
  await expect(visitor.getByRole('status')).toContainText('Thank you');
  await visitor.getByRole('link', { name: 'Choose a time' }).click();
  await visitor.locator('#times').getByRole('link').last().click();
  await visitor.getByLabel(/name/i).fill('Ana');
  await visitor.getByLabel(/email/i).fill('ANA@example.com');
  await getButton(visitor, 'Confirm booking').click();
  await expect(getText(visitor, 'You are booked')).toBeVisible();
  await visitor.close();

  await page.goto('/contacts');
  await getText(page, 'Ana Álvarez').click();
  await expect(getText(page, 'Sent a form')).toBeVisible();
  await expect(getText(page, '35')).toBeVisible();
  await getText(page, 'Sent Enquiry').click();
  await expect(getText(page, '202 555 0117')).toBeVisible();
  await getButton(page, 'Back').click();
  await getText(page, 'Booked online').click();
  await expect(page).toHaveURL(/\/meetings\//);
  await expect(getText(page, /Intro call/)).toBeVisible();
});

test('undo takes back each change to the blocks', async ({ page, owner }) => {
  const blocks = [
    { type: 'hero', heading: 'First' },
    { type: 'cta', heading: 'Second' },
  ];
  const id = await openEditor(page, owner, blocks);
  await addBlock(page, 'Image');
  await getButton(page, /^Image: /).click();
  await chooseFiles(page, SAMPLE_IMAGE, 'Choose a photo');
  await getField(page, 'Image description').fill('Our logo');
  await getButton(page, 'Save').click();
  await getButton(page, 'Actions for Hero').click();
  await getButton(page, /Move down/).click();
  await expect.poll(() => listHeadings(owner, id)).toEqual(['Second', 'First', '']);
  await getButton(page, 'Undo').click();
  await getButton(page, 'Undo').click();
  await expect.poll(() => listHeadings(owner, id)).toEqual(['First', 'Second']);
});

test('an AI draft changes the page only after its review', async ({ page, owner }) => {
  await addProvider(owner, 'ai');
  const id = await openEditor(page, owner, [{ type: 'hero', heading: 'Mine' }]);
  await getButton(page, 'AI draft').click();
  await getField(page, 'Describe the page').fill('Sourdough classes');
  await getButton(page, 'Write a draft').click();
  await expect(getText(page, 'What to expect')).toBeVisible();
  expect(await listHeadings(owner, id)).toEqual(['Mine']);
  await getButton(page, 'Add to page').click();
  await getButton(page, 'Publish').click();
  await expect(getText(page, 'Choose a form.')).toBeVisible();
  expect((await listHeadings(owner, id)).slice(0, 2)).toEqual(['Mine', 'Sourdough classes']);
});

test('each template and theme has no axe violation at 360 and 1440 wide', async ({
  page,
  owner,
}) => {
  await createBookingPage(owner);
  for (const { id: template } of (await owner.get('/page-templates')).results) {
    await page.goto(await publishTemplate(owner, 'Acme', template));
    await expect(page.locator('body')).toHaveCSS('margin', '0px');
    for (const width of [360, 1440]) {
      await page.setViewportSize({ width, height: 900 });
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      expect(violations, `${template} at ${width}`).toEqual([]);
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBeLessThanOrEqual(
        width,
      );
    }
  }
});
