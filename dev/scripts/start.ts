/** `npm run dev`: the API, the worker, the scheduler, the stand-ins and Expo. */
import { networkInterfaces } from 'node:os';

import { APP_PORT_OFFSET, CUSTOMER_PAGE_PORT_OFFSET, MAILBOX_PORT_OFFSET } from '../ports';
import { databaseUrl, devPort, expoEnvironment, rootDirectory } from './environment';
import { getServerEnvironment, listServerCommands, prepareDatabase, runTogether } from './stack';

function getNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((item) => item?.family === 'IPv4' && !item.internal)?.address ?? 'localhost'
  );
}

const host = process.env.DEV_HOST ?? getNetworkAddress();
const appPort = devPort + APP_PORT_OFFSET;
const env = getServerEnvironment(devPort, {
  DATABASE_URL: databaseUrl,
  PUBLIC_URL: `http://${host}:${devPort}`,
  APP_URL: `exp://${host}:${appPort}/--/`,
  DEMO_TIME_ZONE: Intl.DateTimeFormat().resolvedOptions().timeZone,
});

prepareDatabase(env);
console.log(`
Onefold is starting. Press Ctrl-C to stop it.

  Phone (Expo Go)   exp://${host}:${appPort}
  Browser preview   http://localhost:${appPort}
  API               http://${host}:${devPort}
  Mailbox           http://localhost:${devPort + MAILBOX_PORT_OFFSET}
  Write as customer http://localhost:${devPort + CUSTOMER_PAGE_PORT_OFFSET}
`);
runTogether([
  ...listServerCommands(env, '--host 0.0.0.0 --reload'),
  {
    name: 'expo',
    command: `expo start --go --port ${appPort}`,
    cwd: `${rootDirectory}/dev`,
    env: { ...expoEnvironment, REACT_NATIVE_PACKAGER_HOSTNAME: host },
  },
]);
