import { EntryError } from './EntryError';

export const APPLE_LOCATION = 'X-APPLE-STRUCTURED-LOCATION';

export interface PropertyLine {
  name: string;
  text: string;
}

/** Also matches the ISO 8601 forms that RFC 5545 excludes, such as `2027-03-06T10:00:00.000Z`. */
const DATE_TIME_PATTERN =
  /([:,]) *(\d{4})-?(\d\d)-?(\d\d)(?:(T\d\d):?(\d\d)(?::?(\d\d)\.?\d*)?(Z)?)?/g;
const ZERO_OFFSET_PATTERN = /(T\d+)[+-]00:?00/g;
/** The colon of an offset would end the parameter, as in `TZID=(UTC+09:00) Tokyo`. */
const UNQUOTED_ZONE_PATTERN = /;TZID=([^";:]*[+-]\d\d?:\d\d\b[^";:]*)/i;

/** ical.js reads a time by character index, so it misses a `Z` that does not follow the seconds. */
function normalizeTime(line: string): string {
  const basicLine = line
    .replace(UNQUOTED_ZONE_PATTERN, ';TZID="$1"')
    .replace(/:[\d\stz:,.+-]+$/i, value => value.toUpperCase())
    .replace(DATE_TIME_PATTERN, '$1$2$3$4$5$6$7$8')
    .replace(ZERO_OFFSET_PATTERN, '$1Z');
  const isDate = /^[^:]*;VALUE=DATE[;:]/i.test(line);
  return isDate ? basicLine.replace(/T000000Z?/gi, '') : basicLine;
}

/** Calendar apps write empty rules and parts, spaces, and a COUNT of -1 or 0 that means no count. */
function normalizeRule(line: string): string {
  const parts = line
    .slice(line.indexOf(':') + 1)
    .replace(/\s/g, '')
    .toUpperCase()
    .split(';')
    .filter(part => !/^(?:COUNT=(?:-\d+|0)|\w+=)?$/.test(part));
  // ical.js would expand a lunar rule as a Gregorian one.
  if (parts.some(part => /^RSCALE=(?!GREGORIAN)/.test(part))) {
    throw new EntryError('unreadable');
  }
  return parts.length === 0 ? '' : `RRULE:${parts.join(';')}`;
}

/** ical.js would truncate a fraction, as in `PT1.5H`. */
function normalizeDuration(line: string): string {
  const minuteLine = line.replace(
    /:PT(\d+\.\d+)H$/,
    (_match, hours: string) => `:PT${Math.round(Number(hours) * 60)}M`,
  );
  return line.endsWith(':') ? '' : minuteLine;
}

/** Accepts any separator, and decimal commas, at which ical.js would truncate a coordinate. */
function normalizeGeo(line: string): string {
  const coordinates = line.match(/-?(?:\d+,\d+|[\d.]+)/g) ?? [];
  return `GEO:${coordinates.join(';').replaceAll(',', '.')}`;
}

/** Its parameters are often malformed, so only the title and the coordinates are extracted. */
function convertAppleLocation(line: string): string {
  const [, lat, lng] = /:geo:(-?[\d.]+)\\?,(-?[\d.]+)/i.exec(line) ?? [];
  const [, quotedTitle, plainTitle] = /;X-TITLE=(?:"([^"\n]*)|([^;:\n]*))/i.exec(line) ?? [];
  const locationLine = `X-TITLE;VALUE=TEXT:${quotedTitle ?? plainTitle ?? ''}`;
  return lat && lng ? `${locationLine}\nGEO:${lat};${lng}` : locationLine;
}

/** Corrects the faults that calendar apps write. An empty result omits the property. */
export function normalizeProperty({ name, text }: PropertyLine): string {
  const line = text.trimEnd();
  switch (name) {
    case 'DTSTART':
    case 'DTEND':
    case 'RDATE':
    case 'EXDATE':
    case 'RECURRENCE-ID':
      return normalizeTime(line);
    case 'DURATION':
      return normalizeDuration(line);
    case 'RRULE':
      return normalizeRule(line);
    case 'GEO':
      return normalizeGeo(line);
    case 'URL':
      return line.replace(/\\([,;:])/g, '$1');
    case APPLE_LOCATION:
      return convertAppleLocation(line);
    default:
      return line;
  }
}
