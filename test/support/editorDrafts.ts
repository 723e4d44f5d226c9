import { listStoredDrafts } from '../../src/database/repositories/editorDraftRepository';
import type { EditorDraft } from '../../src/domain/events/editorDraft';
import { createEmptyDraft, toEventDraft } from '../../src/domain/events/eventDraft';
import type { EventFormValues } from '../../src/domain/events/eventForm';
import { createId } from '../../src/domain/ids';
import { storeEditorDraft } from '../../src/services/drafts/editorDrafts';
import { listFileNames } from '../../src/services/listFileNames';
import { getStagedPhotoDirectory } from '../../src/services/photos/photoPaths';
import type { StorageContext } from '../../src/services/ServiceContext';
import { readEvent } from './seedData';

/** Stores `changes` as the draft of the event `savedEventId`, or else of a new event. */
export async function seedEditorDraft(
  context: StorageContext,
  changes: Partial<EventFormValues>,
  savedEventId?: string,
): Promise<EditorDraft> {
  const baseValues = savedEventId
    ? toEventDraft(await readEvent(context, savedEventId))
    : createEmptyDraft('went', '2027-01-09');
  const draft = {
    id: createId(),
    eventId: savedEventId ?? createId(),
    isNewEvent: savedEventId === undefined,
    baseValues,
    values: { ...baseValues, tagText: '', ...changes },
    isListTouched: false,
  };
  await storeEditorDraft(context, draft);
  return draft;
}

export async function countStoredDrafts({ database }: StorageContext): Promise<number> {
  return (await listStoredDrafts(database)).length;
}

export async function corruptStoredDrafts(
  { database }: StorageContext,
  content = '{"id":',
): Promise<void> {
  await database.updateTable('editorDraft').set({ content }).execute();
}

export function listStagedFiles({ fileStorage }: StorageContext): Promise<string[]> {
  return listFileNames(fileStorage, getStagedPhotoDirectory(fileStorage));
}
