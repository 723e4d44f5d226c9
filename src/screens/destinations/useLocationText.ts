import { useTranslation } from 'react-i18next';

import { getAddressText, shortenAddress } from '../../domain/destinations/addresses';
import type { DestinationFields } from '../../domain/destinations/destination';
import { getCoordinates } from '../../domain/route/stops';

/** Returns a function that describes a location without repeating `destinationName`. */
export function useLocationText() {
  const { t } = useTranslation('destinations');

  return function getLocationText(destination: DestinationFields, destinationName = ''): string {
    const addressText = getAddressText(destination);
    if (addressText) {
      return shortenAddress(addressText, destinationName);
    }
    const coordinates = getCoordinates(destination);
    if (coordinates) {
      return `${coordinates.lat.toFixed(4)}, ${coordinates.lng.toFixed(4)}`;
    }
    return t(destination.query === '' ? 'noAddress' : 'notOnMap');
  };
}
