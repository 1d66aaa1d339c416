/**
 * Captures every route in each state, as screenshots/<variant>/<state>/<route name>.png.
 * The ROUTES environment variable, a regular expression, selects routes by name.
 */
import type { Page } from '@playwright/test';

import type { PreviewRoute } from '../../dev/previewControls';
import { type Account, openApp } from '../support/accounts';
import { serverUrl } from '../support/addresses';
import { expect, getButton, test } from '../support/fixtures';
import { denyMicrophone } from '../support/microphone';
import { captureScreen, openDemo } from './capture';
import { getSampleLink } from './sampleLinks';

const DEMO_EMAILS = {
  owner: 'maya@harbor.example',
  client: 'ana@example.com',
  learner: 'grace@example.com',
};
const ROUTE_NAME = new RegExp(process.env.ROUTES ?? '');
/** Excludes the lists that are never empty. */
const RECORD_PATH = /^\/(?!(actions|me|members|page-templates|pipelines)\b)/;
const SKELETON_TIMEOUT_MS = 10_000;

type Visitor = (routeName: string) => Promise<void>;

const hasRequiredParameter = ({ path }: PreviewRoute) => /:\w+(\/|$)/.test(path);

/** Lists the account's routes. A guest's exclude those that the owner's captures cover. */
async function listRoutes(page: Page, { memberships: [{ role }] }: Account) {
  await page.getByRole('tab').first().waitFor({ state: 'attached' });
  const routes = await page.evaluate((name) => window.previewControls!.listRoutes(name), role);
  return routes.filter(
    ({ name, roles }) => ROUTE_NAME.test(name) && (role === 'owner' || !roles.includes('owner')),
  );
}

/** Replaces the navigation state, which is several times faster than a page load. */
async function openLink(page: Page, link: string): Promise<void> {
  await page.evaluate(async (url) => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  }, `/${link}`);
}

async function visitRoutes(page: Page, account: Account, visit: Visitor, routes?: PreviewRoute[]) {
  for (const route of routes ?? (await listRoutes(page, account))) {
    await openLink(page, await getSampleLink(route, account));
    await visit(route.name);
  }
}

/** A skeleton that stays fails the test, but only after the remaining routes are captured. */
async function waitUntilLoaded(page: Page, routeName: string): Promise<void> {
  const skeletons = page.getByRole('progressbar', { name: 'Loading' });
  await expect.soft(skeletons, routeName).toHaveCount(0, { timeout: SKELETON_TIMEOUT_MS });
}

function createCapturer(page: Page, state: string): Visitor {
  return async (routeName) => {
    if (state !== 'loading') await waitUntilLoaded(page, routeName);
    await captureScreen(page, `${state}/${routeName}`, { isLoading: true });
  };
}

/** Rewrites the JSON body of each API response whose path matches. */
async function rewriteResponses(
  page: Page,
  path: RegExp,
  rewrite: (key: string, value: unknown) => unknown,
): Promise<void> {
  const isMatch = ({ origin, pathname }: URL) => origin === serverUrl && path.test(pathname);
  await page.route(isMatch, async (route) => {
    if (route.request().resourceType() !== 'xhr') return route.continue();
    // The server may close a kept-alive connection just as it is reused.
    const response = await route.fetch({ maxRetries: 2 });
    const text = await response.text();
    await route.fulfill({ response, body: text && JSON.stringify(JSON.parse(text, rewrite)) });
  });
}

test.describe.configure({ timeout: 1_200_000 });
test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

for (const [role, email] of Object.entries(DEMO_EMAILS)) {
  test(`loading, as ${role}`, async ({ page }) => {
    // A request that is never sent never times out.
    await page.addInitScript(() => (XMLHttpRequest.prototype.send = () => undefined));
    await visitRoutes(page, await openDemo(page, '/', email), createCapturer(page, 'loading'));
  });

  test(`server error, as ${role}`, async ({ page }) => {
    await page.route(`${serverUrl}/**`, (route) =>
      route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
    );
    await visitRoutes(page, await openDemo(page, '/', email), createCapturer(page, 'error'));
  });

  test(`read-only, as ${role}`, async ({ page }) => {
    await rewriteResponses(page, /^\/(me|organization)\b/, (key, value) =>
      key === 'subscriptionStatus' ? 'inactive' : value,
    );
    await visitRoutes(page, await openDemo(page, '/', email), createCapturer(page, 'read-only'));
  });

  test(`no matches, then offline with cached data, as ${role}`, async ({ page, context }) => {
    const account = await openDemo(page, '/', email);
    const routes = await listRoutes(page, account);
    const searchField = page.getByRole('searchbox');
    const captureNoMatches: Visitor = async (routeName) => {
      await waitUntilLoaded(page, routeName);
      if (routeName === 'Finance') await getButton(page, 'Search').click();
      if (!(await searchField.isVisible())) return;
      await searchField.fill('zebra');
      await createCapturer(page, 'no-matches')(routeName);
      await searchField.clear();
    };
    await visitRoutes(page, account, captureNoMatches, routes);
    await context.setOffline(true);
    await visitRoutes(page, account, createCapturer(page, 'offline'), routes);
  });

  // A guest, and a route with an id, exist only where there are records, so their lists are emptied.
  test(`empty lists, as ${role}`, async ({ page }) => {
    await rewriteResponses(page, RECORD_PATH, (key, value) => (key === 'results' ? [] : value));
    const account = await openDemo(page, '/', email);
    const routes = (await listRoutes(page, account)).filter(
      (route) => role !== 'owner' || hasRequiredParameter(route),
    );
    await visitRoutes(page, account, createCapturer(page, 'empty'), routes);
  });
}

test('empty organization', async ({ page, owner }) => {
  await openApp(page, owner);
  for (const route of await listRoutes(page, owner)) {
    if (hasRequiredParameter(route)) continue;
    await openLink(page, route.path.replace('/:id?', ''));
    await createCapturer(page, 'empty')(route.name);
  }
});

// The camera and alerts are in providers.screens.ts and notifications.screens.ts.
test('permission denied', async ({ page }) => {
  await denyMicrophone(page);
  await page.addInitScript(() => localStorage.setItem('address-book', 'denied'));
  const { get } = await openDemo(page, '/address-book');
  await getButton(page, 'Open Settings').waitFor();
  await captureScreen(page, 'permission-denied/AddressBook');
  await page.goto(`/meetings/${(await get('/meetings')).results[0].id}/record`);
  await getButton(page, 'Start recording').click();
  await getButton(page, 'Open Settings').waitFor();
  await captureScreen(page, 'permission-denied/Recorder');
});
