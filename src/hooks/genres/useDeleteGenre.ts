import { deleteGenre } from '../../services/genres/userGenres';
import { useDatabaseMutation } from '../useDatabaseMutation';

export function useDeleteGenre() {
  return useDatabaseMutation(deleteGenre);
}
