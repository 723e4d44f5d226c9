import { compact } from 'es-toolkit';

import { hasBudget, isOverBudget, type CostTotal } from '../../domain/budget/costs';
import { calculateEventTotals } from '../../domain/budget/eventTotals';
import type { LocalDate } from '../../domain/dates';
import type { DatedEvent } from '../../domain/events/event';
import { calculateDayTotals, type DayEvent } from '../../domain/schedule/daySchedule';
import { listDayActivities, listTripDates, type Activity } from '../../domain/trips/tripDays';
import { createCostText } from '../../i18n/costText';
import type { Formatter } from '../../i18n/formatter';
import { i18n } from '../../i18n/instance';
import { formatTripDay } from '../../i18n/tripText';
import { buildDocumentHtml } from './buildDocumentHtml';
import { buildEventBodyHtml, buildEventHtml } from './buildEventHtml';
import { html, type Html } from './html';

interface TripContent {
  trip: DatedEvent;
  activities: readonly Activity[];
  formatter: Formatter;
}

/** After its first day, an activity prints only its heading. */
function omitRepeatedDetails(event: DayEvent): DayEvent {
  return event.dayNumber === 1
    ? event
    : { ...event, notes: '', destinations: [], checklistItems: [], budgetItems: [] };
}

function buildDayHtml({ trip, activities, formatter }: TripContent, date: LocalDate): Html {
  const t = i18n.getFixedT(formatter.language, 'trips');
  const events = listDayActivities(activities, date).map(omitRepeatedDetails);
  const totals = createCostText(formatter).formatLabeledTotals(calculateDayTotals(events));
  return html`<section>
    <div class="split day ${events.length > 0 && 'filled'}">
      <h3>
        <span class="mono label">${formatTripDay(formatter, trip, date)}</span>
        ${formatter.formatFullDate(date)}
      </h3>
      <p class="mono caption">${events.length > 0 ? totals.join(' · ') : t('pdf.emptyDay')}</p>
    </div>
    ${events.map(event => buildEventHtml(event, formatter))}
  </section>`;
}

function buildTotalHtml(total: CostTotal, formatter: Formatter): Html {
  const t = i18n.getFixedT(formatter.language);
  const { formatActual, formatBudget } = createCostText(formatter);
  const caption = compact([
    hasBudget(total) ? t('ofBudget', { budget: formatBudget(total) }) : t('noBudget'),
    isOverBudget(total) && t('overBudget'),
  ]).join(', ');
  return html`<p class="total">${formatActual(total)} <span class="mono">${caption}</span></p>`;
}

function buildFooterHtml({ trip, activities, formatter }: TripContent): Html | null {
  const t = i18n.getFixedT(formatter.language, 'trips');
  const totals = calculateEventTotals(trip, activities);
  if (totals.length === 0) {
    return null;
  }
  const rateTexts = trip.exchangeRates.map(createCostText(formatter).formatRate);
  const currencies = totals
    .slice(1)
    .map(total => total.currency)
    .join(', ');
  const notes = compact([...rateTexts, currencies && t('pdf.noRate', { currencies })]);
  return html`<footer class="split">
    <div>
      <h3>${t('pdf.total')}</h3>
      ${notes.map(note => html`<p class="caption">${note}</p>`)}
    </div>
    <div>${totals.map(total => buildTotalHtml(total, formatter))}</div>
  </footer>`;
}

/** Builds the printable document of a whole trip, in the language of `formatter`. */
export function buildTripHtml(content: TripContent): string {
  const { trip, activities, formatter } = content;
  const t = i18n.getFixedT(formatter.language, 'trips');
  const summary = compact([
    formatter.formatDateRangeWithYear(trip.date, trip.endDate),
    trip.startTime && formatter.formatTimeRange(trip.startTime, trip.endTime),
    t('activityCount', { count: activities.length }),
  ]).join(' · ');
  const dates = listTripDates(trip, activities, trip.date);

  return buildDocumentHtml(
    formatter.language,
    { documentTitle: trip.title, label: t('pdf.heading'), title: trip.title, summary },
    html`<div class="overview">${buildEventBodyHtml(trip, formatter)}</div>
      ${dates.map(date => buildDayHtml(content, date))} ${buildFooterHtml(content)}`,
  );
}
