import { createEmail, createOrganization, openApp } from '../support/accounts';
import { expect, getButton, getText, openTab, test } from '../support/fixtures';
import { captureScreen } from './capture';

const COMPANY = 'Featherstonehaugh, Cholmondeley & Wriothesley International Property Partners';
const DEAL_TITLE = 'The Old Rectory, its coach house, two cottages and forty acres of water meadow';
const TASK_TITLE = 'Ask the surveyor whether the drainage report covers the coach house as well';
const CONTACT = {
  firstName: 'Maximiliana Wilhelmina',
  lastName: 'Wolfeschlegelsteinhausenbergerdorff',
  email: 'maximiliana.wolfeschlegelsteinhausenbergerdorff@featherstonehaugh.example',
  phone: '+12025550148',
  company: COMPANY,
  tags: ['relocating from overseas with the whole family'],
};

test('long names and large amounts', async ({ page }) => {
  const owner = await createOrganization(createEmail(), COMPANY);
  const { id: contactId } = await owner.post('/contacts', CONTACT);
  const today = new Date().toISOString();
  for (const currency of ['IDR', 'EUR', 'USD']) {
    const deal = { title: DEAL_TITLE, value: '987654321098', closeDate: today.slice(0, 10) };
    await owner.post('/deals', { ...deal, contactId, currency });
  }
  await owner.post('/tasks', { title: TASK_TITLE, contactId, dueAt: today });
  await owner.post('/home/dismiss-checklist');
  await openApp(page, owner);
  await captureScreen(page, 'long-home');
  await openTab(page, 'Deals');
  await captureScreen(page, 'long-board');
  await getText(page, DEAL_TITLE).click();
  await captureScreen(page, 'long-deal');
  await getButton(page, /Maximiliana.*Contact/).click();
  await captureScreen(page, 'long-contact');
  await openTab(page, 'Details');
  await getButton(page, /^Featherstonehaugh.*Company/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'long-contact-details');
  await getButton(page, /^Featherstonehaugh.*Company/).click();
  await expect(page.getByRole('tab', { name: 'People' })).toBeVisible();
  await captureScreen(page, 'long-company');
  await page.goto('/reports');
  await openTab(page, 'Forecast');
  await getButton(page, 'EUR').click();
  await captureScreen(page, 'long-forecast');
});
