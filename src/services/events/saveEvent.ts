import { differenceBy } from 'es-toolkit';

import { applyChangeSet } from '../../database/repositories/changeSetRepository';
import { deleteEditorDraft } from '../../database/repositories/editorDraftRepository';
import { findSavedEvent } from '../../database/repositories/eventReadRepository';
import { toLocalDate } from '../../domain/dates';
import { summarizeSave, type SaveSummary } from '../../domain/events/changeSummary';
import type { FileOwner } from '../../domain/events/childFiles';
import { eventDraftSchema } from '../../domain/events/eventDraft';
import { planEventSave, type EventSaveRequest } from '../../domain/events/planEventSave';
import {
  copyStagedPhotos,
  deleteUnreferencedFiles,
  discardStagedPhotos,
} from '../photos/photoFiles';
import type { StorageContext } from '../ServiceContext';

/**
 * Creates or updates an event, with its series, in one transaction. A photo's files are written
 * before its row commits, and deleted after its row's deletion commits.
 */
export async function saveEvent(context: StorageContext, request: EventSaveRequest): Promise<void> {
  const { database, fileStorage, storageMutex, clock } = context;
  const draft = eventDraftSchema.parse(request.draft);

  await storageMutex.runExclusive(async () => {
    const fileOwners: FileOwner[] = [draft];
    try {
      await database.transaction().execute(async transaction => {
        const currentTime = clock.getCurrentTime();
        const saved = await findSavedEvent(transaction, request.eventId);
        const savedPhotos = saved?.event.photos ?? [];
        fileOwners.push({ photos: savedPhotos });

        const changeSet = planEventSave(saved, { ...request, draft }, toLocalDate(currentTime));
        const addedPhotos = differenceBy(draft.photos, savedPhotos, photo => photo.id);
        await copyStagedPhotos(fileStorage, addedPhotos);
        await applyChangeSet(transaction, changeSet, currentTime);
        if (request.editorDraftId) {
          await deleteEditorDraft(transaction, request.editorDraftId);
        }
      });
    } finally {
      await deleteUnreferencedFiles(context, fileOwners);
    }
    await discardStagedPhotos(context, draft.photos);
  });
}

/** Counts what `saveEvent` would change, without changing anything. */
export async function previewEventSave(
  { database, clock }: Pick<StorageContext, 'database' | 'clock'>,
  request: EventSaveRequest,
): Promise<SaveSummary> {
  const saved = await findSavedEvent(database, request.eventId);
  const changeSet = planEventSave(saved, request, toLocalDate(clock.getCurrentTime()));
  return summarizeSave(saved, changeSet);
}
