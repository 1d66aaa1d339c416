import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

import { APP_PORT_OFFSET } from '../ports';
import {
  backendDirectory,
  endToEndDatabaseUrl,
  getServerPath,
  rootDirectory,
  runOrExit,
} from './environment';

type Environment = Record<string, string>;

export function getServerEnvironment(port: number, overrides: Environment): Environment {
  return {
    PATH: getServerPath(),
    DJANGO_SETTINGS_MODULE: 'dev.settings',
    DEV_PORT: String(port),
    ...overrides,
  };
}

export function prepareDatabase(env: Environment, options = ''): void {
  runOrExit(`python manage.py prepare_database ${options}`, backendDirectory, env);
}

export function listServerCommands(
  env: Environment,
  uvicornOptions: string,
): ConcurrentlyCommandInput[] {
  const schedule = `--schedule celerybeat-schedule-${env.DEV_PORT}`;
  return Object.entries({
    api: `uvicorn config.asgi:application --port ${env.DEV_PORT} --log-level warning ${uvicornOptions}`,
    worker: 'celery --quiet -A config worker --pool threads --concurrency 4',
    scheduler: `celery --quiet -A config beat ${schedule}`,
    standins: 'python -m dev.standins',
  }).map(([name, command]) => ({ name, command, cwd: backendDirectory, env }));
}

/** Runs `commands` until one exits or the user presses Ctrl-C, then stops them all. */
export function runTogether(commands: ConcurrentlyCommandInput[]): void {
  concurrently(commands, {
    killOthersOn: ['failure', 'success'],
    killTimeout: 5000,
    prefixColors: 'auto',
  }).result.catch(() => {
    process.exitCode = 1;
  });
}

export function getEndToEndEnvironment(port: number): Environment {
  return getServerEnvironment(port, {
    DATABASE_URL: endToEndDatabaseUrl,
    PUBLIC_URL: `http://localhost:${port}`,
    APP_URL: `http://localhost:${port + APP_PORT_OFFSET}/`,
    MEDIA_ROOT: `${rootDirectory}/.cache/e2e-media`,
  });
}
