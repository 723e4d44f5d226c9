import { mapValues, sumBy } from 'es-toolkit';
import * as z from 'zod';

import { CHILD_TABLES, type ChildRowSchemas } from '../events/childTables';
import { eventFieldsSchema, recordFieldsSchema } from '../events/event';
import { findBuiltInGenre, genreSchema, type Genre } from '../genres/genre';
import { recurrenceSchema } from '../recurrence/series';
import { settingsSchema } from '../settings/settings';
import { tagSchema } from '../tags/tag';
import { idSchema, timestampSchema } from '../validation';

const backupEventSchema = eventFieldsSchema
  .safeExtend({
    id: idSchema,
    ...recordFieldsSchema.shape,
    sortOrder: z.int(),
    parentEventId: idSchema.nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine(event => event.date !== null || event.recurrenceId === null, {
    error: 'date must not be null when recurrenceId is set',
    path: ['date'],
  })
  .refine(event => event.occurrenceDate === null || event.recurrenceId !== null, {
    error: 'occurrenceDate must be null when recurrenceId is null',
    path: ['occurrenceDate'],
  });

/** The rule for one row of each table in `data.json`. Parsing drops any other field. */
export const backupRowSchemas = {
  genres: genreSchema,
  tags: tagSchema,
  recurrences: recurrenceSchema,
  events: backupEventSchema,
  ...(mapValues(CHILD_TABLES, table => table.rowSchema) as ChildRowSchemas),
};

export const backupHeaderSchema = z.object({
  schemaVersion: z.int().min(1),
  exportedAt: timestampSchema,
  settings: settingsSchema.omit({
    // The server URLs stay with the device, so that no file can redirect its searches.
    addressServerUrl: true,
    routeServerUrl: true,
    // These describe the use of one device.
    firstUnbackedChangeDate: true,
    backupPromptDismissedDate: true,
    homeList: true,
    wentLayout: true,
  }),
});

export type BackupTableName = keyof typeof backupRowSchemas;
export type BackupRow<Table extends BackupTableName> = z.infer<(typeof backupRowSchemas)[Table]>;
/** `events` is in creation order, which breaks ties when sorting by date. */
export type BackupTables = { [Table in BackupTableName]: BackupRow<Table>[] };
export type BackupData = z.infer<typeof backupHeaderSchema> & BackupTables;

export const BACKUP_TABLE_NAMES = Object.keys(backupRowSchemas) as BackupTableName[];

export function countRows(tables: Record<BackupTableName, readonly unknown[]>): number {
  return sumBy(BACKUP_TABLE_NAMES, table => tables[table].length);
}

/** The id decides, not `builtIn`, so that no backup can change or remove a built-in genre. */
export function selectUserGenres(genres: readonly Genre[]): Genre[] {
  return genres.filter(genre => findBuiltInGenre(genre.id) === undefined);
}
