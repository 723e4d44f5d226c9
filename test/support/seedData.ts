import { findEventDetails } from '../../src/database/repositories/eventReadRepository';
import {
  toEventDraft,
  type EventDetails,
  type EventDraft,
} from '../../src/domain/events/eventDraft';
import { createId } from '../../src/domain/ids';
import { createPhotoFileNames, type PhotoDraft } from '../../src/domain/photos/photo';
import type { SeriesScope } from '../../src/domain/recurrence/series';
import { saveEvent } from '../../src/services/events/saveEvent';
import { getStagedPhotoDirectory, getStagedPhotoPath } from '../../src/services/photos/photoPaths';
import type { StorageContext } from '../../src/services/ServiceContext';
import { buildEventDraft } from '../builders/events';

/** Saves a new event, and resolves with its id. */
export async function seedEvent(
  context: StorageContext,
  overrides: Partial<EventDraft> = {},
): Promise<string> {
  const eventId = createId();
  await saveEvent(context, { eventId, draft: buildEventDraft(overrides) });
  return eventId;
}

/** Writes a photo's two files to the staging directory, as an import does. */
export async function stagePhoto(
  { fileStorage }: StorageContext,
  content = 'image',
): Promise<PhotoDraft> {
  const id = createId();
  const { fileUri, thumbnailUri } = createPhotoFileNames(id);
  await fileStorage.createDirectory(getStagedPhotoDirectory(fileStorage));
  await fileStorage.writeText(getStagedPhotoPath(fileStorage, fileUri), content);
  await fileStorage.writeText(getStagedPhotoPath(fileStorage, thumbnailUri), `small ${content}`);
  return { id, fileUri, thumbnailUri, width: 2048, height: 1536, isStaged: true };
}

export async function readEvent(context: StorageContext, eventId: string): Promise<EventDetails> {
  const event = await findEventDetails(context.database, eventId);
  if (!event) {
    throw new Error(`event ${eventId} does not exist`);
  }
  return event;
}

/** In ascending date order. */
export async function readAllEvents(context: StorageContext): Promise<EventDetails[]> {
  const rows = await context.database
    .selectFrom('event')
    .select('id')
    .orderBy('date')
    .orderBy('creationIndex')
    .execute();
  return Promise.all(rows.map(row => readEvent(context, row.id)));
}

/** Saves `changes` over an existing event, as the Event Editor does. */
export async function editEvent(
  context: StorageContext,
  eventId: string,
  changes: Partial<EventDraft>,
  scope?: SeriesScope,
): Promise<void> {
  const draft = { ...toEventDraft(await readEvent(context, eventId)), ...changes };
  await saveEvent(context, { eventId, draft, scope });
}
