import {
  listCostEventIds,
  listCostEvents,
  type CostEvent,
} from '../../database/repositories/exchangeRepository';
import { listGenres } from '../../database/repositories/genreRepository';
import { getCurrencyExponent } from '../../domain/budget/currencies';
import { BYTE_ORDER_MARK, formatCsvRows } from '../../domain/csv';
import { toLocalDate } from '../../domain/dates';
import { formatTagCell } from '../../domain/spreadsheet/tagCell';
import type { Formatter } from '../../i18n/formatter';
import { i18n } from '../../i18n/instance';
import type { ProgressListener } from '../../interfaces/Archiver';
import {
  writeExportFile,
  type ExportContext,
  type ExportFile,
  type ExportFormat,
} from './writeExportFile';

const COLUMNS = [
  'date',
  'title',
  'list',
  'genre',
  'tags',
  'category',
  'label',
  'currency',
  'budget',
  'actual',
  'trip',
] as const;

/** Returns major units with a decimal point and no grouping, or an empty cell for null. */
function formatDecimalAmount(amountMinor: number | null, currency: string): string {
  const exponent = getCurrencyExponent(currency);
  return amountMinor === null ? '' : (amountMinor / 10 ** exponent).toFixed(exponent);
}

/** Writes a CSV file with a row for each budget item, in the language of the formatter. */
export async function writeCostFile(
  context: ExportContext,
  { language, formatGenreName }: Formatter,
  onProgress: ProgressListener,
): Promise<ExportFile> {
  const { database, clock } = context;
  const t = i18n.getFixedT(language, ['common', 'exchange']);
  const listNames = t('list', { returnObjects: true });
  const categoryNames = t('budgetCategory', { returnObjects: true });
  const genres = await listGenres(database);
  const genreNames = new Map<string | null, string>(
    genres.map(genre => [genre.id, formatGenreName(genre)]),
  );

  function createRow(event: CostEvent, item: CostEvent['budgetItems'][number]): string[] {
    const cells = {
      date: event.date ?? '',
      title: event.title,
      list: listNames[event.list],
      genre: genreNames.get(event.genreId) ?? '',
      tags: formatTagCell(event.tagNames),
      category: categoryNames[item.category],
      label: item.label,
      currency: item.currency,
      budget: formatDecimalAmount(item.budgetMinor, item.currency),
      actual: formatDecimalAmount(item.actualMinor, item.currency),
      trip: event.tripTitle ?? '',
    };
    return COLUMNS.map(column => cells[column]);
  }

  const headerRow = COLUMNS.map(column => t(`exchange:column.${column}`));
  const format: ExportFormat<string> = {
    name: `wend-costs-${toLocalDate(clock.getCurrentTime())}.csv`,
    mimeType: 'text/csv',
    header: BYTE_ORDER_MARK + formatCsvRows([headerRow]),
    formatEvents: async eventIds => {
      const events = await listCostEvents(database, eventIds);
      return formatCsvRows(
        events.flatMap(event => event.budgetItems.map(item => createRow(event, item))),
      );
    },
  };
  return writeExportFile(context, await listCostEventIds(database), format, onProgress);
}
