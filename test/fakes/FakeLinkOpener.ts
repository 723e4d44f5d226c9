import type { LinkOpener, MapsLocation } from '../../src/interfaces/LinkOpener';

export class FakeLinkOpener implements LinkOpener {
  readonly openedUrls: string[] = [];
  readonly openedLocations: MapsLocation[] = [];
  appSettingsOpenCount = 0;

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async openAppSettings(): Promise<void> {
    this.appSettingsOpenCount += 1;
  }

  async openMapsApp(location: MapsLocation): Promise<void> {
    this.openedLocations.push(location);
  }
}
