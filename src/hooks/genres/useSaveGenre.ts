import { saveGenre } from '../../services/genres/userGenres';
import { useDatabaseMutation } from '../useDatabaseMutation';

export function useSaveGenre() {
  return useDatabaseMutation(saveGenre);
}
