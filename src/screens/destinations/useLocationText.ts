import { useTranslation } from 'react-i18next';

import { shortenAddress } from '../../domain/destinations/addresses';
import type { DestinationLocation } from '../../domain/destinations/destinationDraft';
import { getCoordinates } from '../../domain/route/stops';

/** Returns a function that describes a location without repeating `destinationName`. */
export function useLocationText() {
  const { t } = useTranslation('destinations');

  return function getLocationText(location: DestinationLocation, destinationName = ''): string {
    if (location.address) {
      return shortenAddress(location.address, destinationName);
    }
    const coordinates = getCoordinates(location);
    return coordinates
      ? `${coordinates.lat.toFixed(4)}, ${coordinates.lng.toFixed(4)}`
      : t('noAddress');
  };
}
