import { noop } from 'es-toolkit';

import type { ColumnMapping } from '../../src/domain/spreadsheet/mapping';
import { parseSpreadsheet } from '../../src/domain/spreadsheet/parseSpreadsheet';
import { importEvents } from '../../src/services/import/importEvents';
import { previewSpreadsheet } from '../../src/services/import/previewSpreadsheet';
import type { TestContext } from './createTestContext';

/** Previews `text` with the suggested mapping and `overrides`. The home currency is JPY. */
export async function previewSpreadsheetText(
  context: TestContext,
  text: string,
  overrides: Partial<ColumnMapping> = {},
) {
  const { table, suggestedMapping } = await parseSpreadsheet(
    new TextEncoder().encode(text),
    'UTF-8',
    'JPY',
  );
  return previewSpreadsheet(context, { ...suggestedMapping, ...overrides, table }, noop);
}

/** Imports the events that start selected. */
export async function importSpreadsheetText(context: TestContext, text: string) {
  const preview = await previewSpreadsheetText(context, text);
  const candidates = preview.candidates.filter(candidate => candidate.isInitiallySelected);
  return importEvents(context, { candidates, genreId: null }, noop);
}
