import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { useServiceContext } from '../context/ServiceProvider';
import { showAd } from '../services/ads/showAd';

/** Shows one ad when the calling component mounts. */
export function useEntryAd(): { hasAdEnded: boolean } {
  const context = useServiceContext();
  const { data: hasAdEnded = false } = useQuery({
    queryKey: ['entryAd', useId()],
    queryFn: () => showAd(context).then(() => true),
    gcTime: 0,
  });
  return { hasAdEnded };
}
