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

beforeEach(async () => {
  jest.useFakeTimers();
  environment = await createEnvironment();
  server = environment.server;
  const lead = server.saveRecord('contacts', { id: 'Ana', firstName: 'Ana', score: 90 });
  server.documents.set('/home', { hotLeads: [lead], todayTasks: [], dueTaskCount: 0 });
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
