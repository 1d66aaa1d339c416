import { act, fireEvent, screen } from '@testing-library/react-native';
import moment from 'moment';
import { AppState } from 'react-native';

import { createFakeSubscription } from '../../../dev/testing/fakeSubscription';
import { createErrorReply } from '../../../dev/testing/memoryServer';
import { createEnvironment, createMembership } from '../../testing/environment';
import { advanceTime, openLink, pressButton, renderApp, typeText } from '../../testing/renderApp';

async function signIn() {
  await typeText('Email', 'maya@example.com');
  await pressButton('Email me a link');
  await typeText('6-digit code', '123456');
  for (let step = 0; step < 3; step += 1) await advanceTime();
}

async function renderContacts(...names) {
  const environment = await createEnvironment();
  names.forEach((name) => environment.server.saveRecord('contacts', { id: name, firstName: name }));
  await renderApp(environment);
  await openLink('contacts');
  return environment;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('sign-in', () => {
  const memberships = [createMembership(), createMembership('admin', 'org-2', 'Fern Coaching')];

  it('says so when the user has no organization', async () => {
    await renderApp(await createEnvironment({ memberships: [], isSignedIn: false }));
    await signIn();
    expect(screen.getByText('No organisation; ask your admin or sign up on the web.')).toBeTruthy();
  });

  it('asks which of several organizations to open', async () => {
    await renderApp(await createEnvironment({ memberships, isSignedIn: false }));
    await signIn();
    expect(screen.getByText('Choose an organisation')).toBeTruthy();
  });

  it('reopens the last organization', async () => {
    const environment = await createEnvironment({ memberships, isSignedIn: false });
    environment.server.user.lastOrgId = 'org-2';
    await renderApp(environment);
    await signIn();
    expect(screen.getByText('Fern Coaching')).toBeTruthy();
  });

  it('offers Google only where the server has a client id', async () => {
    const environment = await createEnvironment({ isSignedIn: false });
    environment.server.documents.set('/auth/options', {
      googleClientIds: { ios: '', android: 'id' },
    });
    await renderApp(environment);
    expect(screen.queryByText('Continue with Google')).toBeNull();
  });
});

it('starts on becoming active if the launch could not read the token', async () => {
  const environment = await createEnvironment();
  jest.spyOn(environment.services.tokenStorage, 'getToken').mockRejectedValueOnce(new Error());
  AppState.addEventListener.mockClear();
  await renderApp(environment);
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  for (let step = 0; step < 4; step += 1) await advanceTime();
  expect(screen.getByText('Harbor Realty')).toBeTruthy();
});

it("shows a contact's new name in the inbox", async () => {
  const environment = await createEnvironment();
  const { server, sockets } = environment;
  const lastMessageAt = new Date().toISOString();
  server.saveRecord('threads', { id: 'thread-1', contactName: 'Ana', lastMessageAt });
  await renderApp(environment);
  await openLink('inbox');
  server.saveRecord('threads', { id: 'thread-1', contactName: 'Anabel' });
  act(() => sockets.at(-1).emitEvent({ type: 'record.changed', resource: 'contacts' }));
  await advanceTime();
  expect(screen.getByText('Anabel')).toBeTruthy();
});

it.each([
  ['past_due', 'Read-only: a payment is past due'],
  ['inactive', 'Read-only: the subscription is inactive'],
])('shows the banner of a subscription that is %s', async (status, message) => {
  const environment = await createEnvironment();
  const openManage = jest.fn(async () => undefined);
  environment.services.createSubscriptionService = () => createFakeSubscription(status, openManage);
  await renderApp(environment);
  expect(screen.getByText(message)).toBeTruthy();
  fireEvent.press(screen.getByText('Manage'));
  expect(openManage).toHaveBeenCalled();
});

describe('contacts', () => {
  it('searches the stored working set after an offline restart', async () => {
    const environment = await renderContacts('Álvaro', 'Dana');
    screen.unmount();
    environment.setConnected(false);
    await renderApp(environment);
    await openLink('contacts');
    await typeText('Name, email, phone or company', 'alvaro');
    expect([screen.queryAllByText('Álvaro').length, screen.queryAllByText('Dana').length]).toEqual([
      1, 0,
    ]);
  });

  it("keeps showing a cached contact after a proxy's 404", async () => {
    const { server } = await renderContacts('Ana');
    server.readFaults.set('/contacts/Ana', { status: 404, data: '404 page not found' });
    await openLink('contacts/Ana');
    expect(screen.getByLabelText('Edit contact')).toBeTruthy();
  });

  it("shows the server's error at its field and keeps the input", async () => {
    const { server } = await renderContacts('Ana');
    await openLink('contact-form/Ana');
    await typeText('Phone', '12 x 3');
    server.writeFaults.push(
      createErrorReply(400, 'validation_error', { fields: { phone: ['Not dialable'] } }),
    );
    await pressButton('Save');
    expect([
      screen.queryByText('Not dialable'),
      screen.queryByDisplayValue('12 x 3'),
    ]).not.toContain(null);
  });

  it('sends only the changed field, with the value that it started from', async () => {
    const { server } = await renderContacts('Ana');
    await openLink('contact-form/Ana');
    await typeText('Company', 'Acme');
    await pressButton('Save');
    const request = server.requests.find(({ url, method }) => method === 'PATCH' && url !== '/me');
    expect(request.body).toEqual({ company: 'Acme', baseValues: { company: '' } });
  });
});

it.each(['client', 'learner'])('shows a %s no staff row in Settings', async (role) => {
  await renderApp(await createEnvironment({ memberships: [createMembership(role)] }));
  await openLink('settings');
  expect(screen.queryByText('Theme')).not.toBeNull();
  expect(
    screen.queryAllByText(/^(Members|Providers|Subscription|API keys|Audit log|Export)/),
  ).toEqual([]);
});

describe('setup checklist', () => {
  const setupChecklist = {
    hasContacts: true,
    hasEmail: false,
    hasBookingPage: false,
    hasTeam: false,
  };

  async function renderChecklist() {
    const environment = await createEnvironment();
    const { documents } = environment.server;
    documents.set('/home', { ...documents.get('/home'), setupChecklist });
    await renderApp(environment);
    return environment;
  }

  it('counts the completed steps', async () => {
    await renderChecklist();
    expect(screen.getByText('1 of 4 done')).toBeTruthy();
  });

  it('stays on Home when the dismissal cannot be sent', async () => {
    const environment = await renderChecklist();
    environment.server.isReachable = false;
    fireEvent.press(screen.getByText('Dismiss'));
    await advanceTime();
    expect(screen.getByText('Get started')).toBeTruthy();
  });
});

describe('pickers', () => {
  async function openTaskForm(dueAt = new Date(2031, 4, 2, 9).toISOString()) {
    const environment = await createEnvironment();
    environment.server.saveRecord('tasks', { id: 'task-1', title: 'Call', dueAt });
    await renderApp(environment);
    await openLink('task-form/task-1');
    return environment;
  }

  it("starts a month's weeks on a device's Saturday", async () => {
    await openTaskForm();
    moment.updateLocale('en', { week: { dow: 6 } });
    await pressButton(/: May 2, 2031$/);
    moment.updateLocale('en', { week: { dow: 0 } });
    const [firstName] = screen.getAllByText(/^(Sa|Su|Mo)$/, { includeHiddenElements: true });
    expect(firstName).toHaveTextContent('Sa');
  });

  it('saves the day, hour and minute that were picked', async () => {
    const { server } = await openTaskForm();
    await pressButton(/: May 2, 2031$/);
    for (const name of ['Next month', 'Sunday June 15, 2031', /^Time:/, '14:00', '14:35']) {
      await pressButton(name);
    }
    await pressButton('Use 14:35');
    await pressButton('Save');
    const dueAt = new Date(2031, 5, 15, 14, 35).toISOString();
    expect(server.listRecords('tasks')).toMatchObject([{ dueAt }]);
  });

  it('keeps a stored minute between two steps when the day and hour change', async () => {
    const { server } = await openTaskForm(new Date(2031, 4, 2, 10, 7).toISOString());
    await pressButton(/: May 2, 2031$/);
    for (const name of ['Saturday May 3, 2031', /^Time:/, '11:07', 'Use 11:07', 'Save']) {
      await pressButton(name);
    }
    const dueAt = new Date(2031, 4, 3, 11, 7).toISOString();
    expect(server.listRecords('tasks')).toMatchObject([{ dueAt }]);
  });

  it('shows a stored minute between two steps as selected', async () => {
    await openTaskForm(new Date(2031, 4, 2, 10, 7).toISOString());
    await pressButton(/^Time:/);
    const selectedCells = screen.getAllByRole('button', { name: '10:07', selected: true });
    expect(selectedCells.at(-1)).toHaveTextContent('07');
  });
});
