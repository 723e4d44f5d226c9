import { buildBudgetItem, buildRule } from '../../../test/builders/events';
import { stagePhoto } from '../../../test/support/seedData';
import { createSeriesFixture } from '../../../test/support/seriesFixture';
import { previewEventDeletion } from './deleteEvent';

test('deletes only one occurrence for This one', async () => {
  const series = await createSeriesFixture();

  await series.deleteOccurrence('2027-03-15', 'thisOne');

  expect(await series.readMonthDays()).toEqual(['03-01', '03-08', '03-22', '03-29']);
});

test('makes the earliest remaining occurrence the parent', async () => {
  const series = await createSeriesFixture();

  await series.deleteOccurrence('2027-03-01', 'thisOne');

  const { id } = await series.readOccurrence('2027-03-08');
  expect(await series.readParentIds()).toEqual([null, id, id, id]);
});

test('ends an open-ended series for All future', async () => {
  const series = await createSeriesFixture({ recurrence: buildRule() });

  await series.deleteOccurrence('2027-03-15', 'allFuture');
  await series.relaunchApp('2029-01-01');

  expect(await series.readMonthDays()).toEqual(['03-01', '03-08']);
});

test('deletes the series with its last occurrences', async () => {
  const series = await createSeriesFixture({ recurrence: buildRule() });

  await series.deleteOccurrence('2027-03-01', 'allFuture');

  expect(await series.context.database.selectFrom('recurrence').selectAll().execute()).toEqual([]);
});

test('previews how many events and how much own data All future deletes', async () => {
  const series = await createSeriesFixture();
  const photos = [await stagePhoto(series.context), await stagePhoto(series.context)];
  await series.editOccurrence('2027-03-22', 'thisOne', { photos, list: 'went' });
  const budgetItems = [buildBudgetItem({ actualMinor: 700 })];
  await series.editOccurrence('2027-03-29', 'thisOne', { budgetItems });
  const { id } = await series.readOccurrence('2027-03-15');

  const summary = await previewEventDeletion(series.context, { eventId: id, scope: 'allFuture' });

  expect(summary).toEqual({
    eventCount: 3,
    activityCount: 0,
    attachmentCount: 0,
    wentCount: 1,
    actualCount: 1,
    photoCount: 2,
    checklistItemCount: 0,
    ownEditCount: 1,
  });
});
