import type { Genre, GenreDraft, GenreUsage } from '../../domain/genres/genre';
import type { Database, DatabaseSchema } from '../schema';

export function toGenre(row: DatabaseSchema['genre']): Genre {
  return { ...row, builtIn: Boolean(row.builtIn) };
}

export async function findGenre(database: Database, genreId: string): Promise<Genre | null> {
  const row = await database
    .selectFrom('genre')
    .selectAll()
    .where('id', '=', genreId)
    .executeTakeFirst();
  return row ? toGenre(row) : null;
}

export async function listGenres(database: Database): Promise<Genre[]> {
  const rows = await database
    .selectFrom('genre')
    .selectAll()
    .orderBy('name', order => order.collate('nocase'))
    .execute();
  return rows.map(toGenre);
}

export async function listGenreUsage(database: Database): Promise<GenreUsage[]> {
  const genres = await listGenres(database);
  const countRows = await database
    .selectFrom('event')
    .select(({ fn }) => ['genreId', fn.countAll<number>().as('eventCount')])
    .groupBy('genreId')
    .execute();
  const eventCounts = new Map(countRows.map(row => [row.genreId, row.eventCount]));
  return genres.map(genre => ({ ...genre, eventCount: eventCounts.get(genre.id) ?? 0 }));
}

export async function writeUserGenre(
  database: Database,
  { id, ...columns }: GenreDraft,
): Promise<void> {
  await database
    .insertInto('genre')
    .values({ id, ...columns, builtIn: 0 })
    .onConflict(conflict => conflict.column('id').doUpdateSet(columns))
    .execute();
}

/** The foreign key sets `genreId` to null on the genre's events. */
export async function deleteGenreRow(database: Database, genreId: string): Promise<void> {
  await database.deleteFrom('genre').where('id', '=', genreId).execute();
}
