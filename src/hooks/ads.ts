import { useEffect, useState } from 'react';

import { useServiceContext } from '../context/ServiceProvider';
import { showAd } from '../services/ads/showAd';

/** Shows one ad when the calling component mounts. */
export function useEntryAd(): { hasAdEnded: boolean } {
  const context = useServiceContext();
  const [hasAdEnded, setHasAdEnded] = useState(false);

  useEffect(() => {
    void showAd(context).then(() => setHasAdEnded(true));
  }, [context]);

  return { hasAdEnded };
}
