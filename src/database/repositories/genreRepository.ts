import { sql } from 'kysely';

import type { Genre, GenreDraft, GenreUsage } from '../../domain/genres/genre';
import type { Database, DatabaseSchema } from '../schema';

export const GENRE_EVENT_COUNT = sql<number>`(SELECT count(*) FROM event WHERE genreId = genre.id)`;

function toGenre(row: DatabaseSchema['genre']): Genre {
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

function selectGenresByName(database: Database) {
  return database
    .selectFrom('genre')
    .selectAll()
    .orderBy('name', order => order.collate('nocase'));
}

export async function listGenres(database: Database): Promise<Genre[]> {
  const rows = await selectGenresByName(database).execute();
  return rows.map(toGenre);
}

export async function listGenreUsage(database: Database): Promise<GenreUsage[]> {
  const rows = await selectGenresByName(database)
    .select(GENRE_EVENT_COUNT.as('eventCount'))
    .execute();
  return rows.map(({ eventCount, ...row }) => ({ ...toGenre(row), eventCount }));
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
