import fc from 'fast-check';

import { buildBudgetItem } from '../../../test/builders/events';
import { createTestContext, launchContext } from '../../../test/createTestContext';
import { editEvent, readEvent, seedEvent, stagePhoto } from '../../../test/seedData';
import { addDaysToDate, toLocalDate } from '../../domain/dates';
import { toEventDraft } from '../../domain/eventDraft';
import { getPhotoFileNames } from '../../domain/photos';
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
      .select(['event.id', 'recurrenceId', 'occurrenceDate', 'lineageId'])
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
    ({ recurrenceId, occurrenceDate }) =>
      recurrenceId === target.recurrenceId && occurrenceDate >= target.occurrenceDate,
  );
}

/** Runs seeded random histories, and calls `checkStep` with the states around each action. */
function checkRandomHistories(checkStep) {
  const property = fc.asyncProperty(
    patternArbitrary,
    fc.array(actionArbitrary, { minLength: 8, maxLength: 16 }),
    async (pattern, actions) => {
      const context = await createTestContext();
      await seedEvent(context, {
        date: '2027-01-31',
        budgetItems: [buildBudgetItem()],
        recurrence: { ...pattern, until: null },
      });
      const deletedEvents = [];
      for (const action of actions) {
        const before = await readState(context);
        const target = before.events[action.eventIndex % before.events.length];
        deletedEvents.push(...listConfirmedDeletions(before.events, action, target));

        await runAction(context, action, target);

        const after = await readState(context);
        const previousIds = new Set(before.events.map(event => event.id));
        const generatedEvents = after.events.filter(event => !previousIds.has(event.id));
        checkStep({ before, after, generatedEvents, deletedEvents });
      }
    },
  );
  return fc.assert(property, { seed: 20270131, numRuns: Number(process.env.RUNS ?? 40) });
}

function isSameOccurrence(first, second) {
  return first.lineageId === second.lineageId && first.occurrenceDate === second.occurrenceDate;
}

describe('in random histories of edits, deletions, clock advances and relaunches', () => {
  it('no photo or actual is lost except by a confirmed deletion', () =>
    checkRandomHistories(({ before, after, deletedEvents }) => {
      const deletedIds = new Set(deletedEvents.map(event => event.id));
      const keptRows = [...before.photos, ...before.actuals].filter(
        row => !deletedIds.has(row.eventId),
      );

      expect([...after.photos, ...after.actuals]).toEqual(expect.arrayContaining(keptRows));
    }));

  it('the photo directory holds exactly the files that rows refer to', () =>
    checkRandomHistories(({ after }) => {
      expect(after.fileNames.sort()).toEqual(after.photos.flatMap(getPhotoFileNames).sort());
    }));

  it('no occurrence is generated twice', () =>
    checkRandomHistories(({ after, generatedEvents }) => {
      const duplicates = generatedEvents.filter(event =>
        after.events.some(other => other.id !== event.id && isSameOccurrence(event, other)),
      );

      expect(duplicates).toEqual([]);
    }));

  it('no deleted occurrence returns', () =>
    checkRandomHistories(({ generatedEvents, deletedEvents }) => {
      const returnedEvents = generatedEvents.filter(event =>
        deletedEvents.some(deletedEvent => isSameOccurrence(event, deletedEvent)),
      );

      expect(returnedEvents).toEqual([]);
    }));
});
