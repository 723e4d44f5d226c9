import { range } from 'es-toolkit';

import {
  readChecklist,
  seedChecklist,
  seedEventWithChecklist,
} from '../../../test/support/checklists';
import { createTestContext } from '../../../test/support/createTestContext';
import { createSeriesFixture } from '../../../test/support/seriesFixture';
import { createId } from '../../domain/ids';
import {
  deleteChecklistItem,
  moveChecklistItem,
  restoreChecklistItem,
  reusePreviousChecklist,
  saveChecklistItems,
  setChecklistItemDone,
} from './checklistItems';

describe('with the items A, B (done) and C', () => {
  let context;
  let eventId;
  let items;

  beforeEach(async () => {
    context = await createTestContext();
    const seededItems = [{ text: 'A' }, { text: 'B', isDone: true }, { text: 'C' }];
    eventId = await seedEventWithChecklist(context, seededItems);
    items = await readChecklist(context, eventId);
  });

  async function readField(field) {
    return (await readChecklist(context, eventId)).map(item => item[field]);
  }

  function saveItems(overrides) {
    const request = { eventId, itemId: createId(), texts: ['D'], dueDate: null, dueTime: null };
    return saveChecklistItems(context, { ...request, ...overrides });
  }

  test('appends one item for each text', async () => {
    await saveItems({ texts: ['D', 'E'] });

    expect(await readField('text')).toEqual(['A', 'B', 'C', 'D', 'E']);
  });

  test('inserts further texts after the edited item', async () => {
    await saveItems({ itemId: items[1].id, texts: ['B1', 'B2'] });

    expect(await readField('text')).toEqual(['A', 'B1', 'B2', 'C']);
  });

  test('keeps isDone for the edited item only', async () => {
    await saveItems({ itemId: items[1].id, texts: ['B1', 'B2'] });

    expect(await readField('isDone')).toEqual([false, true, false, false]);
  });

  test('accepts 200 items', async () => {
    await saveItems({ texts: range(197).map(String) });

    expect(await readField('text')).toHaveLength(200);
  });

  test('saves none of the items that would make 201', async () => {
    await expect(saveItems({ texts: range(198).map(String) })).rejects.toThrow();

    expect(await readField('text')).toEqual(['A', 'B', 'C']);
  });

  test.each([
    [null, 0],
    ['2027-01-10', 1],
  ])('with dueDate %s, requests the permission %i times', async (dueDate, expectedCount) => {
    await saveItems({ dueDate });

    expect(context.notifier.permissionRequestCount).toBe(expectedCount);
  });

  test('saves the item when the permission request fails', async () => {
    jest.spyOn(context.notifier, 'requestPermission').mockRejectedValue(new Error('no activity'));

    await saveItems({ dueDate: '2027-01-10' });

    expect(await readField('text')).toEqual(['A', 'B', 'C', 'D']);
  });

  test('keeps both of two concurrent changes', async () => {
    await Promise.all([
      setChecklistItemDone(context, { eventId, itemId: items[0].id, isDone: true }),
      setChecklistItemDone(context, { eventId, itemId: items[1].id, isDone: false }),
    ]);

    expect(await readField('isDone')).toEqual([true, false, false]);
  });

  test.each([
    [0, 1, ['B', 'A', 'C']],
    [2, -1, ['A', 'C', 'B']],
    [0, -1, ['A', 'B', 'C']],
    [2, 1, ['A', 'B', 'C']],
  ])('moves index %i by offset %i', async (index, offset, expectedTexts) => {
    await moveChecklistItem(context, { eventId, itemId: items[index].id, offset });

    expect(await readField('text')).toEqual(expectedTexts);
  });

  test('deletes an item', async () => {
    await deleteChecklistItem(context, { eventId, itemId: items[1].id });

    expect(await readField('text')).toEqual(['A', 'C']);
  });

  test('restores a deleted item at its index', async () => {
    await deleteChecklistItem(context, { eventId, itemId: items[1].id });

    await restoreChecklistItem(context, { eventId, item: items[1], index: 1 });

    expect(await readChecklist(context, eventId)).toEqual(items);
  });
});

describe('reusePreviousChecklist', () => {
  let series;

  beforeEach(async () => {
    series = await createSeriesFixture();
  });

  async function seedItem(date, item) {
    await seedChecklist(series.context, (await series.readOccurrence(date)).id, [item]);
  }

  async function reuseChecklist(date) {
    await reusePreviousChecklist(series.context, (await series.readOccurrence(date)).id);
    return (await series.readOccurrence(date)).checklistItems;
  }

  test('copies the items open, with shifted due dates', async () => {
    await seedItem('2027-03-08', { isDone: true, dueDate: '2027-03-06' });

    expect(await reuseChecklist('2027-03-22')).toMatchObject([
      { isDone: false, dueDate: '2027-03-20' },
    ]);
  });

  test('uses the latest earlier occurrence that has items', async () => {
    await seedItem('2027-03-01', { text: 'Earliest' });
    await seedItem('2027-03-08', { text: 'Previous' });
    await seedItem('2027-03-29', { text: 'Later' });

    expect(await reuseChecklist('2027-03-22')).toMatchObject([{ text: 'Previous' }]);
  });

  test('keeps the items of an occurrence that has some', async () => {
    await seedItem('2027-03-01', { text: 'Previous' });
    await seedItem('2027-03-08', { text: 'Own' });

    expect(await reuseChecklist('2027-03-08')).toMatchObject([{ text: 'Own' }]);
  });
});
