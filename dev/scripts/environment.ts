import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const rootDirectory = path.resolve(__dirname, '../..');
export const backendDirectory = path.join(rootDirectory, 'backend');

const envFile = path.join(rootDirectory, '.env');
if (existsSync(envFile)) process.loadEnvFile(envFile);

export const devPort = Number(process.env.DEV_PORT ?? 8000);
export const databaseUrl = process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/onefold';
export const endToEndDatabaseUrl = databaseUrl.replace(/(\?|$)/, '_e2e$1');

export const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Returns PATH with the server's virtual environment first, or exits with the fix. */
export function getServerPath(): string {
  const poetry = spawnSync('poetry', ['env', 'info', '--path'], {
    cwd: backendDirectory,
    encoding: 'utf8',
  });
  if (poetry.error) exitWithMessage('Install Poetry 2.2 or newer: pipx install poetry');
  const binDirectory = path.join(poetry.stdout.trim(), 'bin');
  if (poetry.status !== 0 || !existsSync(path.join(binDirectory, 'uvicorn'))) {
    exitWithMessage("Install the server's packages: poetry -C backend install");
  }
  return `${binDirectory}${path.delimiter}${process.env.PATH}`;
}

/** Runs `command` in the foreground, and exits with its status if it fails. */
export function runOrExit(command: string, cwd: string, env: Record<string, string> = {}): void {
  const { status } = spawnSync(command, {
    cwd,
    env: { ...process.env, ...env },
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}
