import zoneCitiesJson from './cldr/zoneCities.json';

type CityNames = Record<'en' | 'ja', string>;

const CITY_NAMES_BY_ZONE = new Map<string, CityNames>(Object.entries(zoneCitiesJson));

/** The IANA zones that the user can choose. Hermes has no `Intl.supportedValuesOf`. */
export const ZONE_IDS = [...CITY_NAMES_BY_ZONE.keys()];

/** An id that CLDR lacks, such as a Windows zone name, is named by its last segment. */
export function getZoneCity(zoneId: string, language: keyof CityNames): string {
  const lastSegment = zoneId.slice(zoneId.lastIndexOf('/') + 1);
  return CITY_NAMES_BY_ZONE.get(zoneId)?.[language] ?? lastSegment.replaceAll('_', ' ');
}
