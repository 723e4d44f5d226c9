import { seedEventWithChecklist } from '../../../test/support/checklists';
import { createTestContext } from '../../../test/support/createTestContext';
import { readAllPages } from '../../../test/support/eventListing';
import { explainQueries } from '../../../test/support/queryInspection';
import { createId } from '../../domain/ids';
import {
  findPreviousChecklistEventId,
  listDueItems,
  listUpcomingDueItems,
} from './checklistRepository';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function readSummary(items) {
  await seedEventWithChecklist(context, items);
  const [page] = await readAllPages(context, { list: 'want' });
  return page.events[0].checklist;
}

test('a summary counts the items and the done ones', async () => {
  const summary = await readSummary([{ isDone: true }, {}, {}]);

  expect(summary).toEqual({ itemCount: 3, doneCount: 1, nextDeadline: null });
});

test('a summary has the earliest deadline of the open items', async () => {
  const { nextDeadline } = await readSummary([
    { text: 'Done', dueDate: '2027-01-04', isDone: true },
    { text: 'Later', dueDate: '2027-01-11', dueTime: '08:00' },
    { text: 'Untimed', dueDate: '2027-01-10' },
    { text: 'Timed', dueDate: '2027-01-10', dueTime: '23:00' },
  ]);

  expect(nextDeadline).toEqual({ text: 'Timed', dueDate: '2027-01-10', dueTime: '23:00' });
});

test('lists the items of one day by time, with their event', async () => {
  await seedEventWithChecklist(context, [
    { text: 'Untimed', dueDate: '2027-01-10' },
    { text: 'Other day', dueDate: '2027-01-11' },
    { text: 'Timed', dueDate: '2027-01-10', dueTime: '18:00', isDone: true },
  ]);

  expect(await listDueItems(context.database, '2027-01-10')).toMatchObject([
    { text: 'Timed', isDone: true, eventTitle: 'Dome Final' },
    { text: 'Untimed', isDone: false, eventTitle: 'Dome Final' },
  ]);
});

test.each([
  ['a day', ({ database }) => listDueItems(database, '2027-01-10')],
  ['the notifications', ({ database }) => listUpcomingDueItems(database, '2027-01-09', 48)],
  ['a page of cards', storage => readAllPages(storage, { list: 'want' })],
  [
    'the previous occurrence',
    ({ database }) =>
      findPreviousChecklistEventId(database, { recurrenceId: createId(), date: '2027-01-30' }),
  ],
])('reads the items of %s without a table scan', async (_name, readData) => {
  await seedEventWithChecklist(context, [{ dueDate: '2027-01-10' }]);

  const steps = await explainQueries(context.sqlDriver, () => readData(context));

  expect(steps).not.toContainEqual(expect.stringMatching(/^SCAN (event|checklistItem)\b/));
  expect(steps).toContainEqual(expect.stringMatching(/^SEARCH checklistItem /));
});
