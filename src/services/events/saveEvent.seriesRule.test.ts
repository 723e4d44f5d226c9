import { buildRule } from '../../../test/builders/events';
import { stagePhoto } from '../../../test/support/seedData';
import { createTuesdayFixture } from '../../../test/support/seriesFixture';

let series;

beforeEach(async () => {
  series = await createTuesdayFixture();
});

function addNote(date) {
  return series.editOccurrence(date, 'thisOne', { notes: 'Bring the score' });
}

function removeRule(date) {
  return series.editOccurrence(date, 'allFuture', { recurrence: null });
}

describe('a new frequency or interval', () => {
  test('keeps the events in the periods that it uses, and removes the others', async () => {
    const [firstId, , thirdId, , fifthId] = await series.readField('id');

    await series.changeRule('2027-02-02', { interval: 2 });

    expect(await series.readField('id')).toEqual([firstId, thirdId, fifthId]);
  });

  test('keeps an event with own data in a period that it does not use', async () => {
    await addNote('2027-02-23');

    await series.changeRule('2027-02-02', { interval: 2 });

    expect(await series.readMonthDays()).toEqual(['02-02', '02-16', '02-23', '03-02']);
  });

  test('adds an event only to a period that has none', async () => {
    const recurrence = buildRule({ freq: 'monthly', until: '2027-04-07' });
    series = await createTuesdayFixture({ date: '2027-03-02', recurrence });

    await series.changeRule('2027-03-02', { freq: 'weekly' });

    expect(await series.readMonthDays()).toEqual([
      '03-02',
      '03-09',
      '03-16',
      '03-23',
      '04-02',
      '04-06',
    ]);
  });

  test('fills a period with the event that is nearest to its date', async () => {
    await series.changeRule('2027-02-02', { until: '2027-03-30' });

    await series.changeRule('2027-02-16', { freq: 'monthly' });

    expect(await series.readMonthDays()).toEqual(['02-02', '02-09', '02-16', '03-16']);
  });

  test('fills a period with an event that has own data before any other', async () => {
    await series.changeRule('2027-02-02', { until: '2027-03-30' });
    await addNote('2027-03-23');

    await series.changeRule('2027-02-02', { freq: 'monthly' });

    expect(await series.readMonthDays()).toEqual(['02-02', '03-23']);
  });

  test('starts after the new date has been applied', async () => {
    const recurrence = buildRule({ interval: 2, until: '2027-03-02' });

    await series.editOccurrence('2027-02-02', 'allFuture', { date: '2027-02-04', recurrence });

    expect(await series.readMonthDays()).toEqual(['02-04', '02-18', '03-04']);
  });

  test('keeps day 31 when it is chosen in a shorter month', async () => {
    const recurrence = buildRule({ freq: 'monthly', until: '2027-04-30' });
    series = await createTuesdayFixture({ date: '2027-03-31', recurrence });

    await series.changeRule('2027-04-30', { interval: 2, until: '2027-08-31' });

    expect(await series.readMonthDays()).toEqual(['03-31', '04-30', '06-30', '08-31']);
  });

  test('restores no deleted date', async () => {
    await series.deleteOccurrence('2027-02-23', 'thisOne');

    await series.changeRule('2027-02-02', { freq: 'monthly' });
    await series.changeRule('2027-02-02', { freq: 'weekly' });

    expect(await series.readMonthDays()).toEqual(['02-02', '02-09', '02-16', '03-02']);
  });

  test('keeps the one recurrence row', async () => {
    const [recurrenceId] = await series.readField('recurrenceId');

    await series.changeRule('2027-02-16', { freq: 'monthly' });

    const query = series.context.database.selectFrom('recurrence').select(['id', 'freq']);
    expect(await query.execute()).toEqual([{ id: recurrenceId, freq: 'monthly' }]);
  });
});

describe('an earlier until', () => {
  test('applies to the events that an All future edit has moved', async () => {
    await series.editOccurrence('2027-02-23', 'allFuture', { date: '2027-02-25' });

    await series.changeRule('2027-02-02', { until: '2027-02-10' });

    expect(await series.readMonthDays()).toEqual(['02-02', '02-09']);
  });

  test.each([
    ['is in Went', () => series.editOccurrence('2027-02-23', 'thisOne', { list: 'went' })],
    ['has an actual', () => series.editItem('2027-02-23', 'thisOne', { actualMinor: 0 })],
    ['has a This one edit', () => addNote('2027-02-23')],
    [
      'has a photo',
      async () =>
        series.editOccurrence('2027-02-23', 'thisOne', {
          photos: [await stagePhoto(series.context)],
        }),
    ],
  ])('keeps an event that %s', async (_ownData, addOwnData) => {
    await addOwnData();

    await series.changeRule('2027-02-02', { until: '2027-02-10' });

    expect(await series.readMonthDays()).toEqual(['02-02', '02-09', '02-23']);
  });

  test.each([
    ['Map display', 'thisOne', { mapDisplay: true }],
    ['an All future edit', 'allFuture', { notes: 'Hall B' }],
  ])('removes an event that differs only by %s', async (_difference, scope, changes) => {
    await series.editOccurrence('2027-02-23', scope, changes);

    await series.changeRule('2027-02-02', { until: '2027-02-10' });

    expect(await series.readMonthDays()).toEqual(['02-02', '02-09']);
  });
});

describe('a later until', () => {
  test('resumes a series that an All future deletion has ended', async () => {
    await series.deleteOccurrence('2027-02-16', 'allFuture');

    await series.changeRule('2027-02-09', { until: '2027-02-28' });

    expect(await series.readMonthDays()).toEqual(['02-02', '02-09', '02-16', '02-23']);
  });

  test('neither duplicates nor restores a week from before a change of weekday', async () => {
    await series.deleteOccurrence('2027-02-16', 'thisOne');
    await series.editOccurrence('2027-03-02', 'allFuture', { date: '2027-03-04' });
    await addNote('2027-02-23');
    await series.changeRule('2027-02-02', { until: '2027-02-03' });

    await series.changeRule('2027-02-02', { until: '2027-03-04' });

    expect(await series.readMonthDays()).toEqual(['02-02', '02-11', '02-23', '03-04']);
  });

  test('adds past events to Want', async () => {
    await series.relaunchApp('2027-04-01');
    await series.editOccurrence('2027-03-02', 'thisOne', { list: 'went' });

    await series.changeRule('2027-03-02', { until: '2027-03-09' });

    expect((await series.readOccurrence('2027-03-09')).list).toBe('want');
  });
});

describe('Do not repeat', () => {
  test('removes the later events that have no own data', async () => {
    await addNote('2027-03-02');

    await removeRule('2027-02-09');

    expect(await series.readMonthDays()).toEqual(['02-02', '02-09', '03-02']);
  });

  test('shows no rule on this event, and its date as until on the earlier ones', async () => {
    await removeRule('2027-02-09');

    expect(await series.readField('recurrence')).toMatchObject([{ until: '2027-02-09' }, null]);
  });

  test('is resumed without a duplicate and without the deleted date', async () => {
    await addNote('2027-02-16');
    await series.deleteOccurrence('2027-02-23', 'thisOne');
    await removeRule('2027-02-09');

    await series.changeRule('2027-02-09', { freq: 'weekly', until: '2027-03-02' });

    expect(await series.readMonthDays()).toEqual(['02-02', '02-09', '02-16', '03-02']);
  });

  test('is resumed from the date that the event has been moved to', async () => {
    await removeRule('2027-02-09');
    await series.editOccurrence('2027-02-09', 'thisOne', { date: '2027-02-19' });

    await series.changeRule('2027-02-19', { freq: 'weekly', until: '2027-03-02' });

    expect(await series.readMonthDays()).toEqual(['02-02', '02-19', '02-26']);
  });
});

describe('the preview', () => {
  test('counts the removed events and lists the kept ones', async () => {
    await addNote('2027-02-23');

    const summary = await series.previewFutureEdit('2027-02-02', {
      recurrence: buildRule({ interval: 2, until: '2027-03-16' }),
    });

    expect(summary).toMatchObject({
      changedCount: 0,
      removedCount: 1,
      addedCount: 1,
      keptEvents: [{ date: '2027-02-23' }],
    });
  });

  test('counts the Went events that move', async () => {
    await series.editOccurrence('2027-02-16', 'thisOne', { list: 'went' });

    const summary = await series.previewFutureEdit('2027-02-09', { date: '2027-02-11' });

    expect(summary.wentCount).toBe(1);
  });

  test.each([
    [{ notes: 'Hall B' }, 1],
    [{ title: 'Band' }, 0],
  ])('counts an own note as overwritten by %j %i times', async (changes, expectedCount) => {
    await addNote('2027-02-23');

    const summary = await series.previewFutureEdit('2027-02-09', changes);

    expect(summary.ownEditCount).toBe(expectedCount);
  });
});
