import { act, fireEvent, screen } from '@testing-library/react-native';

import { createEnvironment } from '../../testing/environment';
import { advanceTime, openLink, renderApp, typeText } from '../../testing/renderApp';
import * as syncStatusModule from '../components/common/SyncStatus';
import * as linkedTextModule from '../components/inbox/LinkedText';

const IDS = ['Ana', 'Dana', 'Omar', 'Zoe'];

// Every record's row renders one SyncStatus, and every message's bubble one LinkedText.
const rowSpy = jest.spyOn(syncStatusModule, 'SyncStatus');
const bubbleSpy = jest.spyOn(linkedTextModule, 'LinkedText');
const listRenderedRows = () => rowSpy.mock.calls.map(([{ recordId }]) => recordId);
const listRenderedBubbles = () => bubbleSpy.mock.calls.map(([{ text }]) => text);

let environment, server;

async function openScreen(path) {
  await renderApp(environment);
  await openLink(path);
  await advanceTime();
  rowSpy.mockClear();
  bubbleSpy.mockClear();
}

async function emitEvent(event) {
  act(() => environment.sockets.at(-1).emitEvent(event));
  await advanceTime();
}

async function changeRecord(resource, values) {
  server.saveRecord(resource, values);
  await emitEvent({ type: 'record.changed', resource });
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 11, 9) });
  environment = await createEnvironment();
  server = environment.server;
});
afterEach(() => jest.clearAllTimers());

describe('contact list', () => {
  beforeEach(async () => {
    // The list is ordered by score, and the in-memory server returns records as they were saved.
    IDS.forEach((id, index) =>
      server.saveRecord('contacts', { id, firstName: id, company: 'Acme', score: 90 - index }),
    );
    await openScreen('contacts');
  });

  it('renders only the changed row', async () => {
    await changeRecord('contacts', { id: 'Dana', company: 'Whitfield' });
    expect(listRenderedRows()).toEqual(['Dana']);
  });

  it('renders no row for a keystroke that keeps the matches', async () => {
    await typeText('Name, email, phone or company', 'acm');
    await advanceTime();
    expect([listRenderedRows(), screen.queryAllByText('Zoe').length]).toEqual([[], 1]);
  });
});

describe('task list', () => {
  beforeEach(async () => {
    const dueAt = new Date(2027, 0, 11, 15).toISOString();
    IDS.forEach((id) => server.saveRecord('tasks', { id, title: id, dueAt, assigneeId: 'user-1' }));
    await openScreen('tasks');
  });

  it('renders only the changed row', async () => {
    await changeRecord('tasks', { id: 'Dana', title: 'Call Dana' });
    expect(listRenderedRows()).toEqual(['Dana']);
  });

  it('renders no other row when a task is completed', async () => {
    fireEvent.press(screen.getByRole('checkbox', { name: 'Dana' }));
    await advanceTime();
    expect([listRenderedRows(), screen.queryByText('Dana')]).toEqual([[], null]);
  });

  it('shows an edit before storage or the server has answered', async () => {
    fireEvent.press(screen.getByRole('checkbox', { name: 'Dana' }));
    expect(screen.queryByText('Dana')).toBeNull();
    await advanceTime();
  });
});

describe('board', () => {
  const stages = ['Lead', 'Offer'].map((id, order) => ({
    id,
    name: id,
    order,
    probability: 50,
    kind: 'open',
  }));

  async function changeDeal(values) {
    server.saveRecord('deals', values);
    publishBoard();
    await emitEvent({ type: 'record.changed', resource: 'deals' });
  }

  function publishBoard() {
    const boardStages = stages.map((stage) => {
      const deals = server.listRecords('deals').filter(({ stageId }) => stageId === stage.id);
      const copies = deals.map((deal) => ({ ...deal }));
      return { ...stage, count: deals.length, totals: [], deals: copies, nextCursor: null };
    });
    server.documents.set('/pipelines/sales/board', { id: 'sales', stages: boardStages });
  }

  beforeEach(async () => {
    server.saveRecord('pipelines', { id: 'sales', name: 'Sales', stages });
    IDS.forEach((id, index) =>
      server.saveRecord('deals', { id, title: id, stageId: stages[index % 2].id }),
    );
    publishBoard();
    await openScreen('deals');
  });

  it('renders only the changed card', async () => {
    await changeDeal({ id: 'Dana', value: '500' });
    expect(listRenderedRows()).toEqual(['Dana']);
  });

  it('renders only the card that moved to another stage', async () => {
    await changeDeal({ id: 'Omar', stageId: 'Offer' });
    expect(listRenderedRows()).toEqual(['Omar']);
  });
});

describe('inbox', () => {
  const createMessage = (body) => ({
    id: body,
    body,
    channel: 'chat',
    direction: 'in',
    status: 'delivered',
    senderName: 'Ana',
    subject: '',
    quotedBody: '',
    attachments: [],
    sentAt: new Date(2027, 0, 11, 8).toISOString(),
  });
  const publishMessages = (...bodies) =>
    server.documents.set('/threads/Ana/messages', {
      results: bodies.map(createMessage),
      nextCursor: null,
    });

  beforeEach(() => {
    IDS.forEach((id, index) => {
      const lastMessageAt = new Date(2027, 0, 11, 8 - index).toISOString();
      const values = { contactName: id, channel: 'chat', preview: 'Hello', lastMessageAt };
      server.saveRecord('threads', { id, ...values });
    });
    publishMessages('Second', 'First');
  });

  it('renders only the changed row', async () => {
    await openScreen('inbox');
    await changeRecord('threads', { id: 'Dana', isUnread: true });
    expect(listRenderedRows()).toEqual(['Dana']);
  });

  it('renders no row for a keystroke that keeps the matches', async () => {
    await openScreen('inbox');
    await typeText(/^Search/, 'hel');
    await advanceTime();
    expect([listRenderedRows(), screen.queryAllByText('Zoe').length]).toEqual([[], 1]);
  });

  it('renders no bubble for a keystroke in the composer', async () => {
    await openScreen('threads/Ana');
    await typeText('Message', 'H');
    await advanceTime();
    expect([listRenderedBubbles(), screen.queryAllByText('First').length]).toEqual([[], 1]);
  });

  it('renders only the bubble of a new message', async () => {
    await openScreen('threads/Ana');
    publishMessages('Third', 'Second', 'First');
    server.saveRecord('threads', { id: 'Ana', preview: 'Third' });
    await emitEvent({ type: 'message.new' });
    expect(listRenderedBubbles()).toEqual(['Third']);
  });
});
