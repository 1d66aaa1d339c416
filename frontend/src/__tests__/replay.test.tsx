import { act, screen } from '@testing-library/react-native';

import { createErrorReply } from '../../../dev/testing/memoryServer';
import { createEnvironment } from '../../testing/environment';
import { advanceTime, openLink, renderApp } from '../../testing/renderApp';
import { simulateNetwork, storeQueuedEdits } from '../../testing/replay';
import * as pagedListModule from '../components/common/PagedList';

const EDIT_COUNT = 1000;
const CONTACT_COUNT = 4;
const LATENCY_MS = 50;
const FINAL_TITLES = ['Title 996', 'Title 997', 'Title 998', 'Title 999'];

const listSpy = jest.spyOn(pagedListModule, 'PagedList');

let environment, server;

const listWrites = () => server.requests.filter(({ idempotencyKey }) => idempotencyKey);
const listServerTitles = () => server.listRecords('contacts').map(({ jobTitle }) => jobTitle);

/** Short steps let React render between responses, as it would on a phone. */
async function advanceByRequests(requestCount) {
  for (let index = 0; index < requestCount; index += 1) await advanceTime(LATENCY_MS);
}

beforeEach(async () => {
  jest.useFakeTimers();
  environment = await createEnvironment();
  server = environment.server;
  const contacts = Array.from({ length: CONTACT_COUNT }, (_, index) =>
    server.saveRecord('contacts', { id: `contact-${index}`, firstName: `Ana ${index}` }),
  );
  await storeQueuedEdits(contacts, EDIT_COUNT);
  simulateNetwork(environment, LATENCY_MS);
  environment.setConnected(false);
  await renderApp(environment);
  await openLink('contacts');
  listSpy.mockClear();
  await act(async () => environment.setConnected(true));
});
afterEach(() => jest.clearAllTimers());

it('replays 1,000 edits with few refetches and renders', async () => {
  await advanceByRequests(EDIT_COUNT + 50);
  const refetches = server.requests.filter(
    ({ url, params }) => url === '/contacts' && params.ordering === '-score',
  );
  expect(listServerTitles()).toEqual(FINAL_TITLES);
  expect(refetches.length).toBeLessThan(10);
  expect(listSpy.mock.calls.length).toBeLessThan(100);
});

it('keeps the order of edits when a request fails within a batch', async () => {
  await advanceByRequests(30);
  server.writeFaults.push('lost', createErrorReply(429, 'throttled'));
  await advanceTime(120_000);
  const keys = [...new Set(listWrites().map(({ idempotencyKey }) => idempotencyKey))];
  expect(keys).toEqual(Array.from({ length: EDIT_COUNT }, (_, index) => `key-${index}`));
});

it("holds back only the refused record's edits when one is refused within a batch", async () => {
  await advanceByRequests(30);
  server.writeFaults.push(createErrorReply(400, 'validation_error'));
  await advanceTime(120_000);
  expect(listServerTitles().filter((title) => FINAL_TITLES.includes(title))).toHaveLength(3);
});

it('loses no edit when the app restarts within a batch', async () => {
  await advanceByRequests(30);
  screen.unmount();
  await renderApp(environment);
  await advanceTime(120_000);
  expect(listServerTitles()).toEqual(FINAL_TITLES);
});
