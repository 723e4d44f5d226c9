import { noop, sortBy } from 'es-toolkit';

import { parseCalendar } from '../../src/domain/ics/parseCalendar';
import { formatZoneLabel } from '../../src/i18n/zoneText';
import { importEvents } from '../../src/services/import/importEvents';
import { previewCalendar, type CalendarOptions } from '../../src/services/import/previewCalendar';
import { buildCalendarText } from '../builders/calendars';
import type { TestContext } from './createTestContext';

/** Parses `text` on 2027-01-09. `events` has the content of the candidates, in date order. */
export async function parseCalendarText(text: string) {
  const calendar = await parseCalendar(text, {
    today: '2027-01-09',
    deviceZoneId: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    utcZone: null,
    formatZoneLabel: zoneId => formatZoneLabel(zoneId, 'en'),
    onProgress: noop,
  });
  const events = calendar.candidates.map(({ content, convertNotes }) => ({
    ...content,
    notes: convertNotes?.() ?? content.notes,
  }));
  return { ...calendar, events: sortBy(events, ['date', 'startTime']) };
}

export function parseParts(...parts: string[]) {
  return parseCalendarText(buildCalendarText(...parts));
}

export async function writeCalendarText({ fileStorage }: TestContext, text: string) {
  const file = { name: 'plans.ics', path: `${fileStorage.cacheDirectory}/plans.ics` };
  await fileStorage.writeText(file.path, text);
  return file;
}

export function previewCalendarText(
  context: TestContext,
  content: string | Buffer,
  options: Partial<CalendarOptions> = {},
) {
  const bytes = new Uint8Array(Buffer.from(content));
  const request = { bytes, encoding: 'UTF-8', utcZone: null, language: 'en', ...options } as const;
  return previewCalendar(context, request, noop);
}

/** Imports everything that the preview offers, selected or not. */
export async function importCalendarText(
  context: TestContext,
  text: string,
  options?: Partial<CalendarOptions>,
) {
  const { candidates } = await previewCalendarText(context, text, options);
  return importEvents(context, { candidates, genreId: null }, noop);
}
