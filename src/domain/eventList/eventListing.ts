import { sortBy } from 'es-toolkit';

import type { CostTotal } from '../budget/costs';
import type { ChecklistSummary } from '../checklist/deadlines';
import { countDaysBetween, getYearMonth, type LocalDate, type YearMonth } from '../dates';
import type { EventList, EventRecord } from '../events/event';
import {
  countEventDays,
  isDated,
  isPastEvent,
  type OptionalEventDates,
} from '../events/eventDates';
import type { Photo } from '../photos/photo';
import type { AnchoredRule } from '../recurrence/rule';
import type { SearchQuery } from '../search';
import type { ListLayout, Settings, SortMode } from '../settings/settings';
import { filterTags, type TagUsage } from '../tags/tag';

/** The conditions that Home shows as removable chips. */
export interface ChipConditions {
  /** `NO_GENRE_ID` selects the events without a genre. */
  genreId: string | null;
  tagIds: readonly string[];
  /** The year in which an event starts. */
  year: number | null;
  isSomedayOnly: boolean;
}

/** An event must meet every condition. */
export interface EventFilter extends ChipConditions {
  /** Null covers both lists. */
  list: EventList | null;
  search: SearchQuery | null;
}

export type EventOrder = 'dateAscending' | 'dateDescending' | 'custom';

/** The occurrences that "Next date only" hides after a listed one. */
export interface HiddenDates {
  count: number;
  rule: AnchoredRule;
}

/** What the photo grid shows of an event. */
export interface EventTile {
  cover: Photo | null;
  /** Whether the event has the most photos of its month. */
  isLarge: boolean;
}

/** What a card shows of an event. */
export interface EventSummary extends Pick<
  EventRecord,
  'id' | 'title' | 'list' | 'date' | 'startTime' | 'endDate' | 'tripId' | 'activityCount'
> {
  isRepeating: boolean;
  hiddenDates?: HiddenDates;
  /** Set only in a page of the photo grid. */
  tile?: EventTile;
  tripTitle: string | null;
  genreIconKey: string | null;
  firstTagName: string | null;
  /** The first photo's thumbnail, relative to the photo directory. */
  thumbnailUri: string | null;
  checklist: ChecklistSummary;
  costTotals: CostTotal[];
}

/** Covers the events that start in `month` and match a filter. */
export interface MonthSummary {
  /** Null for the Someday events. */
  month: YearMonth | null;
  eventCount: number;
  /** Actuals of Went events and budgets of Want events. */
  totals: CostTotal[];
}

export type Countdown =
  { kind: 'upcoming'; dayCount: number } | { kind: 'inProgress'; day: number; total: number };

const MAX_SUGGESTED_TAG_COUNT = 3;

export const NO_GENRE_ID = 'none';

export const NO_CHIP_CONDITIONS: ChipConditions = {
  genreId: null,
  tagIds: [],
  year: null,
  isSomedayOnly: false,
};

export const EMPTY_FILTER: EventFilter = { list: null, search: null, ...NO_CHIP_CONDITIONS };

export const SORT_MODE_SETTINGS = { went: 'wentSortMode', want: 'wantSortMode' } as const;

export function hasChipConditions({
  genreId,
  tagIds,
  year,
  isSomedayOnly,
}: ChipConditions): boolean {
  return genreId !== null || tagIds.length > 0 || year !== null || isSomedayOnly;
}

/** Whether `filter` can hide events of its list. */
export function hasFilterConditions(filter: EventFilter): boolean {
  return filter.search !== null || hasChipConditions(filter);
}

export function getDateOrder(list: EventList | null): EventOrder {
  return list === 'want' ? 'dateAscending' : 'dateDescending';
}

export function getListLayout(list: EventList | null, settings: Settings): ListLayout {
  return list === 'went' ? settings.wentLayout : 'cards';
}

/** Only the cards of one list can have a custom order. */
export function getSortMode(list: EventList | null, settings: Settings): SortMode {
  return list === null || getListLayout(list, settings) === 'grid'
    ? 'date'
    : settings[SORT_MODE_SETTINGS[list]];
}

export function getEventOrder(list: EventList | null, settings: Settings): EventOrder {
  return getSortMode(list, settings) === 'custom' ? 'custom' : getDateOrder(list);
}

/** Returns the date from which `list` shows one occurrence of each series, or null if it shows all. */
export function getCollapseDate(
  list: EventList | null,
  settings: Settings,
  today: LocalDate,
): LocalDate | null {
  return list === 'want' && settings.isNextDateOnly ? today : null;
}

/** Returns why events cannot be reordered under `filter`, or null when they can. */
export function findReorderRestriction(filter: EventFilter) {
  if (filter.search !== null) {
    return 'search';
  }
  if (hasFilterConditions(filter)) {
    return 'filter';
  }
  return filter.list === null ? 'allLists' : null;
}

/** Returns the unselected tags in use whose names contain the plain text of the search. */
export function suggestFilterTags(tags: readonly TagUsage[], filter: EventFilter): TagUsage[] {
  const { search, tagIds } = filter;
  if (search === null || search.tagTerms.length > 0) {
    return [];
  }
  const matches = filterTags(tags, search.words.join(' ')).filter(
    tag => tag.eventCount > 0 && !tagIds.includes(tag.id),
  );
  // The shortest name is the closest match.
  return sortBy(matches, [tag => tag.name.length]).slice(0, MAX_SUGGESTED_TAG_COUNT);
}

/** Returns the `month` of the event's `MonthSummary`. */
export function getEventMonth({ date }: OptionalEventDates): YearMonth | null {
  return date === null ? null : getYearMonth(date);
}

/** Returns null for a past or Someday event. An event that starts today has a `dayCount` of 0. */
export function calculateCountdown(event: OptionalEventDates, today: LocalDate): Countdown | null {
  if (!isDated(event) || isPastEvent(event, today)) {
    return null;
  }
  const dayCount = countDaysBetween(today, event.date);
  if (dayCount >= 0) {
    return { kind: 'upcoming', dayCount };
  }
  return { kind: 'inProgress', day: 1 - dayCount, total: countEventDays(event) };
}
