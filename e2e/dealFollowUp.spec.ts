import { openApp } from './support/accounts';
import { startDealDrag } from './support/board';
import { chooseOption, expect, getButton, getField, getText, test } from './support/fixtures';

test('dropping a deal on Lost asks for the reason', async ({ page, owner }) => {
  await owner.post('/deals', { title: 'Plot', status: 'lost', lostReason: 'Outbid' });
  const deal = await owner.post('/deals', { title: 'Loft' });
  await openApp(page, owner, '/deals');
  await startDealDrag(page, 'Loft');
  await page.mouse.move(100, 800, { steps: 5 });
  await page.mouse.up();
  await getButton(page.getByRole('dialog'), 'Outbid').click();
  await getButton(page, 'Mark as lost').click();
  await expect
    .poll(() => owner.get(`/deals/${deal.id}`))
    .toMatchObject({ status: 'lost', lostReason: 'Outbid' });
});

test('undoing a reopening restores the lost reason', async ({ page, owner }) => {
  const deal = await owner.post('/deals', { title: 'Loft', status: 'lost', lostReason: 'Outbid' });
  await openApp(page, owner, `/deals/${deal.id}`);
  await getButton(page, 'Reopen').click();
  await getButton(page, 'Qualified').click();
  await expect.poll(() => owner.get(`/deals/${deal.id}`)).toMatchObject({ lostReason: '' });
  await getButton(page, 'Undo').click();
  await expect.poll(() => owner.get(`/deals/${deal.id}`)).toMatchObject({ lostReason: 'Outbid' });
});

test('completing the last open task of a deal asks for the next', async ({ page, owner }) => {
  const deal = await owner.post('/deals', { title: 'Loft' });
  for (const title of ['Call', 'Visit']) await owner.post('/tasks', { title, dealId: deal.id });
  await openApp(page, owner, `/deals/${deal.id}`);
  await page.getByRole('checkbox', { name: 'Call' }).click();
  await getButton(page, /^Visit/).click();
  await page.getByRole('switch', { name: 'Done' }).click();
  await getButton(page, 'Save').click();
  await expect(getText(page, 'No next task')).toBeVisible();
  await getButton(page, 'Add next task').click();
  await getField(page, 'Title').fill('Send the offer');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('checkbox', { name: 'Send the offer' })).toBeVisible();
  await expect(getText(page, 'No next task')).toBeHidden();
});

test('a repeating task completed twice offline gets one successor', async ({
  page,
  context,
  owner,
}) => {
  const deal = await owner.post('/deals', { title: 'Loft' });
  await openApp(page, owner, `/deals/${deal.id}`);
  await getButton(page, 'Add task').click();
  await getField(page, 'Title').fill('Call');
  await chooseOption(page, 'Repeat', 'Weekly');
  await getField(page, 'Every').fill('2');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('img', { name: 'Repeats every 2 weeks' })).toBeVisible();
  await context.setOffline(true);
  const checkboxes = page.getByRole('checkbox', { name: 'Call' });
  for (const checked of [true, false, true]) {
    await checkboxes.click();
    await expect(checkboxes).toBeChecked({ checked });
  }
  await context.setOffline(false);
  await expect(checkboxes).toHaveCount(2);
  await expect.poll(async () => (await owner.get('/tasks?done=false')).results).toHaveLength(1);
});
