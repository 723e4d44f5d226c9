import { mapValues } from 'es-toolkit';
import * as z from 'zod';

import type { ProgressListener } from '../../interfaces/Archiver';
import { createBatchRunner } from '../progress';
import {
  BACKUP_TABLE_NAMES,
  backupHeaderSchema,
  backupRowSchemas,
  countRows,
  type BackupData,
  type BackupTables,
} from './backupData';
import { BackupError } from './BackupError';
import { assertIntegrity } from './integrity';
import { BACKUP_FORMAT_VERSION, upgradeDocument } from './upgradeDocument';

const versionSchema = z.object({ schemaVersion: z.coerce.number() });
const versionedDocumentSchema = backupHeaderSchema.pick({ schemaVersion: true }).loose();
/** Unlike `z.array`, it does not visit the rows, which are validated in batches. */
const tableSchema = z.custom<unknown[]>(Array.isArray);
const documentSchema = backupHeaderSchema.extend(mapValues(backupRowSchemas, () => tableSchema));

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
function assertSupportedVersion(document: unknown): void {
  const { data } = versionSchema.safeParse(document);
  if (!data) {
    throw new BackupError({ code: 'dataFileMissing' });
  }
  if (data.schemaVersion > BACKUP_FORMAT_VERSION) {
    throw new BackupError({ code: 'newerVersion' });
  }
}

/**
 * Upgrades a `data.json` document and validates every row and reference, so that inserting the
 * result cannot violate a constraint.
 * @throws BackupError for the first violation.
 */
export async function parseBackupData(
  document: unknown,
  onProgress: ProgressListener,
): Promise<BackupData> {
  assertSupportedVersion(document);
  const versionedDocument = parseValue(versionedDocumentSchema, document);
  const { schemaVersion, exportedAt, settings, ...tables } = parseValue(
    documentSchema,
    await upgradeDocument(versionedDocument, versionedDocument.schemaVersion),
  );
  const runInBatches = createBatchRunner(countRows(tables), onProgress);

  for (const table of BACKUP_TABLE_NAMES) {
    // The same rules as one function, which zod generates. It reports the same issues.
    const rowSchema = z.compile(backupRowSchemas[table]);
    const parsedRows: unknown[] = [];
    await runInBatches(tables[table], batch => {
      for (const row of batch) {
        parsedRows.push(parseValue<unknown>(rowSchema, row, [table, parsedRows.length]));
      }
    });
    tables[table] = parsedRows;
  }

  const data = { schemaVersion, exportedAt, settings, ...(tables as BackupTables) };
  await assertIntegrity(data);
  return data;
}
