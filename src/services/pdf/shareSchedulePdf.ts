import { listDayEvents } from '../../database/repositories/scheduleRepository';
import { listActivities } from '../../database/repositories/tripRepository';
import type { Database } from '../../database/schema';
import type { LocalDate } from '../../domain/dates';
import type { DatedEvent } from '../../domain/events/event';
import type { Formatter } from '../../i18n/formatter';
import { showAd } from '../ads/showAd';
import { prepareExportPath } from '../exportFiles';
import type { ServiceContext } from '../ServiceContext';
import { buildScheduleHtml } from './buildScheduleHtml';
import { buildTripHtml } from './buildTripHtml';

/** One day with all its events, or a whole trip. */
export type PdfSubject = { date: LocalDate } | { trip: DatedEvent };

type SchedulePdfRequest = PdfSubject & { formatter: Formatter };

type PdfContext = Pick<
  ServiceContext,
  'database' | 'adGate' | 'pdfRenderer' | 'fileStorage' | 'fileExchange' | 'reportError'
>;

async function loadDocument(database: Database, request: SchedulePdfRequest) {
  if ('trip' in request) {
    const activities = await listActivities(database, request.trip.id);
    return {
      fileName: `trip-${request.trip.date}.pdf`,
      markup: buildTripHtml({ ...request, activities }),
    };
  }
  const { date, formatter } = request;
  const events = await listDayEvents(database, date);
  return { fileName: `schedule-${date}.pdf`, markup: buildScheduleHtml(date, events, formatter) };
}

/** Shows the ad, then shares the PDF. Resolves with false when sharing is cancelled. */
export async function shareSchedulePdf(
  context: PdfContext,
  request: SchedulePdfRequest,
): Promise<boolean> {
  const { database, pdfRenderer, fileStorage, fileExchange } = context;
  await showAd(context);
  const { fileName, markup } = await loadDocument(database, request);
  const outputPath = await prepareExportPath(fileStorage, fileName);
  await pdfRenderer.renderPdf(markup, outputPath);
  return fileExchange.shareFile(outputPath, 'application/pdf');
}
