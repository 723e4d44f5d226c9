import { buildRule } from '../../../test/builders/events';
import { createSeriesFixture } from '../../../test/support/seriesFixture';

let series;

describe('after an occurrence was moved past others', () => {
  beforeEach(async () => {
    series = await createSeriesFixture();
    await series.editOccurrence('2027-03-08', 'thisOne', { date: '2027-03-25' });
  });

  test('deleting it for All future keeps the occurrences before its new date', async () => {
    await series.deleteOccurrence('2027-03-25', 'allFuture');

    expect(await series.readMonthDays()).toEqual(['03-01', '03-15', '03-22']);
  });

  test('deleting an earlier occurrence for All future deletes it', async () => {
    await series.deleteOccurrence('2027-03-15', 'allFuture');

    expect(await series.readMonthDays()).toEqual(['03-01']);
  });

  test('editing it for All future changes no occurrence before its new date', async () => {
    await series.editOccurrence('2027-03-25', 'allFuture', { title: 'Band' });

    expect(await series.readField('title')).toEqual(['Choir', 'Choir', 'Choir', 'Band', 'Band']);
  });

  test('removing its rule keeps the occurrences before its new date', async () => {
    await series.editOccurrence('2027-03-25', 'allFuture', { recurrence: null });

    expect(await series.readMonthDays()).toEqual(['03-01', '03-15', '03-22', '03-25']);
  });

  test('moving it for All future moves only the occurrences after its new date', async () => {
    await series.editOccurrence('2027-03-25', 'allFuture', { date: '2027-03-26' });

    expect(await series.readMonthDays()).toEqual(['03-01', '03-15', '03-22', '03-26', '04-02']);
  });
});

test('an occurrence that was moved before others trims them with an earlier until', async () => {
  series = await createSeriesFixture();
  await series.editOccurrence('2027-03-29', 'thisOne', { date: '2027-03-02' });
  const recurrence = buildRule({ until: '2027-03-09' });

  await series.editOccurrence('2027-03-02', 'allFuture', { recurrence });

  expect(await series.readMonthDays()).toEqual(['03-01', '03-02', '03-08']);
});

describe('on an occurrence from before a rule change', () => {
  beforeEach(async () => {
    series = await createSeriesFixture();
    const recurrence = buildRule({ freq: 'yearly' });
    await series.editOccurrence('2027-03-15', 'allFuture', { recurrence });
  });

  test('an All future deletion ends the series', async () => {
    await series.deleteOccurrence('2027-03-08', 'allFuture');
    await series.relaunchApp('2029-01-01');

    expect(await series.readField('date')).toEqual(['2027-03-01']);
  });

  test('an All future edit also changes the occurrences of the new rule', async () => {
    await series.editOccurrence('2027-03-08', 'allFuture', { title: 'Band' });

    expect(await series.readField('title')).toEqual(['Choir', 'Band', 'Band', 'Band']);
  });

  test('an All future edit also changes the template', async () => {
    await series.editOccurrence('2027-03-08', 'allFuture', { title: 'Band' });
    await series.relaunchApp('2029-01-01');

    expect((await series.readOccurrence('2029-03-15')).title).toBe('Band');
  });

  test('a new date moves no occurrence of the former frequency to another year', async () => {
    await series.editOccurrence('2027-03-01', 'allFuture', { date: '2027-03-02' });

    expect(await series.readField('date')).toEqual([
      '2027-03-02',
      '2027-03-08',
      '2027-03-15',
      '2028-03-02',
    ]);
  });
});
