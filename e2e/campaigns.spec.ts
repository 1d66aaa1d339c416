import { type Account, openApp, signIn } from './support/accounts';
import {
  chooseOption,
  expect,
  getButton,
  getField,
  getText,
  openTab,
  test,
} from './support/fixtures';
import { addProvider } from './support/providers';

async function prepareEmailSending(owner: Account) {
  await owner.patch('/organization', { address: '1 Main Street', timeZone: 'Asia/Tokyo' });
  await owner.post('/contacts', { firstName: 'Ana', email: 'ana@example.com', tags: ['buyer'] });
  return addProvider(owner, 'email');
}

const DRAFT = { audienceTag: 'buyer', subject: 'News', body: '<p>Hello</p>' };

test('acceptance 7: an SMS of 500 characters is refused with the 480 limit', async ({
  page,
  owner,
}) => {
  await openApp(page, owner, '/campaigns');
  await getButton(page, 'New campaign').click();
  await getButton(page, 'SMS').click();
  await getField(page, 'Message').fill('a'.repeat(500));

  await getButton(page, 'Save draft').click();

  await expect(getText(page, 'An SMS can have at most 480 characters.')).toBeVisible();
  await expect(getText(page, '500 / 480 · 4 segments')).toBeVisible();
  expect((await owner.get('/campaigns')).results).toEqual([]);
});

test('an email written in the editor reaches the audience and reports it live', async ({
  page,
  owner,
}) => {
  const mailbox = await prepareEmailSending(owner);
  await owner.post('/contacts', { firstName: 'Lucas', tags: ['buyer'] });
  await openApp(page, owner, '/campaigns');
  await getButton(page, 'New campaign').click();
  await chooseOption(page, 'Audience tag', 'buyer');
  await expect(getButton(page, '1 excluded')).toBeVisible();
  await getField(page, 'Subject').fill('New homes');
  await getButton(page, 'Edit Message').click();
  await getField(page, 'Message').fill('Hello');
  await getButton(page.getByRole('dialog'), 'Insert First name').click();
  await getButton(page, 'Done').click();
  await expect(getText(page, 'Hello{First name}')).toBeVisible();
  await getField(page, 'If {First name} is blank').fill('friend');
  await getButton(page, 'Review and send').click();

  await getButton(page, 'Send or schedule').click();
  await getButton(page, 'Send now').click();

  await expect(getButton(page, 'Delivered: 1')).toBeVisible();
  const emails = await mailbox.listReceived();
  expect(emails).toMatchObject([{ to: ['ana@example.com'], subject: 'New homes' }]);
  expect(emails[0].text).toContain('HelloAna');
  expect((await owner.get('/campaigns')).results[0].body).toContain('Hello{{firstName|friend}}');
});

test('a campaign is scheduled in the time zone of the organization', async ({ page, owner }) => {
  await prepareEmailSending(owner);
  const { id } = await owner.post('/campaigns', DRAFT);
  await openApp(page, await signIn(owner.email), `/campaigns/${id}`);

  await getButton(page, 'Send or schedule').click();
  await openTab(page, 'Later');
  await getButton(page, 'Schedule').click();

  await expect(getText(page, /^Goes out .*9:00\sAM \(Asia\/Tokyo\)$/)).toBeVisible();
  expect((await owner.get(`/campaigns/${id}`)).scheduledAt).toContain('T00:00:00');
});

test('a draft that was edited offline cannot be sent until it has synced', async ({
  page,
  context,
  owner,
}) => {
  const { id } = await owner.post('/campaigns', DRAFT);
  await openApp(page, owner, `/campaigns/${id}`);
  await getButton(page, 'Edit campaign').click();
  await context.setOffline(true);
  await getField(page, 'Subject').fill('Corrected news');
  await getButton(page, 'Review and send').click();

  await getButton(page, 'Send or schedule').click();

  await expect(getText(page, 'Offline — try again')).toBeVisible();
  await expect(getButton(page, 'Send now')).toBeHidden();
});
