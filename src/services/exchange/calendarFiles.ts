import { noop } from 'es-toolkit';

import { listEventIds } from '../../database/repositories/exchangeRepository';
import {
  CALENDAR_FOOTER,
  CALENDAR_HEADER,
  formatCalendarEvent,
} from '../../domain/calendar/formatCalendar';
import { toLocalDate } from '../../domain/dates';
import type { EventRecord } from '../../domain/events/event';
import type { ProgressListener } from '../../interfaces/Archiver';
import {
  writeExportFile,
  type ExportContext,
  type ExportFile,
  type ExportFormat,
} from './writeExportFile';

function createCalendarFormat(name: string, currentTime: Date): ExportFormat {
  return {
    name,
    mimeType: 'text/calendar',
    header: CALENDAR_HEADER,
    formatEvents: events => events.map(event => formatCalendarEvent(event, currentTime)).join(''),
    footer: CALENDAR_FOOTER,
  };
}

/** Writes every event of both lists. */
export async function writeCalendarFile(
  context: ExportContext,
  onProgress: ProgressListener,
): Promise<ExportFile> {
  const currentTime = context.clock.getCurrentTime();
  const format = createCalendarFormat(`wend-events-${toLocalDate(currentTime)}.ics`, currentTime);
  return writeExportFile(context, await listEventIds(context.database, 'all'), format, onProgress);
}

export function writeEventFile(
  context: ExportContext,
  { id, date }: Pick<EventRecord, 'id' | 'date'>,
): Promise<ExportFile> {
  const format = createCalendarFormat(`wend-event-${date}.ics`, context.clock.getCurrentTime());
  return writeExportFile(context, [id], format, noop);
}
