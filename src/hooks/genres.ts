import { listGenresInUse } from '../database/repositories/eventListRepository';
import { listGenres, listGenreUsage } from '../database/repositories/genreRepository';
import { deleteGenre, saveGenre } from '../services/genres/userGenres';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Every built-in and user genre. */
export function useGenres() {
  return useDatabaseQuery(['genres'], listGenres);
}

export function useGenresInUse() {
  return useDatabaseQuery(['genresInUse'], listGenresInUse);
}

/** Every genre with its event count. */
export function useGenreUsage() {
  return useDatabaseQuery(['genreUsage'], listGenreUsage);
}

export function useSaveGenre() {
  return useDatabaseMutation(saveGenre);
}

export function useDeleteGenre() {
  return useDatabaseMutation(deleteGenre);
}
