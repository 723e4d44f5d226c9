import { compact, sumBy } from 'es-toolkit';

import { calculateEventTotals } from '../../domain/budget/eventTotals';
import type { ChecklistItem } from '../../domain/checklist/checklistItem';
import { getAddressText } from '../../domain/destinations/addresses';
import type { Destination } from '../../domain/destinations/destination';
import type { EventRecord } from '../../domain/events/event';
import type { DayEvent } from '../../domain/schedule/daySchedule';
import { isTrip } from '../../domain/trips/tripLink';
import type { Formatter } from '../../i18n/formatter';
import { i18n } from '../../i18n/instance';
import { createScheduleText } from '../../i18n/scheduleText';
import { getGenreAppearance } from '../../theme/genreAppearance';
import { html, type Html } from './html';

/** The capacity of a line in full-width characters, so the estimate is high for Latin text. */
const CHARACTERS_PER_LINE = 40;
/** About a third of a page. A longer event may span pages instead of leaving a large gap. */
const MAX_UNBROKEN_LINE_COUNT = 18;

/** Only a trip and its activities print their open checklist items. */
function listPrintedItems(event: EventRecord): ChecklistItem[] {
  return isTrip(event) || event.tripId !== null
    ? event.checklistItems.filter(item => !item.isDone)
    : [];
}

function estimateLineCount(event: DayEvent): number {
  const noteLineCount = sumBy(event.notes.split('\n'), line =>
    Math.ceil((line.length + 1) / CHARACTERS_PER_LINE),
  );
  return noteLineCount + event.destinations.length * 2 + listPrintedItems(event).length;
}

function buildDestinationHtml(destination: Destination): Html {
  return html`<li>
    <h3>${destination.name}</h3>
    <p class="caption">${getAddressText(destination)}</p>
  </li>`;
}

function buildChecklistItemHtml(
  { text, dueDate, dueTime }: ChecklistItem,
  formatter: Formatter,
): Html {
  const t = i18n.getFixedT(formatter.language, 'checklist');
  const deadline = compact([
    dueDate && formatter.formatMonthDayYear(dueDate),
    dueTime && formatter.formatTime(dueTime),
  ]).join(' ');
  return html`<li>
    ${text} <span class="mono caption">${deadline && t('due', { deadline })}</span>
  </li>`;
}

function buildBudgetHtml(event: DayEvent, formatter: Formatter): Html | null {
  const t = i18n.getFixedT(formatter.language, ['pdf', 'common']);
  const budgets = createScheduleText(formatter).formatBudgets(calculateEventTotals(event));
  if (budgets.length === 0) {
    return null;
  }
  const label = t(event.dayCount > 1 ? 'wholeEventBudget' : 'common:budget');
  return html`<p class="caption">${label} <b class="mono amount">${budgets.join(' · ')}</b></p>`;
}

/** The destinations, the open to-dos and the notes. */
export function buildEventBodyHtml(event: EventRecord, formatter: Formatter): Html {
  const destinations = event.destinations.map(buildDestinationHtml);
  const items = listPrintedItems(event).map(item => buildChecklistItemHtml(item, formatter));
  return html`${
    destinations.length > 0 &&
    html`<ol>
      ${destinations}
    </ol>`
  }
  ${
    items.length > 0 &&
    html`<ul>
      ${items}
    </ul>`
  }
  ${event.notes !== '' && html`<p class="notes" dir="auto">${event.notes}</p>`}`;
}

export function buildEventHtml(event: DayEvent, formatter: Formatter): Html {
  const { title, genre } = event;
  const { formatTimeLines, formatDayNumber } = createScheduleText(formatter);
  const { tone } = getGenreAppearance(genre?.iconKey ?? null);
  const badges = compact([genre && formatter.formatGenreName(genre), formatDayNumber(event)]);
  const isLong = estimateLineCount(event) > MAX_UNBROKEN_LINE_COUNT;

  return html`<article class="${tone} ${isLong && 'long'}">
    <div class="heading">
      <div class="mono time">${formatTimeLines(event).map(line => html`<p>${line}</p>`)}</div>
      <h2>${title}</h2>
      <div class="split details">
        <p>${badges.map(badge => html`<span class="badge">${badge}</span>`)}</p>
        ${buildBudgetHtml(event, formatter)}
      </div>
    </div>
    ${buildEventBodyHtml(event, formatter)}
  </article>`;
}
