import { expect } from '@playwright/test';

import type { Provider, ProviderRequestWrite } from '../../frontend/src/services/generated/api';
import type { Account } from './accounts';
import { serverPort } from './addresses';

type Kind = Provider['kind'];

/** backend/dev/ports.py has the server's side. */
const CONTROL_PORT_OFFSETS: Record<Kind, number> = {
  email: 4,
  ai: 5,
  sms: 6,
  payments: 7,
  storage: 8,
};

const emailProviderIds = new WeakMap<Account, string>();

async function callStandin(kind: Kind, path: string, body?: object | string) {
  const url = `http://127.0.0.1:${serverPort + CONTROL_PORT_OFFSETS[kind]}/_control/${path}`;
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: { 'Content-Type': 'application/json' },
    body: typeof body === 'object' ? JSON.stringify(body) : body,
  });
  expect(response.ok, `${url} answered ${response.status}`).toBe(true);
  return response.json();
}

/** Returns the settings of a new account at the stand-in. */
export function createProviderValues(kind: Kind): Promise<ProviderRequestWrite> {
  return callStandin(kind, 'provider');
}

/** Adds a stand-in provider to the owner's organization. Its account is this test's alone. */
export async function addProvider(owner: Account, kind: Kind) {
  const values = await createProviderValues(kind);
  const provider: Provider = await owner.post('/providers', values);
  if (kind === 'email') emailProviderIds.set(owner, provider.id);
  const account = values.username ?? values.secret ?? '';
  const query = `?account=${encodeURIComponent(account)}`;
  return {
    provider,
    /** What the stand-in has received, oldest first. */
    listReceived: () => callStandin(kind, `received${query}`),
    failNext: (failure: 'refused' | 'rate-limited' | 'timeout', count = 1) =>
      callStandin(kind, 'failures', { failure, count, account }),
    /** Sets the AI's next completion or transcript. */
    queueReply: (content: object | string) => callStandin('ai', 'replies', { content, account }),
    deliverSms: (sender: string, body: string) =>
      callStandin('sms', 'inbound', { sender, body, account }),
    /** Puts a raw message, with its headers, into the IMAP inbox. */
    deliverEmail: (message: string) => callStandin('email', `inbound${query}`, message),
  };
}

/** Removes the mailbox that addProvider() added, which the worker would poll until the run ends. */
export async function removeEmailProvider(owner: Account): Promise<void> {
  const id = emailProviderIds.get(owner);
  if (id) await owner.delete(`/providers/${id}`);
}
