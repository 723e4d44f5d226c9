import { compact } from 'es-toolkit';

import {
  deleteEditorDraft,
  listStoredDrafts,
  writeEditorDraft,
} from '../../database/repositories/editorDraftRepository';
import { findEventDetails } from '../../database/repositories/eventReadRepository';
import { findGenre } from '../../database/repositories/genreRepository';
import {
  hasUnsavedChanges,
  toNewEventDraft,
  type EditorDraft,
} from '../../domain/events/editorDraft';
import type { Genre } from '../../domain/genres/genre';
import { getPhotoFileNames, type PhotoDraft } from '../../domain/photos/photo';
import { canHaveActivities } from '../../domain/trips/tripLink';
import { listFileNames } from '../listFileNames';
import { discardStagedPhotos } from '../photos/photoFiles';
import { getStagedPhotoDirectory } from '../photos/photoPaths';
import type { StorageContext } from '../ServiceContext';

export interface ResumableDraft {
  draft: EditorDraft;
  genre: Genre | null;
  /** Whether the edited event has been deleted, so that `draft` creates a new one. */
  isEventDeleted: boolean;
}

/** A draft without changes is deleted instead, so that the next launch asks nothing. */
export function storeEditorDraft({ database }: StorageContext, draft: EditorDraft): Promise<void> {
  return hasUnsavedChanges(draft)
    ? writeEditorDraft(database, draft)
    : deleteEditorDraft(database, draft.id);
}

/** Deletes the row, and then the staged files of `photos`. */
export function discardEditorDraft(
  context: StorageContext,
  draftId: string,
  photos: readonly PhotoDraft[],
): Promise<void> {
  // A save that is in progress still needs the files.
  return context.storageMutex.runExclusive(async () => {
    await deleteEditorDraft(context.database, draftId);
    await discardStagedPhotos(context, photos);
  });
}

/** Removes each reference to a missing genre, trip, event or staged file, which fails a save. */
async function resolveReferences(
  { database, fileStorage }: StorageContext,
  storedDraft: EditorDraft,
): Promise<ResumableDraft> {
  const { eventId, isNewEvent, values } = storedDraft;
  const genre = values.genreId === null ? null : await findGenre(database, values.genreId);
  const trip = values.tripId === null ? null : await findEventDetails(database, values.tripId);
  const tripId = trip && canHaveActivities(trip) ? trip.id : null;
  const isEventDeleted = !isNewEvent && (await findEventDetails(database, eventId)) === null;
  const stagedNames = await listFileNames(fileStorage, getStagedPhotoDirectory(fileStorage));
  const photos = values.photos.filter(
    photo => !photo.isStaged || getPhotoFileNames(photo).every(name => stagedNames.includes(name)),
  );
  const draft = {
    ...storedDraft,
    values: { ...values, genreId: genre?.id ?? null, tripId, photos },
  };
  return { draft: isEventDeleted ? toNewEventDraft(draft) : draft, genre, isEventDeleted };
}

/** Lists the readable drafts, oldest first. A reminder can open one Editor above another. */
export async function listResumableDrafts(context: StorageContext): Promise<ResumableDraft[]> {
  const storedDrafts = await listStoredDrafts(context.database);
  const drafts = compact(storedDrafts.map(({ draft }) => draft));
  return Promise.all(drafts.map(draft => resolveReferences(context, draft)));
}
