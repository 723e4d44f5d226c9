import * as z from 'zod';

import { localDateSchema, localTimeSchema } from '../validation';

/** The fields that a later import can update. */
const importedValuesSchema = z.object({
  title: z.string(),
  date: localDateSchema.nullable(),
  endDate: localDateSchema.nullable(),
  startTime: localTimeSchema.nullable(),
  endTime: localTimeSchema.nullable(),
});

/** What the file said at the last import. It tells the file's changes from the user's edits. */
export const importSnapshotSchema = importedValuesSchema.extend({
  /** The IANA zone to which the times were converted from UTC. */
  utcZone: z.string().nullable(),
  /** Whether the event is one date of a repeating entry. */
  isOccurrence: z.boolean(),
});

export const IMPORTED_FIELD_NAMES = importedValuesSchema.keyof().options;

export type ImportedValues = z.infer<typeof importedValuesSchema>;
export type ImportSnapshot = z.infer<typeof importSnapshotSchema>;

/** The part of a stored event that an import compares with the file. */
export interface StoredImport extends ImportedValues {
  id: string;
  importKey: string | null;
  importSnapshot: ImportSnapshot | null;
}
