import { createEmail, openApp, signIn } from './support/accounts';
import { getColumn, startDealDrag } from './support/board';
import {
  chooseOption,
  expect,
  getButton,
  getField,
  getText,
  openTab,
  test,
} from './support/fixtures';

async function getFirstRecord(owner, path) {
  return (await owner.get(path)).results[0];
}

test('acceptance 1: a contact with only a first name appears with a score', async ({
  page,
  owner,
}) => {
  await openApp(page, owner, '/contacts');
  await expect(getText(page, 'Add your first contact')).toBeVisible();
  await getButton(page, 'Add contact').click();
  await getField(page, 'First name').fill('Ana');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Cold lead')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /Ana/).getByLabel('Score 0')).toBeVisible();
});

test('acceptance 2: dragging a deal to Won sets its status and updates Home', async ({
  page,
  owner,
}) => {
  const contact = await owner.post('/contacts', { firstName: 'Ana' });
  await owner.post('/deals', { title: 'Loft', value: '500', contactId: contact.id });
  await openApp(page, owner);
  await expect(getButton(page, 'Open deals: $500')).toBeVisible();
  await openTab(page, 'Deals');
  await startDealDrag(page, 'Loft');
  await page.mouse.move(290, 800, { steps: 5 });
  await page.mouse.up();
  await expect.poll(async () => (await getFirstRecord(owner, '/deals')).status).toBe('won');
  await openTab(page, 'Home');
  await expect(getButton(page, 'Open deals: $0')).toBeVisible();
});

test('holding a card at the edge scrolls the board', async ({ page, owner }) => {
  await owner.post('/deals', { title: 'Loft' });
  await openApp(page, owner, '/deals');
  await startDealDrag(page, 'Loft');
  await page.mouse.move(380, 400, { steps: 5 });
  await expect(getColumn(page, 'Lost')).toBeInViewport({ ratio: 0.9 });
  await page.mouse.move(200, 400, { steps: 2 });
  await page.mouse.up();
  await getButton(page, 'Mark as lost').click();
  await expect(getText(getColumn(page, 'Lost'), 'Loft')).toBeVisible();
});

test('a column loads more deals as it scrolls', async ({ page, owner }) => {
  for (let number = 1; number <= 22; number += 1)
    await owner.post('/deals', { title: `Deal ${number}` });
  await openApp(page, owner, '/deals');
  await getText(page, 'Deal 22').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(getText(page, 'Deal 1')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a second user sees a deal move without refreshing', async ({ page, owner }) => {
  const email = createEmail();
  await owner.post('/members', { email, role: 'member' });
  const deal = await owner.post('/deals', { title: 'Loft' });
  const { stages } = await getFirstRecord(owner, '/pipelines');
  await openApp(page, await signIn(email), '/deals');
  await expect(getText(getColumn(page, 'New'), 'Loft')).toBeVisible();
  await owner.patch(`/deals/${deal.id}`, { stageId: stages[1].id });
  await expect(getText(getColumn(page, 'Qualified'), 'Loft')).toBeVisible();
  await expect(getText(getColumn(page, 'New'), 'Loft')).toBeHidden();
});

test('a deal is created in a stage that was just added', async ({ page, owner }) => {
  await owner.post('/contacts', { firstName: 'Ana' });
  await openApp(page, owner, '/deals');
  await getButton(page, /^Sales/).click();
  await getButton(page, /Edit pipeline/).click();
  await getButton(page, 'Add stage').click();
  await getField(page, 'Stage 5').fill('Signing');
  await getButton(page, 'Save').click();
  await getButton(page, 'Add deal').click();
  await getField(page, 'Title').fill('Loft');
  await getField(page, 'Value').fill('35,00');
  await chooseOption(page, 'Contact', 'Ana');
  await chooseOption(page, 'Stage', 'Signing');
  await getButton(page, 'Save').click();
  await expect(getText(getColumn(page, 'Signing'), 'Loft')).toBeVisible();
  await expect
    .poll(() => getFirstRecord(owner, '/deals'))
    .toMatchObject({ value: '35.00', contactName: 'Ana' });
});

test('completing a task can be undone', async ({ page, owner }) => {
  await openApp(page, owner, '/tasks');
  await getButton(page, 'Add task').click();
  await getField(page, 'Title').fill('Call Dana');
  await getButton(page, 'Save').click();
  const checkbox = page.getByRole('checkbox', { name: 'Call Dana' });
  await checkbox.click();
  await expect(getText(page, 'Nothing to do')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(checkbox).toBeVisible();
  await expect.poll(async () => (await getFirstRecord(owner, '/tasks'))?.done).toBe(false);
});

test('deleting a contact can be undone', async ({ page, owner }) => {
  await owner.post('/contacts', { firstName: 'Ana' });
  await openApp(page, owner, '/contacts');
  await getText(page, 'Ana').click();
  await expect(getText(page, 'Cold lead')).toBeVisible();
  await getButton(page, 'More actions').click();
  await getText(page, 'Delete contact').click();
  await expect(getText(page, 'Add your first contact')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getText(page, 'Ana')).toBeVisible();
  await expect.poll(() => getFirstRecord(owner, '/contacts')).toBeTruthy();
});

test('a note appears on the timeline', async ({ page, owner }) => {
  const { id } = await owner.post('/contacts', { firstName: 'Ana' });
  await openApp(page, owner, `/contacts/${id}`);
  await getButton(page, 'Note').click();
  await getField(page, 'Note').fill('Wants a garden');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Note from Alex Kim')).toBeVisible();
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a close date keeps its day', async ({ page, owner }) => {
    const { id } = await owner.post('/deals', { title: 'Loft', closeDate: '2031-05-02' });
    await openApp(page, owner, `/deal-form/${id}`);
    await getButton(page, 'Close date: May 2, 2031').click();
    await getButton(page, 'Thursday May 1, 2031').click();
    await expect(getButton(page, 'Close date: May 1, 2031')).toBeVisible();
    await getButton(page, 'Save').click();
    await expect.poll(async () => (await owner.get(`/deals/${id}`)).closeDate).toBe('2031-05-01');
  });
});
