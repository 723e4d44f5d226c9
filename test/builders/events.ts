import type { BudgetItem } from '../../src/domain/budget/budgetItem';
import type { Destination } from '../../src/domain/destinations/destination';
import { createEmptyDraft, type EventDraft } from '../../src/domain/events/eventDraft';
import { BUILT_IN_GENRES, type BuiltInGenre } from '../../src/domain/genres/builtInGenres';
import { createId } from '../../src/domain/ids';
import type { RecurrenceRule } from '../../src/domain/recurrence/rule';

export function buildEventDraft(overrides: Partial<EventDraft> = {}): EventDraft {
  return { ...createEmptyDraft('went', '2027-01-09'), title: 'Summer Fest', ...overrides };
}

export function buildBudgetItem(overrides: Partial<BudgetItem> = {}): BudgetItem {
  return {
    id: createId(),
    category: 'ticket',
    label: '',
    budgetMinor: 8000,
    actualMinor: null,
    currency: 'JPY',
    templateItemId: null,
    ...overrides,
  };
}

export function buildDestination(overrides: Partial<Destination> = {}): Destination {
  return {
    id: createId(),
    name: 'Yoyogi Park',
    query: 'Yoyogi Park',
    address: 'Yoyogi Park, Shibuya, Tokyo, Japan',
    lat: 35.6715,
    lng: 139.6949,
    ...overrides,
  };
}

export function buildRule(overrides: Partial<RecurrenceRule> = {}): RecurrenceRule {
  return { freq: 'weekly', interval: 1, repeatBy: 'dayOfMonth', until: null, ...overrides };
}

export function getBuiltInGenreId(name: BuiltInGenre['name']): string {
  const genre = BUILT_IN_GENRES.find(builtInGenre => builtInGenre.name === name);
  if (!genre) {
    throw new RangeError(`no built-in genre has the name "${name}"`);
  }
  return genre.id;
}
