import { listDayEvents } from '../../database/repositories/scheduleRepository';
import type { LocalDate } from '../../domain/dates';
import type { DayEvent } from '../../domain/schedule/daySchedule';
import { showAd } from '../ads/showAd';
import { prepareExportPath } from '../exportFiles';
import type { ServiceContext } from '../ServiceContext';

interface SchedulePdfRequest {
  date: LocalDate;
  buildHtml: (events: readonly DayEvent[]) => string;
}

type PdfContext = Pick<
  ServiceContext,
  'database' | 'adGate' | 'pdfRenderer' | 'fileStorage' | 'fileExchange'
>;

/** Shows the ad, then shares the day's PDF. Resolves with false when sharing is cancelled. */
export async function shareSchedulePdf(
  context: PdfContext,
  { date, buildHtml }: SchedulePdfRequest,
): Promise<boolean> {
  const { database, pdfRenderer, fileStorage, fileExchange } = context;
  await showAd(context);
  const events = await listDayEvents(database, date);
  const outputPath = await prepareExportPath(fileStorage, `schedule-${date}.pdf`);
  await pdfRenderer.renderPdf(buildHtml(events), outputPath);
  return fileExchange.shareFile(outputPath, 'application/pdf');
}
