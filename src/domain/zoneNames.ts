import zoneCitiesJson from './cldr/zoneCities.json';

type CityNames = Record<'en' | 'ja', string>;

const CITY_NAMES_BY_ZONE = new Map<string, CityNames>(Object.entries(zoneCitiesJson));

/** The IANA zones that the user can choose. Hermes has no `Intl.supportedValuesOf`. */
export const ZONE_IDS = [...CITY_NAMES_BY_ZONE.keys()];

/** An id that CLDR lacks is named by its last segment, and a Windows zone by its whole name. */
export function getZoneCity(zoneId: string, language: keyof CityNames): string {
  const lastSegment = zoneId.replace(/^\S*\//, '');
  return CITY_NAMES_BY_ZONE.get(zoneId)?.[language] ?? lastSegment.replaceAll('_', ' ');
}

/** Whether `zoneId` is a fixed offset, such as `UTC-05:00`. */
export function isOffsetZoneId(zoneId: string): boolean {
  return /^UTC[+-]\d\d:\d\d$/.test(zoneId);
}
