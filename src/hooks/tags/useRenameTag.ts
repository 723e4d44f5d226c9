import { renameTag } from '../../services/tags/renameTag';
import { useDatabaseMutation } from '../useDatabaseMutation';

export function useRenameTag() {
  return useDatabaseMutation(renameTag);
}
