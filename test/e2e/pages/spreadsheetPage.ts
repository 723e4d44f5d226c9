import { readFileSync } from 'node:fs';

import type { Locator } from '@playwright/test';

import { chooseFiles } from '../support';

/** Taps `button` and picks a CSV file that contains `buffer`. */
export function chooseSpreadsheetFile(
  button: Locator,
  buffer: Buffer = readFileSync('test/fixtures/spreadsheets/outings.csv'),
): Promise<void> {
  return chooseFiles(button, { name: 'outings.csv', mimeType: 'text/csv', buffer });
}
