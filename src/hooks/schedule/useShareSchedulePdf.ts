import { shareSchedulePdf } from '../../services/schedule/shareSchedulePdf';
import { useServiceMutation } from '../useServiceMutation';

export function useShareSchedulePdf() {
  return useServiceMutation(shareSchedulePdf);
}
