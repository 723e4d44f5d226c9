import { buildBudgetItem } from '../../../test/builders/events';
import { createTuesdayFixture } from '../../../test/support/seriesFixture';
import { listItemEditScopes } from '../../domain/budget/itemEdit';
import { addBudgetItem, editBudgetItem, payAsBudgeted, setActuals } from './budgetItems';

const DATE = '2027-02-23';

let series, context, eventId, lesson;

beforeEach(async () => {
  series = await createTuesdayFixture({ date: '2027-02-16' });
  context = series.context;
  const occurrence = await series.readOccurrence(DATE);
  eventId = occurrence.id;
  [lesson] = occurrence.budgetItems;
});

function addSnack() {
  const item = buildBudgetItem({ category: 'food', budgetMinor: 0, actualMinor: 650 });
  return addBudgetItem(context, { eventId, item });
}

function raiseBudget(scope) {
  const edit = { before: lesson, after: { ...lesson, budgetMinor: 2500 } };
  return editBudgetItem(context, { eventId, edit, scope });
}

/** Reads `field` of each item of the three occurrences. `DATE` is the second. */
async function readAmounts(field) {
  return (await series.readField('budgetItems')).map(items => items.map(item => item[field]));
}

test('addBudgetItem appends to one occurrence', async () => {
  await addSnack();

  expect(await readAmounts('actualMinor')).toEqual([[null], [null, 650], [null]]);
});

describe('setActuals', () => {
  test('changes one occurrence', async () => {
    await setActuals(context, { eventId, actuals: [{ id: lesson.id, actualMinor: 2100 }] });

    expect(await readAmounts('actualMinor')).toEqual([[null], [2100], [null]]);
  });

  test('keeps a budget that changed after the item was read', async () => {
    await raiseBudget('thisOne');

    await setActuals(context, { eventId, actuals: [{ ...lesson, actualMinor: 2100 }] });

    expect(await readAmounts('budgetMinor')).toEqual([[2000], [2500], [2000]]);
  });
});

describe('editBudgetItem', () => {
  test('applies All future without repeating a cost of this date', async () => {
    await addSnack();

    await raiseBudget('allFuture');

    expect(await readAmounts('budgetMinor')).toEqual([[2000], [2500, 0], [2500]]);
  });

  test('applies All future beside a later cost with the same category and label', async () => {
    const { category, label } = lesson;
    const item = buildBudgetItem({ category, label, budgetMinor: 0, actualMinor: 650 });
    await addBudgetItem(context, { eventId: (await series.readOccurrence('2027-03-02')).id, item });

    await raiseBudget('allFuture');

    expect(await readAmounts('budgetMinor')).toEqual([[2000], [2500], [2500, 0]]);
  });

  test('keeps an item that is added concurrently', async () => {
    await Promise.all([addSnack(), raiseBudget('thisOne')]);

    expect(await readAmounts('budgetMinor')).toEqual([[2000], [2500, 0], [2000]]);
  });

  test('removes the item when the edit has no result', async () => {
    const edit = { before: lesson, after: null };

    await editBudgetItem(context, { eventId, edit, scope: 'thisOne' });

    expect(await readAmounts('budgetMinor')).toEqual([[2000], [], [2000]]);
  });

  test('marks the occurrence as modified when it removes a repeating item', async () => {
    const edit = { before: lesson, after: null };

    await editBudgetItem(context, { eventId, edit, scope: 'thisOne' });

    expect(await series.readField('isModified')).toEqual([false, true, false]);
  });

  test('leaves the occurrence unmodified when it removes an added cost', async () => {
    await addSnack();
    const [, snack] = (await series.readOccurrence(DATE)).budgetItems;
    const edit = { before: snack, after: null };

    await editBudgetItem(context, { eventId, edit, scope: 'thisOne' });

    expect(await series.readField('isModified')).toEqual([false, false, false]);
  });
});

describe('payAsBudgeted', () => {
  test('sets the actual of one occurrence to its budget', async () => {
    await payAsBudgeted(context, eventId);

    expect(await readAmounts('actualMinor')).toEqual([[null], [2000], [null]]);
  });

  test('changes nothing after a cost without a budget was added', async () => {
    await addSnack();

    await payAsBudgeted(context, eventId);

    expect(await readAmounts('actualMinor')).toEqual([[null], [null, 650], [null]]);
  });

  test('is undone by passing its result to setActuals', async () => {
    const unpaidItems = await payAsBudgeted(context, eventId);

    await setActuals(context, { eventId, actuals: unpaidItems });

    expect(await readAmounts('actualMinor')).toEqual([[null], [null], [null]]);
  });
});

describe('listItemEditScopes', () => {
  async function listScopesOfLastItem() {
    const event = await series.readOccurrence(DATE);
    const item = event.budgetItems.at(-1);
    return listItemEditScopes(event, { before: item, after: { ...item, label: 'Renamed' } });
  }

  test('offers both scopes on the occurrence from which an item was added for All future', async () => {
    const fare = buildBudgetItem({ category: 'transport', budgetMinor: 400 });
    await series.editOccurrence(DATE, 'allFuture', { budgetItems: [lesson, fare] });

    expect(await listScopesOfLastItem()).toEqual(['thisOne', 'allFuture']);
  });

  test('offers no scope for a cost of this date', async () => {
    await addSnack();

    expect(await listScopesOfLastItem()).toEqual([]);
  });
});
