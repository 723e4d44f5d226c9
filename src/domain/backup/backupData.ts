import { sumBy } from 'es-toolkit';
import * as z from 'zod';

import { budgetItemSchema } from '../budget/budgetItem';
import { destinationSchema } from '../destinations/destination';
import { eventFieldsSchema } from '../events/event';
import { findBuiltInGenre, genreSchema, type Genre } from '../genres/genre';
import { MAX_PHOTO_COUNT, photoSchema } from '../photos/photo';
import { recurrenceSchema } from '../recurrence/series';
import { settingsSchema } from '../settings/settings';
import { tagSchema } from '../tags/tag';
import { idSchema, localDateSchema, timestampSchema } from '../validation';

const childFields = { eventId: idSchema, order: z.int().min(0) };

const backupEventSchema = eventFieldsSchema
  .safeExtend({
    id: idSchema,
    sortOrder: z.int(),
    recurrenceId: idSchema.nullable(),
    parentEventId: idSchema.nullable(),
    occurrenceDate: localDateSchema.nullable(),
    isModified: z.boolean(),
    importKey: z.string().nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine(event => (event.recurrenceId === null) === (event.occurrenceDate === null), {
    error: 'recurrenceId and occurrenceDate must both be set or both be null',
    path: ['occurrenceDate'],
  });

/** The rule for one row of each table in `data.json`. Parsing drops any other field. */
export const backupRowSchemas = {
  genres: genreSchema,
  tags: tagSchema,
  recurrences: recurrenceSchema,
  events: backupEventSchema,
  eventTags: z.object({ tagId: idSchema, ...childFields }),
  photos: photoSchema.extend({ ...childFields, order: childFields.order.lt(MAX_PHOTO_COUNT) }),
  budgetItems: budgetItemSchema.extend(childFields),
  destinations: destinationSchema.safeExtend(childFields),
};

export const backupHeaderSchema = z.object({
  schemaVersion: z.int().min(1),
  exportedAt: timestampSchema,
  // The server URLs stay with the device, so that no file can redirect its searches.
  settings: settingsSchema.omit({ addressServerUrl: true, routeServerUrl: true }),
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
