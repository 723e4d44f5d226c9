import { noop, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { buildBudgetItem, buildRule } from '../../../test/builders/events';
import { seedAttachment } from '../../../test/support/attachments';
import { restoreArchive } from '../../../test/support/backupArchives';
import { seedChecklist } from '../../../test/support/checklists';
import { createTestContext } from '../../../test/support/createTestContext';
import { seedRate } from '../../../test/support/rates';
import { editEvent, readAllEvents, seedEvent } from '../../../test/support/seedData';
import { readRestorableData } from '../../../test/support/storageSnapshot';
import { seedActivity, seedTrip } from '../../../test/support/trips';
import { undoEventMove } from '../../database/repositories/eventMoveRepository';
import { addDaysToDate } from '../../domain/dates';
import { listOwnedFileNames } from '../../domain/events/childFiles';
import { canBecomeSomeday } from '../../domain/events/someday';
import { SeriesEditError } from '../../domain/recurrence/SeriesEditError';
import { canHaveActivities } from '../../domain/trips/tripLink';
import { createBackup } from '../backup/createBackup';
import { addBudgetItem } from '../costs/budgetItems';
import { listPhotoFiles } from '../photos/photoFiles';
import { copyEvents } from '../schedule/copyEvents';
import { deleteSelection } from '../selection/deleteSelection';
import { deleteEvent } from './deleteEvent';
import { moveEvents } from './moveEvents';
import { rescheduleEvent } from './rescheduleEvent';

const RUN_PARAMETERS = { seed: 20270109, numRuns: 6, endOnFailure: true };
const TIMEOUT_MS = 60_000;
const FIRST_DATE = '2027-04-02';

function buildFoodItem(overrides) {
  return buildBudgetItem({ category: 'food', label: '', ...overrides });
}

function shiftDate({ date }, dayCount) {
  return addDaysToDate(date ?? FIRST_DATE, dayCount);
}

/** A refused edit is a valid result, because it changes nothing. */
async function editAllFuture(context, { id }, changes) {
  try {
    await editEvent(context, id, changes, 'allFuture');
  } catch (error) {
    if (!(error instanceof SeriesEditError)) {
      throw error;
    }
  }
}

function moveToOtherList(context, event) {
  const list = event.list === 'want' ? 'went' : 'want';
  return moveEvents(context, { eventIds: [event.id], list, date: FIRST_DATE });
}

/** Each receives one of the stored events, and an `operand` from 1 to 9. */
const EDITS = {
  addCost: (context, { id }, operand) =>
    addBudgetItem(context, {
      eventId: id,
      item: buildFoodItem({ budgetMinor: 0, actualMinor: operand }),
    }),
  addAttachment: (context, { id }) => seedAttachment(context, id),
  addChecklistItem: (context, { id }) => seedChecklist(context, id, [{ dueDate: FIRST_DATE }]),
  addRate: (context, { id, tripId }) => seedRate(context, tripId ?? id),
  addActivity: (context, event) => canHaveActivities(event) && seedActivity(context, event.id),
  leaveTrip: (context, { id }) => editEvent(context, id, { tripId: null }),
  addFutureBudget: (context, event, budgetMinor) =>
    editAllFuture(context, event, {
      budgetItems: [...event.budgetItems, buildFoodItem({ budgetMinor })],
    }),
  changeFutureBudgets: (context, event, budgetMinor) =>
    editAllFuture(context, event, {
      budgetItems: event.budgetItems.map(item => ({ ...item, budgetMinor })),
    }),
  moveFutureDates: (context, event, operand) =>
    editAllFuture(context, event, { date: shiftDate(event, operand - 4), endDate: null }),
  changeRule: (context, event, operand) =>
    canHaveActivities(event) &&
    editAllFuture(context, event, {
      recurrence: buildRule({ interval: 1 + (operand % 2), until: shiftDate(event, operand * 3) }),
    }),
  endSeries: (context, event) => editAllFuture(context, event, { recurrence: null }),
  changeDate: (context, event, operand) =>
    rescheduleEvent(context, { eventId: event.id, date: shiftDate(event, operand) }),
  clearDate: (context, event) =>
    canBecomeSomeday(event) && rescheduleEvent(context, { eventId: event.id, date: null }),
  moveToOtherList,
  async undoMove(context, event) {
    const move = await moveToOtherList(context, event);
    return move && undoEventMove(context.database, move.snapshot, context.clock.getCurrentTime());
  },
  copyEvent: (context, event, operand) =>
    copyEvents(context, {
      eventIds: [event.id],
      sourceDate: event.date,
      targetDate: shiftDate(event, operand - 1),
      list: 'went',
    }),
};

const DELETIONS = {
  deleteAllFuture: (context, { id }, operand) =>
    deleteEvent(context, { eventId: id, scope: 'allFuture', keepsActivities: operand > 4 }),
  deleteSelection: (context, { id }, operand) =>
    deleteSelection(context, { eventIds: [id], keepsActivities: operand > 4 }),
};

function createStepsArbitrary(operations) {
  const stepArbitrary = fc.record({
    name: fc.constantFrom(...Object.keys(operations)),
    eventIndex: fc.nat(99),
    operand: fc.integer({ min: 1, max: 9 }),
  });
  return fc.noBias(fc.array(stepArbitrary, { minLength: 25, maxLength: 25 }));
}

/** Seeds a weekly trip with one activity, and a Someday event. */
async function createSeededContext() {
  const context = await createTestContext();
  const tripId = await seedTrip(context, {
    date: FIRST_DATE,
    budgetItems: [buildFoodItem()],
    recurrence: buildRule({ until: '2027-04-23' }),
  });
  await seedActivity(context, tripId);
  await seedEvent(context, { list: 'want', date: null });
  return context;
}

async function applyStep(context, { name, eventIndex, operand }) {
  const events = await readAllEvents(context);
  if (events.length > 0) {
    await { ...EDITS, ...DELETIONS }[name](context, events[eventIndex % events.length], operand);
  }
}

async function measureOwnData(context) {
  const events = await readAllEvents(context);
  return [
    sumBy(events, event => sumBy(event.budgetItems, item => item.actualMinor ?? 0)),
    sumBy(events, event => event.attachments.length),
    sumBy(events, event => event.checklistItems.length),
    sumBy(events, event => event.exchangeRates.length),
  ];
}

test(
  'no edit removes an actual, an attachment, a checklist item or a rate',
  async () => {
    const property = fc.asyncProperty(createStepsArbitrary(EDITS), async steps => {
      const context = await createSeededContext();
      let formerTotals = await measureOwnData(context);
      for (const step of steps) {
        await applyStep(context, step);

        const totals = await measureOwnData(context);
        totals.forEach((total, index) => expect(total).toBeGreaterThanOrEqual(formerTotals[index]));
        formerTotals = totals;
      }
    });

    await fc.assert(property, RUN_PARAMETERS);
  },
  TIMEOUT_MS,
);

test(
  'any sequence of operations leaves exactly the rows and files that a backup restores',
  async () => {
    const stepsArbitrary = createStepsArbitrary({ ...EDITS, ...DELETIONS });
    const property = fc.asyncProperty(stepsArbitrary, async steps => {
      const context = await createSeededContext();
      for (const step of steps) {
        await applyStep(context, step);
      }
      const restoredContext = await createTestContext();

      await restoreArchive(restoredContext, (await createBackup(context, noop)).path);

      expect(await readRestorableData(restoredContext)).toEqual(await readRestorableData(context));
      const expectedNames = (await readAllEvents(context)).flatMap(listOwnedFileNames);
      expect((await listPhotoFiles(context.fileStorage)).sort()).toEqual(expectedNames.sort());
    });

    await fc.assert(property, RUN_PARAMETERS);
  },
  TIMEOUT_MS,
);
