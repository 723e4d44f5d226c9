import { buildBudgetItem, buildDestination, buildRule } from '../../../test/builders/events';
import { createTestContext } from '../../../test/support/createTestContext';
import { countTransactions } from '../../../test/support/queryInspection';
import { readAllEvents, seedEvent, stagePhoto } from '../../../test/support/seedData';
import { createSeriesFixture } from '../../../test/support/seriesFixture';

describe('saving a new series', () => {
  test('links each generated occurrence to the first one', async () => {
    const series = await createSeriesFixture({ recurrence: buildRule({ until: '2027-03-15' }) });
    const { id } = await series.readOccurrence('2027-03-01');

    expect(await series.readParentIds()).toEqual([null, id, id]);
  });

  test('repeats the duration, tags, budget and destinations', async () => {
    const series = await createSeriesFixture({
      endDate: '2027-03-03',
      tagNames: ['music'],
      budgetItems: [buildBudgetItem({ budgetMinor: 500 })],
      destinations: [buildDestination({ name: 'Hall' })],
    });

    expect(await series.readOccurrence('2027-03-29')).toMatchObject({
      endDate: '2027-03-31',
      tagNames: ['music'],
      budgetItems: [{ budgetMinor: 500 }],
      destinations: [{ name: 'Hall', lat: 35.6715 }],
    });
  });

  test('repeats neither photos nor actuals', async () => {
    const context = await createTestContext();

    await seedEvent(context, {
      photos: [await stagePhoto(context)],
      budgetItems: [buildBudgetItem({ actualMinor: 8500 })],
      recurrence: buildRule({ freq: 'yearly' }),
    });

    const [, generatedEvent] = await readAllEvents(context);
    expect(generatedEvent).toMatchObject({ photos: [], budgetItems: [{ actualMinor: null }] });
  });

  test("gives the saved event's list to occurrences before today, and Want to the others", async () => {
    const series = await createSeriesFixture({
      list: 'went',
      date: '2026-12-26',
      recurrence: buildRule({ until: '2027-01-16' }),
    });

    expect(await series.readField('list')).toEqual(['went', 'went', 'want', 'want']);
  });

  test('generates one future occurrence in Want for every 2 years from today', async () => {
    const context = await createTestContext();

    await seedEvent(context, { recurrence: buildRule({ freq: 'yearly', interval: 2 }) });

    expect(await readAllEvents(context)).toMatchObject([
      { date: '2027-01-09', list: 'went' },
      { date: '2029-01-09', list: 'want' },
    ]);
  });

  test('starts a series at an event that had none', async () => {
    const series = await createSeriesFixture({ recurrence: null });

    await series.editOccurrence('2027-03-01', 'thisOne', {
      recurrence: buildRule({ until: '2027-03-08' }),
    });

    expect(await series.readField('date')).toEqual(['2027-03-01', '2027-03-08']);
  });

  test('refuses over 1,000 occurrences and saves nothing', async () => {
    const context = await createTestContext();

    const result = seedEvent(context, { recurrence: buildRule({ until: '2199-12-31' }) });

    await expect(result).rejects.toMatchObject({ failure: { code: 'tooManyOccurrences' } });
    expect(await readAllEvents(context)).toEqual([]);
  });

  test('writes 52 weeks in one transaction', async () => {
    const context = await createTestContext();

    const transactionCount = await countTransactions(context.sqlDriver, () =>
      seedEvent(context, { recurrence: buildRule() }),
    );

    expect(transactionCount).toBe(1);
  });
});

describe('a This one edit', () => {
  test('changes no other occurrence', async () => {
    const series = await createSeriesFixture();

    await series.editOccurrence('2027-03-08', 'thisOne', { title: 'Concert' });

    expect(await series.readField('title')).toEqual([
      'Choir',
      'Concert',
      'Choir',
      'Choir',
      'Choir',
    ]);
  });

  test('marks the occurrence as modified', async () => {
    const series = await createSeriesFixture();

    await series.editOccurrence('2027-03-08', 'thisOne', { title: 'Concert' });

    expect(await series.readField('isModified')).toEqual([false, true, false, false, false]);
  });

  test('does not regenerate a moved occurrence after a relaunch', async () => {
    const series = await createSeriesFixture();

    await series.editOccurrence('2027-03-08', 'thisOne', { date: '2027-03-09' });
    await series.relaunchApp('2027-01-10');

    expect(await series.readMonthDays()).toEqual(['03-01', '03-09', '03-15', '03-22', '03-29']);
  });

  test('refuses a rule change', async () => {
    const series = await createSeriesFixture();

    const result = series.editOccurrence('2027-03-08', 'thisOne', { recurrence: null });

    await expect(result).rejects.toThrow('scope "thisOne" cannot change the recurrence rule');
  });
});

describe('an All future edit', () => {
  test('changes this and the later occurrences', async () => {
    const series = await createSeriesFixture();

    await series.editOccurrence('2027-03-15', 'allFuture', { startTime: '20:00' });

    expect(await series.readField('startTime')).toEqual([
      '19:00',
      '19:00',
      '20:00',
      '20:00',
      '20:00',
    ]);
  });

  test('updates the occurrences in place', async () => {
    const series = await createSeriesFixture();
    const initialIds = await series.readField('id');

    await series.editOccurrence('2027-03-15', 'allFuture', { startTime: '20:00' });

    expect(await series.readField('id')).toEqual(initialIds);
  });

  test('keeps the photo, actual and unrelated edits of a later occurrence', async () => {
    const series = await createSeriesFixture();
    const photo = await stagePhoto(series.context);
    await series.editOccurrence('2027-03-22', 'thisOne', {
      title: 'Concert',
      photos: [photo],
      budgetItems: [buildBudgetItem({ actualMinor: 700 })],
    });

    await series.editOccurrence('2027-03-15', 'allFuture', { startTime: '20:00' });

    expect(await series.readOccurrence('2027-03-22')).toMatchObject({
      title: 'Concert',
      startTime: '20:00',
      photos: [{ id: photo.id }],
      budgetItems: [{ actualMinor: 700 }],
    });
  });

  test('propagates neither the list, nor photos, nor actuals', async () => {
    const series = await createSeriesFixture();

    await series.editOccurrence('2027-03-15', 'allFuture', {
      list: 'went',
      photos: [await stagePhoto(series.context)],
      budgetItems: [buildBudgetItem({ actualMinor: 700 })],
    });

    expect(await series.readOccurrence('2027-03-22')).toMatchObject({
      list: 'want',
      photos: [],
      budgetItems: [{ actualMinor: null }],
    });
  });

  test('keeps March on day 31 when the clamped February occurrence is retitled', async () => {
    const series = await createSeriesFixture({
      date: '2027-01-31',
      recurrence: buildRule({ freq: 'monthly', until: '2027-03-31' }),
    });

    await series.editOccurrence('2027-02-28', 'allFuture', { title: 'Book club' });

    expect(await series.readMonthDays()).toEqual(['01-31', '02-28', '03-31']);
  });

  test('keeps a tag that only a later occurrence has', async () => {
    const series = await createSeriesFixture({ tagNames: ['music'] });
    await series.editOccurrence('2027-03-22', 'thisOne', { tagNames: ['music', 'solo'] });

    await series.editOccurrence('2027-03-15', 'allFuture', { tagNames: ['choir'] });

    expect((await series.readOccurrence('2027-03-22')).tagNames).toEqual(['choir', 'solo']);
  });

  test('replaces a destination in later occurrences', async () => {
    const series = await createSeriesFixture({
      destinations: [buildDestination({ name: 'Hall' })],
    });

    await series.editOccurrence('2027-03-15', 'allFuture', {
      destinations: [buildDestination({ name: 'Church' })],
    });

    expect((await series.readOccurrence('2027-03-29')).destinations).toMatchObject([
      { name: 'Church' },
    ]);
  });

  test('runs in one transaction', async () => {
    const series = await createSeriesFixture();

    const transactionCount = await countTransactions(series.context.sqlDriver, () =>
      series.editOccurrence('2027-03-08', 'allFuture', { title: 'Concert' }),
    );

    expect(transactionCount).toBe(1);
  });
});
