import { act, screen } from '@testing-library/react-native';
import path from 'node:path';
import { RefreshControl } from 'react-native';

import { createEnvironment } from '../../testing/environment';
import { advanceTime, renderApp } from '../../testing/renderApp';

const SOURCE_DIRECTORY = path.join(__dirname, '..');

/** Lists the evaluated modules under `directory`. No test in this file leaves Home. */
function listEvaluatedModules(directory) {
  const prefix = path.join(SOURCE_DIRECTORY, directory, path.sep);
  const files = Object.keys(require.cache).filter((file) => file.startsWith(prefix));
  return files.map((file) => file.slice(prefix.length));
}

let environment, server;

const listRequestUrls = () => server.requests.map(({ url }) => url);

function setUnreadThread(subject) {
  const values = { id: subject, kind: 'team', subject, isUnread: true };
  const thread = server.saveRecord('threads', {
    ...values,
    lastMessageAt: new Date().toISOString(),
  });
  const unread = { unreadThreads: [thread], unreadThreadCount: 1 };
  server.documents.set('/home', { ...server.documents.get('/home'), ...unread });
}

beforeEach(async () => {
  jest.useFakeTimers();
  environment = await createEnvironment();
  server = environment.server;
  const lead = server.saveRecord('contacts', { id: 'Ana', firstName: 'Ana', score: 90 });
  server.documents.set('/home', { hotLeads: [lead], todayTasks: [], dueTaskCount: 0 });
  setUnreadThread('Sales');
  await renderApp(environment);
  server.requests.length = 0;
});
afterEach(() => jest.clearAllTimers());

it('evaluates no screen but Home and those of sign-in', () => {
  const files = listEvaluatedModules('screens').filter((file) => !file.startsWith('auth'));
  expect(files).toEqual([path.join('home', 'HomeScreen.tsx')]);
});

it("evaluates only the user's catalog", () => {
  const languages = listEvaluatedModules('i18n/locales').map((file) => path.parse(file).name);
  expect(new Set(languages)).toEqual(new Set(['en']));
});

it('draws Home from the cache while every request is pending', async () => {
  screen.unmount();
  environment.services.httpAdapter = () => new Promise(() => undefined);
  await renderApp(environment);
  expect(screen.getByText('Ana')).toBeTruthy();
  expect(screen.getByText('Sales')).toBeTruthy();
});

it('refreshes Home with one request on a pull', async () => {
  act(() => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await advanceTime();
  expect(listRequestUrls()).toEqual(['/home']);
});

it('refreshes Home with one request when a record changes', async () => {
  act(() => environment.sockets.at(-1).emitEvent({ type: 'record.changed', resource: 'contacts' }));
  await advanceTime();
  expect(listRequestUrls()).toEqual(['/home']);
});

it('lists a thread that a new message made unread, without requesting threads', async () => {
  setUnreadThread('Support');
  act(() => environment.sockets.at(-1).emitEvent({ type: 'message.new', threadId: 'Support' }));
  await advanceTime();
  expect(screen.getByText('Support')).toBeTruthy();
  expect(listRequestUrls().sort()).toEqual(['/home', '/threads/unread-count']);
});

it('lists the cached unread threads when Home has no unreadThreads key', async () => {
  server.documents.set('/home', { ...server.documents.get('/home'), unreadThreads: undefined });
  act(() => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await advanceTime();
  expect(screen.getByText('Sales')).toBeTruthy();
});
