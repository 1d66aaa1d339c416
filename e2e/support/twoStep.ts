import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import { getServerPath } from '../../dev/scripts/environment';
import { getText } from './fixtures';

const TOTP_SCRIPT = `
import base64, sys, time
from cryptography.hazmat.primitives.hashes import SHA1
from cryptography.hazmat.primitives.twofactor.totp import TOTP
print(TOTP(base64.b32decode(sys.argv[1]), 6, SHA1(), 30).generate(time.time()).decode())
`;

/** Acts as the authenticator app, for the key that the setup screen shows. */
export async function generateSetupCode(page: Page): Promise<string> {
  const key = (await getText(page, /^([A-Z2-7]{4}\s?){8}$/).innerText()).replace(/\s/g, '');
  const options = { env: { PATH: getServerPath() }, encoding: 'utf8', timeout: 30_000 } as const;
  return execFileSync('python', ['-c', TOTP_SCRIPT, key], options).trim();
}

export async function readRecoveryCodes(page: Page): Promise<string[]> {
  return (await getText(page, /^(\w{4}(-\w{4}){3}\s?){10}$/).innerText()).split(/\s/);
}
