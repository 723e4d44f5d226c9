import { Linking, Platform } from 'react-native';

import type { LinkOpener, MapsLocation } from '../interfaces/LinkOpener';
import type { Coordinates } from '../interfaces/RoutePlanner';

function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

/** Parentheses delimit the label of a `geo:` URI, and `encodeURIComponent` leaves them as is. */
function encodeLabel(label: string): string {
  return encodeURIComponent(label).replaceAll('(', '%28').replaceAll(')', '%29');
}

function buildAppleMapsUrl({ label, coordinates }: MapsLocation): string {
  const searchUrl = `https://maps.apple.com/?q=${encodeLabel(label)}`;
  return coordinates ? `${searchUrl}&ll=${formatCoordinates(coordinates)}` : searchUrl;
}

function buildGeoUri({ label, coordinates }: MapsLocation): string {
  if (coordinates === null) {
    return `geo:0,0?q=${encodeLabel(label)}`;
  }
  const position = formatCoordinates(coordinates);
  return `geo:${position}?q=${position}(${encodeLabel(label)})`;
}

async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

export const linkOpener: LinkOpener = {
  openUrl,
  openAppSettings: () => Linking.openSettings(),
  openMapsApp: location =>
    openUrl(Platform.OS === 'ios' ? buildAppleMapsUrl(location) : buildGeoUri(location)),
};
