import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LocalDate, YearMonth } from '../domain/dates';
import type { EventFilter } from '../domain/eventList/eventListing';
import type { EditorDraft } from '../domain/events/editorDraft';
import type { EventList } from '../domain/events/event';
import type { InsightsPeriod } from '../domain/insights/insights';
import type { PlaceKey } from '../domain/places/place';
import type { PickedFile } from '../interfaces/FileExchange';

/** What Home shows when another screen returns to it. */
export type HomeRequest =
  | { kind: 'showEvent'; eventId: string; list: EventList; tripId?: string | null }
  | { kind: 'filterByGenre'; genreId: string; year?: number }
  | { kind: 'filterByTag'; tagId: string; year?: number; isAllLists?: boolean };

export type RootStackParamList = {
  Home: { request?: HomeRequest } | undefined;
  Selection: { filter: EventFilter };
  EventDetail: { eventId: string };
  /** Edits the event with `eventId`, or creates one in `list` on `date` or from a draft. */
  EventEditor:
    | { eventId: string; resumedDraft?: EditorDraft }
    | { list: EventList; date: LocalDate; tripId?: string }
    | { resumedDraft: EditorDraft };
  /** `capacity` is the number of photos that the event can still take. */
  EventCamera: { eventId: string; capacity: number };
  PhotoViewer: { eventId: string; photoIndex: number };
  AttachmentViewer: { eventId: string; attachmentId: string };
  /** With `tripDate`, the stops are those of the event's activities on that day. */
  RouteMap: { eventId: string; tripDate?: LocalDate };
  /** The calendar shows `month`, which defaults to that of the selected `date`. */
  DaySchedule: { date: LocalDate; month?: YearMonth };
  CopySchedule: { eventId: string } | { date: LocalDate };
  Insights: undefined;
  Places: { period: InsightsPeriod };
  PlaceVisits: { placeKey: PlaceKey; name: string; period: InsightsPeriod };
  Settings: undefined;
  ManageGenres: undefined;
  ManageTags: undefined;
  CalendarImport: { file: PickedFile };
  SpreadsheetImport: { file: PickedFile };
  About: undefined;
};

/** The screens inside `EventEditor`. They share its form through `useEventForm`. */
export type EditorStackParamList = {
  EventForm: undefined;
  GenrePicker: undefined;
  /** A null `destinationId` adds a destination. */
  DestinationEditor: { destinationId: string | null };
  Camera: undefined;
};

/** The steps inside `SpreadsheetImport`. */
export type SpreadsheetStackParamList = {
  Columns: undefined;
  Preview: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type EditorScreenProps<Name extends keyof EditorStackParamList> = NativeStackScreenProps<
  EditorStackParamList,
  Name
>;
