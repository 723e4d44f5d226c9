import fc from 'fast-check';

import { createTestContext } from '../../../test/support/createTestContext';
import {
  readAllPages,
  readListedTitles,
  seedNumberedEvents,
} from '../../../test/support/eventListing';
import { explainQueries } from '../../../test/support/queryInspection';
import { seedEvent } from '../../../test/support/seedData';
import { addDaysToDate } from '../../domain/dates';
import { reorderEvent, restoreOrder } from './eventOrderRepository';
import { deleteEvents } from './eventWriteRepository';
import { getSettings, updateSettings } from './settingsRepository';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function moveEvent(eventId, targetEventId, list = 'went') {
  return reorderEvent(context.database, { list, eventId, targetEventId });
}

/** The date order is A, B, C, D, which differs from the creation order. */
async function seedLetters() {
  return {
    C: await seedEvent(context, { title: 'C', date: '2026-02-01' }),
    A: await seedEvent(context, { title: 'A', date: '2026-04-01' }),
    D: await seedEvent(context, { title: 'D', date: '2026-01-01' }),
    B: await seedEvent(context, { title: 'B', date: '2026-03-01' }),
  };
}

describe('in date order', () => {
  test('moves only the dragged event', async () => {
    const { A, C } = await seedLetters();

    await moveEvent(C, A);

    expect(await readListedTitles(context)).toEqual(['C', 'A', 'B', 'D']);
  });

  test('switches only that list to custom order', async () => {
    const { A, C } = await seedLetters();

    await moveEvent(A, C);

    expect(await getSettings(context.database)).toMatchObject({
      wentSortMode: 'custom',
      wantSortMode: 'date',
    });
  });

  test('replaces an earlier custom order', async () => {
    const { A, B, D } = await seedLetters();
    await moveEvent(D, A);
    await updateSettings(context.database, { wentSortMode: 'date' });

    await moveEvent(A, B);

    expect(await readListedTitles(context)).toEqual(['B', 'A', 'C', 'D']);
  });

  test('keeps the sort mode after a drop at the original index', async () => {
    const { A } = await seedLetters();

    await moveEvent(A, A);

    expect((await getSettings(context.database)).wentSortMode).toBe('date');
  });

  test('rolls back when the target no longer exists', async () => {
    const { A, C } = await seedLetters();
    await deleteEvents(context.database, [C]);

    await expect(moveEvent(A, C)).rejects.toThrow('no result');

    expect((await getSettings(context.database)).wentSortMode).toBe('date');
  });
});

describe('in custom order', () => {
  beforeEach(() => updateSettings(context.database, { wentSortMode: 'custom' }));

  async function countChangedRows() {
    const [row] = await context.sqlDriver.execute('SELECT total_changes() AS rowCount', []);
    return row.rowCount;
  }

  test('writes only the rows from the source to the target', async () => {
    const eventIds = await seedNumberedEvents(context, 50);
    const initialRowCount = await countChangedRows();

    await moveEvent(eventIds[20], eventIds[23]);

    expect((await countChangedRows()) - initialRowCount).toBe(4);
  });

  test('does not scan the event table', async () => {
    const { A, B } = await seedLetters();

    const steps = await explainQueries(context.sqlDriver, () => moveEvent(A, B));

    expect(steps.filter(step => step.startsWith('SCAN'))).toEqual(['SCAN settings']);
  });

  test('moves an event among equal sortOrder values', async () => {
    const { C, D } = await seedLetters();
    await context.database.updateTable('event').set({ sortOrder: 0 }).execute();

    await moveEvent(D, C);

    expect(await readListedTitles(context)).toEqual(['D', 'C', 'A', 'B']);
  });
});

test('any sequence of moves and deletions gives the same order as on an array', async () => {
  async function readEventIds(list) {
    const pages = await readAllPages(context, { list });
    return pages.flatMap(page => page.events).map(event => event.id);
  }

  const property = fc.asyncProperty(
    fc.constantFrom('went', 'want'),
    fc.array(fc.nat(10), { minLength: 9, maxLength: 70, size: 'max' }),
    fc.array(fc.record({ source: fc.nat(), target: fc.option(fc.nat()) }), { maxLength: 8 }),
    async (list, dayOffsets, operations) => {
      context = await createTestContext();
      await seedNumberedEvents(context, dayOffsets.length, index => ({
        list,
        date: addDaysToDate('2026-01-25', dayOffsets[index]),
      }));
      const expectedIds = await readEventIds(list);

      for (const { source, target } of operations) {
        const eventCount = expectedIds.length;
        const targetEventId = expectedIds[target % eventCount];
        const [eventId] = expectedIds.splice(source % eventCount, 1);
        if (target === null) {
          await deleteEvents(context.database, [eventId]);
        } else {
          expectedIds.splice(target % eventCount, 0, eventId);
          await moveEvent(eventId, targetEventId, list);
        }
      }

      expect(await readEventIds(list)).toEqual(expectedIds);
    },
  );

  await fc.assert(property, { seed: 20270109, numRuns: 30 });
});

test.each([
  ['top', 'date', ['B', 'A', 'C', 'D']],
  ['bottom', 'date', ['A', 'C', 'D', 'B']],
  ['top', 'custom', ['B', 'C', 'A', 'D']],
])('moves an event to the %s of a list in %s order', async (edge, wentSortMode, expectedTitles) => {
  const { B } = await seedLetters();
  await updateSettings(context.database, { wentSortMode });

  await reorderEvent(context.database, { list: 'went', eventId: B, edge });

  expect(await readListedTitles(context)).toEqual(expectedTitles);
});

describe('restoreOrder after a drag in date order', () => {
  let snapshot;

  async function readCustomTitles() {
    await updateSettings(context.database, { wentSortMode: 'custom' });
    return readListedTitles(context);
  }

  beforeEach(async () => {
    const { A, B } = await seedLetters();
    snapshot = await moveEvent(B, A);
  });

  test('returns to the date order', async () => {
    await restoreOrder(context.database, snapshot);

    expect(await readListedTitles(context)).toEqual(['A', 'B', 'C', 'D']);
  });

  test('restores the saved custom order', async () => {
    await restoreOrder(context.database, snapshot);

    expect(await readCustomTitles()).toEqual(['C', 'A', 'D', 'B']);
  });

  test('keeps an event that was added since at the end', async () => {
    await seedEvent(context, { title: 'E' });

    await restoreOrder(context.database, snapshot);

    expect(await readCustomTitles()).toEqual(['C', 'A', 'D', 'B', 'E']);
  });

  test('finds each event by its id', async () => {
    const steps = await explainQueries(context.sqlDriver, () =>
      restoreOrder(context.database, snapshot),
    );

    expect(steps).toContainEqual(expect.stringMatching(/^SEARCH event .*\(id=\?\)$/));
  });
});
