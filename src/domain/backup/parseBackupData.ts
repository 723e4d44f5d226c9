import { mapValues } from 'es-toolkit';
import * as z from 'zod';

import type { ProgressListener } from '../../interfaces/Archiver';
import { createBatchRunner } from '../progress';
import {
  backupHeaderSchema,
  backupRowSchemas,
  countRows,
  type BackupData,
  type BackupTableName,
} from './backupData';
import { BackupError } from './BackupError';
import { assertIntegrity } from './integrity';

const versionSchema = z.object({ schemaVersion: z.coerce.number() });
const documentSchema = backupHeaderSchema.extend(
  mapValues(backupRowSchemas, () => z.array(z.unknown())),
);

function isPhotoPathIssue({ code, path: [field] }: z.core.$ZodIssue): boolean {
  return code === 'invalid_format' && (field === 'fileUri' || field === 'thumbnailUri');
}

/** `path` is the location of `value` in `data.json`. */
function parseValue<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  path: readonly PropertyKey[] = [],
): Value {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  throw new BackupError({
    code: issue && isPhotoPathIssue(issue) ? 'unsafePath' : 'invalidRow',
    location: z.core.toDotPath([...path, ...(issue?.path ?? [])]),
  });
}

/** Runs before any other check, because a newer version can have a different structure. */
function assertSupportedVersion(document: unknown, supportedVersion: number): void {
  const { data } = versionSchema.safeParse(document);
  if (!data) {
    throw new BackupError({ code: 'dataFileMissing' });
  }
  if (data.schemaVersion > supportedVersion) {
    throw new BackupError({ code: 'newerVersion' });
  }
}

/**
 * Validates every row and reference of a `data.json` document, so that inserting the result cannot
 * violate a constraint.
 * @throws BackupError for the first violation.
 */
export async function parseBackupData(
  document: unknown,
  supportedVersion: number,
  onProgress: ProgressListener,
): Promise<BackupData> {
  assertSupportedVersion(document, supportedVersion);
  const { schemaVersion, exportedAt, settings, ...tables } = parseValue(documentSchema, document);
  const runInBatches = createBatchRunner(countRows(tables), onProgress);

  async function parseTable<Row>(table: BackupTableName, rowSchema: z.ZodType<Row>) {
    const rows: Row[] = [];
    await runInBatches(tables[table], batch => {
      for (const row of batch) {
        rows.push(parseValue(rowSchema, row, [table, rows.length]));
      }
    });
    return rows;
  }

  const data = {
    schemaVersion,
    exportedAt,
    settings,
    genres: await parseTable('genres', backupRowSchemas.genres),
    tags: await parseTable('tags', backupRowSchemas.tags),
    recurrences: await parseTable('recurrences', backupRowSchemas.recurrences),
    events: await parseTable('events', backupRowSchemas.events),
    eventTags: await parseTable('eventTags', backupRowSchemas.eventTags),
    photos: await parseTable('photos', backupRowSchemas.photos),
    budgetItems: await parseTable('budgetItems', backupRowSchemas.budgetItems),
    destinations: await parseTable('destinations', backupRowSchemas.destinations),
  };
  assertIntegrity(data);
  return data;
}
