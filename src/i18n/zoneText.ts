import { getZoneCity, isOffsetZoneId } from '../domain/zoneNames';
import type { Formatter } from './formatter';
import { i18n } from './instance';

/** Returns "New York time". A name such as "Eastern Standard Time" or "UTC-05:00" needs no suffix. */
export function formatZoneLabel(zoneId: string, language: Formatter['language']): string {
  const city = getZoneCity(zoneId, language);
  const isCompleteName = isOffsetZoneId(zoneId) || /\btime\b/i.test(city);
  return isCompleteName ? city : i18n.t('exchange:zone.label', { city, lng: language });
}
