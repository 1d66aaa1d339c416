/** The fixture is the AsyncStorage of a released app, with every module cached. Never edit it. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createEnvironment } from '../../testing/environment';
import fixture from '../../testing/fixtures/storageLayout1.json';
import { advanceTime, openLink, renderApp } from '../../testing/renderApp';
import { ErrorBoundary } from '../components/common/ErrorBoundary';
import { loadRecordings } from '../store/pendingRecordings';
import { loadSession } from '../store/session';
import { openWorkspace } from '../store/workspace';

const storedEntries = Object.entries(fixture.entries);
const listStoredValues = (pattern) =>
  storedEntries.filter(([key]) => pattern.test(key)).flatMap(([, text]) => JSON.parse(text));

let environment, workspace;

async function openStoredWorkspace() {
  const session = await loadSession(environment.services);
  const { user, memberships } = session.getState();
  workspace = await openWorkspace(environment.services, session, user.id, memberships[0]);
  return workspace.store.getState();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(fixture.savedAt) });
  environment = await createEnvironment();
  environment.setConnected(false);
  await AsyncStorage.multiSet(storedEntries);
});

afterEach(() => {
  workspace?.close();
  jest.clearAllTimers();
});

it('loads the session', async () => {
  const [storedSession] = listStoredValues(/:session$/);
  const session = await loadSession(environment.services);
  expect(session.getState()).toMatchObject({ ...storedSession, token: 'token' });
});

it('loads every cached record and response', async () => {
  const { records, responses } = await openStoredWorkspace();
  for (const [kind, key, value] of listStoredValues(/:cache:/)) {
    if (kind === 'record') expect(records[key].byId[value.id]).toMatchObject(value);
    if (kind === 'response') expect(responses[key]).toMatchObject(value);
  }
});

it('loads every queued edit, in order', async () => {
  expect((await openStoredWorkspace()).queue).toMatchObject(listStoredValues(/:queue:/));
});

it('sends each edit that was not refused, with its stored key', async () => {
  const edits = listStoredValues(/:queue:/).filter((edit) => !edit.error);
  edits.forEach((edit) => environment.server.saveRecord(edit.resourceName, edit.record));
  await openStoredWorkspace();
  environment.setConnected(true);
  await jest.advanceTimersByTimeAsync(5000);
  const sentKeys = environment.server.requests.flatMap((request) => request.idempotencyKey ?? []);
  expect(sentKeys).toEqual(edits.map((edit) => edit.idempotencyKey));
});

it('loads the recording that has not been uploaded', async () => {
  await openStoredWorkspace();
  expect(await loadRecordings(workspace.storagePrefix)).toMatchObject(
    listStoredValues(/:recording:/),
  );
});

it('renders every cached screen offline', async () => {
  const catchError = jest.spyOn(ErrorBoundary, 'getDerivedStateFromError');
  await renderApp(environment);
  for (const path of fixture.visitedPaths) {
    await openLink(path);
    expect([path, catchError.mock.calls]).toEqual([path, []]);
    await openLink('more');
  }
});

it('lists the refused edits under Sync issues', async () => {
  await renderApp(environment);
  await openLink('sync-issues');
  await advanceTime();
  expect(screen.getAllByText(/Refused Number|Conflicting Company/).length).toBeGreaterThan(1);
});
