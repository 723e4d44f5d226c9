import { compact } from 'es-toolkit';

import { listGenres } from '../../database/repositories/genreRepository';
import { listDatesAndTitles } from '../../database/repositories/importRepository';
import { toLocalDate } from '../../domain/dates';
import type { ImportPreview } from '../../domain/import/candidate';
import { addAbortCheck } from '../../domain/progress';
import { mapInBatches } from '../../domain/import/mapInBatches';
import { detectSeparators } from '../../domain/spreadsheet/amountCell';
import { convertRows } from '../../domain/spreadsheet/convertRows';
import {
  listRegionalDateOrders,
  resolveDateOrder,
  type ResolvedDateOrder,
} from '../../domain/spreadsheet/dateOrder';
import type { ColumnMapping } from '../../domain/spreadsheet/mapping';
import { getEventKey } from '../../domain/spreadsheet/mergeRows';
import { listColumnValues, type Table } from '../../domain/spreadsheet/table';
import type { ProgressListener } from '../../interfaces/Archiver';
import type { ServiceContext } from '../ServiceContext';
import { createValueLookups } from './createValueLookups';

export interface SpreadsheetPreview extends ImportPreview, ResolvedDateOrder {}

/** Lists the events of `table` that are not stored yet, and the rows that were left out. */
export async function previewSpreadsheet(
  {
    database,
    clock,
    getDeviceLocale,
  }: Pick<ServiceContext, 'database' | 'clock' | 'getDeviceLocale'>,
  { table, columnIndexes, defaultCurrency, chosenDateOrder }: ColumnMapping & { table: Table },
  onProgress: ProgressListener,
  signal?: AbortSignal,
): Promise<SpreadsheetPreview> {
  onProgress(0);
  const storedKeys = new Set(await mapInBatches(await listDatesAndTitles(database), getEventKey));
  const deviceLocale = getDeviceLocale();
  const { dateOrder, dateAmbiguity } = await resolveDateOrder(
    listColumnValues(table, [columnIndexes.date, columnIndexes.endDate]),
    compact([chosenDateOrder, ...listRegionalDateOrders(deviceLocale.languageTag)]),
  );
  const amountCells = listColumnValues(table, [columnIndexes.budget, columnIndexes.actual]);
  const fileSeparators = detectSeparators(amountCells);
  const preview = await convertRows(
    table.rows,
    {
      ...createValueLookups(await listGenres(database)),
      columnIndexes,
      dateOrder,
      defaultCurrency,
      fileSeparators,
      deviceSeparators: deviceLocale,
      today: toLocalDate(clock.getCurrentTime()),
      storedKeys,
    },
    addAbortCheck(onProgress, signal),
  );
  return { ...preview, dateOrder, dateAmbiguity };
}
