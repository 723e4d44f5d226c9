import type { BudgetCategory } from '../../src/domain/budget/budgetItem';
import type { RateAmounts } from '../../src/domain/budget/exchangeRate';
import type { LocalTime } from '../../src/domain/dates';
import type { DestinationFields } from '../../src/domain/destinations/destination';
import type { EventList } from '../../src/domain/events/event';
import type { BuiltInGenre } from '../../src/domain/genres/builtInGenres';
import type { Frequency, RepeatBy } from '../../src/domain/recurrence/rule';
import type { SampleChecklistItem } from './sampleChecklists';
import type { DestinationKey } from './sampleDestinations';
import type { SamplePhotoName } from './samplePhotos';

export const USER_GENRE = {
  id: '7b1f6c52-3d0e-4a8b-9c47-5e2d8f10a6b3',
  name: 'Pottery',
  iconKey: 'palette-outline',
} as const;

/** The default `currency` is JPY. */
export type SampleCost = [
  category: BudgetCategory,
  label: string,
  budgetMinor: number,
  actualMinor: number | null,
  currency?: string,
];

/** An event whose date is `yearOffset` years and `dayOffset` days from today. */
export interface SampleEvent {
  title: string;
  /** Null for a Someday event. */
  dayOffset: number | null;
  yearOffset?: number;
  /** Set for a multi-day event. */
  dayCount?: number;
  startTime?: LocalTime;
  endTime?: LocalTime;
  frequency?: Frequency;
  repeatBy?: RepeatBy;
  genre: BuiltInGenre['name'] | typeof USER_GENRE.name;
  tagNames: string[];
  notes?: string;
  costs?: SampleCost[];
  destinations?: (DestinationKey | DestinationFields)[];
  photos?: SamplePhotoName[];
  /** Each seat gets an attachment with that name. */
  seats?: string[];
  checklist?: SampleChecklistItem[];
  rate?: RateAmounts;
  activities?: SampleEvent[];
}

export type SampleEventsByList = Record<EventList, SampleEvent[]>;
