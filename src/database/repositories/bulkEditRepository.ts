import { sql } from 'kysely';

import { toValueList } from '../batching';
import { selectEventsById } from '../eventSelection';
import type { Database, EventTable } from '../schema';
import { recordUnbackedChange } from './settingsRepository';
import { ensureTags } from './tagRepository';

type EditedRow = Pick<EventTable, 'id' | 'genreId' | 'isModified'>;

/** The former values of the events that an edit changed, which `restoreSnapshot` writes back. */
export interface EditSnapshot {
  events: EditedRow[];
  addedTagId: string | null;
}

function selectEditedRows(database: Database, eventIds: readonly string[]) {
  return selectEventsById(database, eventIds).select(['id', 'genreId', 'isModified']);
}

function toIdList(events: readonly EditedRow[]) {
  return toValueList(events.map(event => event.id));
}

/** Starts an update of `events` that is a This one edit of each occurrence among them. */
function buildEditUpdate(transaction: Database, events: readonly EditedRow[], currentTime: Date) {
  return transaction
    .updateTable('event')
    .set({
      isModified: sql`isModified OR recurrenceId IS NOT NULL`,
      updatedAt: currentTime.toISOString(),
    })
    .where('id', 'in', toIdList(events));
}

/** Skips the events that already have `genreId`. Must run in a transaction. */
export async function writeGenre(
  transaction: Database,
  eventIds: readonly string[],
  genreId: string | null,
  currentTime: Date,
): Promise<EditSnapshot> {
  const events = await selectEditedRows(transaction, eventIds)
    .where('genreId', 'is distinct from', genreId)
    .execute();
  await buildEditUpdate(transaction, events, currentTime).set({ genreId }).execute();
  await recordUnbackedChange(transaction, currentTime);
  return { events, addedTagId: null };
}

/** Creates a missing tag, and skips the events that already have it. Must run in a transaction. */
export async function appendTag(
  transaction: Database,
  eventIds: readonly string[],
  tagName: string,
  currentTime: Date,
): Promise<EditSnapshot> {
  const getTagId = await ensureTags(transaction, [tagName]);
  const tagId = getTagId(tagName);
  const taggedIds = transaction.selectFrom('eventTag').select('eventId').where('tagId', '=', tagId);
  const events = await selectEditedRows(transaction, eventIds)
    .where('id', 'not in', taggedIds)
    .execute();
  await sql`
    INSERT INTO eventTag (eventId, tagId, "order")
    SELECT id, ${tagId}, (SELECT coalesce(max("order") + 1, 0) FROM eventTag WHERE eventId = event.id)
    FROM event
    WHERE id IN ${toIdList(events)}
  `.execute(transaction);
  await buildEditUpdate(transaction, events, currentTime).execute();
  await recordUnbackedChange(transaction, currentTime);
  return { events, addedTagId: tagId };
}

/** Must run in a transaction. */
export async function restoreSnapshot(
  transaction: Database,
  { events, addedTagId }: EditSnapshot,
  currentTime: Date,
): Promise<void> {
  await sql`
    UPDATE event SET
      genreId = former.value ->> 'genreId',
      isModified = former.value ->> 'isModified',
      updatedAt = ${currentTime.toISOString()}
    FROM json_each(${JSON.stringify(events)}) AS former
    WHERE event.id = former.value ->> 'id'
  `.execute(transaction);
  if (addedTagId !== null) {
    await transaction
      .deleteFrom('eventTag')
      .where('tagId', '=', addedTagId)
      .where('eventId', 'in', toIdList(events))
      .execute();
  }
}
