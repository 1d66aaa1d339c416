/** The stack that Playwright drives: a fresh database, the real server and the dev entry. */
import { APP_PORT_OFFSET, END_TO_END_PORT_OFFSET } from '../ports';
import { devPort, rootDirectory } from './environment';
import { getEndToEndEnvironment, listServerCommands, prepareDatabase, runTogether } from './stack';

const port = devPort + END_TO_END_PORT_OFFSET;
const appPort = port + APP_PORT_OFFSET;
const env = getEndToEndEnvironment(port);

prepareDatabase(env, '--reset');
runTogether([
  ...listServerCommands(env, '--host 127.0.0.1'),
  {
    name: 'app',
    command: `sirv dev/dist --single --dev --quiet --host localhost --port ${appPort}`,
    cwd: rootDirectory,
  },
]);
