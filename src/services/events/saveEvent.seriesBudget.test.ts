import { buildBudgetItem, buildDestination } from '../../../test/builders/events';
import { createSeriesFixture, createTuesdayFixture } from '../../../test/support/seriesFixture';

const EDITED_DATE = '2027-03-15';
const LATER_DATE = '2027-03-22';

let series;

beforeEach(async () => {
  series = await createSeriesFixture({ budgetItems: [buildBudgetItem({ label: 'Fee' })] });
});

async function readItems(date) {
  return (await series.readOccurrence(date)).budgetItems;
}

function replaceFutureItems(budgetItems) {
  return series.editOccurrence(EDITED_DATE, 'allFuture', { budgetItems });
}

describe('an All future edit of a budget item', () => {
  test('changes only the edited fields of a later item', async () => {
    await series.editItem(LATER_DATE, 'thisOne', { label: 'Concert fee', actualMinor: 700 });

    await series.editItem(EDITED_DATE, 'allFuture', { budgetMinor: 9000 });

    expect(await readItems(LATER_DATE)).toMatchObject([
      { label: 'Concert fee', budgetMinor: 9000, actualMinor: 700 },
    ]);
  });

  test('removes a later item that has no actual', async () => {
    await replaceFutureItems([]);

    expect(await readItems(LATER_DATE)).toEqual([]);
  });

  test('keeps a later item that has an actual', async () => {
    await series.editItem(LATER_DATE, 'thisOne', { actualMinor: 700 });

    await replaceFutureItems([]);

    expect(await readItems(LATER_DATE)).toMatchObject([{ label: 'Fee', actualMinor: 700 }]);
  });

  test('does not duplicate a kept item when it is added again', async () => {
    await series.editItem(LATER_DATE, 'thisOne', { actualMinor: 700 });
    await replaceFutureItems([]);

    await replaceFutureItems([buildBudgetItem({ label: 'fee', budgetMinor: 900 })]);

    expect(await readItems(LATER_DATE)).toMatchObject([{ budgetMinor: 900, actualMinor: 700 }]);
  });

  test('changes the currency of a later item that has no actual', async () => {
    await series.editItem(EDITED_DATE, 'allFuture', { currency: 'EUR', budgetMinor: 4500 });

    expect(await readItems(LATER_DATE)).toMatchObject([{ currency: 'EUR', budgetMinor: 4500 }]);
  });

  test('keeps the currency and budget of a later item that has an actual', async () => {
    await series.editItem(LATER_DATE, 'thisOne', { actualMinor: 700 });

    await series.editItem(EDITED_DATE, 'allFuture', { currency: 'EUR', budgetMinor: 4500 });

    expect(await readItems(LATER_DATE)).toMatchObject([
      { currency: 'JPY', budgetMinor: 8000, actualMinor: 700 },
    ]);
  });

  test('does not propagate an item that an earlier This one edit added', async () => {
    const budgetItems = [...(await readItems(EDITED_DATE)), buildBudgetItem({ label: 'Taxi' })];
    await series.editOccurrence(EDITED_DATE, 'thisOne', { budgetItems });

    await replaceFutureItems([...budgetItems, buildBudgetItem({ label: 'Score' })]);

    expect(await readItems(LATER_DATE)).toMatchObject([{ label: 'Fee' }, { label: 'Score' }]);
  });

  test('propagates a change to an item that an earlier All future edit added', async () => {
    await replaceFutureItems([buildBudgetItem({ label: 'Score' })]);

    await series.editItem(EDITED_DATE, 'allFuture', { budgetMinor: 1200 });

    expect(await readItems(LATER_DATE)).toMatchObject([{ label: 'Score', budgetMinor: 1200 }]);
  });
});

describe('an All future change reaches the later events that lack', () => {
  test('a budget item', async () => {
    series = await createTuesdayFixture({ budgetItems: [] });
    await series.editOccurrence('2027-02-02', 'thisOne', { budgetItems: [buildBudgetItem()] });

    await series.editItem('2027-02-02', 'allFuture', { budgetMinor: 2500 });

    expect(await series.readField('budgetItems')).toMatchObject(
      Array(5).fill([{ budgetMinor: 2500 }]),
    );
  });

  test('a tag', async () => {
    await series.editOccurrence(EDITED_DATE, 'thisOne', { tagNames: ['solo'] });

    await series.editOccurrence(EDITED_DATE, 'allFuture', { tagNames: ['duet'] });

    expect((await series.readOccurrence(LATER_DATE)).tagNames).toEqual(['duet']);
  });

  test('a destination', async () => {
    const destination = buildDestination({ name: 'Hall' });
    await series.editOccurrence(EDITED_DATE, 'thisOne', { destinations: [destination] });

    await series.editOccurrence(EDITED_DATE, 'allFuture', {
      destinations: [{ ...destination, name: 'Hall B' }],
    });

    expect((await series.readOccurrence(LATER_DATE)).destinations).toMatchObject([
      { name: 'Hall B' },
    ]);
  });
});

test('an All future change does not duplicate an item that a later event added by itself', async () => {
  await replaceFutureItems([]);
  await series.editOccurrence(EDITED_DATE, 'thisOne', { budgetItems: [buildBudgetItem()] });
  await series.editOccurrence(LATER_DATE, 'thisOne', { budgetItems: [buildBudgetItem()] });

  await series.editItem(EDITED_DATE, 'allFuture', { budgetMinor: 2500 });

  expect(await readItems(LATER_DATE)).toMatchObject([{ budgetMinor: 2500 }]);
});

test('an item that is added for All future from two dates is generated once', async () => {
  series = await createSeriesFixture();
  await series.editOccurrence(LATER_DATE, 'allFuture', { budgetItems: [buildBudgetItem()] });
  await replaceFutureItems([buildBudgetItem({ budgetMinor: 2500 })]);

  await series.changeRule(EDITED_DATE, { until: '2027-04-05' });

  expect(await readItems('2027-04-05')).toMatchObject([{ budgetMinor: 2500 }]);
});
