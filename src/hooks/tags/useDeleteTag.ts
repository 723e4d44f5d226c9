import { deleteTag } from '../../services/tags/deleteTag';
import { useDatabaseMutation } from '../useDatabaseMutation';

export function useDeleteTag() {
  return useDatabaseMutation(deleteTag);
}
