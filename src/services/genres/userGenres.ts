import { deleteGenreRow, writeUserGenre } from '../../database/repositories/genreRepository';
import { updateTemplates } from '../../database/repositories/recurrenceRepository';
import { recordUnbackedChange } from '../../database/repositories/settingsRepository';
import { findBuiltInGenre, genreDraftSchema, type GenreDraft } from '../../domain/genres/genre';
import type { ServiceContext } from '../ServiceContext';

function assertUserGenre(genreId: string): void {
  if (findBuiltInGenre(genreId)) {
    throw new RangeError(`genreId ${genreId} identifies a built-in genre, which is read-only`);
  }
}

/** Creates the user genre with `draft.id`, or updates it. */
export async function saveGenre(
  { database, clock }: Pick<ServiceContext, 'database' | 'clock'>,
  draft: GenreDraft,
): Promise<void> {
  assertUserGenre(draft.id);
  await database.transaction().execute(async transaction => {
    await recordUnbackedChange(transaction, clock.getCurrentTime());
    await writeUserGenre(transaction, genreDraftSchema.parse(draft));
  });
}

/** Removes a user genre from its events and from series templates. The events are kept. */
export async function deleteGenre(
  { database, clock }: Pick<ServiceContext, 'database' | 'clock'>,
  genreId: string,
): Promise<void> {
  assertUserGenre(genreId);
  await database.transaction().execute(async transaction => {
    await recordUnbackedChange(transaction, clock.getCurrentTime());
    await deleteGenreRow(transaction, genreId);
    await updateTemplates(transaction, template =>
      template.genreId === genreId ? { ...template, genreId: null } : template,
    );
  });
}
