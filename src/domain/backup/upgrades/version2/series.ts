import * as z from 'zod';

import type { BackupDocument } from '../DocumentUpgrade';
import { mergeLineages, version1OccurrenceSchema, version1RecurrenceSchema } from './mergeLineages';

const tableSchema = z.array(z.looseObject({}));
const tablesSchema = z.object({ recurrences: tableSchema, events: tableSchema });

/** Adds the fields of version 2 to each series, and replaces each lineage with one series. */
export function upgradeSeries(document: BackupDocument): BackupDocument {
  const { data: tables } = tablesSchema.safeParse(document);
  if (!tables) {
    return document;
  }
  const recurrences = tables.recurrences.map(row => ({
    ...row,
    repeatBy: 'dayOfMonth',
    dayOfMonth: Number(String(row.startDate).slice(8)),
    finalEventId: null,
  }));
  const { data: rows } = z.array(version1RecurrenceSchema.loose()).safeParse(recurrences);
  if (!rows) {
    return { ...document, recurrences };
  }

  const occurrences = tables.events
    .filter(event => event.recurrenceId !== null)
    .flatMap(event => version1OccurrenceSchema.safeParse(event).data ?? []);
  const mergedSeries = mergeLineages(rows, occurrences);
  const linksById = new Map<unknown, object>(
    mergedSeries.flatMap(series => series.eventLinks).map(link => [link.id, link]),
  );
  return {
    ...document,
    recurrences: mergedSeries.map(series => series.recurrence),
    events: tables.events.map(event => ({ ...event, ...linksById.get(event.id) })),
  };
}
