import { fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { createEnvironment } from '../../testing/environment';
import { advanceTime, openLink, renderApp } from '../../testing/renderApp';
import { dealsResource } from '../resources/deals';

const COMPANY_SUMMARY = { contactCount: 7, openTotals: [], wonTotals: [] };

/** Opens `link` while the URLs that match `failure.pattern` answer 500. */
async function openWithFailure(link, pattern) {
  const environment = await createEnvironment();
  const { adapter, documents } = environment.server;
  const failure = { pattern };
  documents.set('/companies/summary', COMPANY_SUMMARY);
  environment.server.saveRecord('deals', { ...dealsResource.defaults, id: 'loft', title: 'Loft' });
  environment.services.httpAdapter = async (config) => {
    if (!failure.pattern?.test(config.url)) return adapter(config);
    const response = { status: 500, data: '', headers: {}, config };
    throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, {}, response);
  };
  await renderApp(environment);
  await openLink(link);
  await advanceTime();
  return failure;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it.each([
  ['inbox', /^\/threads$/, 'New message'],
  ['catalog-items', /^\/catalog-items$/, 'New saved item'],
])('keeps the create button when %s fails to load', async (link, pattern, label) => {
  await openWithFailure(link, pattern);
  expect(screen.getByText('Couldn’t load this')).toBeTruthy();
  expect(screen.getByLabelText(label)).toBeTruthy();
});

it("shows one error when Finance's summary and list both fail", async () => {
  await openWithFailure('finance', /^\/(finance|invoices)/);
  expect(screen.getAllByText('Retry')).toHaveLength(1);
});

it("retries a company's failed summary", async () => {
  const failure = await openWithFailure('companies/Acme', /^\/companies/);
  failure.pattern = undefined;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await advanceTime();
  expect(screen.getByLabelText('People: 7')).toBeTruthy();
});

it('does not report a free day when the meetings fail to load', async () => {
  await openWithFailure('calendar', /^\/meetings$/);
  expect(screen.getByText('Couldn’t load this')).toBeTruthy();
  expect(screen.queryByText(/Nothing planned/)).toBeNull();
});

it("offers Retry when a deal's tasks fail to load", async () => {
  await openWithFailure('deals/loft', /^\/tasks$/);
  expect(screen.getByText('Add task')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeTruthy();
});
