import type { Genre } from '../../domain/genres';
import type { Database } from '../schema';

export async function findGenre(database: Database, genreId: string): Promise<Genre | null> {
  const row = await database
    .selectFrom('genre')
    .selectAll()
    .where('id', '=', genreId)
    .executeTakeFirst();
  return row ? { ...row, builtIn: Boolean(row.builtIn) } : null;
}

export async function listGenres(database: Database): Promise<Genre[]> {
  const rows = await database.selectFrom('genre').selectAll().orderBy('name').execute();
  return rows.map(row => ({ ...row, builtIn: Boolean(row.builtIn) }));
}
