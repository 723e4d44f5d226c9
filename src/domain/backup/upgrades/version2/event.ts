import { isPlainObject } from 'es-toolkit';
import * as z from 'zod';

import type { BackupDocument } from '../DocumentUpgrade';

const NEW_TEMPLATE_FIELDS = { endTime: null };
const NEW_EVENT_FIELDS = { endTime: null, tripId: null, importSnapshot: null };

const tableSchema = z.array(z.looseObject({}));
const tablesSchema = z.object({ recurrences: tableSchema, events: tableSchema });

/** Adds the fields of version 2 to each event, and those that repeat to each series' template. */
export function upgradeEvents(document: BackupDocument): BackupDocument {
  const { data: tables } = tablesSchema.safeParse(document);
  if (!tables) {
    return document;
  }
  return {
    ...document,
    events: tables.events.map(event => ({ ...event, ...NEW_EVENT_FIELDS })),
    recurrences: tables.recurrences.map(({ template, ...fields }) => ({
      ...fields,
      template: isPlainObject(template) ? { ...template, ...NEW_TEMPLATE_FIELDS } : template,
    })),
  };
}
