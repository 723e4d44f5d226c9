import { ImportError } from '../import/ImportError';
import { mapInBatches } from '../import/mapInBatches';

/** Bounds the time of a preview. 20 MB hold about 70,000 of a calendar app's shortest events. */
export const MAX_ENTRY_COUNT = 75_000;

const EVENT_BEGIN_PATTERN = /[\r\n]BEGIN:VEVENT\b/i;
const EVENT_END_PATTERN = /[\r\n]END:VEVENT\b/i;

export interface EventText {
  /** The lines between BEGIN:VEVENT and END:VEVENT. */
  body: string;
  /** False without an END line. */
  isComplete: boolean;
  /** The calendar's own lines up to the next event. Without an END line, they can be anywhere. */
  trailer: string;
}

export interface CalendarParts {
  eventTexts: EventText[];
  timeZoneTexts: string[];
  /** The value of X-WR-TIMEZONE. */
  timeZoneId: string | null;
  /** Whether the file cancels all of its events, with METHOD:CANCEL. */
  isCancellation: boolean;
  /** Whether the file ends before its END:VCALENDAR. */
  isTruncated: boolean;
}

/** Joins folded lines, and ends each line with a line feed only. */
export function unfoldText(text: string): string {
  return text.replace(/[\r\n]+/g, '\n').replace(/\n[ \t]/g, '');
}

/** Returns the raw value of the first property called `name` in unfolded `text`. */
export function findRawValue(text: string, name: string): string | null {
  return new RegExp(`\\n${name}(?:;[^:\\n]*)?:(.*)`, 'i').exec(text)?.[1]?.trim() ?? null;
}

function splitSegment(segment: string): EventText {
  const end = EVENT_END_PATTERN.exec(segment);
  return {
    body: segment.slice(0, end?.index),
    isComplete: end !== null,
    trailer: end ? segment.slice(end.index + end[0].length) : segment,
  };
}

function extractTimeZones(text: string): string[] {
  const [, ...segments] = text.split(/\n(?=BEGIN:VTIMEZONE\b)/i);
  return segments.flatMap(segment => /^[^]*?\nEND:VTIMEZONE\b/i.exec(segment) ?? []);
}

/**
 * Separates the components, so that an invalid line affects only its own.
 *
 * @throws ImportError when `fileText` is not a calendar, or has too many or no complete events.
 */
export async function splitCalendar(fileText: string): Promise<CalendarParts> {
  if (!/BEGIN:VCALENDAR/i.test(fileText)) {
    // ASCII text in UTF-16 is also valid UTF-8, with a NUL after each character.
    throw new ImportError(fileText.includes('B\0E\0G\0I\0N') ? 'invalidEncoding' : 'notCalendar');
  }
  const [header = '', ...segments] = fileText.split(EVENT_BEGIN_PATTERN, MAX_ENTRY_COUNT + 2);
  if (segments.length > MAX_ENTRY_COUNT) {
    throw new ImportError('calendarTooLarge');
  }

  const eventTexts = await mapInBatches(segments, splitSegment);
  const outerTexts = [header, ...eventTexts.map(eventText => eventText.trailer)];

  const isTruncated = !/^END:VCALENDAR/im.test(outerTexts.at(-1) ?? '');
  if (isTruncated && !eventTexts.some(eventText => eventText.isComplete)) {
    throw new ImportError('fileTruncated');
  }
  const outerText = unfoldText(outerTexts.join(''));
  return {
    eventTexts,
    isTruncated,
    timeZoneTexts: extractTimeZones(outerText),
    timeZoneId: findRawValue(outerText, 'X-WR-TIMEZONE'),
    isCancellation: findRawValue(outerText, 'METHOD')?.toUpperCase() === 'CANCEL',
  };
}
