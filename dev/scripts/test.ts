/** `npm test`: every check, in parallel. Name some to run only those: `npm test -- pytest jest`. */
import { availableParallelism } from 'node:os';

import concurrently from 'concurrently';

import {
  backendDirectory,
  exitWithMessage,
  expoEnvironment,
  getServerPath,
  rootDirectory,
  runOrExit,
} from './environment';

const env = { ...expoEnvironment, EXPO_UNSTABLE_HEADLESS: '1', PATH: getServerPath() };
const manage = 'python manage.py';
const withDevSettings = '--settings dev.settings';
// Each worker migrates a database and collects every test, which only spare cores make up for.
const workerOption = `--numprocesses ${availableParallelism() >= 4 ? 2 : 0}`;

// The longest checks come first, so that the short ones fill the end.
const CHECKS: Record<string, { cwd: string; command: string }> = {
  playwright: { cwd: rootDirectory, command: 'npm run --silent test:e2e' },
  pytest: { cwd: backendDirectory, command: `pytest --quiet ${workerOption} --durations 5` },
  bundles: { cwd: rootDirectory, command: 'tsx dev/scripts/checkBundles.ts' },
  production: { cwd: backendDirectory, command: 'pytest --quiet tests/system/production' },
  jest: { cwd: rootDirectory, command: 'npm run --silent test:app -- --runInBand' },
  eslint: { cwd: rootDirectory, command: 'npm run --silent lint' },
  tsc: { cwd: rootDirectory, command: 'tsc' },
  upgrade: { cwd: backendDirectory, command: 'pytest --quiet tests/system/upgrade' },
  mypy: { cwd: backendDirectory, command: 'mypy' },
  prettier: { cwd: rootDirectory, command: 'prettier --check .' },
  ruff: { cwd: backendDirectory, command: 'ruff check && ruff format --check' },
  layers: { cwd: backendDirectory, command: 'lint-imports' },
  migrations: {
    cwd: backendDirectory,
    command: `${manage} makemigrations --check --dry-run ${withDevSettings}`,
  },
  translations: {
    cwd: backendDirectory,
    command: `${manage} update_translations --check ${withDevSettings}`,
  },
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS);
const commands = names.map((name) => ({
  name,
  env,
  ...(CHECKS[name] ?? exitWithMessage(`Unknown check ${name}. Use: ${Object.keys(CHECKS)}`)),
}));

// These come first: one creates the database, and the other rewrites a file that the rest read.
runOrExit(`${manage} prepare_database --create-only ${withDevSettings}`, backendDirectory, env);
runOrExit('tsx dev/scripts/generateApi.ts --check', rootDirectory, env);
concurrently(commands, {
  // With only two, a core would idle whenever Playwright waits.
  maxProcesses: Math.max(3, availableParallelism() - 1),
  prefix: 'none',
  group: true,
  timings: true,
}).result.catch(() => {
  process.exitCode = 1;
});
