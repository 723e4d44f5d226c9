import { compact, uniq } from 'es-toolkit';

import type { LocalDate } from '../dates';
import { MAX_TITLE_LENGTH, type EventFields, type EventList } from '../events/event';
import { isPastEvent, type OptionalEventDates } from '../events/eventDates';
import type { ImportCandidate, ImportContent } from '../import/candidate';
import type { ImportIssue } from '../import/issues';
import { TextLimiter } from '../import/TextLimiter';
import { deduplicateTagNames } from '../tags/tag';
import { truncateText } from '../text';
import type { RowValues } from './readRow';

/** The rows of one event, in file order. */
export type EventRows = [RowValues, ...RowValues[]];

/** Rows and stored events with the same key are the same event. It ignores case, width and spacing. */
export function getEventKey({ date, title }: Pick<EventFields, 'date' | 'title'>): string {
  const storedTitle = truncateText(title, MAX_TITLE_LENGTH).trimEnd();
  return `${date ?? ''} ${storedTitle.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ')}`;
}

function selectList(rows: EventRows, dates: OptionalEventDates, today: LocalDate): EventList {
  if (dates.date === null) {
    return 'want';
  }
  return rows.find(row => row.list)?.list ?? (isPastEvent(dates, today) ? 'went' : 'want');
}

/** A total has an amount and no date. Unlike an exported Someday event, it does not name Want. */
function resemblesTotal({ date, list, budgetItems }: RowValues): boolean {
  return date === null && budgetItems.length > 0 && list !== 'want';
}

function mergeContent(rows: EventRows, today: LocalDate, limiter: TextLimiter): ImportContent {
  const [{ title, date }] = rows;
  const endDate = rows.find(row => row.endDate)?.endDate ?? null;
  const { startTime, endTime } = rows.find(row => row.startTime) ?? rows[0];
  const tagNames = rows.flatMap(row => row.tagNames).map(name => limiter.limitText('tag', name));
  const destinationNames = rows.map(row => limiter.limitText('location', row.destinationName));
  return {
    title: limiter.limitText('title', title),
    list: selectList(rows, { date, endDate }, today),
    date,
    endDate,
    startTime,
    endTime,
    notes: limiter.limitText('notes', compact(uniq(rows.map(row => row.notes))).join('\n')),
    genreId: rows.find(row => row.genreId)?.genreId ?? null,
    tagNames: deduplicateTagNames(tagNames),
    destinations: compact(uniq(destinationNames)).map(name => ({
      name,
      query: name,
      address: null,
      lat: null,
      lng: null,
    })),
    budgetItems: rows
      .flatMap(row => row.budgetItems)
      .map(item => ({ ...item, label: limiter.limitText('label', item.label) })),
  };
}

/** A single-valued field takes the first value in `rows`. The other fields collect every value. */
export function mergeRows(
  rows: EventRows,
  today: LocalDate,
): { candidate: ImportCandidate; issues: ImportIssue[] } {
  const limiter = new TextLimiter();
  const content = mergeContent(rows, today, limiter);
  const [{ rowNumber }] = rows;
  return {
    candidate: {
      key: getEventKey(content),
      content,
      isInitiallySelected: !rows.some(resemblesTotal),
    },
    issues: [...limiter.reasons].map(reason => ({ reason, title: content.title, rowNumber })),
  };
}
