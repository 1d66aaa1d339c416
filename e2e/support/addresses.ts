import { APP_PORT_OFFSET, END_TO_END_PORT_OFFSET, MAILBOX_PORT_OFFSET } from '../../dev/ports';
import { devPort } from '../../dev/scripts/environment';

export const serverPort = devPort + END_TO_END_PORT_OFFSET;
export const serverUrl = `http://localhost:${serverPort}`;
export const appUrl = `http://localhost:${serverPort + APP_PORT_OFFSET}`;
export const mailboxUrl = `http://127.0.0.1:${serverPort + MAILBOX_PORT_OFFSET}`;
