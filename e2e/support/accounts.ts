import { randomUUID } from 'node:crypto';

import { expect, type Page, request } from '@playwright/test';

import { listMail, readSignInMail } from '../../dev/mailbox';
import { backendDirectory, runOrExit } from '../../dev/scripts/environment';
import { getEndToEndEnvironment } from '../../dev/scripts/stack';
import { SESSION_KEY } from '../../frontend/src/store/storageKeys';
import { appUrl, mailboxUrl, serverPort, serverUrl } from './addresses';

export type Account = Awaited<ReturnType<typeof signIn>>;

export const createEmail = () => `user-${randomUUID().slice(0, 8)}@example.com`;

async function sendRequest(method: string, path: string, body?: object, headers = {}) {
  const response = await fetch(serverUrl + path, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  expect(response.ok, `${method} ${path} answered ${response.status}: ${text}`).toBe(true);
  return text && JSON.parse(text);
}

/** Signs in through the API with a real magic link, in the user's first organization. */
export async function signIn(email: string) {
  await sendRequest('POST', '/auth/magic', { email });
  const proof = { token: (await readSignInMail(mailboxUrl, email)).token };
  const { token, user } = await sendRequest('POST', '/auth/magic/verify', proof);
  const authorization = { Authorization: `Bearer ${token}` };
  const { results: memberships } = await sendRequest(
    'GET',
    '/me/memberships',
    undefined,
    authorization,
  );
  const organization = memberships[0]?.organization;
  const headers = { ...authorization, 'X-Organization-Id': organization?.id };
  return {
    email,
    token,
    user,
    memberships,
    organization,
    headers,
    get: (path: string) => sendRequest('GET', path, undefined, headers),
    post: (path: string, body = {}) => sendRequest('POST', path, body, headers),
    patch: (path: string, body: object) => sendRequest('PATCH', path, body, headers),
    delete: (path: string) => sendRequest('DELETE', path, undefined, headers),
  };
}

/** Returns the link of the portal's sign-in email, which a worker sends. */
export async function waitForPortalLink(email: string): Promise<string> {
  let link = '';
  await expect(async () => {
    const text = (await listMail(mailboxUrl, email)).map((message) => message.text).join('\n');
    link = /http\S+\/verify\?token=\S+/.exec(text)?.[0] ?? '';
    expect(link).not.toBe('');
  }).toPass({ timeout: 60_000 });
  return link;
}

async function loadSignUpForm() {
  const context = await request.newContext({ baseURL: serverUrl });
  const html = await (await context.get('/sign-up')).text();
  const csrfmiddlewaretoken = /name="csrfmiddlewaretoken" value="(\w+)"/.exec(html)?.[1] ?? '';
  const storageState = await context.storageState();
  await context.dispose();
  return { csrfmiddlewaretoken, storageState };
}

// The page renders every country and time zone, so each worker loads it once.
let signUpForm: Awaited<ReturnType<typeof loadSignUpForm>> | undefined;

/** Creates an empty organization through the sign-up page, and signs its owner in. */
export async function createOrganization(email = createEmail(), name = 'Acme'): Promise<Account> {
  const { csrfmiddlewaretoken, storageState } = (signUpForm ??= await loadSignUpForm());
  const context = await request.newContext({ baseURL: serverUrl, storageState });
  const values = {
    name,
    owner_name: 'Alex Kim',
    owner_email: email,
    country: 'US',
    time_zone: 'UTC',
  };
  await expect(
    await context.post('/sign-up', { form: { csrfmiddlewaretoken, ...values } }),
  ).toBeOK();
  await context.dispose();
  return signIn(email);
}

/** Opens the app at `path`, as it is on a phone where `account` has signed in before. */
export async function openApp(page: Page, account: Account, path = '/'): Promise<void> {
  const { token, user, memberships } = account;
  const activeMembershipId = memberships?.[0]?.id ?? null;
  const session = { serverUrl, user, memberships, activeMembershipId, tokenIssuedAt: Date.now() };
  await page.addInitScript(
    ([origin, key, sessionText, tokenText]) => {
      if (window.origin !== origin || localStorage.getItem(key)) return;
      localStorage.setItem(key, sessionText);
      localStorage.setItem('session-token', tokenText);
    },
    [appUrl, SESSION_KEY, JSON.stringify(session), token],
  );
  await page.goto(path);
}

export function runManagementCommand(command: string): void {
  const env = getEndToEndEnvironment(serverPort);
  runOrExit(`python manage.py ${command}`, backendDirectory, env);
}
