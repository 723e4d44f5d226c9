import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useSnackbar } from '../../components/Snackbar';
import { useDependencies } from '../../context/ServiceProvider';
import type { Destination } from '../../domain/destinations/destination';
import { getCoordinates } from '../../domain/route/stops';
import type { MapsLocation } from '../../interfaces/LinkOpener';

export interface OpenInMapsButtonProps {
  destination: Destination;
}

function toMapsLocation(destination: Destination): MapsLocation {
  const { name, query, address } = destination;
  const coordinates = getCoordinates(destination);
  const searchText = address ?? (query || name);
  return { label: coordinates ? name : searchText, coordinates };
}

export function OpenInMapsButton({ destination }: OpenInMapsButtonProps) {
  const { t } = useTranslation('destinations');
  const { linkOpener } = useDependencies();
  const { showSnackbar } = useSnackbar();

  function handlePress() {
    linkOpener
      .openMapsApp(toMapsLocation(destination))
      .catch(() => showSnackbar({ message: t('mapsAppUnavailable') }));
  }

  return (
    <IconButton
      icon="navigation-variant-outline"
      variant="plain"
      color="accentText"
      label={t('openInMaps', { name: destination.name })}
      onPress={handlePress}
    />
  );
}
