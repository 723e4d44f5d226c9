import { sharePhoto } from '../../services/photos/sharePhoto';
import { useServiceMutation } from '../useServiceMutation';

export function useSharePhoto() {
  return useServiceMutation(sharePhoto);
}
