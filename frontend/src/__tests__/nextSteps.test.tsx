import { act, fireEvent, screen } from '@testing-library/react-native';

import { createEnvironment, createMembership } from '../../testing/environment';
import { advanceTime, openLink, renderApp } from '../../testing/renderApp';

const ANA = { id: 'ana', firstName: 'Ana', email: 'ana@example.com' };
const MAILBOX = { emailAddress: '', smsNumber: '', error: '', oauthServerNames: ['Mail'] };

async function openScreen(path, { role = 'owner', records = {}, documents = {} } = {}) {
  const environment = await createEnvironment({ memberships: [createMembership(role)] });
  const { server } = environment;
  Object.entries({ contacts: ANA, ...records }).forEach(([name, values]) =>
    server.saveRecord(name, values),
  );
  Object.entries({ '/mailbox': MAILBOX, ...documents }).forEach(([url, body]) =>
    server.documents.set(url, body),
  );
  await renderApp(environment);
  await openLink(path);
  await advanceTime();
  return environment;
}

async function pressText(text) {
  fireEvent.press(screen.getByText(text));
  await advanceTime();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('a draft campaign', () => {
  const records = { campaigns: { id: 'spring', subject: 'Spring', channel: 'email' } };

  it('offers an owner the missing provider and postal address', async () => {
    await openScreen('campaigns/spring', { records });
    expect(screen.getByText('Set up')).toBeTruthy();
    expect(screen.getByText('Add')).toBeTruthy();
  });

  it('links a member to no admin screen', async () => {
    await openScreen('campaigns/spring', { records, role: 'member' });
    expect(screen.getByText(/must show your postal address/)).toBeTruthy();
    expect(screen.queryAllByText(/^(Add|Set up)$/)).toEqual([]);
  });
});

it.each([
  ['', [], 1],
  ['IBAN 123', [], 0],
  ['', [{ kind: 'payments', hasWebhookSecret: false }], 1],
  ['', [{ kind: 'payments', hasWebhookSecret: true }], 0],
])(
  'with bank instructions "%s" and providers %j, an invoice has %d payment warnings',
  async (bankInstructions, results, expectedCount) => {
    await openScreen('invoices/first/send', {
      records: { invoices: { id: 'first', contactId: 'ana', currency: 'USD' } },
      documents: { '/finance/settings': { bankInstructions }, '/providers': { results } },
    });
    expect(screen.queryAllByText(/how to pay/)).toHaveLength(expectedCount);
  },
);

it.each(['proposal', 'invoice'])("starts a deal's %s with its value and currency", async (kind) => {
  const deals = { id: 'audit', title: 'Audit', value: '8000.00', currency: 'EUR' };
  await openScreen('deals/audit', { records: { deals } });
  await openLink(`${kind}-form?contactId=ana&dealId=audit`);
  expect(screen.getByText('1 × €8,000.00')).toBeTruthy();
});

it('keeps an empty proposal in its form instead of opening the review', async () => {
  await openScreen('proposal-form?contactId=ana');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Audit');
  await pressText('Review and send');
  expect(screen.getByText('Write the proposal or add an item')).toBeTruthy();
});

it("opens the contact's form from a channel without an address", async () => {
  const invoices = { id: 'first', contactId: 'ana', currency: 'USD' };
  await openScreen('invoices/first/send', { records: { invoices } });
  await pressText('Text message');
  expect(screen.getByLabelText('Phone')).toBeTruthy();
});

it('invites the signer from a contract that they cannot open yet', async () => {
  const file = { id: 'file', name: 'Terms.pdf', contentType: 'application/pdf', sizeBytes: 1 };
  const contract = { id: 'terms', title: 'Terms', contactId: 'ana', contactName: 'Ana', file };
  const { server } = await openScreen('contracts/terms', {
    documents: {
      '/contracts/terms': { ...contract, status: 'sent', createdAt: '2027-01-01T00:00:00Z' },
      '/contacts/ana/portal-invitation': { status: 'none', email: '' },
    },
  });
  await pressText('Invite');
  expect(server.requests).toContainEqual(
    expect.objectContaining({ method: 'POST', url: '/contacts/ana/portal-invitation' }),
  );
});

it('links a failed transcript to the AI provider', async () => {
  const recording = { id: 'call', transcriptStatus: 'failed', segments: [], durationSeconds: 4 };
  await openScreen('recordings/call', {
    documents: { '/recordings/call': recording, '/providers': { results: [] } },
  });
  await pressText('Set up the AI provider');
  expect(screen.getByLabelText('Transcription model')).toBeTruthy();
});

it('links a site without a published page to the editor', async () => {
  await openScreen('sites/shop', {
    records: {
      sites: { id: 'shop', name: 'Shop', published: true },
      pages: { id: 'home', siteId: 'shop', path: '/', title: 'Welcome' },
    },
  });
  await pressText('Edit page');
  expect(screen.getByText('Publish')).toBeTruthy();
});

it('shows the public link on a saved booking page', async () => {
  const page = { id: 'intro', title: 'Intro', publicUrl: 'https://onefold.test/book/intro' };
  await openScreen('booking-page-form/intro', { records: { 'booking-pages': page } });
  expect(screen.getByText('onefold.test/book/intro')).toBeTruthy();
});

it("prefills the mailbox address with the user's email", async () => {
  await openScreen('mailbox');
  expect(screen.getByDisplayValue('maya@example.com')).toBeTruthy();
});

it("starts a proposal from a contact's menu", async () => {
  await openScreen('contacts/ana');
  fireEvent.press(screen.getByLabelText('More actions'));
  await advanceTime();
  await pressText('New proposal');
  expect(screen.getByText('Review and send')).toBeTruthy();
});

it("opens a message to a submission's contact from Reply", async () => {
  const submission = { id: 'brief', contactId: 'ana', contactName: 'Ana', fields: [] };
  await openScreen('submissions/brief', { documents: { '/submissions/brief': submission } });
  await pressText('Reply');
  expect(screen.getByLabelText('Subject')).toBeTruthy();
});

describe('a new workflow', () => {
  const createDefinition = (type, label, ...parameters) => ({
    ...{ type, label, icon: 'plus', options: [], records: [] },
    parameters: parameters.map((parameter) => ({ options: [], ...parameter })),
  });
  const documents = {
    '/workflow-catalog': {
      triggers: [createDefinition('form.submitted', 'A form is submitted')],
      ...{ steps: [], recipes: [], mergeFields: [], conditionFields: [] },
    },
    '/actions': {
      results: [
        createDefinition('create_task', 'Create a task', {
          name: 'dueAt',
          kind: 'dateTime',
          label: 'Due',
        }),
        createDefinition('add_tag', 'Add a tag', { name: 'tag', kind: 'text', label: 'Tag' }),
      ],
    },
    '/tags': { results: [{ id: 'vip', name: 'VIP', contactCount: 1 }], nextCursor: null },
  };

  async function addStep(label) {
    fireEvent.press(screen.getByLabelText('Add a step'));
    await advanceTime();
    await pressText(label);
  }

  beforeEach(() => openScreen('workflow-editor', { documents }));

  it('is named after its trigger', async () => {
    await pressText('Choose a trigger');
    await pressText('A form is submitted');
    expect(screen.getByDisplayValue('A form is submitted')).toBeTruthy();
  });

  it('keeps a typed name when the trigger changes', async () => {
    fireEvent.changeText(screen.getByLabelText('Name'), 'Leads');
    await pressText('Choose a trigger');
    await pressText('A form is submitted');
    expect(screen.getByDisplayValue('Leads')).toBeTruthy();
  });

  it('gives a task step a due time', async () => {
    await addStep('Create a task');
    expect(screen.getByLabelText(/^Due: .*1 hour/)).toBeTruthy();
  });

  it('suggests existing tags in a tag step', async () => {
    await addStep('Add a tag');
    await pressText('Tag');
    expect(screen.getByText('VIP')).toBeTruthy();
  });
});

it('shows a note saved offline on the timeline', async () => {
  const environment = await openScreen('contacts/ana');
  act(() => environment.setConnected(false));
  await pressText('Note');
  fireEvent.changeText(screen.getByDisplayValue(''), 'Prefers mornings');
  await pressText('Save');
  expect(screen.getByText('Note from Maya Chen')).toBeTruthy();
});

it.each([
  ['maya', 1],
  ['Maya Chen', 0],
])('with the name "%s", Home has %d name prompts', async (displayName, expectedCount) => {
  const environment = await createEnvironment();
  environment.server.user.displayName = displayName;
  await renderApp(environment);
  expect(screen.queryAllByText('Add name')).toHaveLength(expectedCount);
});

it.each([
  ['send_email', 1],
  ['send_sms', 0],
])('a workflow with a %s step has %d postal address notices', async (type, expectedCount) => {
  const catalog = { triggers: [], steps: [], conditionFields: [], mergeFields: [], recipes: [] };
  await openScreen('workflow-editor/welcome', {
    records: { workflows: { id: 'welcome', name: 'Welcome', steps: [{ type, params: {} }] } },
    documents: { '/workflow-catalog': catalog, '/actions': { results: [] } },
  });
  expect(screen.getByDisplayValue('Welcome')).toBeTruthy();
  expect(screen.queryAllByText(/must show your postal address/)).toHaveLength(expectedCount);
});

describe('a workflow that sends email without a postal address', () => {
  const catalog = { triggers: [], steps: [], conditionFields: [], mergeFields: [], recipes: [] };
  const step = { type: 'send_email', params: {} };
  const run = { id: 'run', status: 'failed', stopReason: '', startedAt: '2027-01-10T09:00:00Z' };
  const options = {
    records: { workflows: { id: 'welcome', name: 'Welcome', steps: [step] } },
    documents: {
      '/workflow-catalog': catalog,
      '/actions': { results: [] },
      '/regions': { countries: [], currencies: [], timeZones: [] },
      '/workflow-runs/run': { ...run, steps: [{ ...step, status: 'failed' }] },
    },
  };

  it('says so in the list', async () => {
    await openScreen('workflows', options);
    expect(screen.getByText('Needs your postal address')).toBeTruthy();
  });

  it('leads from a failed run to the address form', async () => {
    await openScreen('workflow-runs/run', options);
    await pressText('Add');
    expect(screen.getByLabelText('Postal address')).toBeTruthy();
  });
});
