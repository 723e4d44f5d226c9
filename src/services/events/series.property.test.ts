import { difference, differenceBy, differenceWith, isEqual, uniq, xor } from 'es-toolkit';
import fc from 'fast-check';

import { buildBudgetItem, buildRule } from '../../../test/builders/events';
import { createTestContext, launchContext } from '../../../test/support/createTestContext';
import { readEvent, seedEvent, stagePhoto } from '../../../test/support/seedData';
import { listEventRecords } from '../../database/repositories/eventReadRepository';
import { addDaysToDate, toLocalDate } from '../../domain/dates';
import { toEventDraft } from '../../domain/events/eventDraft';
import { getPhotoFileNames } from '../../domain/photos/photo';
import { SeriesEditError } from '../../domain/recurrence/SeriesEditError';
import { listPhotoFiles } from '../photos/photoFiles';
import { deleteEvent, previewEventDeletion } from './deleteEvent';
import { previewEventSave, saveEvent } from './saveEvent';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

const scopeArbitrary = fc.constantFrom('thisOne', 'allFuture');
const patternArbitrary = fc.record({
  freq: fc.constantFrom('weekly', 'monthly', 'yearly'),
  interval: fc.integer({ min: 1, max: 4 }),
  repeatBy: fc.constantFrom('dayOfMonth', 'weekday', 'lastWeekday'),
});

function defineAction(type, parameters = {}) {
  return fc.record({
    type: fc.constant(type),
    eventIndex: fc.nat(12),
    scope: fc.constant('allFuture'),
    ...parameters,
  });
}

const actionArbitrary = fc.oneof(
  defineAction('addPhoto', { scope: scopeArbitrary }),
  defineAction('enterActuals', { scope: scopeArbitrary }),
  defineAction('moveToWent', { scope: scopeArbitrary }),
  defineAction('writeOwnNote', { scope: fc.constant('thisOne') }),
  defineAction('writeSharedNote'),
  defineAction('replaceUnpaidItems'),
  defineAction('moveDate', {
    scope: scopeArbitrary,
    dayCount: fc.constantFrom(-28, -7, -1, 1, 7, 28),
  }),
  defineAction('changePattern', { pattern: patternArbitrary }),
  defineAction('changeUntil', { dayCount: fc.option(fc.nat(200), { freq: 3 }) }),
  defineAction('removeRule'),
  defineAction('delete', { scope: scopeArbitrary }),
  defineAction('relaunch', { dayCount: fc.nat(450) }),
);

async function buildChanges(context, event, { type, dayCount, pattern }) {
  const { budgetItems, date, photos, recurrence } = toEventDraft(event);
  const rule = recurrence ?? buildRule({ freq: 'monthly' });
  switch (type) {
    case 'addPhoto':
      return { photos: [...photos, await stagePhoto(context)] };
    case 'enterActuals':
      return { budgetItems: budgetItems.map(item => ({ ...item, actualMinor: 700 })) };
    case 'moveToWent':
      return { list: 'went' };
    case 'writeOwnNote':
      return { notes: event.id };
    case 'writeSharedNote':
      return { notes: `From ${date}` };
    case 'replaceUnpaidItems':
      return { budgetItems: [...budgetItems.filter(isPaid), buildBudgetItem({ currency: 'EUR' })] };
    case 'moveDate':
      return { date: addDaysToDate(date, dayCount) };
    case 'changePattern':
      return { recurrence: { ...rule, ...pattern } };
    case 'changeUntil':
      return {
        recurrence: { ...rule, until: dayCount === null ? null : addDaysToDate(date, dayCount) },
      };
    default:
      return { recurrence: null };
  }
}

function isPaid(item) {
  return item.actualMinor !== null;
}

/** Resolves with the counts that the action's sheet states. */
async function runAction(context, action, target) {
  if (action.type === 'relaunch' || !target) {
    const today = toLocalDate(context.clock.getCurrentTime());
    context.clock.setCurrentTime(`${addDaysToDate(today, action.dayCount ?? 0)}T09:00`);
    await launchContext(context);
    return {};
  }
  const request = { eventId: target.id, scope: action.scope };
  if (action.type === 'delete') {
    const deletionSummary = await previewEventDeletion(context, request);
    await deleteEvent(context, request);
    return { deletionSummary };
  }
  const event = await readEvent(context, target.id);
  const draft = { ...toEventDraft(event), ...(await buildChanges(context, event, action)) };
  try {
    const saveSummary = await previewEventSave(context, { ...request, draft });
    await saveEvent(context, { ...request, draft });
    return { saveSummary };
  } catch (error) {
    expect(error).toBeInstanceOf(SeriesEditError);
    return {};
  }
}

async function readState({ database, fileStorage }) {
  const rows = await database.selectFrom('event').select('id').execute();
  return {
    events: await listEventRecords(
      database,
      rows.map(row => row.id),
    ),
    recurrences: await database.selectFrom('recurrence').select(['id', 'freq']).execute(),
    fileNames: await listPhotoFiles(fileStorage),
  };
}

/** `otherPairs` holds the old and the new state of each remaining event but `target`. */
function compareStates(oldState, newState, target) {
  return {
    addedEvents: differenceBy(newState.events, oldState.events, event => event.id),
    removedEvents: differenceBy(oldState.events, newState.events, event => event.id),
    sharedValues: oldState.events
      .filter(event => !event.isModified || event === target)
      .flatMap(listEditableValues),
    otherPairs: oldState.events
      .map(before => ({ before, after: newState.events.find(({ id }) => id === before.id) }))
      .filter(({ before, after }) => after && before !== target),
  };
}

/** Runs `actions` on a new series, and returns what each one did. */
async function runHistory({ pattern, actions }) {
  const context = await createTestContext();
  await seedEvent(context, {
    list: 'want',
    date: '2027-01-31',
    budgetItems: [buildBudgetItem()],
    recurrence: buildRule(pattern),
  });
  const steps = [];
  let oldState = await readState(context);
  for (const action of actions) {
    const target = oldState.events[action.eventIndex % oldState.events.length];
    const summaries = await runAction(context, action, target);
    const newState = await readState(context);
    steps.push({ newState, ...summaries, ...compareStates(oldState, newState, target) });
    oldState = newState;
  }
  return steps;
}

function getPeriodKey(freq, date) {
  const weekIndex = Math.floor((Date.parse(date) - Date.parse('2027-01-04')) / WEEK_MS);
  return { weekly: weekIndex, monthly: date.slice(0, 7), yearly: date.slice(0, 4) }[freq];
}

function listPhotosAndActuals({ photos, budgetItems }) {
  const actuals = budgetItems
    .filter(isPaid)
    .map(item => [item.id, item.actualMinor, item.currency]);
  return [...photos, ...actuals];
}

function isContentChanged({ before, after }) {
  return before.notes !== after.notes || !isEqual(before.budgetItems, after.budgetItems);
}

function isMoved({ before, after }) {
  return before.date !== after.date;
}

function listEditableValues({ notes, budgetItems }) {
  return [notes, ...budgetItems.map(item => `${item.templateItemId ?? item.id} ${item.currency}`)];
}

/** An own value is one that only events with a This one edit have. */
function isOwnValueLost({ before, after }, sharedValues) {
  return (
    difference(listEditableValues(before), [...listEditableValues(after), ...sharedValues]).length >
    0
  );
}

function isOwnNoteLost({ before, after }) {
  return before.notes === before.id && after.notes !== before.id;
}

describe('in random histories of edits, deletions, clock advances and relaunches', () => {
  const steps = [];

  // The histories take seconds to run, so the invariants share them.
  beforeAll(async () => {
    const historyArbitrary = fc.record({
      pattern: patternArbitrary,
      actions: fc.array(actionArbitrary, { minLength: 8, maxLength: 16 }),
    });
    for (const history of fc.sample(historyArbitrary, { seed: 20270131, numRuns: 50 })) {
      steps.push(...(await runHistory(history)));
    }
  }, 300_000);

  test('a repeat never has a second recurrence row', () => {
    expect(steps.filter(({ newState }) => newState.recurrences.length > 1)).toEqual([]);
  });

  test('no two events have the same occurrenceDate', () => {
    for (const { newState } of steps) {
      const dates = newState.events.flatMap(event => event.occurrenceDate ?? []);

      expect(dates).toEqual(uniq(dates));
    }
  });

  test('no event is added to a week, month or year that another one fills', () => {
    for (const { newState, addedEvents } of steps.filter(step => step.addedEvents.length > 0)) {
      const [{ freq }] = newState.recurrences;
      const addedKeys = addedEvents.map(event => getPeriodKey(freq, event.date));
      const fillingEvents = newState.events.filter(
        ({ occurrenceDate }) =>
          occurrenceDate && addedKeys.includes(getPeriodKey(freq, occurrenceDate)),
      );

      expect(fillingEvents).toHaveLength(uniq(addedKeys).length);
    }
  });

  test('only a deletion removes an event with own data', () => {
    const removedEvents = steps.flatMap(step => (step.deletionSummary ? [] : step.removedEvents));

    const lostEvents = removedEvents.filter(
      event =>
        event.list === 'went' || event.notes === event.id || listPhotosAndActuals(event).length > 0,
    );

    expect(lostEvents).toEqual([]);
  });

  test('no other event loses a photo or an actual', () => {
    const lostRows = steps
      .flatMap(step => step.otherPairs)
      .flatMap(({ before, after }) =>
        differenceWith(listPhotosAndActuals(before), listPhotosAndActuals(after), isEqual),
      );

    expect(lostRows).toEqual([]);
  });

  test('no own note is overwritten without being counted', () => {
    for (const { saveSummary, otherPairs } of steps) {
      const lostNoteCount = otherPairs.filter(isOwnNoteLost).length;

      expect(lostNoteCount).toBeLessThanOrEqual(saveSummary?.ownEditCount ?? 0);
    }
  });

  test("no other event's list changes", () => {
    const pairs = steps.flatMap(step => step.otherPairs);

    expect(pairs.filter(({ before, after }) => before.list !== after.list)).toEqual([]);
  });

  test('every added event is in Want', () => {
    expect(uniq(steps.flatMap(step => step.addedEvents).map(event => event.list))).toEqual([
      'want',
    ]);
  });

  test('the counts of a save equal what happens', () => {
    for (const step of steps.filter(({ saveSummary }) => saveSummary)) {
      const { saveSummary, otherPairs, addedEvents, removedEvents } = step;
      const affectedPairs = otherPairs.filter(pair => isMoved(pair) || isContentChanged(pair));

      expect(saveSummary).toMatchObject({
        changedCount: otherPairs.filter(isContentChanged).length,
        movedDates: otherPairs.filter(isMoved).map(({ after }) => after.date),
        addedCount: addedEvents.length,
        removedCount: removedEvents.length,
        wentCount: affectedPairs.filter(({ before }) => before.list === 'went').length,
        ownEditCount: otherPairs.filter(pair => isOwnValueLost(pair, step.sharedValues)).length,
      });
    }
  });

  test('the counts of a deletion equal what happens', () => {
    for (const { deletionSummary, removedEvents } of steps.filter(step => step.deletionSummary)) {
      expect(deletionSummary).toEqual({
        eventCount: removedEvents.length,
        activityCount: 0,
        wentCount: removedEvents.filter(event => event.list === 'went').length,
        actualCount: removedEvents.flatMap(event => event.budgetItems).filter(isPaid).length,
        photoCount: removedEvents.flatMap(event => event.photos).length,
        attachmentCount: removedEvents.flatMap(event => event.attachments).length,
        checklistItemCount: removedEvents.flatMap(event => event.checklistItems).length,
        ownEditCount: removedEvents.filter(event => event.isModified).length,
      });
    }
  });

  test('the photo directory holds exactly the files that rows refer to', () => {
    for (const { newState } of steps) {
      const photos = newState.events.flatMap(event => event.photos);

      expect(xor(newState.fileNames, photos.flatMap(getPhotoFileNames))).toEqual([]);
    }
  });
});
