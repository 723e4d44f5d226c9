import { listTags } from '../database/repositories/tagRepository';
import { deleteTag } from '../services/tags/deleteTag';
import { renameTag } from '../services/tags/renameTag';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Every tag with its event count, the most used first. */
export function useTags() {
  return useDatabaseQuery(['tags'], listTags);
}

export function useRenameTag() {
  return useDatabaseMutation(renameTag);
}

export function useDeleteTag() {
  return useDatabaseMutation(deleteTag);
}
