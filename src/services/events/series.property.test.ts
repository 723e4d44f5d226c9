import { differenceBy, differenceWith, intersectionWith, isEqual, xor } from 'es-toolkit';
import fc from 'fast-check';

import { buildBudgetItem } from '../../../test/builders/events';
import { createTestContext, launchContext } from '../../../test/support/createTestContext';
import { editEvent, readEvent, seedEvent, stagePhoto } from '../../../test/support/seedData';
import { addDaysToDate, toLocalDate } from '../../domain/dates';
import { toEventDraft } from '../../domain/events/eventDraft';
import { getPhotoFileNames } from '../../domain/photos/photo';
import { listPhotoFiles } from '../photos/photoFiles';
import { deleteEvent } from './deleteEvent';

const scopeArbitrary = fc.constantFrom('thisOne', 'allFuture');
const patternArbitrary = fc.record({
  freq: fc.constantFrom('weekly', 'monthly', 'yearly'),
  interval: fc.integer({ min: 1, max: 4 }),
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
  defineAction('replaceUnpaidItems', { scope: scopeArbitrary }),
  defineAction('changeCurrency', { scope: scopeArbitrary }),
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

async function buildChanges(context, draft, { type, dayCount, pattern }) {
  const { budgetItems, date, photos } = draft;
  const rule = draft.recurrence ?? { freq: 'monthly', interval: 1, until: null };
  const paidItems = budgetItems.filter(item => item.actualMinor !== null);
  const unpaidItems = budgetItems.filter(item => item.actualMinor === null);
  switch (type) {
    case 'addPhoto':
      return { photos: [...photos, await stagePhoto(context)] };
    case 'enterActuals':
      return { budgetItems: budgetItems.map(item => ({ ...item, actualMinor: 700 })) };
    case 'replaceUnpaidItems':
      return { budgetItems: [...paidItems, buildBudgetItem()] };
    case 'changeCurrency':
      return {
        budgetItems: [...paidItems, ...unpaidItems.map(item => ({ ...item, currency: 'EUR' }))],
      };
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

async function runAction(context, action, target) {
  if (action.type === 'relaunch' || !target) {
    const today = toLocalDate(context.clock.getCurrentTime());
    context.clock.setCurrentTime(`${addDaysToDate(today, action.dayCount ?? 0)}T09:00`);
    await launchContext(context);
  } else if (action.type === 'delete') {
    await deleteEvent(context, { eventId: target.id, scope: action.scope });
  } else {
    const draft = toEventDraft(await readEvent(context, target.id));
    await editEvent(context, target.id, await buildChanges(context, draft, action), action.scope);
  }
}

async function readState({ database, fileStorage }) {
  return {
    events: await database
      .selectFrom('event')
      .leftJoin('recurrence', 'recurrence.id', 'event.recurrenceId')
      .select(['event.id', 'date', 'recurrenceId', 'occurrenceDate', 'lineageId'])
      .orderBy('date')
      .orderBy('creationIndex')
      .execute(),
    photos: await database.selectFrom('photo').selectAll().execute(),
    actuals: await database
      .selectFrom('budgetItem')
      .select(['id', 'eventId', 'actualMinor', 'currency'])
      .where('actualMinor', 'is not', null)
      .execute(),
    fileNames: await listPhotoFiles(fileStorage),
  };
}

/** The events that the deletion's confirmation covers. */
function listConfirmedDeletions(events, action, target) {
  if (action.type !== 'delete' || !target) {
    return [];
  }
  if (action.scope === 'thisOne' || target.recurrenceId === null) {
    return [target];
  }
  return events.filter(
    ({ lineageId, date, occurrenceDate }) =>
      lineageId === target.lineageId &&
      date + occurrenceDate >= target.date + target.occurrenceDate,
  );
}

/** Runs `actions` on a new series, and returns the states around each one. */
async function runHistory({ pattern, actions }) {
  const context = await createTestContext();
  await seedEvent(context, {
    date: '2027-01-31',
    budgetItems: [buildBudgetItem()],
    recurrence: { ...pattern, until: null },
  });
  const steps = [];
  let oldState = await readState(context);
  let deletedEvents = [];
  for (const action of actions) {
    const target = oldState.events[action.eventIndex % oldState.events.length];
    deletedEvents = [...deletedEvents, ...listConfirmedDeletions(oldState.events, action, target)];
    await runAction(context, action, target);
    const newState = await readState(context);
    const generatedEvents = differenceBy(newState.events, oldState.events, event => event.id);
    steps.push({ oldState, newState, generatedEvents, deletedEvents });
    oldState = newState;
  }
  return steps;
}

function isSameOccurrence(first, second) {
  return first.lineageId === second.lineageId && first.occurrenceDate === second.occurrenceDate;
}

describe('in random histories of edits, deletions, clock advances and relaunches', () => {
  const runs = [];

  // The histories take seconds to run, so the invariants share them.
  beforeAll(async () => {
    const historyArbitrary = fc.record({
      pattern: patternArbitrary,
      actions: fc.array(actionArbitrary, { minLength: 8, maxLength: 16 }),
    });
    for (const history of fc.sample(historyArbitrary, { seed: 20270131, numRuns: 80 })) {
      runs.push({ history, steps: await runHistory(history) });
    }
  }, 300_000);

  function findFailingHistory(isStepValid) {
    return runs.find(({ steps }) => !steps.every(isStepValid))?.history;
  }

  test('no photo or actual is lost except by a confirmed deletion', () => {
    const failingHistory = findFailingHistory(({ oldState, newState, deletedEvents }) =>
      differenceWith(
        [...oldState.photos, ...oldState.actuals],
        [...newState.photos, ...newState.actuals],
        isEqual,
      ).every(lostRow => deletedEvents.some(event => event.id === lostRow.eventId)),
    );

    expect(failingHistory).toBeUndefined();
  });

  test('the photo directory holds exactly the files that rows refer to', () => {
    const failingHistory = findFailingHistory(
      ({ newState }) =>
        xor(newState.fileNames, newState.photos.flatMap(getPhotoFileNames)).length === 0,
    );

    expect(failingHistory).toBeUndefined();
  });

  test('no occurrence is generated twice', () => {
    const failingHistory = findFailingHistory(({ newState, generatedEvents }) =>
      generatedEvents.every(
        event => newState.events.filter(other => isSameOccurrence(event, other)).length === 1,
      ),
    );

    expect(failingHistory).toBeUndefined();
  });

  test('no deleted occurrence returns', () => {
    const failingHistory = findFailingHistory(
      ({ generatedEvents, deletedEvents }) =>
        intersectionWith(generatedEvents, deletedEvents, isSameOccurrence).length === 0,
    );

    expect(failingHistory).toBeUndefined();
  });
});
