import { listGenres } from '../../database/repositories/genreRepository';
import { useDatabaseQuery } from '../useDatabaseQuery';

/** Every built-in and user genre. */
export function useGenres() {
  return useDatabaseQuery(['genres'], listGenres);
}
