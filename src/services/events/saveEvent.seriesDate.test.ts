import { buildRule } from '../../../test/builders/events';
import { stagePhoto } from '../../../test/support/seedData';
import { createTuesdayFixture } from '../../../test/support/seriesFixture';

let series;

beforeEach(async () => {
  series = await createTuesdayFixture();
});

function moveFuture(date, newDate) {
  return series.editOccurrence(date, 'allFuture', { date: newDate });
}

describe('a new date for All future', () => {
  test('moves an event with its actual', async () => {
    await series.editItem('2027-02-16', 'thisOne', { actualMinor: 1800 });

    await moveFuture('2027-02-09', '2027-02-11');

    expect(await series.readMonthDays()).toEqual(['02-02', '02-11', '02-18', '02-25', '03-04']);
    expect((await series.readOccurrence('2027-02-18')).budgetItems).toMatchObject([
      { actualMinor: 1800 },
    ]);
  });

  test('keeps the id, list, notes, photos and duration of a moved event', async () => {
    const photo = await stagePhoto(series.context);
    const changes = { list: 'went', notes: 'Solo', photos: [photo], endDate: '2027-02-17' };
    await series.editOccurrence('2027-02-16', 'thisOne', changes);
    const { id } = await series.readOccurrence('2027-02-16');

    await moveFuture('2027-02-09', '2027-02-11');

    expect(await series.readOccurrence('2027-02-18')).toMatchObject({
      id,
      list: 'went',
      notes: 'Solo',
      photos: [{ id: photo.id }],
      endDate: '2027-02-19',
    });
  });

  test('keeps a price change at its event', async () => {
    await series.editItem('2027-02-23', 'allFuture', { budgetMinor: 2500 });

    await moveFuture('2027-02-02', '2027-02-03');

    expect((await series.readOccurrence('2027-02-17')).budgetItems[0].budgetMinor).toBe(2000);
    expect((await series.readOccurrence('2027-02-24')).budgetItems[0].budgetMinor).toBe(2500);
  });

  test("changes no other event's list", async () => {
    await series.relaunchApp('2027-02-20');
    await series.editOccurrence('2027-02-02', 'thisOne', { list: 'went' });

    await moveFuture('2027-02-02', '2027-02-03');

    expect(await series.readField('list')).toEqual(['went', 'want', 'want', 'want', 'want']);
  });

  test('moves each event to the date of the next one', async () => {
    await moveFuture('2027-02-09', '2027-02-16');

    expect(await series.readMonthDays()).toEqual(['02-02', '02-16', '02-23', '03-02', '03-09']);
  });

  test('keeps one series with one parent', async () => {
    await moveFuture('2027-02-16', '2027-02-18');

    const [firstId] = await series.readField('id');
    expect(await series.readParentIds()).toEqual([null, firstId, firstId, firstId, firstId]);
  });

  test('shifts until', async () => {
    await moveFuture('2027-02-09', '2027-02-11');

    expect((await series.readOccurrence('2027-02-02')).recurrence.until).toBe('2027-03-04');
  });

  test('keeps until before the first period that had no event', async () => {
    const recurrence = buildRule({ freq: 'monthly', until: '2027-02-04' });
    series = await createTuesdayFixture({ date: '2027-01-05', recurrence });

    await moveFuture('2027-01-05', '2027-02-01');

    expect((await series.readOccurrence('2027-02-01')).recurrence.until).toBe('2027-02-28');
  });

  test('shifts a deleted period', async () => {
    await series.deleteOccurrence('2027-02-23', 'thisOne');

    await moveFuture('2027-02-09', '2027-02-18');
    await series.changeRule('2027-02-02', { until: '2027-02-18' });
    await series.changeRule('2027-02-02', { until: '2027-03-11' });

    expect(await series.readMonthDays()).toEqual(['02-02', '02-18', '02-25', '03-11']);
  });

  test('leaves an event that was moved by itself, which still fills its period', async () => {
    await series.editOccurrence('2027-02-23', 'thisOne', { date: '2027-02-27' });

    await moveFuture('2027-02-09', '2027-02-11');
    await series.changeRule('2027-02-02', { until: '2027-02-11' });
    await series.changeRule('2027-02-02', { until: '2027-03-04' });

    expect(await series.readMonthDays()).toEqual(['02-02', '02-11', '02-18', '02-27', '03-04']);
  });

  test('leaves an event that has no period', async () => {
    await series.editOccurrence('2027-02-09', 'thisOne', { notes: 'Solo' });
    await series.changeRule('2027-02-02', { interval: 2 });

    await moveFuture('2027-02-02', '2027-02-03');

    expect(await series.readMonthDays()).toEqual(['02-03', '02-09', '02-17', '03-03']);
  });

  test.each(['2027-02-09', '2027-02-08'])(
    'refuses %s, and names the previous event',
    async date => {
      await expect(moveFuture('2027-02-16', date)).rejects.toMatchObject({
        failure: { code: 'notAfterPreviousEvent', previousEvent: { date: '2027-02-09' } },
      });
    },
  );

  test('refuses to move an event past the last supported date', async () => {
    await expect(moveFuture('2027-02-02', '2199-12-20')).rejects.toMatchObject({
      failure: { code: 'dateOutOfRange' },
    });
  });
});

describe('a new date for All future in an open-ended series', () => {
  beforeEach(async () => {
    series = await createTuesdayFixture({ recurrence: buildRule({ freq: 'monthly' }) });
    await moveFuture('2027-12-02', '2027-12-01');
  });

  test('makes the next launch add no event', async () => {
    await series.relaunchApp('2027-01-10');

    expect(await series.readField('date')).toHaveLength(13);
  });

  test('applies to the events that are added later', async () => {
    await series.relaunchApp('2027-03-01');

    expect((await series.readField('date')).slice(-2)).toEqual(['2028-02-01', '2028-03-01']);
  });
});

describe('a new date for an event that precedes an earlier change', () => {
  test.each(['2027-02-18', '2027-02-21', '2027-02-25', '2027-02-28'])(
    'gives consecutive weeks after a move from 02-23 to %s',
    async date => {
      await moveFuture('2027-02-23', date);

      await moveFuture('2027-02-02', '2027-02-03');

      expect(await series.readMonthDays()).toEqual(['02-03', '02-10', '02-17', '02-24', '03-03']);
    },
  );

  test('keeps a break of several weeks', async () => {
    await moveFuture('2027-02-23', '2027-03-23');

    await moveFuture('2027-02-02', '2027-02-03');

    expect(await series.readMonthDays()).toEqual(['02-03', '02-10', '02-17', '03-24', '03-31']);
  });

  test('continues a later interval from its last event', async () => {
    await series.changeRule('2027-02-16', { interval: 2 });

    await moveFuture('2027-02-09', '2027-02-10');
    await series.changeRule('2027-02-02', { until: '2027-03-20' });

    expect(await series.readMonthDays()).toEqual(['02-02', '02-10', '02-17', '03-03', '03-17']);
  });
});

test.each([
  ['dayOfMonth', 'weekday', ['02-02', '03-02', '04-06', '05-04']],
  ['weekday', 'dayOfMonth', ['02-02', '03-02', '04-02', '05-02']],
])(
  'a switch from %s to %s moves the events in place',
  async (savedRepeatBy, repeatBy, expectedDates) => {
    const recurrence = buildRule({ freq: 'monthly', repeatBy: savedRepeatBy, until: '2027-05-04' });
    series = await createTuesdayFixture({ recurrence });
    const initialIds = await series.readField('id');

    await series.changeRule('2027-02-02', { repeatBy });

    expect(await series.readMonthDays()).toEqual(expectedDates);
    expect(await series.readField('id')).toEqual(initialIds);
  },
);
