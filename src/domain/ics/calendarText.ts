import ICAL from 'ical.js';

import { ImportError } from '../import/ImportError';

// Calendar apps write dates without the required VALUE=DATE parameter.
ICAL.design.strict = false;

export interface CalendarParts {
  eventTexts: string[];
  timeZoneTexts: string[];
  /** The value of X-WR-TIMEZONE. */
  timeZoneId: string | null;
  /** Whether the file cancels all of its events, with METHOD:CANCEL. */
  isCancellation: boolean;
  /** Whether the file ends before its END:VCALENDAR. */
  isTruncated: boolean;
}

/** Returns the raw value of the first property called `name` in unfolded `text`. */
export function findRawValue(text: string, name: string): string | null {
  return new RegExp(`\\n${name}(?:;[^:\\n]*)?:(.*)`, 'i').exec(text)?.[1]?.trim() ?? null;
}

/** A component without its END line stays unterminated. */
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
    // ASCII text in UTF-16 is also valid UTF-8, with a NUL after each character.
    throw new ImportError(fileText.includes('B\0E\0G\0I\0N') ? 'invalidEncoding' : 'notCalendar');
  }
  const unfoldedText = fileText.replace(/[\r\n]+/g, '\n').replace(/\n[ \t]/g, '');
  const eventTexts = extractComponents(unfoldedText, 'VEVENT');
  const lastBoundary = unfoldedText.match(/^(?:BEGIN:VEVENT|END:VCALENDAR)/gim)?.at(-1);
  const isTruncated = lastBoundary?.toUpperCase() !== 'END:VCALENDAR';
  if (isTruncated && !eventTexts.some(text => text.endsWith('\nEND:VEVENT'))) {
    throw new ImportError('fileTruncated');
  }
  return {
    eventTexts,
    isTruncated,
    timeZoneTexts: extractComponents(unfoldedText, 'VTIMEZONE'),
    timeZoneId: findRawValue(unfoldedText, 'X-WR-TIMEZONE'),
    isCancellation: findRawValue(unfoldedText, 'METHOD')?.toUpperCase() === 'CANCEL',
  };
}
