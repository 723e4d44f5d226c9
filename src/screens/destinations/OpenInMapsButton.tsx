import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import type { Destination } from '../../domain/destinations/destination';
import { getCoordinates } from '../../domain/route/stops';
import type { MapsLocation } from '../../interfaces/LinkOpener';
import { useExternalApps } from '../shared/useExternalApps';

export interface OpenInMapsButtonProps {
  destination: Destination;
}

export function toMapsLocation(destination: Destination): MapsLocation {
  const { name, query, address } = destination;
  const coordinates = getCoordinates(destination);
  const searchText = address ?? (query || name);
  return { label: coordinates ? name : searchText, coordinates };
}

export function OpenInMapsButton({ destination }: OpenInMapsButtonProps) {
  const { t } = useTranslation('destinations');
  const { openMapsApp } = useExternalApps();

  return (
    <IconButton
      icon="navigation-variant-outline"
      variant="plain"
      color="accentText"
      label={t('openInMaps', { name: destination.name })}
      onPress={() => openMapsApp(toMapsLocation(destination))}
    />
  );
}
