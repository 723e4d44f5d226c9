import { updateSettings } from '../../src/database/repositories/settingsRepository';
import { formatCsvRows } from '../../src/domain/csv';
import { SOMEDAY_FIELDS } from '../../src/domain/events/event';
import { calculateEndDate } from '../../src/domain/events/eventDates';
import { DEFAULT_GENRE_ICON_KEY } from '../../src/domain/genres/genre';
import { createId } from '../../src/domain/ids';
import { renameAttachment } from '../../src/services/attachments/editAttachment';
import {
  reusePreviousChecklist,
  saveChecklistItems,
  setChecklistItemDone,
} from '../../src/services/checklist/checklistItems';
import { addBudgetItem, payAsBudgeted } from '../../src/services/costs/budgetItems';
import { deleteEvent } from '../../src/services/events/deleteEvent';
import { moveEvents } from '../../src/services/events/moveEvents';
import { rescheduleEvent } from '../../src/services/events/rescheduleEvent';
import { deleteGenre, saveGenre } from '../../src/services/genres/userGenres';
import { undoImport } from '../../src/services/import/undoImport';
import { copyEvents } from '../../src/services/schedule/copyEvents';
import { deleteSelection } from '../../src/services/selection/deleteSelection';
import {
  addSelectionTag,
  setSelectionGenre,
  undoSelectionEdit,
} from '../../src/services/selection/editSelection';
import { deleteTag } from '../../src/services/tags/deleteTag';
import { renameTag } from '../../src/services/tags/renameTag';
import { addActivities } from '../../src/services/trips/addActivities';
import { buildCalendarText, buildEventText } from '../builders/calendars';
import { buildBudgetItem, buildDestination } from '../builders/events';
import { seedAttachment } from './attachments';
import { importCalendarText } from './calendarFiles';
import { seedRate } from './rates';
import { editEvent, seedEvent, stagePhoto } from './seedData';
import { importSpreadsheetText } from './spreadsheetFiles';

async function buildDraft(context, input) {
  return {
    title: input.text,
    notes: input.notes,
    list: input.list,
    date: input.date,
    endDate: calculateEndDate(input.date, input.endOffsetDays),
    startTime: input.time,
    endTime: input.endTime,
    genreId: input.genreId,
    mapDisplay: input.isEnabled,
    tagNames: input.tagNames,
    photos: await Promise.all(Array.from({ length: input.photoCount }, () => stagePhoto(context))),
    budgetItems: input.budgetItems.map(buildBudgetItem),
    destinations: input.destinations.map(buildDestination),
  };
}

/** The UID is fixed, so that a second import updates the first. */
function importCalendarEntry(context, { text, date, time, isEnabled }) {
  const value = text.replace(/[\r\n]/g, '\\n');
  const entry = buildEventText(
    'UID:entry',
    `DTSTART:${date.replaceAll('-', '')}T${time.replace(':', '')}00Z`,
    'DURATION:PT30H',
    ...['SUMMARY', 'DESCRIPTION', 'LOCATION', 'CATEGORIES'].map(name => `${name}:${value}`),
    ...(isEnabled ? ['RRULE:FREQ=WEEKLY;COUNT=3'] : []),
  );
  return importCalendarText(context, buildCalendarText(entry));
}

/**
 * The ways in which a user changes stored data. `input` is a value of `userInputArbitrary`, with a
 * stored `event`, `otherEvent` and `tag`. An action rejects if the app refuses its input.
 */
export const USER_ACTIONS = {
  addEvent: async (context, input) => seedEvent(context, await buildDraft(context, input)),
  addSeries: async (context, input) =>
    seedEvent(context, { ...(await buildDraft(context, input)), recurrence: input.rule }),
  addSomedayEvent: async (context, input) =>
    seedEvent(context, { ...(await buildDraft(context, input)), ...SOMEDAY_FIELDS }),
  addActivity: async (context, input) =>
    seedEvent(context, { ...(await buildDraft(context, input)), tripId: input.event.id }),
  async linkActivity(context, { event, otherEvent, isEnabled }) {
    const eventId = isEnabled ? otherEvent.id : await seedEvent(context);
    await addActivities(context, { tripId: event.id, eventIds: [eventId] });
  },
  editEvent: async (context, input) =>
    editEvent(context, input.event.id, await buildDraft(context, input), input.scope),
  changeRule: (context, { event, rule, isEnabled }) =>
    editEvent(context, event.id, { recurrence: isEnabled ? rule : null }, 'allFuture'),
  async leaveSeries(context, { event }) {
    await editEvent(context, event.id, { recurrence: null }, 'allFuture');
    await editEvent(context, event.id, SOMEDAY_FIELDS);
  },
  changeDate: (context, { event, date }) => rescheduleEvent(context, { eventId: event.id, date }),
  clearDate: (context, { event }) => rescheduleEvent(context, { eventId: event.id, date: null }),
  moveEvent: (context, { event, list, date }) =>
    moveEvents(context, { eventIds: [event.id], list, date }),
  copyEvent: (context, { event, list, date }) =>
    copyEvents(context, { eventIds: [event.id], sourceDate: event.date, targetDate: date, list }),
  deleteEvent: (context, { event, scope, isEnabled }) =>
    deleteEvent(context, { eventId: event.id, scope, keepsActivities: isEnabled }),
  addBudgetItem: (context, { event, text, amounts: [{ currency, minor }] }) =>
    addBudgetItem(context, {
      eventId: event.id,
      item: buildBudgetItem({ label: text, currency, budgetMinor: minor }),
    }),
  payAsBudgeted: (context, { event }) => payAsBudgeted(context, event.id),
  saveRate: (context, { event, amounts: [source, target] }) =>
    seedRate(context, event.id, {
      sourceCurrency: source.currency,
      sourceMinor: source.minor,
      targetCurrency: target.currency,
      targetMinor: target.minor,
    }),
  async addChecklistItem(context, { event, text, date, endTime, isEnabled }) {
    const item = { eventId: event.id, itemId: createId() };
    await saveChecklistItems(context, { ...item, texts: [text], dueDate: date, dueTime: endTime });
    await setChecklistItemDone(context, { ...item, isDone: isEnabled });
  },
  reuseChecklist: (context, { event }) => reusePreviousChecklist(context, event.id),
  addAttachment: (context, { event, text }) => seedAttachment(context, event.id, { name: text }),
  async renameAttachment(context, { event, text }) {
    const { id } = await seedAttachment(context, event.id);
    await renameAttachment(context, { eventId: event.id, attachmentId: id, name: text });
  },
  async addGenre(context, { event, text, scope, isEnabled }) {
    const genreId = createId();
    await saveGenre(context, { id: genreId, name: text, iconKey: DEFAULT_GENRE_ICON_KEY });
    await editEvent(context, event.id, { genreId }, scope);
    if (!isEnabled) {
      await deleteGenre(context, genreId);
    }
  },
  renameTag: (context, { tag, text }) => renameTag(context, { tagId: tag.id, name: text }),
  deleteTag: (context, { tag }) => deleteTag(context, tag.id),
  async editSelection(context, { event, otherEvent, text, genreId, isEnabled }) {
    const eventIds = [event.id, otherEvent.id];
    await setSelectionGenre(context, { eventIds, genreId });
    const snapshot = await addSelectionTag(context, { eventIds, tagName: text });
    if (!isEnabled) {
      await undoSelectionEdit(context, snapshot);
    }
  },
  deleteSelection: (context, { event, otherEvent, isEnabled }) =>
    deleteSelection(context, { eventIds: [event.id, otherEvent.id], keepsActivities: isEnabled }),
  changeSettings: ({ database }, { time, isEnabled, amounts: [{ currency, minor }] }) =>
    updateSettings(database, {
      reminderTime: time,
      isNextDateOnly: isEnabled,
      currency,
      monthlyBudgetMinor: minor,
      monthlyBudgetCurrency: currency,
    }),
  importCalendar: importCalendarEntry,
  undoImport: async (context, input) =>
    undoImport(context, await importCalendarEntry(context, input)),
  importSpreadsheet(context, { text, date, time, list, isEnabled, amounts: [amount] }) {
    const cells = {
      Title: text,
      Date: isEnabled ? date : '',
      'Start time': time,
      List: list,
      Tags: text,
      Destination: text,
      Notes: text,
      Label: text,
      Budget: String(amount.minor),
      Currency: amount.currency,
    };
    return importSpreadsheetText(
      context,
      formatCsvRows([Object.keys(cells), Object.values(cells)]),
    );
  },
};
