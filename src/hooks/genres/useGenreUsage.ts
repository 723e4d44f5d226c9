import { listGenreUsage } from '../../database/repositories/genreRepository';
import { useDatabaseQuery } from '../useDatabaseQuery';

/** Every genre with its event count. */
export function useGenreUsage() {
  return useDatabaseQuery(['genreUsage'], listGenreUsage);
}
