import { mapValues } from 'es-toolkit';

import { listTags, listTagsByName } from '../database/repositories/tagRepository';
import { deleteTag } from '../services/tags/deleteTag';
import { renameTag } from '../services/tags/renameTag';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useSessionState } from './useSessionState';

/** Every tag with its event count, the most used first. */
export function useTags() {
  return useDatabaseQuery(['tags'], listTags);
}

export function useTagsByName(names: readonly string[]) {
  return useDatabaseQuery(['tagsByName', names], database => listTagsByName(database, names));
}

/** Maps the id of each tag that was merged since launch to the id of the tag that has its events. */
export function useTagMerges() {
  return useSessionState<Record<string, string>>('tagMerges', {});
}

export function useRenameTag() {
  const [mergeTargetIds, setMergeTargetIds] = useTagMerges();
  return useDatabaseMutation(renameTag, {
    onSuccess: (targetId, { tagId }) =>
      setMergeTargetIds({
        ...mapValues(mergeTargetIds, id => (id === tagId ? targetId : id)),
        [tagId]: targetId,
      }),
  });
}

export function useDeleteTag() {
  return useDatabaseMutation(deleteTag);
}
