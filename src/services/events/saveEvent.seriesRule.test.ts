import { buildRule } from '../../../test/builders/events';
import { createSeriesFixture } from '../../../test/support/seriesFixture';
import { toEventDraft } from '../../domain/events/eventDraft';
import { previewEventSave } from './saveEvent';

let series;

beforeEach(async () => {
  series = await createSeriesFixture();
});

function changeRule(date, ruleOverrides) {
  const recurrence = buildRule({ until: '2027-03-29', ...ruleOverrides });
  return series.editOccurrence(date, 'allFuture', { recurrence });
}

function modifyOccurrence(date) {
  return series.editOccurrence(date, 'thisOne', { notes: 'Bring the score' });
}

describe('a change of until', () => {
  test('appends occurrences', async () => {
    await changeRule('2027-03-08', { until: '2027-04-05' });

    expect((await series.readMonthDays()).slice(-3)).toEqual(['03-22', '03-29', '04-05']);
  });

  test('trims occurrences but keeps a modified one', async () => {
    await modifyOccurrence('2027-03-22');

    await changeRule('2027-03-01', { until: '2027-03-08' });

    expect(await series.readMonthDays()).toEqual(['03-01', '03-08', '03-22']);
  });

  test('regenerates trimmed dates, but not that of a kept occurrence', async () => {
    await modifyOccurrence('2027-03-22');
    await changeRule('2027-03-01', { until: '2027-03-08' });

    await changeRule('2027-03-01', { until: '2027-03-29' });

    expect(await series.readMonthDays()).toEqual(['03-01', '03-08', '03-15', '03-22', '03-29']);
  });

  test('does not regenerate a deleted occurrence', async () => {
    await series.deleteOccurrence('2027-03-22', 'thisOne');
    await changeRule('2027-03-01', { until: '2027-03-08' });

    await changeRule('2027-03-01', { until: '2027-03-29' });

    expect(await series.readMonthDays()).toEqual(['03-01', '03-08', '03-15', '03-29']);
  });
});

describe('a change of date, frequency or interval', () => {
  test('moves this and the later occurrences to the new weekday', async () => {
    await series.editOccurrence('2027-03-15', 'allFuture', { date: '2027-03-14' });

    expect(await series.readMonthDays()).toEqual(['03-01', '03-08', '03-14', '03-21', '03-28']);
  });

  test('ends the earlier series before this occurrence', async () => {
    await changeRule('2027-03-15', { interval: 2 });

    expect((await series.readOccurrence('2027-03-08')).recurrence.until).toBe('2027-03-14');
  });

  test('makes this occurrence the parent of the new series', async () => {
    await changeRule('2027-03-15', { interval: 2 });

    const [firstId, , thirdId] = await series.readField('id');
    expect(await series.readParentIds()).toEqual([null, firstId, null, thirdId]);
  });

  test('keeps a modified occurrence that the new rule would not generate', async () => {
    await modifyOccurrence('2027-03-22');

    await changeRule('2027-03-01', { interval: 2 });

    expect(await series.readMonthDays()).toEqual(['03-01', '03-15', '03-22', '03-29']);
  });

  test('generates no occurrence on the date of a modified one', async () => {
    await modifyOccurrence('2027-03-15');

    await changeRule('2027-03-01', { interval: 2 });

    expect(await series.readMonthDays()).toEqual(['03-01', '03-15', '03-29']);
  });

  test('moves onto the date of a modified occurrence without removing it', async () => {
    await modifyOccurrence('2027-03-22');

    await series.editOccurrence('2027-03-08', 'allFuture', { date: '2027-03-22' });

    expect(await series.readMonthDays()).toEqual(['03-01', '03-22', '03-22', '03-29']);
  });

  test('leaves no series without occurrences', async () => {
    await changeRule('2027-03-01', { freq: 'monthly' });

    const rows = await series.context.database.selectFrom('recurrence').select('freq').execute();
    expect(rows).toEqual([{ freq: 'monthly' }]);
  });

  test('is previewed with the number of removed and created occurrences', async () => {
    await modifyOccurrence('2027-03-22');
    const occurrence = await series.readOccurrence('2027-03-01');
    const recurrence = buildRule({ interval: 2, until: '2027-03-29' });

    const summary = await previewEventSave(series.context, {
      eventId: occurrence.id,
      draft: { ...toEventDraft(occurrence), recurrence },
      scope: 'allFuture',
    });

    expect(summary).toMatchObject({ deletedEventCount: 3, createdEventCount: 2 });
  });
});

describe('removing the rule', () => {
  test('deletes the later occurrences but keeps a modified one', async () => {
    await modifyOccurrence('2027-03-29');

    await series.editOccurrence('2027-03-08', 'allFuture', { recurrence: null });

    expect(await series.readMonthDays()).toEqual(['03-01', '03-08', '03-29']);
  });

  test('detaches this occurrence from the series', async () => {
    await series.editOccurrence('2027-03-08', 'allFuture', { recurrence: null });

    expect((await series.readOccurrence('2027-03-08')).recurrence).toBeNull();
    expect(await series.readParentIds()).toEqual([null, null]);
  });
});
