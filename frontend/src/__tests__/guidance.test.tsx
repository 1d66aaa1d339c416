import { fireEvent, screen } from '@testing-library/react-native';

import { createEnvironment, createMembership } from '../../testing/environment';
import { advanceTime, openLink, pressButton, renderApp, typeText } from '../../testing/renderApp';

async function openScreen(path, { role = 'owner', records = {}, documents = {} } = {}) {
  const environment = await createEnvironment({ memberships: [createMembership(role)] });
  const { server } = environment;
  for (const [name, values] of Object.entries(records)) server.saveRecord(name, values);
  for (const [url, body] of Object.entries(documents)) server.documents.set(url, body);
  await renderApp(environment);
  await openLink(path);
  await advanceTime();
  return server;
}

async function pressText(text) {
  fireEvent.press(screen.getByText(text));
  await advanceTime();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('an inserted workflow step', () => {
  const action = { type: 'add_tag', label: 'Add a tag', icon: 'tag', parameters: [] };
  const catalog = { triggers: [], steps: [], conditionFields: [], mergeFields: [], recipes: [] };
  const documents = {
    '/workflow-catalog': catalog,
    '/actions': { results: [action] },
    '/workflow-checks': {
      problems: [
        { stepIndex: null, message: 'Trigger is required' },
        { stepIndex: 0, message: 'Tag is required' },
      ],
    },
  };

  beforeEach(async () => {
    await openScreen('workflow-editor', { documents });
    await pressButton('Add a step');
    await pressText('Add a tag');
    await advanceTime();
  });

  it('shows no error while it is expanded', () => {
    expect(screen.queryAllByText(/is required/)).toHaveLength(0);
  });

  it('shows its error once it is collapsed', async () => {
    await pressText('Add a tag');
    expect(screen.queryByText('Tag is required')).not.toBeNull();
  });

  it('shows its error after a failed submission', async () => {
    await typeText('Name', '');
    await pressButton('Save');
    expect(screen.queryByText('Tag is required')).not.toBeNull();
  });
});

it("fills in a service's address without a request", async () => {
  const documents = { '/providers': { results: [] } };
  const { requests } = await openScreen('provider-form/payments', { documents });
  const requestCount = requests.length;
  await pressButton('Stripe');
  expect(screen.getByLabelText('API address').props.value).toBe('https://api.stripe.com');
  expect(requests).toHaveLength(requestCount);
});

it('lists a task that was just added without a due date', async () => {
  await openScreen('tasks');
  await pressButton('Add task');
  await typeText('Title', 'Order signs');
  await pressButton('Clear Due');
  await pressButton('Save');
  expect(screen.queryByText('Order signs')).not.toBeNull();
});

it.each([
  ['owner', false, 1, 1],
  ['member', false, 1, 0],
  ['owner', true, 0, 0],
])(
  'for the role %s and canTranscribe %s, the recorder has %d warnings and %d setup links',
  async (role, canTranscribe, warningCount, linkCount) => {
    await openScreen('meetings/visit/record', {
      role,
      records: { meetings: { id: 'visit', title: 'Visit' } },
      documents: { '/ai/settings': { canTranscribe } },
    });
    expect(screen.queryAllByText(/no transcript/)).toHaveLength(warningCount);
    expect(screen.queryAllByText('Set up')).toHaveLength(linkCount);
  },
);

it.each([
  ['workflow', ['tags'], ['VIP'], 'Tag added: VIP', 'By a workflow'],
  ['api', ['tags'], [], 'Tags changed', 'By Leo'],
  ['api', ['phone', 'tags'], ['VIP'], 'Details changed · Tag added: VIP', 'By Leo'],
  ['api', ['phone'], [], 'Details changed', 'By Leo'],
])(
  'the timeline describes a %s update of %j that adds %j as "%s", "%s"',
  async (source, fields, addedTags, title, subtitle) => {
    const entry = {
      ...{ id: 'update', type: 'contact.updated', resource: 'contacts', recordId: 'ana' },
      ...{
        source,
        actorName: 'Leo',
        data: { fields, addedTags },
        createdAt: '2027-01-01T00:00:00Z',
      },
    };
    await openScreen('contacts/ana', {
      records: { contacts: { id: 'ana', firstName: 'Ana' } },
      documents: { '/contacts/ana/timeline': { results: [entry], nextCursor: null } },
    });
    expect(screen.queryByText(title)).not.toBeNull();
    expect(screen.queryByText(subtitle)).not.toBeNull();
  },
);

it.each([
  [true, 0],
  [false, 1],
])('a tag with isChanging %s has %d menu buttons', async (isChanging, expectedCount) => {
  const tag = { id: 'VIP', name: 'VIP', contactCount: 6000, references: [], isChanging };
  await openScreen('tags', { documents: { '/tags/usage': { results: [tag], nextCursor: null } } });
  expect(screen.queryByText('VIP')).not.toBeNull();
  expect(screen.queryAllByRole('button', { name: /VIP/ })).toHaveLength(expectedCount);
});
