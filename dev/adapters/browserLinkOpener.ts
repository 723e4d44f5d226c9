import type { LinkOpener, MapsLocation } from '../../src/interfaces/LinkOpener';

function buildMapUrl({ label, coordinates }: MapsLocation): string {
  return coordinates
    ? `https://www.openstreetmap.org/?mlat=${coordinates.lat}&mlon=${coordinates.lng}&zoom=16`
    : `https://www.openstreetmap.org/search?query=${encodeURIComponent(label)}`;
}

async function openUrl(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
}

export const browserLinkOpener: LinkOpener = {
  openUrl,
  openMapsApp: location => openUrl(buildMapUrl(location)),
  async openAppSettings() {
    window.alert(
      'On a phone this opens the system settings. In the preview, remove "denied" parameters from the URL to grant a permission.',
    );
  },
};
