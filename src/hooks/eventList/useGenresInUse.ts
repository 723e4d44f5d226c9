import { listGenresInUse } from '../../database/repositories/eventListRepository';
import { useDatabaseQuery } from '../useDatabaseQuery';

export function useGenresInUse() {
  return useDatabaseQuery(['genresInUse'], listGenresInUse);
}
