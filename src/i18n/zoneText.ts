import { getZoneCity } from '../domain/zoneNames';
import type { Formatter } from './formatter';
import { i18n } from './instance';

/** Returns "New York time". A name such as "Eastern Standard Time" needs no suffix. */
export function formatZoneLabel(zoneId: string, language: Formatter['language']): string {
  const city = getZoneCity(zoneId, language);
  return /\btime\b/i.test(city) ? city : i18n.t('exchange:zone.label', { city, lng: language });
}
