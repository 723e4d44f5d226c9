import type { LocalDate } from '../../domain/dates';
import { calculateDayTotals, type DayEvent } from '../../domain/schedule/daySchedule';
import type { Formatter } from '../../i18n/formatter';
import { i18n } from '../../i18n/instance';
import { createScheduleText } from '../../i18n/scheduleText';
import { buildDocumentHtml } from './buildDocumentHtml';
import { buildEventHtml } from './buildEventHtml';
import { html, type Html } from './html';

function buildFooterHtml(events: readonly DayEvent[], formatter: Formatter): Html | null {
  const t = i18n.getFixedT(formatter.language, 'pdf');
  const budgets = createScheduleText(formatter).formatBudgets(calculateDayTotals(events));
  if (budgets.length === 0) {
    return null;
  }
  const hasMultiDayBudget = events.some(
    event => event.dayCount > 1 && event.budgetItems.length > 0,
  );
  return html`<footer class="split">
    <div>
      <h3>${t('dayBudget')}</h3>
      <p class="caption">${hasMultiDayBudget && t('multiDayNote')}</p>
    </div>
    <div>${budgets.map(budget => html`<p class="total">${budget}</p>`)}</div>
  </footer>`;
}

/** Builds the printable document of one day, in the language of `formatter`. */
export function buildScheduleHtml(
  date: LocalDate,
  events: readonly DayEvent[],
  formatter: Formatter,
): string {
  const t = i18n.getFixedT(formatter.language, 'pdf');
  const fullDate = formatter.formatFullDate(date);
  const header = {
    documentTitle: t('documentTitle', { date: fullDate }),
    label: t('heading'),
    title: fullDate,
    summary: createScheduleText(formatter).formatDaySummary(
      events.length,
      calculateDayTotals(events),
    ),
  };
  const articles = events.map(event => buildEventHtml(event, formatter));
  const footer = buildFooterHtml(events, formatter);
  return buildDocumentHtml(formatter.language, header, html`${articles} ${footer}`);
}
