import type { Coordinates } from '../../interfaces/RoutePlanner';
import { MAX_QUERY_LENGTH, type DestinationFields } from '../destinations/destination';
import type { TextLimiter } from '../import/TextLimiter';
import { MAX_LATITUDE, MAX_LONGITUDE } from '../route/coordinates';
import { joinLines, truncateText } from '../text';
import { decodeEntities } from './convertHtml';
import type { EventProperties } from './eventProperties';
import { readText, unescapeText } from './propertyValues';

/** Accepts decimal commas. Some apps write 0;0 for no position. */
function parsePosition(latText = '', lngText = ''): Coordinates | null {
  const lat = parseFloat(latText.replace(',', '.'));
  const lng = parseFloat(lngText.replace(',', '.'));
  const isInRange = Math.abs(lat) <= MAX_LATITUDE && Math.abs(lng) <= MAX_LONGITUDE;
  return isInRange && (lat !== 0 || lng !== 0) ? { lat, lng } : null;
}

/** Accepts any separator. */
function parseGeo(line: string): Coordinates | null {
  const numbers = line.match(/-?(?:\d+,\d+|[\d.]+)/g);
  return numbers?.length === 2 ? parsePosition(numbers[0], numbers[1]) : null;
}

/** The parameters of Apple's structured location are often malformed, so they are not parsed. */
function parseApplePosition(line: string): Coordinates | null {
  const match = /:geo:(-?[\d.]+)\\?,(-?[\d.]+)/i.exec(line);
  return match && parsePosition(match[1], match[2]);
}

function parseAppleTitle(line: string): string {
  const match = /;X-TITLE=(?:"([^"\n]*)|([^;:\n]*))/i.exec(line);
  return unescapeText(match?.[1] ?? match?.[2] ?? '');
}

/** Reads LOCATION, GEO and Apple's structured location. */
export function readDestination(
  properties: EventProperties,
  limiter: TextLimiter,
): DestinationFields | null {
  const appleLine = properties.get('X-APPLE-STRUCTURED-LOCATION')?.[0] ?? '';
  const position = parseGeo(properties.get('GEO')?.[0] ?? '') ?? parseApplePosition(appleLine);
  const location = decodeEntities(readText(properties, 'LOCATION') || parseAppleTitle(appleLine));
  const fullName = joinLines(location, ', ') || (position && `${position.lat}, ${position.lng}`);
  if (!fullName) {
    return null;
  }
  const name = limiter.limitText('location', fullName);
  const query = truncateText(name, MAX_QUERY_LENGTH);
  return { name, query, address: null, lat: position?.lat ?? null, lng: position?.lng ?? null };
}
