/** Writes backend/openapi.yaml and the app's API from it. With --check, fails if either changed. */
import { readFileSync, existsSync } from 'node:fs';
import path from 'node:path';

import { generateEndpoints } from '@rtk-query/codegen-openapi';

import {
  backendDirectory,
  exitWithMessage,
  getServerPath,
  rootDirectory,
  runOrExit,
} from './environment';

const schemaFile = path.join(backendDirectory, 'openapi.yaml');
const outputFile = path.join(rootDirectory, 'frontend/src/services/generated/api.ts');

function readOutputs(): string {
  return [schemaFile, outputFile].map((file) => existsSync(file) && readFileSync(file)).join();
}

async function generateApi(): Promise<void> {
  const previousOutputs = readOutputs();
  runOrExit('python manage.py spectacular --file openapi.yaml --fail-on-warn', backendDirectory, {
    PATH: getServerPath(),
    DJANGO_SETTINGS_MODULE: 'dev.settings',
  });
  await generateEndpoints({
    schemaFile,
    outputFile,
    apiFile: './frontend/src/services/baseApi.ts',
    apiImport: 'baseApi',
    exportName: 'api',
    hooks: true,
    tag: true,
    useUnknown: true,
  });
  if (process.argv.includes('--check') && readOutputs() !== previousOutputs) {
    exitWithMessage('The OpenAPI file or the generated API was out of date. Commit the new ones.');
  }
}

void generateApi();
