import path from 'node:path';

import { backendDirectory } from '../../dev/scripts/environment';

export const WESTERN_ENCODING = 'Western European (Windows-1252)';

export function getSamplePath(name: string): string {
  return path.join(backendDirectory, 'onefold/imports/tests/fixtures', name);
}

export function createCsv(text: string) {
  return { name: 'contacts.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}

export function generateCsv(rowCount: number) {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `Person ${index},p${index}@example.com`,
  );
  return createCsv(['Name,Email', ...rows].join('\n'));
}
