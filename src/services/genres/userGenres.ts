import { deleteGenreRow, writeUserGenre } from '../../database/repositories/genreRepository';
import { updateTemplates } from '../../database/repositories/recurrenceRepository';
import { findBuiltInGenre, genreDraftSchema, type GenreDraft } from '../../domain/genres/genre';
import type { ServiceContext } from '../ServiceContext';

function assertUserGenre(genreId: string): void {
  if (findBuiltInGenre(genreId)) {
    throw new RangeError(`genreId ${genreId} identifies a built-in genre, which is read-only`);
  }
}

/** Creates the user genre with `draft.id`, or updates it. */
export async function saveGenre(
  { database }: Pick<ServiceContext, 'database'>,
  draft: GenreDraft,
): Promise<void> {
  assertUserGenre(draft.id);
  await writeUserGenre(database, genreDraftSchema.parse(draft));
}

/** Removes a user genre from its events and from series templates. The events are kept. */
export async function deleteGenre(
  { database }: Pick<ServiceContext, 'database'>,
  genreId: string,
): Promise<void> {
  assertUserGenre(genreId);
  await database.transaction().execute(async transaction => {
    await deleteGenreRow(transaction, genreId);
    await updateTemplates(transaction, template =>
      template.genreId === genreId ? { ...template, genreId: null } : template,
    );
  });
}
