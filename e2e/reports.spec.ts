import { openApp } from './support/accounts';
import { expect, getButton, getText, openTab, test } from './support/fixtures';

test('a funnel stage opens the deals that reached it', async ({ page, owner }) => {
  await owner.post('/deals', { title: 'Plot' });
  await owner.post('/deals', { title: 'Loft', value: '100', status: 'won' });
  await owner.post('/deals', { title: 'Barn', value: '50', currency: 'EUR', status: 'won' });
  await openApp(page, owner, '/reports');
  await getButton(page, 'Qualified: 2 deals · €50 + $100').click();
  await expect(page.getByRole('button', { name: /^(Plot|Loft|Barn)/ })).toHaveText([
    /Barn/,
    /Loft/,
  ]);
});

test('a lost reason opens its deals, within the chosen dates', async ({ page, owner }) => {
  await owner.post('/deals', { title: 'Plot', status: 'lost' });
  await owner.post('/deals', { title: 'Loft', status: 'lost', lostReason: 'Price' });
  await openApp(page, owner, '/reports');
  await openTab(page, 'Won and lost');
  await getButton(page, /^Price: 1/).click();
  await expect(page.getByRole('button', { name: /^(Plot|Loft)/ })).toHaveText([/Loft/]);
  await getButton(page, 'Back').click();
  await getButton(page, /^Dates/).click();
  await getButton(page, /^Last year/).click();
  await expect(getText(page, 'No deals won or lost')).toBeVisible();
});

test('a source opens its contacts', async ({ page, owner }) => {
  await owner.post('/contacts', { firstName: 'Ana', source: 'Referral' });
  await owner.post('/contacts', { firstName: 'Tom' });
  await openApp(page, owner, '/reports');
  await openTab(page, 'Leads');
  await getButton(page, /^Referral: 1/).click();
  await expect(page.getByRole('button', { name: /Ana|Tom/ })).toHaveText([/Ana/]);
});

test('the activity of a member leads to each record', async ({ page, owner }) => {
  await owner.post('/tasks', { title: 'Order signs', done: true });
  await openApp(page, owner, '/reports');
  await openTab(page, 'Activity');
  await getButton(page, 'Alex Kim: 1').click();
  await getButton(page, /^Order signs/).click();
  await expect(page.getByRole('switch', { name: 'Done' })).toBeChecked();
});
