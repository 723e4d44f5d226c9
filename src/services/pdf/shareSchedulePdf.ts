import { listDayEvents } from '../../database/repositories/scheduleRepository';
import type { LocalDate } from '../../domain/dates';
import type { Formatter } from '../../i18n/formatter';
import { showAd } from '../ads/showAd';
import { prepareExportPath } from '../exportFiles';
import type { ServiceContext } from '../ServiceContext';
import { buildScheduleHtml } from './buildScheduleHtml';

interface SchedulePdfRequest {
  date: LocalDate;
  formatter: Formatter;
}

type PdfContext = Pick<
  ServiceContext,
  'database' | 'adGate' | 'pdfRenderer' | 'fileStorage' | 'fileExchange' | 'reportError'
>;

/** Shows the ad, then shares the day's PDF. Resolves with false when sharing is cancelled. */
export async function shareSchedulePdf(
  context: PdfContext,
  { date, formatter }: SchedulePdfRequest,
): Promise<boolean> {
  const { database, pdfRenderer, fileStorage, fileExchange } = context;
  await showAd(context);
  const events = await listDayEvents(database, date);
  const outputPath = await prepareExportPath(fileStorage, `schedule-${date}.pdf`);
  await pdfRenderer.renderPdf(buildScheduleHtml(date, events, formatter), outputPath);
  return fileExchange.shareFile(outputPath, 'application/pdf');
}
