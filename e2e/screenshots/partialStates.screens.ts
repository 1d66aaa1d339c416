/** Captures the states of a part of a screen, which states.screens.ts cannot reach by a route. */
import type { Page } from '@playwright/test';

import { openApp } from '../support/accounts';
import { serverUrl } from '../support/addresses';
import { getButton, getText, openTab, test } from '../support/fixtures';
import { captureScreen, openDemo } from './capture';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

/** Holds the requests whose path matches. Returns a function that fails them, and later ones. */
async function holdRequests(page: Page, path: RegExp): Promise<() => void> {
  let failRequests: () => void;
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  const isMatch = ({ origin, pathname }: URL) => origin === serverUrl && path.test(pathname);
  await page.route(isMatch, async (route) => {
    await failure;
    await route.fulfill({ status: 500, headers: CORS_HEADERS });
  });
  return () => failRequests();
}

async function captureLoadingAndError(page: Page, name: string, failRequests: () => void) {
  await captureScreen(page, `partial/${name}-loading`, { isLoading: true });
  failRequests();
  await captureScreen(page, `partial/${name}-error`);
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('a board that fails to load', async ({ page }) => {
  const failRequests = await holdRequests(page, /\/board$/);
  await openDemo(page, '/deals');
  await getButton(page, 'Filter').waitFor();
  await captureLoadingAndError(page, 'board', failRequests);
});

test('a board without matches', async ({ page, owner }) => {
  await owner.post('/deals', { title: 'Loft', ownerId: null });
  await openApp(page, owner, '/deals');
  await getButton(page, 'Filter').click();
  await getButton(page, 'My deals').click();
  await getButton(page, 'Done').click();
  await captureScreen(page, 'partial/board-no-matches');
});

test('contact tabs that fail to load', async ({ page, owner }) => {
  const { id } = await owner.post('/contacts', { firstName: 'Kenji', company: 'Mori & Sons' });
  const failRequests = await holdRequests(page, /\/(timeline|notes|threads)$/);
  await openApp(page, owner, `/contacts/${id}`);
  await getButton(page, 'Edit contact').waitFor();
  await captureLoadingAndError(page, 'contact-timeline', failRequests);
  await openTab(page, 'Messages');
  await captureScreen(page, 'partial/contact-messages-error');
});

test("a deal's sections that fail to load", async ({ page, owner }) => {
  const { id } = await owner.post('/deals', { title: 'Loft' });
  const failRequests = await holdRequests(page, /^\/(tasks|proposals|attachments)$/);
  failRequests();
  await openApp(page, owner, `/deals/${id}`);
  await getButton(page, 'Retry').scrollIntoViewIfNeeded();
  await captureScreen(page, 'partial/deal-sections-error');
});

test('a record picker that fails to load', async ({ page, owner }) => {
  const failRequests = await holdRequests(page, /^\/contacts$/);
  await openApp(page, owner, '/task-form');
  await getButton(page, /^Contact/).click();
  await captureLoadingAndError(page, 'contact-picker', failRequests);
});

test('an event picker that fails to load', async ({ page, owner }) => {
  const failRequests = await holdRequests(page, /\/event-types$/);
  await openApp(page, owner, '/settings/webhook-form');
  await getButton(page, /^Events/).click();
  await captureLoadingAndError(page, 'event-picker', failRequests);
});

test('picker sheets', async ({ page }) => {
  await openDemo(page, '/deal-form');
  await getButton(page, /^Currency/).click();
  await captureScreen(page, 'partial/currency-picker');
  await page.reload();
  await getButton(page, /^Contact/).click();
  await captureScreen(page, 'partial/contact-picker');
});

test("a client's empty Home", async ({ page }) => {
  await page.route(`${serverUrl}/portal/home`, async (route) => {
    const response = await route.fetch();
    const clearValue = (_key: string, value: unknown) =>
      Array.isArray(value) ? [] : typeof value === 'number' ? 0 : value;
    await route.fulfill({ response, json: JSON.parse(await response.text(), clearValue) });
  });
  await openDemo(page, '/', 'ana@example.com');
  await getText(page, 'Recent files').waitFor();
  await captureScreen(page, 'partial/portal-home-empty');
});
