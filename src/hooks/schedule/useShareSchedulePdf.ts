import { useMutation } from '@tanstack/react-query';

import { useServiceContext } from '../../context/ServiceProvider';
import {
  shareSchedulePdf,
  type SchedulePdfRequest,
} from '../../services/schedule/shareSchedulePdf';

export function useShareSchedulePdf() {
  const context = useServiceContext();
  return useMutation({
    mutationFn: (request: SchedulePdfRequest) => shareSchedulePdf(context, request),
  });
}
