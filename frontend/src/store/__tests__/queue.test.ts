import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { createErrorReply } from '../../../../dev/testing/memoryServer';
import { createEnvironment, SERVER_URL } from '../../../testing/environment';
import { contactsResource } from '../../resources/contacts';
import { groupEdits, mergeRecords } from '../overlay';
import { loadSession } from '../session';
import { isCacheKey } from '../storageKeys';
import { openWorkspace } from '../workspace';
import { selectTable } from '../workspaceStore';

const INVALID = createErrorReply(400, 'validation_error');
const CONFLICT = createErrorReply(409, 'edit_conflict', { currentValues: { company: 'Theirs' } });

let environment, server, session, workspace;

const advanceTime = (milliseconds = 60_000) => jest.advanceTimersByTimeAsync(milliseconds);
const getQueue = () => workspace.store.getState().queue;
const listWrites = () => server.requests.filter((request) => request.idempotencyKey);
const listServerValues = (name) => server.listRecords('contacts').map((record) => record[name]);

function listPhoneRecords() {
  const state = workspace.store.getState();
  const local = { table: selectTable(state, 'contacts'), editsById: groupEdits(state.queue) };
  return mergeRecords(contactsResource, {}, undefined, local);
}

async function restartApp() {
  workspace?.close();
  session = await loadSession(environment.services);
  const { user, memberships } = session.getState();
  workspace = await openWorkspace(environment.services, session, user.id, memberships[0]);
}

async function resetPhone() {
  await AsyncStorage.clear();
  environment = await createEnvironment();
  server = environment.server;
  await restartApp();
}

function draftEdit(action, id, body = {}) {
  const record = { ...contactsResource.defaults, id, updatedAt: new Date().toISOString() };
  return { resourceName: 'contacts', action, record, body };
}

const enqueueEdit = (...args) => workspace.editor.enqueueEdit(draftEdit(...args));

beforeEach(async () => {
  jest.useFakeTimers();
  await resetPhone();
});
afterEach(() => workspace.close());

it('shows an offline edit at once and sends it on reconnect', async () => {
  environment.setConnected(false);
  await enqueueEdit('create', 'a', { firstName: 'Ana' });
  expect(listPhoneRecords().map((record) => record.displayName)).toEqual(['Ana']);
  environment.setConnected(true);
  await advanceTime(10);
  expect([listServerValues('firstName'), getQueue()]).toEqual([['Ana'], []]);
});

it('keeps queued edits across a restart', async () => {
  environment.setConnected(false);
  await enqueueEdit('create', 'a', { firstName: 'Ana' });
  await restartApp();
  expect(listPhoneRecords()).toHaveLength(1);
});

it.each([['lost'], [{ status: 503 }], [createErrorReply(429, 'rate_limited')]])(
  'retries with the same key after %j',
  async (fault) => {
    server.writeFaults.push(fault);
    await enqueueEdit('create', 'a');
    await advanceTime();
    const [first, second] = listWrites();
    expect([second.idempotencyKey, getQueue()]).toEqual([first.idempotencyKey, []]);
  },
);

it("resends an edit that a captive portal's page answered", async () => {
  server.writeFaults.push({
    status: 200,
    data: '<html>',
    headers: { 'content-type': 'text/html' },
  });
  await enqueueEdit('create', 'a');
  await advanceTime();
  expect(listServerValues('id')).toEqual(['a']);
});

it("keeps a deletion that a proxy's 404 answered", async () => {
  server.writeFaults.push({ status: 404, data: '404 page not found' });
  await enqueueEdit('delete', 'a');
  await advanceTime();
  expect(getQueue()).toMatchObject([{ action: 'delete' }]);
});

it('does not restore an edit that was discarded while its request was pending', async () => {
  environment.setConnected(false);
  const edit = await enqueueEdit('create', 'a');
  await advanceTime(10);
  server.writeFaults.push(INVALID);
  environment.setConnected(true);
  workspace.editor.discardEdit(edit);
  await advanceTime();
  expect([listWrites().length, getQueue()]).toEqual([1, []]);
});

it('flags an edit after five server errors in a row', async () => {
  server.writeFaults.push(...Array(9).fill(createErrorReply(500, 'server_error')));
  await enqueueEdit('create', 'a');
  await advanceTime();
  expect([listWrites().length, getQueue()[0].error.status]).toEqual([5, 500]);
});

it('keeps retrying through a database outage', async () => {
  server.writeFaults.push(...Array(9).fill(createErrorReply(503, 'database_unavailable')));
  await enqueueEdit('create', 'a');
  await advanceTime(600_000);
  expect([listServerValues('id'), getQueue()]).toEqual([['a'], []]);
});

it('sends an independent edit past a refused one', async () => {
  server.writeFaults.push(INVALID);
  await enqueueEdit('create', 'a');
  await enqueueEdit('create', 'b');
  await advanceTime();
  expect([listServerValues('id'), getQueue().map((edit) => edit.record.id)]).toEqual([
    ['b'],
    ['a'],
  ]);
});

it('holds an edit that refers to a refused create', async () => {
  server.writeFaults.push(INVALID);
  await enqueueEdit('create', 'contact-1');
  await workspace.editor.enqueueEdit({
    ...draftEdit('create', 'task-1', { contactId: 'contact-1' }),
    resourceName: 'tasks',
  });
  await advanceTime();
  expect(listWrites()).toHaveLength(1);
});

it('folds a correction into the refused create', async () => {
  server.writeFaults.push(INVALID);
  await enqueueEdit('create', 'a', { firstName: 'Ana', email: 'bad' });
  await advanceTime();
  await enqueueEdit('update', 'a', { email: 'ana@example.com' });
  await advanceTime();
  expect(server.listRecords('contacts')).toMatchObject([
    { firstName: 'Ana', email: 'ana@example.com' },
  ]);
});

it('returns an immediate refusal to the form instead of keeping it', async () => {
  server.writeFaults.push(INVALID);
  await expect(workspace.editor.submitEdit(draftEdit('create', 'a'))).rejects.toMatchObject({
    status: 400,
  });
  expect(getQueue()).toEqual([]);
});

it.each([
  ['mine', 'Mine'],
  ['theirs', 'Theirs'],
])('resolves a conflict with %s and still sends the other fields', async (winner, company) => {
  server.saveRecord('contacts', { id: 'a', company: 'Theirs' });
  server.writeFaults.push(CONFLICT);
  await enqueueEdit('update', 'a', { company: 'Mine', jobTitle: 'Owner' });
  await advanceTime();
  workspace.editor.resolveConflict(getQueue()[0], winner);
  await advanceTime();
  expect(server.listRecords('contacts')).toMatchObject([{ company, jobTitle: 'Owner' }]);
});

it('keeps a queued edit after a 401 and sends it when the same user is back', async () => {
  server.writeFaults.push(createErrorReply(401, 'authentication_failed'));
  await enqueueEdit('create', 'a');
  await advanceTime(10);
  expect(session.getState().token).toBeNull();
  workspace.close();
  await session.signIn(SERVER_URL, { token: 'link' });
  await session.refreshAccount();
  await restartApp();
  await advanceTime();
  expect(listServerValues('id')).toEqual(['a']);
});

it('refuses an edit that the phone cannot store', async () => {
  environment.setConnected(false);
  const { multiSet } = AsyncStorage;
  AsyncStorage.multiSet = () => Promise.reject(new Error('database or disk is full'));
  await expect(enqueueEdit('create', 'a')).rejects.toMatchObject({ code: 'storage_failed' });
  AsyncStorage.multiSet = multiSet;
  expect(getQueue()).toEqual([]);
});

it('stores no edit after its workspace has closed, such as a late Undo', async () => {
  workspace.close();
  await session.signOut();
  await expect(enqueueEdit('restore', 'a')).rejects.toMatchObject({ code: 'unexpected' });
  expect(await AsyncStorage.getAllKeys()).toEqual(['onefold:1:session']);
});

it("does not send another server's token", async () => {
  await session.signIn('https://other.test', { token: 'link' });
  const { config } = await workspace.client.get('/me');
  expect(config.headers.Authorization).toBeFalsy();
});

it("does not end another server's session on a 401", async () => {
  await session.signIn('https://other.test', { token: 'link' });
  server.writeFaults.push(createErrorReply(401, 'authentication_failed'));
  await enqueueEdit('create', 'a');
  await advanceTime(10);
  expect(session.getState().token).toBe('token');
});

it("removes the user's data on sign-out", async () => {
  environment.setConnected(false);
  await enqueueEdit('create', 'a');
  workspace.close();
  await session.signOut();
  expect(await AsyncStorage.getAllKeys()).toEqual(['onefold:1:session']);
});

it('keeps the session state, and so the screens, when a refresh changes nothing', async () => {
  const state = session.getState();
  await session.refreshAccount();
  expect(session.getState()).toBe(state);
});

it('removes the cache of an organization that the user has left', async () => {
  await enqueueEdit('create', 'a');
  await advanceTime();
  server.documents.set('/me/memberships', { results: [] });
  await session.refreshAccount();
  expect((await AsyncStorage.getAllKeys()).filter(isCacheKey)).toEqual([]);
});

it('drops a cached record that was deleted while the app was closed', async () => {
  await enqueueEdit('create', 'a');
  await advanceTime();
  await server.adapter({ method: 'delete', url: '/contacts/a', headers: {} });
  await restartApp();
  await advanceTime();
  expect(listPhoneRecords()).toEqual([]);
});

it('ends with phone and server equal after any edits, faults and restarts', async () => {
  const stepNames = [
    'create',
    'update',
    'update',
    'delete',
    'offline',
    'online',
    'lose',
    'restart',
    'wait',
  ];
  const steps = fc.array(fc.tuple(fc.constantFrom(...stepNames), fc.nat(5)), {
    minLength: 10,
    maxLength: 30,
  });
  const property = fc.asyncProperty(steps, async (sequence) => {
    await resetPhone();
    const expected = new Map();
    for (const [index, [name, choice]] of sequence.entries()) {
      const id = name === 'create' ? `id-${index}` : [...expected.keys()][choice % expected.size];
      if (id && ['create', 'update', 'delete'].includes(name)) {
        await enqueueEdit(name, id, name === 'delete' ? {} : { company: `v${index}` });
        if (name === 'delete') expected.delete(id);
        else expected.set(id, `v${index}`);
      }
      if (name === 'offline' || name === 'online') environment.setConnected(name === 'online');
      if (name === 'lose') server.writeFaults.push('lost');
      if (name === 'restart') await restartApp();
      await advanceTime(name === 'wait' ? 2000 : 1);
    }
    environment.setConnected(true);
    await advanceTime(600_000);
    const toMap = (records) => new Map(records.map(({ id, company }) => [id, company]));
    expect(toMap(server.listRecords('contacts'))).toEqual(expected);
    expect(toMap(listPhoneRecords())).toEqual(expected);
    expect(getQueue()).toEqual([]);
  });
  await fc.assert(property, { seed: 1, numRuns: 25 });
});
