import { uniq } from 'es-toolkit';
import ICAL from 'ical.js';

import type { EventProperties, PropertyName } from './eventProperties';
import { isSupportedRule } from './ruleCorrections';

/** A parameter can have a colon in quotes, or in the offset of a TZID such as `(UTC+09:00) Tokyo`. */
const LINE_HEAD_PATTERN = /^[\w-]+(?:;(?:="[^"]*"|[+-]\d\d?:\d\d\b|[^:])*)?:/;
/** Calendar apps also escape quotes and colons, which RFC 5545 does not. */
const ESCAPE_PATTERN = /\\([n\\;,:"'])/gi;
const LIST_ITEM_PATTERN = /(?:\\.|[^,])+/g;

/** Returns the index after the colon that ends the name and the parameters of `line`. */
export function getValueIndex(line: string): number {
  const head = LINE_HEAD_PATTERN.exec(line);
  if (!head || line.includes('\n')) {
    throw new SyntaxError('property line has an invalid parameter or a raw line break');
  }
  return head[0].length;
}

function getRawValue(line: string): string {
  return line.slice(getValueIndex(line));
}

function unescapeCharacter(_match: string, character: string): string {
  return character.toLowerCase() === 'n' ? '\n' : character;
}

export function unescapeText(rawValue: string): string {
  const hasEscape = rawValue.includes('\\');
  return (hasEscape ? rawValue.replace(ESCAPE_PATTERN, unescapeCharacter) : rawValue).trim();
}

/** Returns an empty string for a missing property. */
export function readText(properties: EventProperties, name: PropertyName): string {
  const line = properties.get(name)?.[0];
  return line === undefined ? '' : unescapeText(getRawValue(line));
}

/** Returns the value in upper case, or an empty string for a missing property. */
export function readKeyword(properties: EventProperties, name: PropertyName): string {
  return readText(properties, name).toUpperCase();
}

export function readCategories(properties: EventProperties): string[] {
  const rawValue = properties.get('CATEGORIES')?.map(getRawValue).join(',');
  return rawValue?.match(LIST_ITEM_PATTERN)?.map(unescapeText) ?? [];
}

/** Returns 0 without a DURATION. */
export function readDurationMs(properties: EventProperties): number {
  // ical.js would truncate a fraction, as in `PT1.5H`.
  const duration = readKeyword(properties, 'DURATION').replace(
    /^PT(\d+\.\d+)H$/,
    (_match, hours: string) => `PT${Math.round(Number(hours) * 60)}M`,
  );
  return duration === '' ? 0 : ICAL.Duration.fromString(duration).toSeconds() * 1000;
}

/** Calendar apps write empty rules and parts, spaces, and a COUNT of -1 or 0 that means no count. */
function parseRule(line: string): ICAL.Recur[] {
  const parts = getRawValue(line.replace(/\s/g, ''))
    .toUpperCase()
    .split(';')
    .filter(part => !/^(?:COUNT=(?:-\d+|0)|\w+=)?$/.test(part));
  if (parts.length === 0) {
    return [];
  }
  const rule = ICAL.Recur.fromString(parts.join(';'));
  // ical.js would expand a lunar rule as a Gregorian one.
  if (!isSupportedRule(rule) || parts.some(part => /^RSCALE=(?!GREGORIAN)/.test(part))) {
    throw new RangeError(`rule ${parts.join(';')} is not supported`);
  }
  return [rule];
}

export function readRules(properties: EventProperties): ICAL.Recur[] {
  if (properties.has('EXRULE')) {
    throw new RangeError('VEVENT has an EXRULE, which RFC 5545 removed');
  }
  const lines = properties.get('RRULE');
  return lines ? uniq(lines).flatMap(parseRule) : [];
}
