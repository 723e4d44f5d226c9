import ICAL from 'ical.js';

import { CalendarFileError } from './importPreview';

// Calendar apps write dates without the required VALUE=DATE parameter.
ICAL.design.strict = false;

export interface CalendarParts {
  eventTexts: string[];
  timeZoneTexts: string[];
  /** The value of X-WR-TIMEZONE. */
  timeZoneId: string | null;
  /** Whether the file cancels all of its events, with METHOD:CANCEL. */
  isCancellation: boolean;
}

/** Returns the raw value of the first property called `name` in unfolded `text`. */
export function findRawValue(text: string, name: string): string | null {
  return new RegExp(`\\n${name}(?:;[^:\\n]*)?:(.*)`, 'i').exec(text)?.[1]?.trim() ?? null;
}

/** A component without its END line stays unterminated, so that parsing it fails. */
function extractComponents(text: string, name: string): string[] {
  const endPattern = new RegExp(`\\nEND:${name}\\b`, 'i');
  const [, ...segments] = text.split(new RegExp(`\\nBEGIN:${name}\\b`, 'i'));
  return segments.map(segment => {
    const endIndex = segment.search(endPattern);
    const remainder = endIndex === -1 ? segment : `${segment.slice(0, endIndex)}\nEND:${name}`;
    return `BEGIN:${name}${remainder}`;
  });
}

/** ical.js rejects its whole input for one invalid line, so each component is parsed separately. */
export function splitCalendar(fileText: string): CalendarParts {
  if (!/BEGIN:VCALENDAR/i.test(fileText)) {
    throw new CalendarFileError('notCalendar');
  }
  const unfoldedText = fileText.replace(/[\r\n]+/g, '\n').replace(/\n[ \t]/g, '');
  return {
    eventTexts: extractComponents(unfoldedText, 'VEVENT'),
    timeZoneTexts: extractComponents(unfoldedText, 'VTIMEZONE'),
    timeZoneId: findRawValue(unfoldedText, 'X-WR-TIMEZONE'),
    isCancellation: findRawValue(unfoldedText, 'METHOD')?.toUpperCase() === 'CANCEL',
  };
}

/** Calendar apps write empty rules and spaces inside rules, both of which ical.js rejects. */
function normalizeLine(line: string): string {
  if (!/^RRULE[:;]/i.test(line)) {
    return line.trimEnd();
  }
  const ruleLine = line.replace(/\s/g, '').toUpperCase();
  return ruleLine.endsWith(':') ? '' : ruleLine;
}

export function parseComponent(componentText: string): ICAL.Component {
  return ICAL.Component.fromString(componentText.split('\n').map(normalizeLine).join('\n'));
}
