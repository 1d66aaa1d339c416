import { createEmail, createOrganization, openApp } from '../support/accounts';
import { serverUrl } from '../support/addresses';
import { startDealDrag } from '../support/board';
import {
  chooseOption,
  expect,
  getButton,
  getField,
  getText,
  openTab,
  test,
} from '../support/fixtures';
import { captureScreen, openDemo } from './capture';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await getField(page, 'Email').fill(createEmail());
  await captureScreen(page, 'sign-in');
  await getButton(page, /^Server/).click();
  await captureScreen(page, 'sign-in-server');
  await getButton(page, 'Email me a link').click();
  await captureScreen(page, 'sign-in-code');
  await getButton(page, 'Use another email').click();
  await getText(page, 'Zoe Quinn').click();
  await captureScreen(page, 'no-organization');
  await page.goto(`${serverUrl}/sign-up`);
  await captureScreen(page, 'web-sign-up');
});

test('organization picker', async ({ page }) => {
  const email = createEmail();
  await createOrganization(email, 'Kim & Partners');
  const owner = await createOrganization(email, 'Northside Coaching');
  await openApp(page, { ...owner, memberships: null });
  await getText(page, 'Northside Coaching').waitFor();
  await captureScreen(page, 'organization-picker');
  await getText(page, 'Northside Coaching').click();
  await getButton(page, /Northside Coaching/).click();
  await captureScreen(page, 'organization-sheet');
});

test('home, contacts and tasks', async ({ page }) => {
  await openDemo(page);
  await captureScreen(page, 'home');
  await getButton(page, /^Notifications/).click();
  await captureScreen(page, 'notifications');
  await getButton(page, 'Back').click();
  await openTab(page, 'More');
  await captureScreen(page, 'more');
  await getButton(page, 'Tasks').click();
  await getButton(page, 'Upcoming').click();
  await captureScreen(page, 'tasks');
  await getText(page, 'Draft the listing text').click();
  await captureScreen(page, 'task-form');
  await getButton(page, /^Contact:/).click();
  await captureScreen(page, 'contact-picker');
  await page.goto('/contacts');
  await captureScreen(page, 'contacts');
  await getText(page, 'Ana Álvarez').click();
  await captureScreen(page, 'contact');
  await openTab(page, 'Details');
  await captureScreen(page, 'contact-details');
  await openTab(page, 'Tasks');
  await captureScreen(page, 'contact-tasks');
  await openTab(page, 'Notes');
  await captureScreen(page, 'contact-notes');
  await getButton(page, 'Note').click();
  await captureScreen(page, 'note-form');
  await getButton(page, 'Back').click();
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'contact-menu');
  await getButton(page.getByRole('dialog'), 'Close').click();
  await getButton(page, 'Edit contact').click();
  await captureScreen(page, 'contact-form');
  await getButton(page, /^Tags/).click();
  await page.getByRole('dialog').getByRole('textbox').fill('se');
  await captureScreen(page, 'tag-picker');
  await getButton(page, 'Done').click();
  await getField(page, 'Email').fill('ana@');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await captureScreen(page, 'discard-dialog');
});

test('home with a meeting today', async ({ page, owner }) => {
  const startAt = new Date().toISOString();
  await owner.post('/home/dismiss-checklist');
  await owner.post('/tasks', { title: 'Call Ana', assigneeId: owner.user.id, dueAt: startAt });
  const videoUrl = 'https://meet.example.com/review';
  await owner.post('/meetings', { title: 'Offer review', startAt, videoUrl });
  await openApp(page, owner);
  await getText(page, 'Offer review').waitFor();
  await captureScreen(page, 'home-meeting');
});

test('deals', async ({ page }) => {
  await openDemo(page, '/deals');
  await openTab(page, 'Viewing');
  await captureScreen(page, 'board');
  await startDealDrag(page, 'Duplex, Pine Street');
  await page.mouse.move(200, 390, { steps: 4 });
  await captureScreen(page, 'board-drag');
  await page.mouse.up();
  await getText(page, '88 Cedar Court').click();
  await captureScreen(page, 'deal');
  await getButton(page, 'Edit deal').click();
  await captureScreen(page, 'deal-form');
  await chooseOption(page, 'Stage', 'Lost');
  await getButton(page, 'Price').click();
  await captureScreen(page, 'deal-form-lost');
  await getButton(page, /^Close date/).click();
  await captureScreen(page, 'date-picker');
  await page.goto('/deals');
  await getButton(page, 'Filter').click();
  await captureScreen(page, 'board-filter');
  await getButton(page, 'Done').click();
  await getButton(page, /^Buyers/).click();
  await captureScreen(page, 'pipeline-menu');
  await getButton(page, /Edit pipeline/).click();
  await captureScreen(page, 'pipeline-form');
});

test('offline and sync issues', async ({ page, context }) => {
  const owner = await createOrganization();
  await owner.post('/custom-fields', { recordType: 'contact', label: 'Area', valueType: 'text' });
  const { id } = await owner.post('/contacts', { firstName: 'Kenji', company: 'Mori' });
  await openApp(page, owner, '/contacts');
  await getText(page, 'Kenji').click();
  await getButton(page, 'Edit contact').click();
  await getField(page, 'Area').fill('Old town');
  await context.setOffline(true);
  await getField(page, 'Company').fill('Mori & Sons');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Edit contact')).toBeVisible();
  await getButton(page, 'Back').click();
  await captureScreen(page, 'offline');
  await getButton(page, 'View').click();
  await captureScreen(page, 'sync-waiting');
  await getButton(page, 'Back').click();
  await owner.patch(`/contacts/${id}`, {
    company: 'Mori Holdings',
    customValues: { area: 'Docks' },
  });
  await context.setOffline(false);
  await expect(getText(page, '1 change needs your attention')).toBeVisible();
  await getButton(page, 'View').click();
  await captureScreen(page, 'sync-issues');
});

test('a refused edit and offline search', async ({ page, owner, context }) => {
  const { id } = await owner.post('/contacts', { firstName: 'Kenji' });
  await openApp(page, owner, `/contacts/${id}`);
  await getButton(page, 'Edit contact').click();
  await context.setOffline(true);
  await getField(page, 'Company').fill('Mori & Sons');
  await getButton(page, 'Save').click();
  await getButton(page, 'Edit contact').waitFor();
  await getButton(page, 'Back').click();
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('ken');
  await captureScreen(page, 'search-offline');
  await owner.delete(`/contacts/${id}`);
  await context.setOffline(false);
  await getText(page, '1 change needs your attention').waitFor();
  await getButton(page, 'View').click();
  await captureScreen(page, 'sync-refused');
});

test('an unreachable server after sign-in', async ({ page, owner }) => {
  await page.route(`${serverUrl}/**`, (route) => route.abort());
  await openApp(page, { ...owner, memberships: null });
  await captureScreen(page, 'sign-in-unreachable');
});

test('a board without deals in its first stages', async ({ page, owner }) => {
  const [{ stages }] = (await owner.get('/pipelines')).results;
  await owner.post('/deals', { title: 'Loft', stageId: stages[2].id });
  await openApp(page, owner, '/deals');
  await expect(getText(page, 'Loft')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'board-later-stage');
});
