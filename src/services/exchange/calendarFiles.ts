import { noop } from 'es-toolkit';

import { listEventRecords } from '../../database/repositories/eventReadRepository';
import { listDatedEventIds } from '../../database/repositories/exchangeRepository';
import { toLocalDate } from '../../domain/dates';
import type { DatedEvent } from '../../domain/events/event';
import { isDated } from '../../domain/events/eventDates';
import {
  CALENDAR_FOOTER,
  CALENDAR_HEADER,
  formatCalendarEvent,
} from '../../domain/ics/formatCalendar';
import type { ProgressListener } from '../../interfaces/Archiver';
import {
  writeExportFile,
  type ExportContext,
  type ExportFile,
  type ExportFormat,
} from './writeExportFile';

function createCalendarFormat(
  { database, clock }: ExportContext,
  name: string,
): ExportFormat<string> {
  const currentTime = clock.getCurrentTime();
  return {
    name,
    mimeType: 'text/calendar',
    header: CALENDAR_HEADER,
    formatEvents: async eventIds => {
      const events = await listEventRecords(database, eventIds);
      return events
        .filter(isDated)
        .map(event => formatCalendarEvent(event, currentTime))
        .join('');
    },
    footer: CALENDAR_FOOTER,
  };
}

/** Writes every dated event of both lists. */
export async function writeCalendarFile(
  context: ExportContext,
  onProgress: ProgressListener,
): Promise<ExportFile> {
  const today = toLocalDate(context.clock.getCurrentTime());
  const format = createCalendarFormat(context, `wend-events-${today}.ics`);
  return writeExportFile(context, await listDatedEventIds(context.database), format, onProgress);
}

export function writeEventFile(
  context: ExportContext,
  { id, date }: Pick<DatedEvent, 'id' | 'date'>,
): Promise<ExportFile> {
  const format = createCalendarFormat(context, `wend-event-${date}.ics`);
  return writeExportFile(context, [id], format, noop);
}
