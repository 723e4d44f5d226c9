import ICAL from 'ical.js';

import { EntryError } from './EntryError';
import { APPLE_LOCATION, normalizeProperty, type PropertyLine } from './normalizeProperty';

const TEXT_PROPERTIES = new Set(['SUMMARY', 'DESCRIPTION', 'LOCATION']);
const READ_PROPERTIES = new Set([
  ...TEXT_PROPERTIES,
  ...'UID SEQUENCE STATUS URL GEO CATEGORIES DTSTART DTEND DURATION'.split(' '),
  ...'RRULE RDATE EXRULE EXDATE RECURRENCE-ID X-MICROSOFT-CDO-ALLDAYEVENT'.split(' '),
  APPLE_LOCATION,
]);
/** The other properties of a VEVENT in RFC 5545 and RFC 7986, and those that apps misplace there. */
const IGNORED_PROPERTIES = new Set([
  ...'ATTACH ATTENDEE CLASS COLOR COMMENT CONFERENCE CONTACT CREATED DTSTAMP IMAGE'.split(' '),
  ...'LAST-MODIFIED ORGANIZER PRIORITY RELATED-TO REQUEST-STATUS RESOURCES TRANSP'.split(' '),
  ...'ACTION BEGIN CALSCALE END METHOD NAME PRODID TRIGGER TZID VERSION'.split(' '),
]);

/** An alarm without its END line extends to the end of the event. */
const ALARM_PATTERN = /\nBEGIN:VALARM\b[^]*?(?:\nEND:VALARM\b.*|$)/gi;
/** A UTF-8 sequence of two or more bytes, or an escaped `=` in a parameter. */
const UNDECLARED_QUOTED_PRINTABLE_PATTERN = /=[C-F][\dA-F]=[89AB][\dA-F]|^[^:]*;[A-Z]+=3D/;
const DECLARED_QUOTED_PRINTABLE_PATTERN = /^[^:]*QUOTED-PRINTABLE[^:]*:.*=/i;

/** Returns null for text after a raw line break, which in a description can be "Doors: 18:00". */
function getPropertyName(line: string, isAfterDescription: boolean): string | null {
  const [, rawName, space] = /^([\w-]+)[:;]( ?)/.exec(line) ?? [];
  if (rawName === undefined) {
    return null;
  }
  const name = rawName.toUpperCase();
  if (!isAfterDescription) {
    return name;
  }
  const isKnown =
    READ_PROPERTIES.has(name) || IGNORED_PROPERTIES.has(name) || name.startsWith('X-');
  const isProse = space !== '' && !READ_PROPERTIES.has(rawName);
  return isKnown && !isProse ? name : null;
}

/** Appends the text after a raw line break to its property. In a text value, it is escaped. */
function splitProperties(eventText: string): PropertyLine[] {
  const properties: PropertyLine[] = [];
  for (const line of eventText.replace(ALARM_PATTERN, '').split('\n')) {
    const previous = properties.at(-1);
    const name = getPropertyName(line, previous?.name === 'DESCRIPTION');
    if (name !== null) {
      properties.push({ name, text: line });
    } else if (previous) {
      previous.text += (TEXT_PROPERTIES.has(previous.name) ? '\\n' : '\n') + line;
    }
  }
  return properties;
}

function isQuotedPrintable({ text }: PropertyLine): boolean {
  return (
    DECLARED_QUOTED_PRINTABLE_PATTERN.test(text) || UNDECLARED_QUOTED_PRINTABLE_PATTERN.test(text)
  );
}

/**
 * Parses the unfolded text of a VEVENT. ical.js rejects a component for one invalid line, so it
 * receives only the properties that Wend reads, without the faults that calendar apps write.
 */
export function parseEventComponent(eventText: string): ICAL.Component {
  if (!eventText.endsWith('\nEND:VEVENT')) {
    throw new EntryError('incomplete');
  }
  const properties = splitProperties(eventText).filter(({ name }) => READ_PROPERTIES.has(name));
  if (properties.some(isQuotedPrintable)) {
    throw new EntryError('quotedPrintable');
  }
  const lines = ['BEGIN:VEVENT', ...properties.map(normalizeProperty), 'END:VEVENT'];
  return ICAL.Component.fromString(lines.join('\n'));
}
