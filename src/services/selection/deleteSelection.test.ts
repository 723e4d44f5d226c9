import { buildRule } from '../../../test/builders/events';
import { seedAttachment } from '../../../test/support/attachments';
import { createTestContext } from '../../../test/support/createTestContext';
import { seedNumberedEvents } from '../../../test/support/eventListing';
import { recordStatements } from '../../../test/support/queryInspection';
import { seedRate, seedTwoCurrencyTrip } from '../../../test/support/rates';
import { readAllEvents, readEvent, seedEvent, stagePhoto } from '../../../test/support/seedData';
import { createSeriesFixture } from '../../../test/support/seriesFixture';
import { seedActivity, seedTrip } from '../../../test/support/trips';
import { listPhotoFiles } from '../photos/photoFiles';
import { deleteSelection, previewSelectionDeletion } from './deleteSelection';

let context;

async function readTitles() {
  return (await readAllEvents(context)).map(event => event.title);
}

describe('with single events', () => {
  beforeEach(async () => {
    context = await createTestContext();
  });

  test('deletes only eventIds', async () => {
    const [firstId, , thirdId] = await seedNumberedEvents(context, 3);

    await deleteSelection(context, { eventIds: [firstId, thirdId] });

    expect(await readTitles()).toEqual(['Event 1']);
  });

  test('takes as many statements for 600 events as for one', async () => {
    const [firstId, ...otherIds] = await seedNumberedEvents(context, 601);
    const recordDeletion = eventIds =>
      recordStatements(context.sqlDriver, () => deleteSelection(context, { eventIds }));

    const statementsForOne = await recordDeletion([firstId]);

    expect(await recordDeletion(otherIds)).toHaveLength(statementsForOne.length);
  });
});

describe('with a trip', () => {
  let tripId;
  let activityId;

  beforeEach(async () => {
    context = await createTestContext();
    tripId = await seedTrip(context, { photos: [await stagePhoto(context)] });
    activityId = await seedActivity(context, tripId, { photos: [await stagePhoto(context)] });
    await seedAttachment(context, activityId);
    await seedActivity(context, tripId, { title: 'Market lunch' });
  });

  test('deletes its activities by default', async () => {
    await deleteSelection(context, { eventIds: [tripId] });

    expect(await readTitles()).toEqual([]);
  });

  test('deletes the photo and attachment files', async () => {
    await deleteSelection(context, { eventIds: [tripId] });

    expect(await listPhotoFiles(context.fileStorage)).toEqual([]);
  });

  test('keepsActivities keeps only the unselected activities', async () => {
    await deleteSelection(context, { eventIds: [tripId, activityId], keepsActivities: true });

    expect(await readAllEvents(context)).toMatchObject([{ title: 'Market lunch', tripId: null }]);
  });

  test('a kept activity gets a copy of the rate that it used', async () => {
    const trip = await seedTwoCurrencyTrip(context);
    await seedRate(context, trip.tripId);

    await deleteSelection(context, { eventIds: [trip.tripId], keepsActivities: true });

    const { exchangeRates } = await readEvent(context, trip.yenActivityId);
    expect(exchangeRates).toMatchObject([{ sourceCurrency: 'JPY' }]);
  });

  test('the preview counts the files with and without the activities', async () => {
    expect(await previewSelectionDeletion(context.database, [tripId])).toEqual({
      occurrenceCount: 0,
      activityCount: 2,
      withActivities: { photoCount: 2, attachmentCount: 1 },
      withoutActivities: { photoCount: 1, attachmentCount: 0 },
    });
  });

  test('the preview counts a selected activity once', async () => {
    expect(await previewSelectionDeletion(context.database, [tripId, activityId])).toMatchObject({
      activityCount: 1,
      withActivities: { photoCount: 2 },
    });
  });
});

describe('with a series', () => {
  let series;
  let occurrenceIds;

  beforeEach(async () => {
    series = await createSeriesFixture();
    context = series.context;
    occurrenceIds = await series.readField('id');
  });

  test('deleted dates stay deleted when the series ends and resumes', async () => {
    await deleteSelection(context, { eventIds: [occurrenceIds[1], occurrenceIds[3]] });

    await series.changeRule('2027-03-01', { until: '2027-03-02' });
    await series.changeRule('2027-03-01', { until: '2027-04-05' });

    expect(await series.readMonthDays()).toEqual(['03-01', '03-15', '03-29', '04-05']);
  });

  test('excludes each date from its own series', async () => {
    const recurrence = buildRule({ until: '2027-05-31' });
    const otherId = await seedEvent(context, { date: '2027-05-01', recurrence });

    await deleteSelection(context, { eventIds: [occurrenceIds[1], otherId] });

    const query = context.database.selectFrom('recurrence').select('excludedDates');
    expect(await query.orderBy('startDate').execute()).toEqual([
      { excludedDates: '["2027-03-08"]' },
      { excludedDates: '["2027-05-01"]' },
    ]);
  });

  test('makes the earliest remaining occurrence the parent', async () => {
    await deleteSelection(context, { eventIds: occurrenceIds.slice(0, 3) });

    expect(await series.readParentIds()).toEqual([null, occurrenceIds[3]]);
  });

  test('deletes a finite series with its last occurrence', async () => {
    await deleteSelection(context, { eventIds: occurrenceIds });

    expect(await context.database.selectFrom('recurrence').select('id').execute()).toEqual([]);
  });
});
