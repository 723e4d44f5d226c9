import { EntryError } from './EntryError';

const TEXT_PROPERTY_NAMES = ['SUMMARY', 'DESCRIPTION', 'LOCATION'] as const;
const READ_PROPERTY_NAMES = [
  ...TEXT_PROPERTY_NAMES,
  ...(['UID', 'SEQUENCE', 'STATUS', 'METHOD', 'URL', 'GEO', 'CATEGORIES'] as const),
  ...(['DTSTART', 'DTEND', 'DURATION', 'X-MICROSOFT-CDO-ALLDAYEVENT'] as const),
  ...(['RRULE', 'RDATE', 'EXRULE', 'EXDATE', 'RECURRENCE-ID'] as const),
  'X-APPLE-STRUCTURED-LOCATION',
] as const;

export type PropertyName = (typeof READ_PROPERTY_NAMES)[number];

/** The unfolded lines of each property that Wend reads. The other properties are never parsed. */
export type EventProperties = ReadonlyMap<PropertyName, readonly string[]>;

interface PropertyLine {
  name: string;
  text: string;
}

const TEXT_PROPERTIES = new Set<string>(TEXT_PROPERTY_NAMES);
const READ_PROPERTIES = new Set<string>(READ_PROPERTY_NAMES);
/** The other properties of a VEVENT in RFC 5545 and RFC 7986, and those that apps misplace there. */
const IGNORED_PROPERTIES = new Set([
  ...'ATTACH ATTENDEE CLASS COLOR COMMENT CONFERENCE CONTACT CREATED DTSTAMP IMAGE'.split(' '),
  ...'LAST-MODIFIED ORGANIZER PRIORITY RELATED-TO REQUEST-STATUS RESOURCES TRANSP'.split(' '),
  ...'ACTION BEGIN CALSCALE END NAME PRODID TRIGGER TZID VERSION'.split(' '),
]);

const FOLD_PATTERN = /[\r\n]+[ \t]/g;
const LINE_PATTERN = /[^\r\n]+/g;
/** An alarm without its END line extends to the end of the event. */
const ALARM_PATTERN = /[\r\n]BEGIN:VALARM\b[^]*?(?:[\r\n]END:VALARM\b.*|$)/gi;
const NAME_PATTERN = /^[\w-]+(?=[:;])/;
/** A UTF-8 sequence of two or more bytes, or an escaped `=` in a parameter. */
const UNDECLARED_QUOTED_PRINTABLE_PATTERN = /=[C-F][\dA-F]=[89AB][\dA-F]|^[^:]*;[A-Z]+=3D/;
const DECLARED_QUOTED_PRINTABLE_PATTERN = /^[^:]*QUOTED-PRINTABLE[^:]*:.*=/i;

function isReadProperty(name: string): name is PropertyName {
  return READ_PROPERTIES.has(name);
}

/** Returns null for text after a raw line break, which in a description can be "Doors: 18:00". */
function getPropertyName(line: string, isAfterDescription: boolean): string | null {
  const rawName = NAME_PATTERN.exec(line)?.[0];
  if (rawName === undefined) {
    return null;
  }
  const name = rawName.toUpperCase();
  if (!isAfterDescription) {
    return name;
  }
  const isKnown = isReadProperty(name) || IGNORED_PROPERTIES.has(name) || name.startsWith('X-');
  const isProse = line[rawName.length + 1] === ' ' && !isReadProperty(rawName);
  return isKnown && !isProse ? name : null;
}

/** Appends the text after a raw line break to its property. In a text value, it is escaped. */
function splitProperties(eventBody: string): PropertyLine[] {
  const lines = eventBody.replace(FOLD_PATTERN, '').replace(ALARM_PATTERN, '').match(LINE_PATTERN);
  const properties: PropertyLine[] = [];
  let previous: PropertyLine | undefined;
  for (const line of lines ?? []) {
    const name = getPropertyName(line, previous?.name === 'DESCRIPTION');
    if (name !== null) {
      previous = { name, text: line };
      properties.push(previous);
    } else if (previous) {
      previous.text += (TEXT_PROPERTIES.has(previous.name) ? '\\n' : '\n') + line;
    }
  }
  return properties;
}

function isQuotedPrintable(line: string): boolean {
  return (
    line.includes('=') &&
    (DECLARED_QUOTED_PRINTABLE_PATTERN.test(line) || UNDECLARED_QUOTED_PRINTABLE_PATTERN.test(line))
  );
}

/** Omits the alarms, and U+0000, at which the SQLite binding would truncate a text. */
export function parseEventProperties(eventBody: string): EventProperties {
  const linesByName = new Map<PropertyName, string[]>();
  for (const { name, text } of splitProperties(eventBody.replaceAll('\0', ''))) {
    if (isReadProperty(name)) {
      if (isQuotedPrintable(text)) {
        throw new EntryError('quotedPrintable');
      }
      const lines = linesByName.get(name) ?? [];
      lines.push(text.trimEnd());
      linesByName.set(name, lines);
    }
  }
  return linesByName;
}
