import type { Coordinates } from './RoutePlanner';

export interface MapsLocation {
  /** The marker's label, or the search text when `coordinates` is null. */
  label: string;
  coordinates: Coordinates | null;
}

/** Opens other apps. Each method rejects when no app handles the request. */
export interface LinkOpener {
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  openMapsApp(location: MapsLocation): Promise<void>;
}
