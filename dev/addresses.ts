import { createURL } from 'expo-linking';

import { APP_PORT_OFFSET, MAILBOX_PORT_OFFSET } from './ports';

// The API runs on the machine that serves the app's bundle.
const [, host, appPort] = /\/\/([^:/]+):(\d+)/.exec(createURL('/')) ?? [];
const apiPort = Number(appPort) - APP_PORT_OFFSET;

export const serverUrl = `http://${host}:${apiPort}`;
export const mailboxUrl = `http://${host}:${apiPort + MAILBOX_PORT_OFFSET}`;
