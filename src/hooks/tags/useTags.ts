import { listTags } from '../../database/repositories/tagRepository';
import { useDatabaseQuery } from '../useDatabaseQuery';

/** Every tag with its event count, the most used first. */
export function useTags() {
  return useDatabaseQuery(['tags'], listTags);
}
